import type { Span } from './findings';

export interface NormalizedSource {
  text: string;
  /** Converts a span of `text` to the span of the source that it came from. */
  getSourceSpan(span: Span): Span;
}

// NFKC would join these to a neighbouring number: `①3室` to `13室`, `89㎡3室` to `89m23室`.
const NUMBER_LIKE_SYMBOL = /[\p{No}㎡]/u;
const MAX_FOLDED_LENGTH = 2;
const PLAIN_CHARACTER = /[!-~\u4e00-\u9fff]/;
const INVISIBLE_CHARACTER = /[\p{Cf}\p{Variation_Selector}]/u;
const FULL_WIDTH_THOUSANDS_SEPARATOR = /^[０-９]，[０-９]{3}(?![０-９])/;
const REPLACEMENTS: Record<string, string> = { '➕': '+', '•': '·', '・': '·', 丨: '|', '‖': '|' };
/** A run of white space collapses to one character: the first of these that it contains. */
const SEPARATORS = ['\n', '\t'];

function normalizeWhiteSpace(run: string): string {
  return SEPARATORS.find(separator => run.includes(separator)) ?? ' ';
}

function normalizeCharacter(character: string, source: string, index: number): string {
  if (PLAIN_CHARACTER.test(character)) return character;
  // The Chinese comma ends a clause, and must not turn `500，300` into one number.
  if (character === '，') {
    return FULL_WIDTH_THOUSANDS_SEPARATOR.test(source.slice(index - 1, index + 5)) ? ',' : '，';
  }
  if (INVISIBLE_CHARACTER.test(character)) return '';
  if (NUMBER_LIKE_SYMBOL.test(character)) return character;
  const folded = REPLACEMENTS[character] ?? character.normalize('NFKC');
  // Some ligatures expand to 18 characters, which would multiply the work of every pattern.
  return folded.length > MAX_FOLDED_LENGTH ? character : folded;
}

/** Folds full-width characters and collapses white space, and remembers every original offset. */
export function normalizeSource(source: string): NormalizedSource {
  let text = '';
  const starts: number[] = [];
  const ends: number[] = [];
  for (const { 0: unit, 1: whiteSpace, index } of source.matchAll(/(\s+)|./gsu)) {
    const normalized = whiteSpace
      ? normalizeWhiteSpace(whiteSpace)
      : normalizeCharacter(unit, source, index);
    text += normalized;
    while (starts.length < text.length) {
      starts.push(index);
      ends.push(index + unit.length);
    }
  }
  return { text, getSourceSpan: span => ({ start: starts[span.start], end: ends[span.end - 1] }) };
}
