import { normalizeText } from '../../../common/normalizeText';
import type { ImportedPlace } from './types';

/** Normalised text has no spaces, so a space can delimit the names of one place. */
export const NAME_DELIMITER = ' ';

/** OpenStreetMap names a station 国贸, while people type 国贸站 or 国贸地铁站. */
const STATION_SUFFIXES: Partial<Record<ImportedPlace['category'], string[]>> = {
  metro: ['站', '地铁站'],
  railway: ['站', '火车站'],
};

/** Every normalised name by which a place can be found. */
export function listSearchNames({ name, englishName, category }: ImportedPlace): string[] {
  const stationNames = (STATION_SUFFIXES[category] ?? []).map(
    suffix => name.replace(/站$/, '') + suffix,
  );
  const names = [name, ...stationNames, ...(englishName ? [englishName] : [])];
  return [...new Set(names.map(normalizeText))];
}

function listBigrams(characters: string[]): string[] {
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

/** Unigrams and bigrams, because pg_trgm cannot index a query of one or two Chinese characters. */
export function listIndexGrams(searchNames: string[]): string[] {
  const grams = searchNames
    .map(name => [...name])
    .flatMap(characters => [...characters, ...listBigrams(characters)]);
  return [...new Set(grams)];
}

/** The grams that the index entry of every name containing `query` has. */
export function listQueryGrams(query: string): string[] {
  const characters = [...query];
  return characters.length === 1 ? characters : listBigrams(characters);
}
