import {
  KILOWATTS_PER_HORSEPOWER,
  parsePower,
  parseRange,
  parseSeconds,
} from '../../../../common/parsers/measures';
import type { Findings } from '../fields';
import { findFirst, type Finding } from '../text/findings';
import {
  ABOUT,
  buildAlternation,
  buildColumnUnitSource,
  HAN,
  IN_CLAUSE,
  KILOMETRES,
  NUMBER,
  regex,
} from '../text/patterns';

const KILOWATTS = '(?:kw|千瓦)';
const SYSTEM_POWER_LABEL = '(?:系统|综合|总)(?:最大)?功率';
const NOT_AFTER_CHARGING = `(?<!(?:充|放电|桩)${IN_CLAUSE}{0,6})`;
const NOT_BEFORE_CHARGING = '(?![h时·]| ?的?(?:[快慢超家]?充|外?放电|charg))';
// A hybrid lists its engine and its motors too, so the system's power comes first.
const KILOWATT_PATTERNS = [
  regex`${SYSTEM_POWER_LABEL}${buildColumnUnitSource('kw')}(${NUMBER})`,
  regex`${SYSTEM_POWER_LABEL}[\s:]{0,2}${ABOUT}(${NUMBER}) ?${KILOWATTS}`,
  regex`${NOT_AFTER_CHARGING}功率${buildColumnUnitSource('kw')}(${NUMBER})`,
  regex`${NOT_AFTER_CHARGING}(${NUMBER}) ?${KILOWATTS}${NOT_BEFORE_CHARGING}`,
];
const HORSEPOWER_PATTERNS = [
  regex`(?:功率|马力|电动机)${buildColumnUnitSource('(?:ps|hp|匹)')}(${NUMBER})`,
  regex`(${NUMBER}) ?${buildAlternation('匹 马力 ps hp bhp horsepower')}`,
  regex`马力[\s:]{0,2}${ABOUT}(${NUMBER})`,
];

const ACCELERATION = '(?:零百|百公里加速|0 ?[-~到–] ?100|0 to 100|破百|加速)';
/** `5.9秒`, `6秒8` or `7.2 s`. */
const SECONDS = String.raw`${NUMBER} ?(?:秒\d?|seconds?|secs?|s\b)`;
const ACCELERATION_PATTERNS = [
  regex`${ACCELERATION}${IN_CLAUSE}{0,10}?${buildColumnUnitSource('[s秒]')}(${NUMBER})`,
  regex`(?:${ACCELERATION}[^，,。\n\d]{0,14}|百公里)(${SECONDS})`,
  regex`(${SECONDS})(?:级|内|就能|即可| | from | for )?的?${ACCELERATION}`,
  regex`(?:零百|百公里加速)(?:加速)?[ :]{0,2}(\d{1,2}\.\d{1,2})`,
];

const TEST_CYCLE = '(?:cltc|nedc|wltc)';
const OTHER_RANGE = buildAlternation(
  '综合 满油满电 总 实际 高速 冬天 冬季 表显 剩余 combined total',
);
const NOT_ANOTHER_RANGE = `(?<!${OTHER_RANGE}(?:${HAN}{0,2}| ))`;
const RANGE_LABEL = `${NOT_ANOTHER_RANGE}续航(?:里程)?`;
const RANGE = String.raw`(?<![\d.])(\d{2,4})(?![\d.]| ?(?:[万元款年]|kw))`;
const RANGE_PATTERNS = [
  regex`${RANGE_LABEL}${buildColumnUnitSource('km')}${RANGE}`,
  regex`${RANGE_LABEL}[\s:]{0,2}${TEST_CYCLE}? ?${ABOUT}${RANGE}(?: ?${KILOMETRES})?`,
  regex`${RANGE} ?${KILOMETRES}(?=的?${TEST_CYCLE}?(?:纯电)?续航| (?:of |cltc |electric ){0,3}range)`,
  regex`(?:${TEST_CYCLE}(?:纯电)?|纯电|${NOT_ANOTHER_RANGE}\brange)[a-z :()]{0,12}${RANGE} ?${KILOMETRES}`,
];

function findPower(text: string): Finding<number> | undefined {
  const power =
    findFirst(text, KILOWATT_PATTERNS, token => parsePower(token)) ??
    findFirst(text, HORSEPOWER_PATTERNS, token => parsePower(token, KILOWATTS_PER_HORSEPOWER));
  return power && { ...power, value: Math.round(power.value) };
}

export function extractPerformance(text: string): Findings {
  return {
    powerKw: findPower(text),
    accel0to100: findFirst(text, ACCELERATION_PATTERNS, token =>
      parseSeconds(token.replace(/秒(\d)/, '.$1')),
    ),
    rangeKm: findFirst(text, RANGE_PATTERNS, parseRange),
  };
}
