import { normalizeText } from '../../../common/normalizeText';
import { toSyllables, type TextKind } from './toSyllables';

export interface SearchKey {
  /** Each way to type a text, on a line of its own: the folded text, its initials and its pinyin. */
  forms: string;
  /** As long as `forms`, with `SYLLABLE_REST` under each pinyin letter that does not start a syllable. */
  marks: string;
}

export const FORM_SEPARATOR = '\n';
const HAN_CHARACTER = /[\u3400-\u9fff]/;

const SYLLABLE_REST = '-';
// Pinyin keyboards separate syllables with apostrophes, and titles join their parts with a dot.
const IGNORED_PUNCTUATION = /['’·•-]/g;

const keysByName = new Map<string, SearchKey>();

export function foldSearchText(text: string): string {
  return normalizeText(text).replace(IGNORED_PUNCTUATION, '');
}

export function getInitials(syllables: readonly string[]): string {
  return syllables.map(syllable => syllable[0]).join('');
}

export function buildSearchKey(source: string, kind: TextKind): SearchKey {
  const text = foldSearchText(source);
  const syllables = HAN_CHARACTER.test(text) ? toSyllables(text, kind) : [];
  const plainForms = ['', text, getInitials(syllables), ''].join(FORM_SEPARATOR);
  const pinyinMarks = syllables.map(syllable => ' '.padEnd(syllable.length, SYLLABLE_REST));
  return {
    forms: plainForms + syllables.join('') + FORM_SEPARATOR,
    marks: `${' '.repeat(plainForms.length)}${pinyinMarks.join('')} `,
  };
}

/** Names repeat across listings and pickers, so each distinct one is converted once. */
export function getNameSearchKey(name: string, kind: 'name' | 'person' = 'name'): SearchKey {
  const cacheKey = `${kind}:${name}`;
  let key = keysByName.get(cacheKey);
  if (key === undefined) {
    key = buildSearchKey(name, kind);
    keysByName.set(cacheKey, key);
  }
  return key;
}

export function joinSearchKeys(keys: readonly SearchKey[]): SearchKey {
  return { forms: keys.map(key => key.forms).join(''), marks: keys.map(key => key.marks).join('') };
}

/** Like `indexOf`, but pinyin matches only from the start of a syllable: `an` finds 安 and not 万. */
export function findInSearchKey({ forms, marks }: SearchKey, text: string, fromIndex = 0): number {
  let index = forms.indexOf(text, fromIndex);
  while (index !== -1 && marks[index] === SYLLABLE_REST) index = forms.indexOf(text, index + 1);
  return index;
}
