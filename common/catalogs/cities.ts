import cityData from '../data/cities.json';
import { normalizeText } from '../normalizeText';
import type { GeoPoint } from '../records/types';
import { createLazyIndex } from './createLazyIndex';

export interface City {
  /** The six-digit administrative division code. */
  code: string;
  /** The official name, such as 北京市. */
  name: string;
  /** The name as people say it, such as 北京. */
  shortName: string;
  englishName: string;
  province: string;
  /** Districts, counties and county-level cities. Some cities list towns, and some have none. */
  districts: readonly string[];
  center: GeoPoint;
}

const CITIES: readonly City[] = cityData;
const DISTRICT_SUFFIX = /^(.{2,}?)(?:新区|街道|区|县|市|镇)$/;

function foldPlaceName(name: string): string {
  return normalizeText(name).replace(/['’]/g, '');
}

/** 朝阳区 becomes 朝阳 and 浦东新区 becomes 浦东. A name keeps at least two characters. */
export function getShortDistrictName(district: string): string {
  return district.replace(DISTRICT_SUFFIX, '$1');
}

const lookUpByCode = createLazyIndex(CITIES, city => [city.code]);
const lookUpByName = createLazyIndex(CITIES, city =>
  [city.code, city.name, city.shortName, `${city.shortName}市`, city.englishName].map(
    foldPlaceName,
  ),
);
const lookUpByDistrict = createLazyIndex(CITIES, city =>
  city.districts.flatMap(district => [district, getShortDistrictName(district)]),
);

/** The mainland's cities in the order of their codes. */
export function getCities(): readonly City[] {
  return CITIES;
}

export function getCityByCode(code: string | null | undefined): City | undefined {
  return lookUpByCode(code ?? '')[0];
}

/** Takes an official, short or English name, or a code. Of two Suzhous, the lower code wins. */
export function findCityByName(name: string): City | undefined {
  return lookUpByName(foldPlaceName(name))[0];
}

/** The official name of the district of `city` that `name` means, with or without its suffix. */
export function findDistrict(city: City, name: string): string | undefined {
  const foldedName = foldPlaceName(name);
  const shortName = getShortDistrictName(foldedName);
  return (
    city.districts.find(district => district === foldedName) ??
    city.districts.find(district => getShortDistrictName(district) === shortName)
  );
}

/** District names repeat, so 朝阳区 gives both 北京 and 长春. */
export function findCitiesByDistrict(name: string): readonly City[] {
  return lookUpByDistrict(foldPlaceName(name));
}
