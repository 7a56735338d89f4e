import {
  findCitiesByDistrict,
  findCityByName,
  findDistrict,
  getCityByCode,
  getShortDistrictName,
  type City,
} from '../../../common/catalogs/cities';
import { toSyllables } from '../search/toSyllables';
import type { ExtractedFields } from './types';

export interface Region {
  cityCode?: string;
  district?: string;
}

/** English texts name a district in pinyin: Jing'an is 静安区. */
function findDistrictInAnyScript(city: City, name: string): string | undefined {
  if (!/^[a-z]/i.test(name)) return findDistrict(city, name);
  const pinyin = name.toLowerCase().replace(/[^a-z]/g, '');
  return city.districts.find(
    district => toSyllables(getShortDistrictName(district)).join('') === pinyin,
  );
}

/** Listings rarely name the city. District names repeat, so the user's own city comes first. */
function inferCity(district: string, currentCityCode?: string | null): City | undefined {
  const currentCity = getCityByCode(currentCityCode);
  if (currentCity && findDistrictInAnyScript(currentCity, district)) return currentCity;
  const cities = findCitiesByDistrict(district);
  return cities.length === 1 ? cities[0] : undefined;
}

/** The catalog's city code and district name. A district that it lacks stays as written. */
export function resolveRegion(
  { cityName, district }: ExtractedFields,
  currentCityCode?: string | null,
): Region {
  const statedCity = cityName === undefined ? undefined : findCityByName(cityName);
  if (district === undefined) return { cityCode: statedCity?.code };
  const city = statedCity ?? inferCity(district, currentCityCode);
  return {
    cityCode: city?.code,
    district: (city && findDistrictInAnyScript(city, district)) ?? district,
  };
}
