/**
 * Building blocks for the extractors' patterns. Every repetition in a pattern has an upper bound, so
 * the work at each position is constant and a search is linear in the length of the text.
 */

/** Compiles a global, case-insensitive pattern. Interpolated values are pattern sources. */
export function regex(parts: TemplateStringsArray, ...sources: string[]): RegExp {
  return new RegExp(String.raw(parts, ...sources), 'gi');
}

/** Like `regex`, for English names, which only their capital letters set apart. */
export function caseSensitiveRegex(parts: TemplateStringsArray, ...sources: string[]): RegExp {
  return new RegExp(String.raw(parts, ...sources), 'g');
}

/** Splits a vocabulary at white space. An underscore stands for a space inside a phrase. */
export function splitWords(vocabulary: string): string[] {
  return vocabulary
    .trim()
    .split(/\s+/)
    .map(word => word.replaceAll('_', ' '));
}

function createWordSource(word: string): string {
  const prefix = /^[a-z]/i.test(word) ? '(?<![a-z])' : '';
  const suffix = /[a-z]$/i.test(word) ? '(?![a-z])' : '';
  return prefix + word.replace(/[$()*+.?[\\\]^{|}]/g, String.raw`\$&`) + suffix;
}

/** The source that matches the longest word of a vocabulary. A Latin word matches only whole. */
export function buildAlternation(vocabulary: string | readonly string[]): string {
  const words = typeof vocabulary === 'string' ? splitWords(vocabulary) : [...vocabulary];
  words.sort((first, second) => second.length - first.length);
  return `(?:${words.map(createWordSource).join('|')})`;
}

/** The source that matches a field label and what separates it from its value. */
export function buildLabelSource(vocabulary: string): string {
  return String.raw`${buildAlternation(vocabulary)}[\s:=】\]"]{0,4}`;
}

export const HAN = '[\\u4e00-\\u9fff]';
const WORD_CHARACTER = '[\\u4e00-\\u9fffa-zA-Z0-9]';
export const TOKEN_START = `(?<!${WORD_CHARACTER})`;
export const TOKEN_END = `(?!${WORD_CHARACTER})`;
/** Any character that does not end a clause. */
export const IN_CLAUSE = String.raw`[^，,。;!?|\n\t]`;

export const HAN_DIGIT = '[一二两三四五六七八九]';
export const HAN_NUMERAL = '[零一二两三四五六七八九十百千]';
export const DIGITS = String.raw`(?:\d{1,3}(?:,\d{3}){1,3}|\d{1,10})(?:\.\d{1,4})?(?!\.?\d)`;

/** `89`, `1,052.5` or `一百二十八`. */
export const NUMBER = String.raw`(?:(?<!\d\.?)${DIGITS}|(?<!${HAN_NUMERAL}|点)${HAN_NUMERAL}{1,8}(?:点${HAN_DIGIT}{1,2})?)`;
/** An integer below 100: `3`, `两` or `二十一`. */
export const COUNT = String.raw`(?:(?<!\d\.?)\d{1,2}(?!\.?\d)|(?<!${HAN_NUMERAL})(?:${HAN_DIGIT}?十${HAN_DIGIT}?|${HAN_DIGIT}))`;
/** What may stand between a label and an approximate figure. */
export const ABOUT = `(?:${buildAlternation('约 大约 大概 约为 是 为 有 仅 只有 才 不到 达 可达 about around approx. only is of')} ?){0,2}`;
/** The first half of a range, for use in a lookbehind. */
export const RANGE_START = String.raw`\d[万wk]? ?[-~–—至到] ?`;

const ENGLISH_COUNTS = splitWords('one two three four five six seven eight nine ten');
export const ENGLISH_COUNT = buildAlternation(ENGLISH_COUNTS);
const ENGLISH_COUNT_PATTERN = regex`${ENGLISH_COUNT}`;

/** Rewrites `two bedrooms` as `2 bedrooms`, which the parsers read. */
export function convertEnglishCount(token: string): string {
  return token.replace(
    ENGLISH_COUNT_PATTERN,
    word => `${ENGLISH_COUNTS.indexOf(word.toLowerCase()) + 1}`,
  );
}

export function startsWithHan(text: string): boolean {
  return /^[\u4e00-\u9fff]/.test(text);
}

/** Like `buildLabelSource`, for a label that is also an ordinary word and so needs a colon or a space. */
export function buildSeparatedLabelSource(vocabulary: string): string {
  return String.raw`${buildLabelSource(vocabulary)}(?<=[\s:】])`;
}

/** The source that matches the unit of a table's label: the `(kW) ` of `最大功率(kW) 150`. */
export function buildColumnUnitSource(unit: string): string {
  return String.raw`\(${unit}\)[\s:]{0,2}`;
}

export const KILOMETRES = '(?:公里|千米|km(?![a-z/])|kms|kilomet(?:er|re)s)';
