import { accentColors } from '../../constants/theme';
import { useAccent } from '../useAccent';

const { violet, mint, orange, blue, pink, lime, cyan } = accentColors;
const PART_COLORS: readonly string[] = [violet, mint, orange, blue, pink, lime, cyan];

/** Distinct colours for the parts of a cost, starting with the screen's accent. */
export function usePartColors(): string[] {
  const accent = useAccent();
  return [accent.color, ...PART_COLORS.filter(color => color !== accent.color)];
}
