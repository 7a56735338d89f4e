import {
  KILOWATTS_PER_HORSEPOWER,
  parseMileage,
  parsePower,
  parseRange,
  parseSeconds,
} from '../../../../common/parsers/measures';
import { TEN_THOUSAND } from '../../../../common/parsers/number';
import { parsePowerType } from '../../../../common/parsers/words';
import type { Findings } from '../fields';
import { findAll, findFirst, type Finding } from '../text/findings';
import {
  ABOUT,
  anyOf,
  HAN,
  HAN_NUMERAL,
  IN_CLAUSE,
  labelOf,
  NUMBER,
  RANGE_START,
  regex,
} from '../text/patterns';

const KILOMETRES = '(?:公里|千米|km(?![a-z/])|kms|kilomet(?:er|re)s)';
const columnUnit = (unit: string): string => String.raw`\(${unit}\)[\s:]{0,2}`;

const DISTANCE = String.raw`${NUMBER}多? ?(?:[万wk千](?!m)(?:\d(?![\d.])千?|${HAN_NUMERAL}{1,3})?)?多?`;
const MILEAGE_LABEL = labelOf(
  '表显里程 行驶里程 里程数 公里数 表显 实表 已行驶 行驶 跑了 开了 才跑 只跑 才开 里程 mileage odometer',
);
const NOT_MILEAGE = anyOf(
  '续航 综合 质保 保修 延保 保养 首保 或 每 纯电 电池 满电 满油 一箱 cltc nedc wltc 能跑 可跑 range warranty',
);
const NOT_AFTER_OTHER_DISTANCE = `(?<!${NOT_MILEAGE}[^，,。\\n\\d]{0,6}|\\d年内?/?|[两三四五六八]年内?/?|${RANGE_START})`;
const NOT_BEFORE_OTHER_DISTANCE = `(?! ?(?:质保|保修|续航|保养|首保|一次|以内|内|免费|[\\u4e00-\\u9fff]{2,3}[版型款]|(?:of )?range|warranty|CLTC))`;
const MILEAGE_PATTERNS = [
  regex`(?<!续航|纯电|续驶|质保|保养)${MILEAGE_LABEL}[了约才仅]?(${DISTANCE} ?${KILOMETRES})`,
  regex`(?<!续航|纯电|续驶|质保|保养)${MILEAGE_LABEL}[了约才仅]?(${DISTANCE})(?<=[万w千].{0,3}|(?:里程数?|公里数|表显)[\s:]{0,2}\d{3,6})(?![元块年])`,
  regex`${NOT_AFTER_OTHER_DISTANCE}(${DISTANCE} ?${KILOMETRES})(?<=(?:[万w千].{0,4}|\d,?\d{3} ?)${KILOMETRES})${NOT_BEFORE_OTHER_DISTANCE}`,
];
const MILEAGE_IN_TEN_THOUSANDS = regex`里程${columnUnit('万(?:公里|km)?')}(${NUMBER})`;

const USED_CAR = regex`二手|过户|一手车|车况|表显|实表|无事故|原版原漆|自用|车主报价|比新车|新车价|新车含税|上牌(?:时间|日期)|首次上牌|[年月]份?上的?牌|年的车|[不可小]刀|[卖出]一?[台辆]|\b(?:used|second-hand|pre-owned|one owner|registered)\b`;

const POWER_LABEL = '(?:功率|马力)';
const SYSTEM_POWER_LABEL = '(?:系统|综合|总)(?:最大)?功率';
const NOT_CHARGING = `(?<!(?:充|放电|桩)${IN_CLAUSE}{0,6})`;
const KILOWATT_PATTERNS = [
  regex`${SYSTEM_POWER_LABEL}${columnUnit('kw')}(${NUMBER})`,
  regex`${SYSTEM_POWER_LABEL}[\s:]{0,2}${ABOUT}(${NUMBER}) ?(?:kw|千瓦)`,
  regex`${NOT_CHARGING}${POWER_LABEL}${columnUnit('kw')}(${NUMBER})`,
  regex`${NOT_CHARGING}(${NUMBER}) ?(?:kw|千瓦)(?![h时·]| ?的?(?:[快慢超]?充|外?放电|家充|charg))`,
];
const HORSEPOWER_PATTERNS = [
  regex`${POWER_LABEL}${columnUnit('(?:ps|hp|匹)')}(${NUMBER})`,
  regex`(${NUMBER}) ?(?:匹|马力|ps\b|b?hp\b|horsepower)`,
  regex`马力[\s:]{0,2}${ABOUT}(${NUMBER})`,
];

const ACCELERATION =
  '(?:零百|百公里加速|0 ?[-~到–] ?100|0 to 100|破百|加速|百公里(?=\\d{1,2}\\.\\d{1,2} ?[秒s]))';
const ACCELERATION_PATTERNS = [
  regex`${ACCELERATION}${IN_CLAUSE}{0,10}?${columnUnit('[s秒]')}(${NUMBER})`,
  regex`${ACCELERATION}[^，,。\n\d]{0,14}(${NUMBER} ?(?:秒\d?|s\b|sec))`,
  regex`(${NUMBER} ?(?:秒\d?|s|seconds?))(?:级|内|就能|即可| | from | for )?的?${ACCELERATION}`,
  regex`(?:零百|百公里加速)(?:加速)?[ :]{0,2}(\d{1,2}\.\d{1,2})`,
];

const NOT_COMBINED = `(?<!(?:综合|满油满电|总|实际|高速|冬天|冬季|表显|剩余)${HAN}{0,2}|(?:combined|total) )`;
const RANGE_FIGURE = String.raw`(?<![\d.])(\d{2,4})(?![\d.])`;
const RANGE_PATTERNS = [
  regex`${NOT_COMBINED}续航(?:里程)?(?:${columnUnit('km')}|[\s:]{0,2}(?:cltc|nedc|wltc)? ?${ABOUT})${RANGE_FIGURE}(?: ?${KILOMETRES}|(?! ?(?:[万元款年]|kw)))`,
  regex`${RANGE_FIGURE} ?${KILOMETRES}(?=的?(?:cltc|nedc|纯电)*续航| (?:of |cltc |electric )*range)`,
  regex`(?:(?:cltc|nedc)(?:纯电)?|${NOT_COMBINED}\brange)[a-z :()]{0,12}${RANGE_FIGURE} ?${KILOMETRES}`,
];

const POWER_TYPE = anyOf(`
  增程 插电 插混 双擎e+ dm-i dmi dm-p em-i em-p hi4 phev erev 轻混 油电混合 油混 汽油电驱 双擎 hev e-power 纯电 ev bev 汽油 燃油版 燃油车
  plug-in range_extender extended-range hybrid electric petrol gasoline
`);
const LABELLED_POWER_TYPE = regex`${labelOf('能源类型 动力类型 燃料类型 燃油类型 燃料形式 能源 fuel fuel_type')}(?<=[\s:])([^\s，,。|]{2,14})`;
const POWER_TYPE_MENTION = regex`(?<!比|不是|不选|不买|开|之前的|以前的)${POWER_TYPE}(?!续航|模式|行驶|里程|能跑|可以|[ :]?\d{2,3} ?(?:公里|km)续| (?:seat|range|tailgate|motor))`;
/** A plug-in hybrid is also called electric and has a petrol engine, so the narrowest type wins. */
const POWER_TYPE_PRECEDENCE = ['erev', 'phev', 'hev', 'bev', 'petrol'];

function parseDistanceDriven(token: string): number | null {
  return parseMileage(token.replaceAll('多', ''));
}

export function extractUsage(text: string): Findings {
  return {
    isUsed: findFirst(text, [USED_CAR], () => true),
    mileageKm:
      findFirst(text, [MILEAGE_IN_TEN_THOUSANDS], token => parseMileage(token, TEN_THOUSAND)) ??
      findFirst(text, MILEAGE_PATTERNS, parseDistanceDriven),
  };
}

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

export function extractPowerType(text: string): Findings {
  const mentions = findAll(text, POWER_TYPE_MENTION, word =>
    parsePowerType(word.replace('油混', '油电')),
  );
  return {
    powerType:
      findFirst(text, [LABELLED_POWER_TYPE], parsePowerType) ??
      POWER_TYPE_PRECEDENCE.map(type => mentions.find(mention => mention.value === type)).find(
        Boolean,
      ),
  };
}
