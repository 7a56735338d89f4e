import { parseMileage } from '../../../../common/parsers/measures';
import { TEN_THOUSAND } from '../../../../common/parsers/number';
import type { Findings } from '../fields';
import { findFirst } from '../text/findings';
import {
  buildAlternation,
  buildColumnUnitSource,
  buildLabelSource,
  HAN,
  HAN_NUMERAL,
  KILOMETRES,
  NUMBER,
  RANGE_START,
  regex,
} from '../text/patterns';

const USED_CAR_TERM = buildAlternation(`
  二手 转让 个人一手 个人车 过户 一手车 车况 表显 实表 无事故 没事故 想出 想卖 原版原漆 自用 车主报价 比新车 新车价 新车含税 上牌时间 上牌日期
  首次上牌 年的车 不刀 可刀 小刀 used second-hand pre-owned one_owner registered
`);
const USED_CAR_PATTERNS = [
  regex`${USED_CAR_TERM}`,
  regex`[年月]份?(?:上的?牌|的户)`,
  regex`\d{4}年 ?[/|] ?[\d.]{1,5}万公里`,
  regex`[卖出]一?[台辆]`,
];

/** `48000`, `4.8万` or `五万三千多`. */
const FIGURE = String.raw`${NUMBER}多? ?(?:[万wk千](?!m)(?:\d(?![\d.])千?|${HAN_NUMERAL}{1,3})?)?多?`;
const MILEAGE_WORDS = buildLabelSource(`
  表显里程 行驶里程 里程数 公里数 表显 实表 已行驶 行驶 跑了 开了 才跑 只跑 才开 里程 mileage odometer
`);
const MILEAGE_LABEL = `(?<!续航|纯电|续驶|质保|保养)${MILEAGE_WORDS}[了约才仅]?`;
const AFTER_MAGNITUDE = '(?<=[万w千].{0,3})';
// A figure below 1,000 km with no label is a range or a part of the trim.
const AFTER_LARGE_DISTANCE = String.raw`(?<=(?:[万w千].{0,4}|\d,?\d{3} ?)${KILOMETRES})`;

/** Ranges, warranties and service intervals are also distances. */
const OTHER_DISTANCE_LABEL = buildAlternation(`
  续航 综合 质保 保修 延保 保养 首保 或 每 纯电 电池 满电 满油 一箱 cltc nedc wltc 能跑 可跑 range warranty
`);
const OTHER_DISTANCE_SUFFIX = buildAlternation(
  '质保 保修 续航 保养 首保 一次 以内 内 免费 range of_range warranty cltc',
);
const WARRANTY_YEARS = String.raw`(?<!\d{2})[\d两三四五六八]年内?/?`;
const NOT_AFTER_OTHER_LABEL = String.raw`(?<!${OTHER_DISTANCE_LABEL}[^，,。\n\d]{0,6}|${WARRANTY_YEARS}|${RANGE_START})`;
const NOT_BEFORE_OTHER_SUFFIX = `(?! ?(?:${OTHER_DISTANCE_SUFFIX}|${HAN}{2,3}[版型款]))`;

const MILEAGE_PATTERNS = [
  regex`${MILEAGE_LABEL}(${FIGURE} ?${KILOMETRES})`,
  regex`${MILEAGE_LABEL}(${FIGURE})${AFTER_MAGNITUDE}(?![元块年])`,
  regex`(?<!续航|续驶|纯电)${buildLabelSource('里程 里程数 公里数 表显')}(\d{3,6})(?![\d元块年])`,
  regex`${NOT_AFTER_OTHER_LABEL}(${FIGURE} ?${KILOMETRES})${AFTER_LARGE_DISTANCE}${NOT_BEFORE_OTHER_SUFFIX}`,
];
const MILEAGE_IN_TEN_THOUSANDS = regex`里程${buildColumnUnitSource('万(?:公里|km)?')}(${NUMBER})`;

/** Whether the car is second-hand, and how far it has been driven. */
export function extractUsage(text: string): Findings {
  return {
    isUsed: findFirst(text, USED_CAR_PATTERNS, () => true),
    mileageKm:
      findFirst(text, [MILEAGE_IN_TEN_THOUSANDS], token => parseMileage(token, TEN_THOUSAND)) ??
      findFirst(text, MILEAGE_PATTERNS, token => parseMileage(token.replaceAll('多', ''))),
  };
}
