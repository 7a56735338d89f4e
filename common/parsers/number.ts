import { foldText } from './text';

export const TEN_THOUSAND = 10_000;

/** Regular expression source of a whole number such as 3, 120 or 二十一. It has no capture group. */
export const COUNT_SOURCE = String.raw`(?:\d{1,3}|[零一二两三四五六七八九十]{1,3})`;

const CHINESE_DIGITS = '零一二三四五六七八九';
const DECIMAL_PATTERN = /^(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/;
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(?:[, ']\d{3})+(?:\.\d+)?$/;
const CHINESE_DECIMAL_PATTERN = /^[零一二三四五六七八九](?:点[零一二三四五六七八九]+)?$/;
const SHORT_REMAINDER_PATTERN = /^(?:\d{1,2}|[一二三四五六七八九]{1,2})$/;

/** Largest first, which is the order in which a numeral is split. */
const MULTIPLIERS: readonly (readonly [RegExp, number])[] = [
  [/亿/, 100_000_000],
  [/[万w]/, TEN_THOUSAND],
  [/[千k]/, 1_000],
  [/百/, 100],
  [/十/, 10],
];

/** Multiplies without the binary rounding error that makes 22.68 × 10,000 differ from 226,800. */
export function scaleNumber(value: number, scale: number): number {
  return scale === 1 ? value : Number((value * scale).toPrecision(15));
}

function convertToArabic(digits: string): string {
  return digits
    .replace(/[零一二三四五六七八九]/g, digit => String(CHINESE_DIGITS.indexOf(digit)))
    .replace('点', '.');
}

function parseDecimal(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) return Number(text);
  if (GROUPED_DECIMAL_PATTERN.test(text)) return Number(text.replace(/[, ']/g, ''));
  return CHINESE_DECIMAL_PATTERN.test(text) ? Number(convertToArabic(text)) : null;
}

/** Parses what follows a multiplier. Speech drops the last unit: 四千五 is 4,500, 四千零五 is 4,005. */
function parseRemainder(text: string, multiplier: number): number | null {
  if (text === '') return 0;
  if (SHORT_REMAINDER_PATTERN.test(text) && 10 ** text.length <= multiplier) {
    return Number(convertToArabic(text)) * (multiplier / 10 ** text.length);
  }
  const remainder = parseNumeral(text.replace(/^零(?=[^点])/, ''));
  return remainder !== null && remainder < multiplier ? remainder : null;
}

function parseNumeral(text: string): number | null {
  const entry = MULTIPLIERS.find(([pattern]) => pattern.test(text));
  if (!entry) return parseDecimal(text);
  const [pattern, multiplier] = entry;
  const [head, tail, ...surplusParts] = text.split(pattern);
  const count = head === '' && multiplier === 10 ? 1 : parseNumeral(head.trimEnd());
  const remainder = parseRemainder(tail, multiplier);
  if (count === null || remainder === null || surplusParts.length > 0) return null;
  return scaleNumber(count, multiplier) + remainder;
}

/**
 * Parses text that is one number and nothing else: `1,200.5`, `１２０`, `350万`, `350w`, `6k`,
 * `33万7`, `四千五`. Returns null for any other text.
 */
export function parseNumber(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) return keepFinite(Number(text));
  // A Chinese keyboard types 。 for the decimal point.
  const foldedText = foldText(text).replace(/。/g, '.').replace(/两/g, '二');
  const magnitude = parseNumeral(foldedText.replace(/^[-−+]/, ''));
  if (magnitude === null) return null;
  return keepFinite(/^[-−]/.test(foldedText) ? 0 - magnitude : magnitude);
}

export function keepFinite(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}
