import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import {
  findCarBrand,
  getCarBrandNames,
  getCarBrands,
  type CarSeries,
} from '../../../common/catalogs/carSeries';
import type { BodyType, PowerType } from '../../../common/records/enums';
import type { StoredRecord } from '../records/types';
import { searchItems } from '../search/searchItems';

export interface SeriesOption extends Pick<
  CarSeries,
  'brand' | 'name' | 'englishName' | 'aliases'
> {
  bodyType?: BodyType | null;
  /** Most common first. */
  powerTypes: readonly PowerType[];
  /** Set if a user added the series. */
  carModelId?: string;
}

export interface BrandOption {
  name: string;
  englishName?: string;
  /** Every name that finds the brand. */
  searchNames: readonly string[];
  series: readonly SeriesOption[];
}

/** A user who types BYD means the catalog's 比亚迪. */
export function getCanonicalBrandName(name: string): string {
  return findCarBrand(name)?.name ?? name;
}

function toSeriesOption({ id, fields }: StoredRecord<'carModel'>): SeriesOption {
  const { brand, series, bodyType, powerType } = fields;
  return {
    brand: getCanonicalBrandName(brand),
    name: series,
    bodyType,
    powerTypes: powerType ? [powerType] : [],
    carModelId: id,
  };
}

/** The catalog with the workspace's own brands and series, which come first. */
export function listBrandOptions(carModels: readonly StoredRecord<'carModel'>[]): BrandOption[] {
  const ownSeries = groupBy(carModels.map(toSeriesOption), series => series.brand);
  const ownBrands = Object.entries(ownSeries)
    .filter(([name]) => !findCarBrand(name))
    .map(([name, series]) => ({ name, searchNames: [name], series }));
  const catalogBrands = getCarBrands().map(brand => ({
    name: brand.name,
    englishName: brand.englishName,
    searchNames: getCarBrandNames(brand),
    series: [...(ownSeries[brand.name] ?? []), ...brand.series],
  }));
  return [...ownBrands, ...catalogBrands];
}

/** A series is found by its own names, alone or after its brand's: 汉, 比亚迪汉, bydhan. */
export const getSeriesSearchNames = memoize((series: SeriesOption): string[] => {
  const brand = findCarBrand(series.brand);
  const names = [series.name, series.englishName ?? [], series.aliases ?? []].flat();
  return [
    ...names,
    series.brand + series.name,
    `${brand?.englishName ?? ''}${series.englishName ?? series.name}`,
  ];
});

export function searchBrands(brands: readonly BrandOption[], query: string): BrandOption[] {
  return searchItems(brands, query, brand => brand.searchNames);
}
