import type { Findings } from '../fields';
import { findAll, hasMatch, keepToken, type Finding } from '../text/findings';
import { trimNameEnd } from '../text/names';
import { anyOf, labelOf, regex } from '../text/patterns';
import type { CarModel } from './model';

const MAX_TRIM_LENGTH = 60;

const TRIM_WORD = anyOf(`
  自动 手动 无级 双离合 两驱 四驱 后驱 前驱 全驱 三厢 两厢 双擎 混动 纯电 增程 长续航 标准续航 超长续航 高性能 双电机 单电机 智驾 激光雷达
  运动 豪华 尊贵 尊享 尊荣 旗舰 精英 舒适 时尚 领先 卓越 进取 风尚 臻选 智享 悦享 经典 冠军 荣耀 皓夜 曜夜 行政 顶配 高配 中配 低配 次顶配
  艾维亚 套装 国v 国vi 国六 国五
`);
const TRIM_ENDING = '(?:版|型|套装|(?<![\\d年改新全贷付])款)';
/** A trim is a run of codes (`2.0T`, `xDrive30i`), trim words, and words that end in 版 or 型. */
const TRIM_PART = String.raw`(?:[a-z\d][a-z\d.+:\-/·]{0,15}(?:座|度|英寸)?|[\u4e00-\u9fff·]{1,9}?${TRIM_ENDING}|${TRIM_WORD}|\(进口\))`;
const TRIM = regex`^(?:${TRIM_PART} ?){1,10}`;
const LEAD_IN = regex`^(?:[ 的]|(?:20)?\d{2} ?年?款|第.次改款|改款[二三]?|新能源|(?:dm-?[ip]|em-[ip]|phev|ev)(?![a-z])){0,8}`;

const NEXT_FIELD = anyOf(`
  指导价 裸车 落地 优惠 售价 报价 价格 现车 颜色 上牌 行驶 里程 厂商 官方 今天 车型 这 那 的 了 是 我 买 提 订 怎么 多少 全款 贷款 首付
  msrp price for at with in is from quote registered petrol electric black white grey gray silver blue red
`);
const FIGURE_OF_OTHER_FIELD = String.raw`(?<![a-z\d.])(?:\d{1,4}(?:\.\d{1,2})? ?(?:万|元|年|公里|月|w(?![a-z]))|\d{4}[-/.]\d|\d{5}|\d{1,3},\d{3})`;
const TRIM_END = regex`${NEXT_FIELD}|${FIGURE_OF_OTHER_FIELD}|\.(?: |$)`;
const POWER_TYPE_ONLY = regex`^(?:纯电|增程|混动|\d{1,2}|[\d.]{4,})$| (?:增程|纯电|混动)$`;
const TRIM_LABEL = regex`${labelOf('配置 版本 车款 款型 型号 trim variant')}(?<=[\s:])`;

function readTrim(text: string, start: number, seriesName = ''): Finding<string> | undefined {
  const skipLeadIn = (index: number): number =>
    index + (findAll(text.slice(index, index + 24), LEAD_IN, keepToken).at(0)?.end ?? 0);
  let trimStart = skipLeadIn(start);
  // `2025款S60智远版` repeats the series. `GLC 300 L` repeats it too, but as part of the trim.
  if (
    seriesName &&
    text.startsWith(seriesName, trimStart) &&
    !/^ ?\d{3}/.test(text.slice(trimStart + seriesName.length, trimStart + seriesName.length + 4))
  ) {
    trimStart = skipLeadIn(trimStart + seriesName.length);
  }
  const tail = text.slice(trimStart, trimStart + MAX_TRIM_LENGTH);
  const { value } = trimNameEnd({ value: tail, start: 0, end: tail.length }, TRIM_END);
  const trim = findAll(value, TRIM, token => token.replace(POWER_TYPE_ONLY, '').trimEnd()).at(
    0,
  )?.value;
  if (!trim || trim.length < 2 || hasMatch(trim, POWER_TYPE_ONLY)) return undefined;
  return { value: trim, start: trimStart, end: trimStart + trim.length };
}

/** The rest of the model's name, after the series and the model year. */
export function extractTrim(text: string, { trimStarts, series }: CarModel): Findings {
  const labelEnds = findAll(text, TRIM_LABEL, keepToken)
    .slice(0, 1)
    .map(label => label.end);
  const starts = [...trimStarts, ...labelEnds].map(start =>
    // In `2024款 比亚迪汉 荣耀版` the year comes first, and the trim follows the series.
    series &&
    series.start >= start &&
    series.start - start <= 8 &&
    text.slice(series.start, series.end) === series.value &&
    !trimStarts.includes(series.start)
      ? series.end
      : start,
  );
  return { trim: starts.map(start => readTrim(text, start, series?.value)).find(Boolean) };
}
