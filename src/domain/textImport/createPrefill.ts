import isUndefined from 'lodash/isUndefined';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

import { findCarBrand, findCarSeries } from '../../../common/catalogs/carSeries';
import type { Mode } from '../../../common/records/enums';
import { resolveRegion } from './resolveRegion';
import type { ExtractedFields, Extraction, ListingPrefill } from './types';

const COMMUNITY_KEYS = [
  'street',
  'metroStation',
  'metroLine',
  'metroDistanceM',
  'schoolDistrict',
  'buildYear',
] as const;
const PLACE_KEYS = ['cityName', 'district', 'communityName', ...COMMUNITY_KEYS] as const;

type CarPrices = Pick<ExtractedFields, 'guidePrice' | 'discount'>;

function omitUndefinedValues<Values extends object>(values: Values): Partial<Values> {
  return omitBy(values, isUndefined) as Partial<Values>;
}

/** A car stores its guide price and discount, and the price to pay is their difference. */
function convertCarPrices({ guidePrice, discount, salePrice, isUsed }: ExtractedFields): CarPrices {
  // A used car's guide price alone would be read as its asking price.
  if (salePrice === undefined) return isUsed ? {} : { guidePrice, discount };
  if (guidePrice !== undefined && guidePrice > salePrice) {
    return { guidePrice, discount: guidePrice - salePrice };
  }
  if (guidePrice === undefined && discount !== undefined && !isUsed) {
    return { guidePrice: salePrice + discount, discount };
  }
  return { guidePrice: salePrice };
}

/** Filters, groups and the body type need the catalog's names: BMW X3 is 宝马 and 宝马X3. */
function resolveCarNames({
  brand,
  series,
}: ExtractedFields): Pick<ExtractedFields, 'brand' | 'series'> {
  const knownSeries = series === undefined ? undefined : findCarSeries(series, brand);
  if (knownSeries) return { brand: knownSeries.brand, series: knownSeries.name };
  return { brand: findCarBrand(brand ?? '')?.name ?? brand, series };
}

function convertCar(fields: ExtractedFields): Pick<ListingPrefill, 'values' | 'community'> {
  const values = {
    ...omit(fields, 'guidePrice', 'discount', 'salePrice'),
    ...resolveCarNames(fields),
    ...convertCarPrices(fields),
  };
  return { values: omitUndefinedValues(values), community: {} };
}

function convertHome(
  fields: ExtractedFields,
  currentCityCode?: string | null,
): Pick<ListingPrefill, 'values' | 'community'> {
  const community = {
    name: fields.communityName,
    ...resolveRegion(fields, currentCityCode),
    ...pick(fields, COMMUNITY_KEYS),
  };
  return { values: omit(fields, PLACE_KEYS), community: omitUndefinedValues(community) };
}

/** Converts the server's answer for `sourceText` into what the editor of `mode` opens with. */
export function createPrefill(
  mode: Mode,
  sourceText: string,
  { fields, spans }: Extraction,
  currentCityCode?: string | null,
): ListingPrefill {
  return {
    ...(mode === 'car' ? convertCar(fields) : convertHome(fields, currentCityCode)),
    sourceText,
    spans: Object.values(spans).map(([start, end]) => [start, end]),
  };
}
