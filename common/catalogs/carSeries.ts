import carData from '../data/car-series.json';
import { normalizeText } from '../normalizeText';
import type { BodyType, PowerType } from '../records/enums';
import { createLazyIndex } from './createLazyIndex';

export interface CarSeries {
  brand: string;
  /** The name that Chinese car sites use. Many repeat the brand, such as 宝马3系. */
  name: string;
  /** The name without the brand, as in English. Absent if `name` needs no translation. */
  englishName?: string;
  aliases?: readonly string[];
  bodyType: BodyType;
  /** Most common first. */
  powerTypes: readonly PowerType[];
  /** The name is also an everyday word or a place, so text must name the brand too. */
  isCommonWord?: boolean;
}

export interface CarBrand {
  name: string;
  englishName: string;
  aliases: readonly string[];
  /** The brand whose showrooms and listings also use this brand's series: 吉利 for 吉利银河. */
  parent?: string;
  /** Those of its names that are also everyday words or places, such as 理想, 长安 or Tank. */
  commonWords?: readonly string[];
  /** Most common first. */
  series: readonly CarSeries[];
}

type StoredCarBrand = Omit<CarBrand, 'series'> & { series: Omit<CarSeries, 'brand'>[] };

const BRANDS: readonly CarBrand[] = (carData as StoredCarBrand[]).map(brand => ({
  ...brand,
  series: brand.series.map(series => ({ ...series, brand: brand.name })),
}));
const ALL_SERIES = BRANDS.flatMap(brand => brand.series);

/** The Chinese partner in a joint venture's name, as in 一汽-大众 and 华晨宝马. */
const MAKER_PREFIX =
  /^(?:上汽通用|上海通用|东风悦达|奇瑞捷豹|一汽|上汽|广汽|东风|北京|华晨|长安|奇瑞|郑州|福建|江铃|悦达|上海|进口|鸿蒙智行|aito)/;
const BRAND_SUFFIX = /(?:\(.*\)|汽车|新能源|乘用车|中国|亚太|集团)+$/;

/** Folds a brand or series name so that `CR-V`, `crv` and `ＣＲ Ｖ` compare equal. */
export function foldCarName(name: string): string {
  return normalizeText(name).replace(/[-·•._]/g, '');
}

export function getCarBrandNames(brand: CarBrand): string[] {
  return [brand.name, brand.englishName, ...brand.aliases];
}

const lookUpBrand = createLazyIndex(BRANDS, brand => getCarBrandNames(brand).map(foldCarName));

/** Most common first. */
export function getCarBrands(): readonly CarBrand[] {
  return BRANDS;
}

export function getAllCarSeries(): readonly CarSeries[] {
  return ALL_SERIES;
}

/** Takes a Chinese or English name, an alias, or a maker such as 北京奔驰 or 奥迪(进口). */
export function findCarBrand(name: string): CarBrand | undefined {
  const foldedName = foldCarName(name);
  const bareName = foldedName.replace(BRAND_SUFFIX, '');
  return (
    lookUpBrand(foldedName)[0] ??
    lookUpBrand(bareName)[0] ??
    lookUpBrand(bareName.replace(MAKER_PREFIX, ''))[0]
  );
}

/** Whether listings of `brand` can have `series`: the brands are equal, or parent and child. */
export function isSeriesOfBrand(series: CarSeries, brand: CarBrand): boolean {
  return (
    series.brand === brand.name ||
    series.brand === brand.parent ||
    findCarBrand(series.brand)?.parent === brand.name
  );
}

/** The folded ways to write `series` without its brand: 宝马3系 gives `3系` and `3series`. */
export function getBareSeriesNames(series: CarSeries): string[] {
  const brandNames = lookUpBrand(foldCarName(series.brand))
    .flatMap(getCarBrandNames)
    .map(foldCarName);
  const names = [series.name, series.englishName ?? series.name, ...(series.aliases ?? [])].map(
    name => {
      const foldedName = foldCarName(name).replace(/新能源$/, '');
      const brandName = brandNames.find(
        prefix => foldedName.startsWith(prefix) && foldedName !== prefix,
      );
      return foldedName.slice(brandName?.length ?? 0);
    },
  );
  return [...new Set(names)];
}

/** The folded ways to write `series` with its brand, or the brand's parent, in front. */
export function getBrandedSeriesNames(series: CarSeries): string[] {
  const brand = findCarBrand(series.brand);
  const parent = findCarBrand(brand?.parent ?? '');
  const brandNames = [brand, parent].flatMap(owner => (owner ? getCarBrandNames(owner) : []));
  const bareNames = getBareSeriesNames(series);
  return brandNames.flatMap(brandName => bareNames.map(name => foldCarName(brandName) + name));
}

const lookUpSeries = createLazyIndex(ALL_SERIES, series => [
  ...getBareSeriesNames(series),
  ...getBrandedSeriesNames(series),
]);

/** The series with exactly this name. Without `brandName`, a name that two brands use is not found. */
export function findCarSeries(name: string, brandName?: string): CarSeries | undefined {
  const candidates = lookUpSeries(foldCarName(name).replace(/(?:新能源|\(.*\))$/, ''));
  if (!brandName) return candidates.length === 1 ? candidates[0] : undefined;

  const brand = findCarBrand(brandName);
  if (brand === undefined) return undefined;
  return (
    candidates.find(series => series.brand === brand.name) ??
    candidates.find(series => isSeriesOfBrand(series, brand))
  );
}
