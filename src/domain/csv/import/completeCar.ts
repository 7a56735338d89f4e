import memoize from 'lodash/memoize';

import {
  findCarBrand,
  findCarSeries,
  foldCarName,
  type CarSeries,
} from '../../../../common/catalogs/carSeries';
import { parsePowerType } from '../../../../common/parsers/words';
import type { CarValues } from '../../../../common/records/types';

/** The values of a row, including those of columns that are not stored as they are. */
export type CarCells = Partial<CarValues> & {
  seriesInName?: string;
  modelYearInName?: number;
  maker?: string;
  salePrice?: number;
};

interface CarModel {
  brand?: string;
  series?: string;
  catalogSeries?: CarSeries;
}

const MAX_BRAND_LENGTH = 14;
/** A new car has a few delivery kilometres. */
const MIN_USED_MILEAGE_KM = 100;
/** Brands of used cars that the catalog, which lists what is sold today, leaves out. */
const OTHER_BRAND_PATTERN =
  /^(?:众泰|中华|海马|江铃|金杯|宝沃|陆风|猎豹|力帆|观致|纳智捷|菲亚特|道奇|克莱斯勒|双龙|东南|福田|依维柯|五十铃|欧宝|悍马|迈凯伦|阿斯顿.马丁|知豆|汉腾|华泰|昌河|开瑞|高合|爱驰|思皓|极越|创维|合创|北汽(?:新能源|幻速|威旺|绅宝))/;
/** What follows the catalog's name in a variant of a series, such as 骐达TIIDA or 福克斯两厢. */
const VARIANT_SUFFIX_PATTERN =
  /(?<=[\u4e00-\u9fff]\d?) ?(?:[a-z][a-z\d ]*|双擎.*|纯电|[两三]厢|经典)$/i;
const ELECTRIFIED_PATTERN = /新能源|[混电擎]|增程|ev|dm|hybrid|e-tron/i;

/** Uses the catalog's spelling for a variant of it, such as 吉利汽车 or 奥迪A6L, so that filters see one brand. */
function normalizeBrand(brand: string): string {
  const catalogName = findCarBrand(brand)?.name ?? findCarSeries(brand)?.brand;
  return catalogName && foldCarName(brand).includes(foldCarName(catalogName)) ? catalogName : brand;
}

/** The longest start of `name` that is a brand and does not end inside a Latin word. */
function findLeadingBrand(name: string): string | undefined {
  for (let length = Math.min(MAX_BRAND_LENGTH, name.length - 1); length >= 2; length -= 1) {
    const splitsWord = /^[a-z]{2}$/i.test(name.slice(length - 1, length + 1));
    if (!splitsWord && findCarBrand(name.slice(0, length))) {
      return name.slice(0, length).replace(/[\s\-·]+$/, '');
    }
  }
  return undefined;
}

/** Separates the maker or brand in `东风日产-轩逸` and `雪佛兰 迈锐宝XL` from the series. */
function splitSeries(
  name: string,
  knownNames: (string | undefined)[],
): { prefix?: string; series: string } {
  const [, prefix, separator, series] = /^([^\s-]+)([\s-]+)(.+)$/.exec(name) ?? [];
  if (!prefix) return { series: name };
  const isChinese = /[\u4e00-\u9fff]$/.test(prefix);
  const isBrand =
    knownNames.includes(prefix) ||
    (isChinese && prefix.endsWith('汽车')) ||
    (findCarBrand(prefix) !== undefined && (isChinese || separator === ' '));
  return isBrand ? { prefix, series } : { series: name };
}

function resolveModel(
  name: string | undefined,
  brandCell: string | undefined,
  maker: string | undefined,
): CarModel {
  if (name === undefined) return { brand: brandCell };
  const { prefix, series } = splitSeries(name, [brandCell, maker]);
  const writtenBrand = brandCell ?? findLeadingBrand(series) ?? prefix ?? findLeadingBrand(name);
  const catalogSeries = findCarSeries(series, writtenBrand ?? (maker && findCarBrand(maker)?.name));
  const brand =
    writtenBrand ??
    catalogSeries?.brand ??
    findCarBrand(series)?.name ??
    findCarSeries(series.replace(VARIANT_SUFFIX_PATTERN, ''))?.brand ??
    OTHER_BRAND_PATTERN.exec(name)?.[0] ??
    maker;
  return { brand: brand && normalizeBrand(brand), series, catalogSeries };
}

/** Some sites write the series after the year: `2019款 奥迪A4L 40 TFSI`, `大众 2019款 朗逸 1.5L`. */
function moveSeriesFromTrim(cells: CarCells): CarCells {
  const { series, seriesInName, trim } = cells;
  if (series || !trim || (seriesInName && !findCarBrand(seriesInName))) return cells;
  const [firstWord, ...otherWords] = trim.split(' ');
  const brand = cells.brand ?? seriesInName;
  return findCarSeries(firstWord, brand)
    ? { ...cells, brand, series: firstWord, trim: otherWords.join(' ') || undefined }
    : cells;
}

/** Stores a sale price as a discount. Without a guide price or a discount, it is the guide price. */
export function resolvePrices({
  guidePrice,
  discount,
  salePrice,
}: CarCells): Pick<CarCells, 'guidePrice' | 'discount'> {
  const roundToFen = (amount: number) => Math.round(amount * 100) / 100;
  if (!salePrice) return { guidePrice, discount };
  if (guidePrice) return { guidePrice, discount: roundToFen(guidePrice - salePrice) };
  return { guidePrice: roundToFen(salePrice + (discount ?? 0)), discount };
}

/** Returns a function that works out a car's names, and what the catalog knows about its series. */
export function createCarCompleter(
  ownedKeys: ReadonlySet<string>,
): (cells: CarCells) => Partial<CarValues> {
  const resolveCachedModel = memoize(resolveModel, (...names) => names.join('\n'));
  return ({ salePrice: _salePrice, ...cells }) => {
    const { seriesInName, modelYearInName, maker, ...fields } = moveSeriesFromTrim(cells);
    const { brand, series, catalogSeries } = resolveCachedModel(
      fields.series ?? seriesInName,
      fields.brand,
      maker,
    );
    const fullName = `${series} ${fields.trim ?? ''}`;
    const catalogPowerType =
      catalogSeries?.powerTypes.length === 1 ? catalogSeries.powerTypes[0] : undefined;
    const inferPowerType = () =>
      parsePowerType(fullName) ??
      (catalogPowerType === 'petrol' && ELECTRIFIED_PATTERN.test(fullName)
        ? undefined
        : catalogPowerType);
    return {
      ...fields,
      brand,
      series,
      // A column named 年份 often holds the year of launch or of registration.
      modelYear: modelYearInName ?? fields.modelYear,
      bodyType: fields.bodyType ?? catalogSeries?.bodyType,
      powerType: ownedKeys.has('powerType') ? fields.powerType : inferPowerType(),
      isUsed: fields.isUsed ?? ((fields.mileageKm ?? 0) >= MIN_USED_MILEAGE_KM || undefined),
    };
  };
}
