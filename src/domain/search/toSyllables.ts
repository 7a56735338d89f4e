import once from 'lodash/once';
import { customPinyin, pinyin } from 'pinyin-pro';

import { PLACE_READINGS } from './placeReadings';

/** `person` reads the first character as a surname. `prose` ignores phrases, which is much faster. */
export type TextKind = 'name' | 'person' | 'prose';

const registerPlaceReadings = once(() => customPinyin(PLACE_READINGS));
const syllablesByCharacter = new Map<string, string>();

function readPhrases(text: string, surname: 'head' | 'off'): string[] {
  registerPlaceReadings();
  return pinyin(text, { type: 'array', toneType: 'none', v: true, surname });
}

function readCharacter(character: string): string {
  let syllable = syllablesByCharacter.get(character);
  if (syllable === undefined) {
    syllable = readPhrases(character, 'off').join('');
    syllablesByCharacter.set(character, syllable);
  }
  return syllable;
}

/** One element for each character: its toneless pinyin with ü as v, or itself if it is not Chinese. */
export function toSyllables(text: string, kind: TextKind = 'name'): string[] {
  if (kind === 'prose') return Array.from(text, readCharacter);
  return readPhrases(text, kind === 'person' ? 'head' : 'off');
}
