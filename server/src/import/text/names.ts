import { findAll, keepToken, type Finding } from './findings';

/** The part of `name` after the last match of `boundary`. */
export function trimNameStart(name: Finding<string>, boundary: RegExp): Finding<string> {
  const offset = findAll(name.value, boundary, keepToken).at(-1)?.end ?? 0;
  return { value: name.value.slice(offset), start: name.start + offset, end: name.end };
}

/** The part of `name` before the first match of `boundary`. */
export function trimNameEnd(name: Finding<string>, boundary: RegExp): Finding<string> {
  const index = name.value.search(boundary);
  const value = (index < 0 ? name.value : name.value.slice(0, index)).trimEnd();
  return { value, start: name.start, end: name.start + value.length };
}

/** One to five capitalised words, for a case-sensitive pattern: `Coastal Rose Garden`. */
export const ENGLISH_NAME =
  "[A-Z][A-Za-z'’]{1,19}(?: (?:[A-Z][A-Za-z'’]{0,19}|&|\\d{1,3}(?=[,.]))){0,4}";
