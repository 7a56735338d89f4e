import { findInSearchKey, foldSearchText, getInitials, type SearchKey } from './searchKey';
import { toSyllables } from './toSyllables';

export interface SearchQuery {
  /** The folded query. It is empty for a blank one. */
  text: string;
  /** The start of `text` that every matching key contains. */
  requiredText: string;
  isMatch(key: SearchKey): boolean;
}

// While a pinyin keyboard is composing, the field holds characters and then letters: 万科cheng.
const HAN_THEN_LETTERS = /^([\u3400-\u9fff]+)([a-z]+)$/;

export function parseSearchQuery(query: string): SearchQuery {
  const text = foldSearchText(query);
  const [, characters, letters] = HAN_THEN_LETTERS.exec(text) ?? [];
  if (characters === undefined) {
    return { text, requiredText: text, isMatch: key => findInSearchKey(key, text) !== -1 };
  }

  const syllables = toSyllables(characters);
  const spellings = [text, syllables.join('') + letters, getInitials(syllables) + letters];
  return {
    text,
    requiredText: characters,
    isMatch: key =>
      key.forms.includes(characters) &&
      spellings.some(spelling => findInSearchKey(key, spelling) !== -1),
  };
}
