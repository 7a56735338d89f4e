import {
  findCarBrand,
  findCarSeries,
  foldCarName,
  getAllCarSeries,
  getBareSeriesNames,
  getBrandedSeriesNames,
  getCarBrandNames,
  getCarBrands,
  isSeriesOfBrand,
  type CarBrand,
  type CarSeries,
} from './carSeries';
import {
  buildNameIndex,
  findNames,
  type NameIndex,
  type NameMatch,
  type TextSpan,
} from './findNames';

export interface CarBrandMention extends TextSpan {
  brand: CarBrand;
}

/** The span includes the brand if it stands directly before the series. */
export interface CarSeriesMention extends TextSpan {
  series: CarSeries;
}

const HAN_CHARACTER = /[\u4e00-\u9fff]/;
const CONTEXT_LENGTH = 16;
const MODEL_YEAR = /^\s*(?:20)?\d\d款/;
const BRAND_LABEL = /(?:品牌|厂商|一汽|上汽|广汽|东风|北京)[\s:：-]*$/;
const SERIES_LABEL = /车[系型][\s:：]*$/;
const LINE_START = /(?:^|\n)[ \t]*$/;
const WORD_AFTER_BRAND = /^(?:\s*[a-z]|4s|汽车|门店|直营|体验|销售)/i;
/** Chinese with a second character, a Tesla, or a code that one brand uses. */
const DISTINCTIVE_NAME = /[\u4e00-\u9fff].|^model|^(?:crv|rav4|gl8|[sy]u7|id\d.*)$/;
const CAPITALISED_WORD = /^[A-Z][A-Za-z]{4,}$/;

let brandIndex: NameIndex<CarBrand> | undefined;
let seriesIndex: NameIndex<CarSeries> | undefined;

function findBrandNames(text: string): NameMatch<CarBrand>[] {
  brandIndex ??= buildNameIndex(getCarBrands(), brand => getCarBrandNames(brand).map(foldCarName));
  return findNames(text, brandIndex, matches => matches[0]);
}

function getContext(text: string, { start, end }: TextSpan): { before: string; after: string } {
  return {
    before: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    after: text.slice(end, end + CONTEXT_LENGTH),
  };
}

function isSeriesMeant(text: string, match: NameMatch<CarSeries>, brands: CarBrand[]): boolean {
  const { item: series, name } = match;
  if (!getBareSeriesNames(series).includes(name)) return true;

  const { before, after } = getContext(text, match);
  const hasBrand = brands.some(brand => isSeriesOfBrand(series, brand));
  const isIntroduced = LINE_START.test(before) || SERIES_LABEL.test(before);
  const isWeakName = name.length === 1 || /^\d+$/.test(name);
  if (hasBrand) return !isWeakName || (isIntroduced && !HAN_CHARACTER.test(after.charAt(0)));

  // Without its brand, 汉 or 高尔夫 is a series in a title such as `汉 2024款`.
  if (HAN_CHARACTER.test(name) && isIntroduced && MODEL_YEAR.test(after)) return true;
  const isEnglishName =
    brands.length === 0 && CAPITALISED_WORD.test(text.slice(match.start, match.end));
  const isDistinctive = DISTINCTIVE_NAME.test(name) || isEnglishName;
  return isDistinctive && !series.isCommonWord && findCarSeries(name) === series;
}

/**
 * The catalog's series in `text`, in order. A name that could mean something else, such as X3 or
 * 海豚, counts only if its brand is `brandName` or occurs in `text`.
 */
export function findCarSeriesMentions(text: string, brandName?: string): CarSeriesMention[] {
  seriesIndex ??= buildNameIndex(getAllCarSeries(), series => [
    ...getBareSeriesNames(series),
    ...getBrandedSeriesNames(series),
  ]);
  const knownBrand = findCarBrand(brandName ?? '');
  const brands = knownBrand
    ? [knownBrand]
    : [...new Set(findBrandNames(text).map(match => match.item))];

  return findNames(text, seriesIndex, matches => {
    const meantMatches = matches.filter(match => isSeriesMeant(text, match, brands));
    const longestMatches = meantMatches.filter(match => match.end === meantMatches[0].end);
    return (
      longestMatches.find(({ item }) => brands.some(brand => brand.name === item.brand)) ??
      longestMatches[0]
    );
  }).map(({ item, start, end }) => ({ series: item, start, end }));
}

function isBrandMeant(text: string, match: NameMatch<CarBrand>): boolean {
  const { item: brand, name, start, end } = match;
  if (!brand.commonWords?.some(word => foldCarName(word) === name)) return true;

  const { before, after } = getContext(text, match);
  const standsAlone = LINE_START.test(before) && /^[ \t]*(?:\r?\n|$)/.test(after);
  return (
    standsAlone ||
    BRAND_LABEL.test(before) ||
    (HAN_CHARACTER.test(name) && WORD_AFTER_BRAND.test(after)) ||
    findCarSeriesMentions(text.slice(start, end) + after)[0]?.start === 0
  );
}

/**
 * The catalog's brands in `text`, in order. A name that is also a word, such as 理想 or 深蓝, counts
 * only where it reads as a brand. In a joint venture's name, such as 长安福特, only the marque counts.
 */
export function findCarBrandMentions(text: string): CarBrandMention[] {
  const matches = findBrandNames(text);
  return matches
    .filter((match, index) => matches[index + 1]?.start !== match.end && isBrandMeant(text, match))
    .map(({ item, start, end }) => ({ brand: item, start, end }));
}
