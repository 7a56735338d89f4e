import { keepFinite, parseNumber, scaleNumber } from './number';
import { foldText } from './text';

/** Unit suffixes in folded text, each with the factor that converts it to the stored unit. */
export type UnitTable = readonly (readonly [RegExp, number])[];

const APPROXIMATION_PATTERN = /^(?:大?约|大概|~|≈|about|approx\.?) ?| ?(?:左右|起)$/g;
const MAGNITUDE_PATTERN = /[千万亿wk]/;
const RANGE_PATTERN =
  /^(\D{0,4}?)(\d[\d,.]*) ?([^\d\se-]{0,4}?) ?[-–—~至到] ?¥?(\d[\d,.]*) ?([万wk]?)(.*)$/;

/**
 * Parses a number with an optional unit from `units`. `bareScale` applies only to a number that has
 * neither a unit nor a magnitude such as 万.
 */
export function parseQuantity(text: string, units: UnitTable, bareScale = 1): number | null {
  const foldedText = foldText(text).replace(APPROXIMATION_PATTERN, '');
  const unit = units.find(([pattern]) => pattern.test(foldedText));
  const numberText = unit ? foldedText.replace(unit[0], '') : foldedText;
  const value = parseNumber(numberText);
  if (value === null) return null;
  const scale = unit?.[1] ?? (MAGNITUDE_PATTERN.test(numberText) ? 1 : bareScale);
  return keepFinite(scaleNumber(value, scale));
}

/** Rewrites a range as its lower bound, with the unit: `22.68-23.73万` becomes `22.68万`. */
export function takeLowerBound(text: string): string {
  const match = RANGE_PATTERN.exec(foldText(text));
  if (!match) return text;
  const [, prefix, lower, lowerUnit, upper, upperMagnitude, suffix] = match;
  if (lowerUnit !== '') return prefix + lower + lowerUnit + (suffix.startsWith('/') ? suffix : '');
  const isAscending = (parseNumber(lower) ?? Infinity) <= (parseNumber(upper) ?? -Infinity);
  if (isAscending) return prefix + lower + upperMagnitude + suffix;
  // In 8000-1.2万 the magnitude belongs to the upper bound alone. 2024-05 is not a range.
  return upperMagnitude === '' ? text : prefix + lower + suffix;
}
