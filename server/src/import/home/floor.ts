import { parseFloorLevel } from '../../../../common/parsers/floor';
import { parseNumber } from '../../../../common/parsers/number';
import type { Findings } from '../fields';
import {
  findAll,
  findFirst,
  hasMatch,
  maskSpans,
  replaceValue,
  type Finding,
} from '../text/findings';
import {
  buildAlternation,
  buildLabelSource,
  COUNT,
  RANGE_START,
  regex,
  TOKEN_END,
  TOKEN_START,
} from '../text/patterns';

const UNIT = '(?:层|楼|f(?![a-z]))';
const ORDINAL = '(?:st|nd|rd|th)';
const LEVEL = '(?:[低中高]楼?层|[底顶]层|[低中高]区|中间楼?层)';
const FLOOR_LABEL = buildLabelSource('所在楼层 所在层 层次 楼层 楼_层 floor');
const TOTAL_LABEL = buildLabelSource('总楼层 楼层总数 总层数 总层高 总高 楼高 总层 total_floors');

/** The floor and the total are the two groups of each pattern. */
const FLOOR_PAIRS = [
  regex`${FLOOR_LABEL}(${COUNT}) ?(?:/|of|out of) ?(${COUNT})`,
  regex`(?<![\d/])(${COUNT}) ?${UNIT}? ?/ ?[共总]?(${COUNT}) ?(?:${UNIT}|floors?)`,
  regex`(${COUNT}) ?${UNIT} ?/ ?[共总]?(${COUNT})(?! ?[室房居平㎡])`,
  regex`(${COUNT})${ORDINAL}? floor (?:of|out of|in an?) (?:an? )?(${COUNT})`,
  regex`(${COUNT})${ORDINAL} of (${COUNT}) (?:floors|stor)`,
  regex`(?<![\d/])(${COUNT})/(${COUNT})(?=[，, ](?:[有无带没]?[电楼步]梯|朝|[南北][向北]))`,
  regex`(?<=(?:洋房|多层|[电步]梯) ?)(${COUNT})/(${COUNT})(?![梯户])`,
  regex`(${COUNT}) ?${UNIT} ?\([共总]?(${COUNT})${UNIT}?\)`,
];

const BUILDING = buildAlternation(
  '板楼 塔楼 小高层 高层 洋房 楼房 小楼 多层 建筑 到顶 住宅 老楼 电梯楼 电梯洋房',
);
const TOTAL_PATTERNS = [
  regex`${TOTAL_LABEL}[共是为]?(${COUNT})(?: ?${UNIT})?`,
  regex`(?:[一总]?共|总|整栋)有? ?(${COUNT}) ?${UNIT}`,
  regex`(?<=(?:${LEVEL}|地下室|(?:楼层|[\s/|])[: ]?[低中高]))[ /(|]{1,3}(${COUNT}) ?层\)?`,
  regex`(?<=\| ?)(${COUNT})层(?= ?\| ?(?:\d{4}年建? ?\| ?)?(?:[板塔]|平房|暂无))`,
  regex`(?<![在于第])(${COUNT})层(?:楼?的|高的?)?(?=${BUILDING}|的第?${COUNT}${UNIT}|中的)`,
  regex`(${COUNT})[ -](?:stor(?:e?y|ies|eys)|floors)\b`,
];

// 一层两户 is the flats on each floor, 上下两层 a duplex, and 一楼是商铺 another floor.
const NOT_BEFORE_FLOOR = `(?<![共总负下上唯统每送高非]|不是|总高|[-~]|${RANGE_START}|[a-z])`;
const NOT_AFTER_FLOOR = `(?![盘下上道梯]|${COUNT}[户梯]|[是为]|以[上下]|复式|别墅|loft)`;
const FLOOR_PATTERNS = [
  regex`(?<!总|[低中高])${FLOOR_LABEL}第?(${COUNT})(?: ?${UNIT}|(?![ ]?[室房居平㎡年万梯/]))`,
  regex`${NOT_BEFORE_FLOOR}第?((?!两)${COUNT}) ?${UNIT}${NOT_AFTER_FLOOR}`,
  regex`(${COUNT})${ORDINAL}[ -]floor`,
];
const TOP_FLOOR = regex`^[ ,，(]?[是的]?顶[楼层]`;

// 高层 also names a type of building, so it counts only where no better statement exists.
const LEVEL_PATTERNS = [
  regex`(?<![中小超])(${LEVEL})(?=[ /(]{1,3}共?\d)`,
  regex`${FLOOR_LABEL}(?<=[\s:])(${LEVEL}|[低中高](?=[\s/(]|$))`,
  regex`(?<![中非]|不是)([低中高]楼层|中间楼?层)`,
  regex`(?<![中小超非]|不是)([低中高]层)(?![次高]|电梯|住宅|建筑|小区|公寓|板楼|塔楼|洋房)`,
  regex`${TOKEN_START}([低中高]区)${TOKEN_END}`,
  regex`\b((?:low|lower|mid|middle|high|upper))[ -]floor`,
];

function findFloorPair(text: string): Finding<[floor: number, total: number]> | undefined {
  return findFirst(text, FLOOR_PAIRS, (_token, match) => {
    const [floor, total] = [parseNumber(match[1]), parseNumber(match[2])];
    return floor && total ? [floor, total] : null;
  });
}

export function extractFloor(text: string): Findings {
  const floorLevel = findFirst(text, LEVEL_PATTERNS, parseFloorLevel);
  const pair = findFloorPair(text);
  if (pair) {
    const [floor, total] = pair.value;
    return { floorLevel, floor: replaceValue(pair, floor), totalFloors: replaceValue(pair, total) };
  }
  const totals = TOTAL_PATTERNS.flatMap(pattern => findAll(text, pattern, parseNumber));
  const floor = findFirst(maskSpans(text, totals), FLOOR_PATTERNS, parseNumber);
  const isTopFloor = floor && hasMatch(text.slice(floor.end, floor.end + 4), TOP_FLOOR);
  return { floorLevel, floor, totalFloors: totals.at(0) ?? (isTopFloor ? floor : undefined) };
}
