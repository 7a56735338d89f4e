import { seriesColors } from '../../constants/theme';
import { useAccent } from '../useAccent';

/** Distinct colours for the parts of a cost, starting with the screen's accent. */
export function usePartColors(): string[] {
  const accent = useAccent();
  return [accent.color, ...seriesColors.filter(color => color !== accent.color)];
}
