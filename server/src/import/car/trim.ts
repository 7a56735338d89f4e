import { findAll, findFirst, hasMatch, keepToken, type Finding, type Span } from '../text/findings';
import { trimNameEnd } from '../text/names';
import {
  buildAlternation,
  buildSeparatedLabelSource,
  HAN,
  regex,
  TOKEN_START,
} from '../text/patterns';
import { PAINT_ENDING } from './colour';
import type { SeriesMention } from './series';

const MAX_TRIM_LENGTH = 60;
/** The most characters, such as a brand, between a model year and the series that follows it. */
const MAX_YEAR_GAP = 8;

const TRIM_WORD = buildAlternation(`
  自动 手动 无级 双离合 两驱 四驱 后驱 前驱 全驱 三厢 两厢 双擎 混动 纯电 增程 长续航 标准续航 超长续航
  高性能 双电机 单电机 智驾 激光雷达 运动 豪华 尊贵 尊享 尊荣 旗舰 精英 舒适 时尚 领先 卓越 进取 风尚
  臻选 智享 悦享 经典 冠军 荣耀 皓夜 曜夜 行政 顶配 高配 中配 低配 次顶配 大师 艾维亚 套装 国v 国vi (进口)
`);
const CODE = String.raw`[a-z\d][a-z\d.+:\-/·]{0,15}(?:座|度|英寸)?`;
const EDITION = String.raw`[\u4e00-\u9fff](?:[\u4e00-\u9fffa-z·+]|(?<=[a-z]) ){0,15}?(?:版|型|套装|(?<![年改新全贷付])款)|第.代`;
/** A trim is a run of codes (`2.0T`, `xDrive30i`), trim words, and words that end in 版 or 型. */
const TRIM = regex`^(?:(?:${CODE}|${EDITION}|${TRIM_WORD}) ?){1,10}`;
/** A listing site's title, `雅阁 2025款 运动系列 豪华版`, holds nothing else. */
const TITLE_YEAR = regex` \d{4}款 [^\n，,。:!?|]{2,44}(?:\n|$)`;
const REST_OF_LINE = regex`^[^\n]{2,44}`;
const POWER_SUFFIX = buildAlternation('新能源 dm-i dmi dm-p em-i em-p phev ev');
const LEAD_IN = regex`^(?:[ 的]|，(?=\d\.\d[a-z手自])|(?:20)?\d{2} ?年?款|20\d{2} |第.次改款|改款[二三]?|${POWER_SUFFIX}){0,8}`;

const NEXT_FIELD = buildAlternation(`
  指导价 裸车 落地 优惠 售价 报价 价格 现车 颜色 上牌 行驶 里程 厂商 官方 今天 车型 这 那 的 了 是 我
  买 提 订 怎么 多少 全款 贷款 首付 msrp price for at with in is from quote registered petrol
  electric black white grey gray silver blue red
`);
const QUANTITY = String.raw`[\d.]{1,7} ?(?:万(?!辆|纪念)|[元年月款]|公里|w(?![a-z]))`;
const DATE_OR_PRICE = String.raw`\d{4}[-/.]\d|\d{5}|\d{1,3},\d{3}`;
const NEXT_FIGURE = String.raw`(?<![a-z\d.])(?:${QUANTITY}|${DATE_OR_PRICE})`;
const NEXT_COLOUR = ` ${HAN}{1,3}(?:色|${PAINT_ENDING}(?!${HAN}))`;
const TRIM_END = regex`${NEXT_FIELD}|${NEXT_FIGURE}|${NEXT_COLOUR}| 增程式| 纯电动|\.(?: |$)`;
const TRAILING_POWER_TYPE = regex`(?:^| )(?:增程|纯电|混动) ?$`;
const BARE_FIGURE = regex`^(?:\d{0,2}|[\d.]{4,9})$`;
const TRIM_LABEL = regex`${buildSeparatedLabelSource('配置 版本 车款 款型 型号 trim variant')}`;
const LONE_EDITION = regex`${TOKEN_START}(?=\d{3}(?:km)?${HAN}{2,4}[版型])`;
const CONTINUED_NAME = regex`^(?:[a-z\d]| ?\d{3})`;

function skipLeadIn(text: string, start: number): number {
  const [leadIn] = findAll(text.slice(start, start + MAX_TRIM_LENGTH), LEAD_IN, keepToken);
  return start + leadIn.end;
}

/** `2025款S60智远版` repeats the series. `GLC 300 L` repeats it too, but as part of the trim. */
function skipRepeatedSeries(text: string, start: number, seriesName: string): number {
  const end = start + seriesName.length;
  const isRepeated =
    text.startsWith(seriesName, start) && !hasMatch(text.slice(end, end + 4), CONTINUED_NAME);
  return isRepeated ? skipLeadIn(text, end) : start;
}

function readTrim(
  text: string,
  index: number,
  seriesName: string,
  pattern: RegExp,
): Finding<string> | undefined {
  const start = skipRepeatedSeries(text, skipLeadIn(text, index), seriesName);
  const tail = {
    value: text.slice(start, start + MAX_TRIM_LENGTH),
    start,
    end: start + MAX_TRIM_LENGTH,
  };
  const run = findFirst(trimNameEnd(tail, TRIM_END).value, [pattern], keepToken);
  const trim = run && trimNameEnd({ ...run, start }, TRAILING_POWER_TYPE);
  return trim && trim.value.length > 1 && !hasMatch(trim.value, BARE_FIGURE) ? trim : undefined;
}

/** The rest of the model's name, after the series and the model year. */
export function findTrim(
  text: string,
  series: SeriesMention | undefined,
  modelYear: Span | undefined,
): Finding<string> | undefined {
  const seriesName = series?.name.value ?? '';
  const title = findFirst(text, [TITLE_YEAR], keepToken);
  const titleTrim =
    title &&
    title.start + 1 === modelYear?.start &&
    readTrim(text, modelYear.end, seriesName, REST_OF_LINE);
  if (titleTrim) return titleTrim;
  const yearGap = series && modelYear ? series.start - modelYear.end : -1;
  const isYearBeforeSeries = yearGap >= 0 && yearGap <= MAX_YEAR_GAP;
  const label = findFirst(text, [TRIM_LABEL, LONE_EDITION], keepToken);
  return [series?.trimStart, isYearBeforeSeries ? undefined : modelYear?.end, label?.end]
    .filter(start => start !== undefined)
    .map(start => readTrim(text, start, seriesName, TRIM))
    .find(Boolean);
}
