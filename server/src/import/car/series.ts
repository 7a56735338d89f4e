import {
  findCarBrandMentions,
  findCarSeriesMentions,
} from '../../../../common/catalogs/carMentions';
import {
  findCarBrand,
  findCarSeries,
  getAllCarSeries,
} from '../../../../common/catalogs/carSeries';
import {
  findAll,
  findFirst,
  getTextAfter,
  getTextBefore,
  hasMatch,
  keepToken,
  type Finding,
  type Span,
} from '../text/findings';
import { trimNameEnd } from '../text/names';
import { buildAlternation, buildSeparatedLabelSource, regex } from '../text/patterns';

export interface SeriesMention extends Span {
  /** The series without its brand and its power suffix. */
  name: Finding<string>;
  /** The catalog's brand of the series. The span may start with the brand as it is written. */
  brand?: string;
  /** Where the trim starts, if it directly follows or is the mention itself. */
  trimStart: number;
}

const MAX_UNKNOWN_SUFFIX_LENGTH = 10;
const MAX_UNKNOWN_NAME_LENGTH = 10;

/** Listing sites write the series before the model year, as in `宋L DM-i 2025款 超越型`. */
const TITLE_PATTERNS = [
  regex`(?<=${buildSeparatedLabelSource('车系')})[^\n，,。:|]{1,20}?(?=[\n，,。|]|$| \S{2,4}:)`,
  regex`(?<=^|\n|> |车型[ :]{1,2})[^\n，,。:!?【】>]{1,24}?(?= (?:19|20)\d{2}款)`,
];
const YEAR_AT_LINE_END = regex`^ \d{4}款(?:\n|$)`;
const POWER_WORD = buildAlternation(
  '新能源 插电混动 插混 混动 增程 增程版 纯电 纯电版 双擎 双擎e+ (进口)',
);
const POWER_SUFFIX = regex` ?(?:${POWER_WORD}|dm-?[ip]?|em-[ip]|phev|(?<!mini ?)ev)$`;
const SIZE_SUFFIX = regex`^(?:l|plus|pro|max)(?![a-z\d])`;
const COMPARISON = buildAlternation(
  '对比 比 不如 朋友的 同事的 以前的 之前的 之前开 原来开 旧车 老车 置换 换掉 卖了 看过 放弃 than vs',
);
const OTHER_CAR_LEAD_IN = regex`${COMPARISON}[了是的 ]{0,2}$`;
const FOR_SALE = regex`^(?:[想要][出卖]|转让|出售)`;

/** Series such as 海豚 and 高尔夫, which the catalog finds only together with their brand. */
const COMMON_WORD_SERIES = regex`${buildAlternation(
  getAllCarSeries().flatMap(series =>
    series.isCommonWord && series.name.length > 1 ? series.name : [],
  ),
)}(?![球馆场])`;
const CAR_TERM = regex`\d款|裸车|指导价|落地|上的?牌|续航|试驾|提车`;

/** Owners write the engine code alone, which is the trim but also names the brand and the series. */
const MERCEDES_CODE = regex`(?<![a-z\d])(gl[abces]|[aces]) ?[1-5][0-8]0 ?l?(?![a-z\d万元])(?<=l ?|[ce] ?[23][06]0 ?)`;
const BMW_CODE = regex`(?<![a-z\d.])([357])[2-4][05] ?(?:li|i|le)(?![a-z\d])`;

/** False for a car that the text names only to compare with, or to trade in. */
export function isMainCar(text: string, span: Span): boolean {
  const isForSale = hasMatch(getTextAfter(text, span, 4), FOR_SALE);
  return isForSale || !hasMatch(getTextBefore(text, span, 8), OTHER_CAR_LEAD_IN);
}

function createMention(text: string, { start, end }: Span, brand?: string): SeriesMention {
  const written = text.slice(start, end);
  const brandLength = written
    .split('')
    .findLastIndex((_, length) => findCarBrand(written.slice(0, length)));
  // MG4 and AION Y would be one character without their brand.
  const value = /^[a-z]+\d$|^aion/i.test(written)
    ? written
    : written.slice(Math.max(brandLength, 0)).trimStart();
  const name = trimNameEnd({ value, start: end - value.length, end }, POWER_SUFFIX);
  return { start, end, name, brand, trimStart: end };
}

/** Whether the rest of a title is part of the series (`Q3 Sportback`), and not a trim (`ES 300h`). */
function continuesToYear(text: string, title: Finding<string>, nameLength: number): boolean {
  const rest = title.value.slice(nameLength);
  const hasTrimAfterYear = !hasMatch(getTextAfter(text, title, 7), YEAR_AT_LINE_END);
  return hasTrimAfterYear && rest.length <= MAX_UNKNOWN_SUFFIX_LENGTH && !/^ \d/.test(rest);
}

/** A title gives the whole name, also of a series that the catalog lacks. */
function findSeriesInTitle(text: string, mainBrand?: string): SeriesMention | undefined {
  const title = findFirst(text, TITLE_PATTERNS, keepToken);
  if (!title) return undefined;
  const [known] = findCarSeriesMentions(title.value, mainBrand);
  const mention = known ?? findCarSeriesMentions(title.value).at(0);
  if (mention) {
    const end = continuesToYear(text, title, mention.end) ? title.end : title.start + mention.end;
    return createMention(text, { start: title.start + mention.start, end }, mention.series.brand);
  }
  const brand = findCarBrandMentions(title.value).at(-1);
  if (brand && brand.end < title.value.length) {
    return createMention(
      text,
      { start: title.start + brand.start, end: title.end },
      brand.brand.name,
    );
  }
  const isBareName = !brand && title.value.length <= MAX_UNKNOWN_NAME_LENGTH;
  return isBareName && findCarSeriesMentions(text).length === 0
    ? createMention(text, title, findCarSeries(title.value)?.brand)
    : undefined;
}

function findCatalogSeries(text: string): SeriesMention | undefined {
  const mention = findCarSeriesMentions(text).find(candidate => isMainCar(text, candidate));
  if (!mention) return undefined;
  const [suffix] = findAll(text.slice(mention.end, mention.end + 5), SIZE_SUFFIX, keepToken);
  return createMention(
    text,
    { start: mention.start, end: mention.end + (suffix?.end ?? 0) },
    mention.series.brand,
  );
}

function findEngineCode(text: string, mainBrand?: string): SeriesMention | undefined {
  const mercedes = findFirst(text, [MERCEDES_CODE], letters =>
    letters.toUpperCase().replace(/^.$/, '$&级'),
  );
  const name = mercedes ?? findFirst(text, [BMW_CODE], digit => `${digit}系`);
  const brand = mercedes ? '奔驰' : '宝马';
  if (!name || (mainBrand ?? brand) !== brand || !isMainCar(text, name)) return undefined;
  return { start: name.start, end: name.end, name, brand, trimStart: name.start };
}

function findCommonWordSeries(text: string): SeriesMention | undefined {
  const word = hasMatch(text, CAR_TERM)
    ? findFirst(text, [COMMON_WORD_SERIES], keepToken)
    : undefined;
  return word && createMention(text, word, findCarSeries(word.value)?.brand);
}

/** `mainBrand` is the first brand that the text names for the car on offer. */
export function findSeries(text: string, mainBrand?: string): SeriesMention | undefined {
  const named = findSeriesInTitle(text, mainBrand) ?? findCatalogSeries(text);
  const engineCode = findEngineCode(text, mainBrand);
  const isNamedFirst = named && (!engineCode || named.end <= engineCode.start);
  return isNamedFirst ? named : (engineCode ?? findCommonWordSeries(text));
}
