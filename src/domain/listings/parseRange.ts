import { parseMoney } from '../../../common/parsers/money';
import type { NumberRange } from './filters';

export interface RangeText {
  min: string;
  max: string;
}

export type RangeResult =
  { range: NumberRange; error?: undefined } | { error: 'notANumber' | 'minAboveMax' };

/** Reads typed bounds. `scale` multiplies a number without a unit, as in a field typed in 万. */
export function parseRangeText(text: RangeText, scale: number): RangeResult {
  const [min, max] = [text.min, text.max].map(bound =>
    bound.trim() === '' ? null : (parseMoney(bound, scale) ?? NaN),
  );
  if (Number.isNaN(min) || Number.isNaN(max)) return { error: 'notANumber' };
  return min !== null && max !== null && min > max
    ? { error: 'minAboveMax' }
    : { range: { min, max } };
}
