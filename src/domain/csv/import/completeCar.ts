import memoize from 'lodash/memoize';

import {
  findCarBrand,
  findCarSeries,
  foldCarName,
  type CarSeries,
} from '../../../../common/catalogs/carSeries';
import { parsePowerType } from '../../../../common/parsers/words';
import type { PowerType } from '../../../../common/records/enums';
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
/** Brands of used cars that the catalog, which lists the common ones, leaves out. */
const OTHER_BRAND_PATTERN =
  /^(?:众泰|中华|海马|江铃|金杯|宝沃|陆风|猎豹|力帆|观致|纳智捷|菲亚特|道奇|克莱斯勒|双龙|东南|福田|依维柯|五十铃|欧宝|悍马|迈凯伦|阿斯顿.马丁|知豆|汉腾|华泰|昌河|开瑞|高合|爱驰|思皓|极越|创维|合创|睿蓝|蓝电|极石|猛士|斯威|北汽(?:新能源|幻速|威旺|绅宝))/;
/** What follows the catalog's name in a variant of a series, such as 骐达TIIDA or 福克斯两厢. */
const VARIANT_SUFFIX_PATTERN =
  /(?<=[\u4e00-\u9fff]\d*) ?(?:[a-z][a-z\d -]*|双擎.*|纯电|[两三]厢|经典)$/i;
const ELECTRIFIED_PATTERN = /新能源|[混电擎]|增程|ev|dm|hybrid|e-tron/i;
const DIESEL_PATTERN = /柴油|tdi|diesel/i;
const DISPLACEMENT_PATTERN = /(?:^| )\d\.\d(?!\d|kw)/i;

/** Uses the catalog's spelling for a variant of it, such as 吉利汽车, 银河 or 奥迪A6L, so that filters see one brand. */
function normalizeBrand(brand: string): string {
  const catalogName = findCarBrand(brand)?.name ?? findCarSeries(brand)?.brand;
  if (!catalogName) return brand;
  const isVariant =
    foldCarName(brand).includes(foldCarName(catalogName)) || catalogName.endsWith(brand);
  return isVariant ? catalogName : brand;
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
  const namedSeries = brandCell === undefined ? findCarSeries(name) : undefined;
  if (namedSeries?.name === name) {
    return { brand: namedSeries.brand, series: name, catalogSeries: namedSeries };
  }
  const { prefix, series } = splitSeries(name, [brandCell, maker]);
  // A brand column that was cut from the name can hold the series too: 大众朗行.
  const ownBrandCell = brandCell === name ? (findLeadingBrand(name) ?? brandCell) : brandCell;
  const writtenBrand = ownBrandCell ?? findLeadingBrand(series) ?? prefix ?? findLeadingBrand(name);
  const catalogSeries = findCarSeries(series, writtenBrand ?? (maker && findCarBrand(maker)?.name));
  const brand =
    writtenBrand ??
    catalogSeries?.brand ??
    findCarBrand(series)?.name ??
    findCarSeries(series.replace(VARIANT_SUFFIX_PATTERN, ''))?.brand ??
    findCarSeries(series.replace(/ \S+$/, ''))?.brand ??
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

/** A name without a model year can still end in a trim: `卡罗拉 1.2T 精英版`, `Model Y 长续航版`. */
function moveTrimFromSeries(cells: CarCells): CarCells {
  const name = cells.series ?? cells.seriesInName;
  if (!name?.includes(' ') || cells.trim) return cells;
  const words = name.split(/ +/);
  for (let wordCount = words.length; wordCount >= 1; wordCount -= 1) {
    const series = words.slice(0, wordCount).join(' ');
    if (!findCarSeries(series, cells.brand)) continue;
    const trim = words.slice(wordCount).join(' ');
    const isTrim = /[版型]$/.test(trim) || DISPLACEMENT_PATTERN.test(trim);
    return isTrim ? { ...cells, series, trim } : cells;
  }
  return cells;
}

/** The catalog's only power type for the series, unless the name suggests a version that it lacks. */
function findCatalogPowerType(fullName: string, series?: CarSeries): PowerType | undefined {
  if (series?.powerTypes.length !== 1 || DIESEL_PATTERN.test(fullName)) return undefined;
  const [powerType] = series.powerTypes;
  const isElectrified = ELECTRIFIED_PATTERN.test(fullName);
  const isContradicted =
    powerType === 'petrol' ? isElectrified : !isElectrified && DISPLACEMENT_PATTERN.test(fullName);
  return isContradicted ? undefined : powerType;
}

/** Stores a sale price as a discount. Without a guide price or a discount, it is the guide price. */
function resolvePrices(
  { guidePrice, discount }: CarCells,
  salePrice: number | undefined,
): Pick<CarCells, 'guidePrice' | 'discount'> {
  const roundToFen = (amount: number) => Math.round(amount * 100) / 100;
  if (!salePrice) return { guidePrice, discount };
  if (guidePrice) return { guidePrice, discount: roundToFen(guidePrice - salePrice) };
  return { guidePrice: roundToFen(salePrice + (discount ?? 0)), discount };
}

/** Returns a function that works out a car's names and prices, and what the catalog knows about its series. */
export function createCarCompleter(
  ownedKeys: ReadonlySet<string>,
): (cells: CarCells) => Partial<CarValues> {
  const resolveCachedModel = memoize(resolveModel, (...names) => names.join('\n'));
  return cells => {
    const namedCells = moveTrimFromSeries(moveSeriesFromTrim(cells));
    const { seriesInName, modelYearInName, maker, salePrice, ...fields } = namedCells;
    const { brand, series, catalogSeries } = resolveCachedModel(
      fields.series ?? seriesInName,
      fields.brand,
      maker,
    );
    const fullName = `${series} ${fields.trim ?? ''}`;
    return {
      ...fields,
      ...resolvePrices(fields, salePrice),
      brand,
      series,
      // A column named 年份 often holds the year of launch or of registration.
      modelYear: modelYearInName ?? fields.modelYear,
      bodyType: fields.bodyType ?? catalogSeries?.bodyType,
      powerType: ownedKeys.has('powerType')
        ? fields.powerType
        : (parsePowerType(fullName) ?? findCatalogPowerType(fullName, catalogSeries)),
      isUsed: fields.isUsed ?? ((fields.mileageKm ?? 0) >= MIN_USED_MILEAGE_KM || undefined),
    };
  };
}
