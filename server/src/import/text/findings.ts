import { buildAlternation, splitWords } from './patterns';

/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A value and the part of the text that states it. */
export interface Finding<Value> extends Span {
  value: Value;
}

/** Converts the first capture group, or the whole match without one. Null rejects the match. */
type ParseToken<Value> = (token: string, match: RegExpExecArray) => Value | null | undefined;

/** Stands in for text that another extractor has claimed. It is neither a letter nor a space. */
export const MASK = '□';

export function keepToken(token: string): string {
  return token;
}

/** `pattern` must be global, as those of `regex` are. */
export function findAll<Value>(
  text: string,
  pattern: RegExp,
  parseToken: ParseToken<Value>,
): Finding<Value>[] {
  const findings: Finding<Value>[] = [];
  // matchAll would copy the pattern on each call, which costs more than searching a short text.
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const [start, end] = [match.index, match.index + match[0].length];
    const value = parseToken(match[1] ?? match[0], match);
    if (value != null) findings.push({ value, start, end });
    pattern.lastIndex = Math.max(end, start + 1);
  }
  return findings;
}

/** Returns the first match of the first pattern that has one, so list patterns by reliability. */
export function findFirst<Value>(
  text: string,
  patterns: readonly RegExp[],
  parseToken: ParseToken<Value>,
): Finding<Value> | undefined {
  for (const pattern of patterns) {
    const [finding] = findAll(text, pattern, parseToken);
    if (finding) return finding;
  }
  return undefined;
}

/** Returns the first match of the first pattern that has one, with that pattern's value. */
export function findFirstCue<Value>(
  text: string,
  cues: readonly (readonly [pattern: RegExp, value: Value])[],
): Finding<Value> | undefined {
  for (const [pattern, value] of cues) {
    const finding = findFirst(text, [pattern], () => value);
    if (finding) return finding;
  }
  return undefined;
}

/** Unlike `RegExp.test`, this keeps no state in a global pattern. */
export function hasMatch(text: string, pattern: RegExp): boolean {
  return text.search(pattern) !== -1;
}

export function getTextBefore(text: string, span: Span, length: number): string {
  return text.slice(Math.max(0, span.start - length), span.start);
}

export function getTextAfter(text: string, span: Span, length: number): string {
  return text.slice(span.end, span.end + length);
}

/** A finding of another value with the same evidence. */
export function replaceValue<Value>(
  span: Span | undefined,
  value: Value | null | undefined,
): Finding<Value> | undefined {
  return span && value != null ? { value, start: span.start, end: span.end } : undefined;
}

/** Replaces the spans with `MASK` and keeps every offset. */
export function maskSpans(text: string, spans: readonly (Span | undefined)[]): string {
  const characters = text.split('');
  for (const span of spans) {
    if (span) characters.fill(MASK, span.start, span.end);
  }
  return characters.join('');
}

export interface WordTable<Value> {
  /** The pattern source that matches the longest word of the table. */
  source: string;
  getValue(word: string): Value | undefined;
}

/** Builds a table from the vocabulary of each value. Case is ignored. */
export function createWordTable<Value extends string>(
  vocabularies: Partial<Record<Value, string>>,
): WordTable<Value> {
  const valuesByWord = new Map<string, Value>();
  for (const [value, vocabulary] of Object.entries(vocabularies) as [Value, string][]) {
    for (const word of splitWords(vocabulary)) valuesByWord.set(word.toLowerCase(), value);
  }
  return {
    source: buildAlternation([...valuesByWord.keys()]),
    getValue: word => valuesByWord.get(word.toLowerCase()),
  };
}
