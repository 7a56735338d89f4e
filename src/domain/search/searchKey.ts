import { normalizeText } from '../../../common/normalizeText';
import { toSyllables, type TextKind } from './toSyllables';

/** The forms in which one or more texts can be typed. A line break separates the texts. */
export interface SearchKey {
  text: string;
  initials: string;
  pinyin: string;
  /** As long as `pinyin`, with `SYLLABLE_START` at the index of each syllable's first letter. */
  syllableMarks: string;
}

export interface SearchQuery {
  /** The normalised query. It is empty for a blank one. */
  text: string;
  isMatch(key: SearchKey): boolean;
}

const SYLLABLE_START = '^';
const HAN_CHARACTER = /[\u3400-\u9fff]/;
const HAN_THEN_LETTERS = /^([\u3400-\u9fff]+)([a-z]+)$/;
// Pinyin keyboards separate syllables with apostrophes, and titles join their parts with a dot.
const SEPARATORS = /['’·•-]/g;

const keysByName = new Map<string, SearchKey>();

export function foldSearchText(text: string): string {
  return normalizeText(text).replace(SEPARATORS, '');
}

export function buildSearchKey(source: string, kind: TextKind): SearchKey {
  const text = foldSearchText(source);
  const key = { text, initials: '', pinyin: '', syllableMarks: '' };
  if (!HAN_CHARACTER.test(text)) return key;

  const syllables = toSyllables(text, kind);
  return {
    text,
    initials: syllables.map(syllable => syllable[0]).join(''),
    pinyin: syllables.join(''),
    syllableMarks: syllables.map(syllable => SYLLABLE_START.padEnd(syllable.length)).join(''),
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
  return {
    text: keys.map(key => key.text).join('\n'),
    initials: keys.map(key => key.initials).join('\n'),
    pinyin: keys.map(key => key.pinyin).join('\n'),
    syllableMarks: keys.map(key => key.syllableMarks).join('\n'),
  };
}

/** `an` finds 安 and not 万: pinyin matches only from the start of a syllable. */
function includesPinyin(key: SearchKey, letters: string): boolean {
  let index = key.pinyin.indexOf(letters);
  while (index !== -1 && key.syllableMarks[index] !== SYLLABLE_START) {
    index = key.pinyin.indexOf(letters, index + 1);
  }
  return index !== -1;
}

function createMatcher(text: string): SearchQuery['isMatch'] {
  if (!HAN_CHARACTER.test(text)) {
    return key =>
      key.text.includes(text) || key.initials.includes(text) || includesPinyin(key, text);
  }

  // While a pinyin keyboard is composing, the field holds characters and then letters: 万科cheng.
  const [, characters, letters] = HAN_THEN_LETTERS.exec(text) ?? [];
  if (characters === undefined) return key => key.text.includes(text);
  const { pinyin, initials } = buildSearchKey(characters, 'name');
  return key =>
    key.text.includes(text) ||
    (key.text.includes(characters) &&
      (includesPinyin(key, pinyin + letters) || key.initials.includes(initials + letters)));
}

export function parseSearchQuery(query: string): SearchQuery {
  const text = foldSearchText(query);
  return { text, isMatch: createMatcher(text) };
}
