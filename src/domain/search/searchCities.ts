import once from 'lodash/once';

import { getCities, getShortDistrictName, type City } from '../../../common/catalogs/cities';
import { searchItems } from './searchItems';
import { getNameSearchKey } from './searchKey';

export interface CitySearchResult {
  city: City;
  /** Set if the query matched this district, such as 昆山市, and not the city's own name. */
  district?: string;
}

/** Every city, then every district. */
export const getCitySearchEntries = once((): readonly CitySearchResult[] => [
  ...getCities().map(city => ({ city })),
  ...getCities().flatMap(city => city.districts.map(district => ({ city, district }))),
]);

function getEntryNames({ city, district }: CitySearchResult): string[] {
  return district === undefined
    ? [city.shortName, city.name, city.englishName]
    : [getShortDistrictName(district), district];
}

/** Builds an entry's search keys ahead of the first keystroke. */
export function prepareCitySearchEntry(entry: CitySearchResult): void {
  getEntryNames(entry).forEach(name => getNameSearchKey(name));
}

/** Each matching city once, best match first. A blank query returns every city. */
export function searchCities(query: string): CitySearchResult[] {
  const resultsByCode = new Map<string, CitySearchResult>();
  for (const entry of searchItems(getCitySearchEntries(), query, getEntryNames)) {
    if (!resultsByCode.has(entry.city.code)) resultsByCode.set(entry.city.code, entry);
  }
  return [...resultsByCode.values()];
}
