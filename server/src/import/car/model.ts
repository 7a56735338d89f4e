import {
  findCarBrandMentions,
  findCarSeriesMentions,
} from '../../../../common/catalogs/carMentions';
import { findCarBrand, findCarSeries, type CarSeries } from '../../../../common/catalogs/carSeries';
import { parseYear } from '../../../../common/parsers/date';
import type { Findings } from '../fields';
import {
  findAll,
  findFirst,
  findFirstCue,
  getTextBefore,
  hasMatch,
  keepToken,
  withValue,
  type Finding,
  type Span,
} from '../text/findings';
import { trimNameEnd } from '../text/names';
import { anyOf, labelOf, regex } from '../text/patterns';

const MODEL_YEAR_PATTERNS = [
  regex`(?<!\d\.?)((?:19|20)\d{2}) ?(?:年?款|新款)`,
  regex`(?<![a-z\d]\.?)([012]\d) ?(?:年?款|新款)`,
  regex`${labelOf('年款 车型年份 model_year year')}(?<!(?:registration|reg\.?) year[ :]{0,2})((?:19|20)\d{2})(?!\d)`,
  regex`((?:19|20)\d{2}) model\b(?! [3sxy]\b)`,
];
const YEAR_BEFORE_NAME = regex`(?<!(?:in|since|registered) )\b20\d{2}(?= $)`;

/** The series of a title such as `宋L DM-i 2025款 超越型`, whether or not the catalog has it. */
const TITLE_HEAD = regex`(?<=^|\n|车型[ :]{1,2})[^\n，,。:!?【】]{1,24}?(?= (?:19|20)\d{2}款)`;
const LABELLED_SERIES = regex`(?<=${labelOf('车系')}(?<=[\s:]))[^\n，,。:|]{1,20}?(?=[\n，,。|]|$| \S{2,4}:)`;
const POWER_SUFFIX = regex` ?(?:新能源|插电混动|插混|混动|增程版?|纯电版?|双擎(?:e\+)?|\(进口\)|dm-?[ip]?|em-[ip]|phev|ev)$`;
const SIZE_SUFFIX = regex`^(?:l|plus|pro|max)(?![a-z\d])`;
/** A car that the text names only to compare with, or to trade in. */
const OTHER_CAR_LEAD_IN = regex`(?:${anyOf('对比 比 不如 朋友的 同事的 以前的 之前的 之前开 原来开 旧车 老车 置换 换掉 卖了 看过 试驾了 放弃 than vs')})[了是的 ]{0,2}$`;

/** Owners write the engine code alone, which still names the brand and the series. */
const ENGINE_CODES = [
  [
    regex`(?<![a-z\d])(?:gl[abces]|[aces]) ?[1-5][0-8]0 ?l?(?![a-z\d万元])(?<=l|[ce] ?[23][06]0)`,
    '奔驰',
  ],
  [regex`(?<![a-z\d.])[357][2-4][05] ?(?:li|i|le)(?![a-z\d])`, '宝马'],
] as const;

export interface CarModel extends Pick<Findings, 'brand' | 'series' | 'modelYear'> {
  /** Where the trim may start. */
  trimStarts: number[];
}

function sliceFinding(text: string, start: number, end: number): Finding<string> {
  const value = text.slice(start, end).trimStart();
  return { value, start: end - value.length, end };
}

/** A series as written, without its brand and its power suffix. */
function readSeriesName(text: string, span: Span): Finding<string> {
  const written = text.slice(span.start, span.end);
  const brandLength = [...written].findLastIndex(
    (_, index) => index > 0 && findCarBrand(written.slice(0, index)),
  );
  return trimNameEnd(
    sliceFinding(text, span.start + Math.max(brandLength, 0), span.end),
    POWER_SUFFIX,
  );
}

/** English texts keep their English brand. Chinese aliases give the catalog's name. */
function readBrand(text: string, span: Span, catalogName: string): Finding<string> {
  const written = text.slice(span.start, span.end).trim();
  const isEnglish = !/[\u4e00-\u9fff]/.test(text);
  return {
    value: isEnglish && findCarBrand(written) ? written : catalogName,
    start: span.start,
    end: span.end,
  };
}

function isMainCar(text: string, span: Span): boolean {
  return !hasMatch(getTextBefore(text, span, 8), OTHER_CAR_LEAD_IN);
}

interface SeriesMention extends Span {
  series?: CarSeries;
}

function findSeriesMention(text: string): SeriesMention | undefined {
  const mention = findCarSeriesMentions(text).find(candidate => isMainCar(text, candidate));
  const head = findFirst(text, [LABELLED_SERIES, TITLE_HEAD], keepToken);
  if (head) {
    const isInHead = mention && mention.start >= head.start && mention.end <= head.end;
    if (isInHead) return { ...mention, end: head.end - mention.end <= 8 ? head.end : mention.end };
    const brand = findCarBrandMentions(head.value).at(-1);
    if (brand && brand.end < head.value.length)
      return { start: head.start + brand.start, end: head.end };
    if (!mention && !brand && head.value.length <= 10)
      return { ...head, series: findCarSeries(head.value) };
  }
  if (!mention) return undefined;
  const suffix = findAll(text.slice(mention.end, mention.end + 5), SIZE_SUFFIX, keepToken).at(0);
  return { ...mention, end: mention.end + (suffix?.end ?? 0) };
}

function findBrand(
  text: string,
  mention: SeriesMention | undefined,
  series?: Span,
): Finding<string> | undefined {
  if (mention && series && series.start > mention.start) {
    const prefix = { start: mention.start, end: series.start };
    const brand = findCarBrand(text.slice(prefix.start, prefix.end));
    if (brand) return readBrand(text, prefix, brand.name);
  }
  if (mention?.series) return readBrand(text, mention, mention.series.brand);
  const named = findCarBrandMentions(text).find(candidate => isMainCar(text, candidate));
  return named && readBrand(text, named, named.brand.name);
}

function findModelYear(text: string, name: Span | undefined): Finding<number> | undefined {
  const parseModelYear = (year: string): number | null => parseYear(`${year}款`);
  return (
    findFirst(text, MODEL_YEAR_PATTERNS, parseModelYear) ??
    (name && findFirst(text.slice(0, name.start), [YEAR_BEFORE_NAME], parseModelYear))
  );
}

function getSeriesOfEngineCode(brand: string, code: string): string {
  return brand === '宝马'
    ? `${code[0]}系`
    : code
        .replace(/ ?\d.*/, '')
        .toUpperCase()
        .replace(/^.$/, '$&级');
}

export function extractModel(text: string): CarModel {
  const mention = findSeriesMention(text);
  const code = findFirstCue(text, ENGINE_CODES);
  const namedSeries = mention && readSeriesName(text, mention);
  const brand = findBrand(text, mention, namedSeries) ?? code;
  const ownCode =
    code && brand && findCarBrand(brand.value)?.name === code.value ? code : undefined;
  const series =
    namedSeries ??
    (ownCode &&
      withValue(
        ownCode,
        getSeriesOfEngineCode(ownCode.value, text.slice(ownCode.start, ownCode.end)),
      ));
  const modelYear = findModelYear(text, mention ?? brand);
  const trimStarts = [modelYear?.end, mention?.end, ownCode?.start].filter(
    start => start !== undefined,
  );
  return { brand, series, modelYear, trimStarts };
}
