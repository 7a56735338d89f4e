import { parseDistance } from '../../../../common/parsers/measures';
import { parseNumber } from '../../../../common/parsers/number';
import type { Findings } from '../fields';
import { findAll, findFirst, hasMatch, keepToken, type Finding } from '../text/findings';
import { ENGLISH_NAME, trimNameEnd, trimNameStart } from '../text/names';
import {
  buildAlternation,
  buildLabelSource,
  buildSeparatedLabelSource,
  caseSensitiveRegex,
  COUNT,
  HAN,
  IN_CLAUSE,
  NUMBER,
  RANGE_START,
  regex,
} from '../text/patterns';
import { PROSE_WORD } from './nameVocabulary';

const LINE_PATTERNS = [
  regex`(?<![a-z])(${COUNT}) ?号(?:线|地铁)`,
  regex`${buildLabelSource('地铁线路 地铁线')}(${COUNT})(?![\d米站])`,
  regex`\bline ?(${COUNT})\b`,
];

const NAME = `${HAN}{2,14}`;
const LINE = `(?:号线|${buildAlternation('亦庄线 八通线 昌平线 房山线 大兴线 燕房线 机场线 广佛线 浦江线 环线')})`;
const AFTER_LINE = String.raw`(?<=${LINE}(?:地铁站?)?[ :\-·(]{0,2})`;
const NOT_A_STATION = '(?<!公交|火车|高铁|汽车|客运|加油|充电|驿|网|车)';
const DISTANCE = String.raw`${NUMBER}多? ?(?:米|公里|千米|km|m(?![a-z²2])|met(?:er|re)s?)`;

/** Each match is a run of characters that ends with the station's name. */
const STATION_END_PATTERNS = [
  regex`(?<=${buildSeparatedLabelSource('地铁站 最近地铁 地铁')})(?<!${HAN}{3}地铁站? )${NAME}?(?=站|地铁站)`,
  regex`${AFTER_LINE}${NAME}?(?=地铁|换乘站|${NOT_A_STATION}站(?!点|地))`,
  regex`${NAME}?(?=地铁[站口])`,
  regex`(?<!${HAN})${HAN}{2,4}(?= 地铁[站口])`,
  regex`${AFTER_LINE}${NAME}?(?=(?:走过去|步行|走路)? ?${DISTANCE})`,
  regex`(?<=地铁|[距离近到])${NAME}?(?=${NOT_A_STATION}站(?!点|地))`,
  regex`${NAME}?(?=${NOT_A_STATION}站(?!点|地))`,
  regex`${NAME}?(?=地铁(?![房盘线沿上]|${COUNT}号))`,
];
/** Each match is a run of characters that starts with the station's name. */
const STATION_START_PATTERNS = [
  regex`(?<=地铁站? ?: ?)${NAME}`,
  regex`(?<=${LINE})${HAN}{2,6}(?<![期区])(?!${HAN})`,
  regex`(?<=${LINE}[ ，,])${HAN}{2,4}(?<![园苑里区寓城])(?=[ ，,])`,
];
const TRANSIT = '(?:[Mm]etro|[Ss]ubway|Railway)';
const STATION = String.raw`(?:[Mm]etro |[Ss]ubway )?(?:[Ss]tation|stop)\b`;
const ENGLISH_STATION_PATTERNS = [
  caseSensitiveRegex`(?!${TRANSIT}|Nearest|Line|The )${ENGLISH_NAME}(?<!${TRANSIT})(?= ${STATION})`,
  caseSensitiveRegex`(?<=(?:to|from|[Nn]ear) )${ENGLISH_NAME}(?= (?:[Mm]etro|[Ss]ubway)| ?(?:\(|on )[Ll]ine)`,
  caseSensitiveRegex`(?<=(?:Metro|Subway|[Ss]tation): )(?!Line)${ENGLISH_NAME}`,
];

const STATION_BOUNDARY = regex`${PROSE_WORD}|${LINE}|^米|小区|双线|[东南西北]段|[到至靠临离]|(?<=..)站`;
const GENERIC_WORD = buildAlternation(
  '家门 对 正对 换乘 起始 始发 终点 首发 未来 规划 在建 过去 出来 交汇 出口',
);
const COUNT_OR_SIDE = '[一二两三四五六七八九十几双多]{1,2}条?|.?[东南西北]?[段侧边]';
const PROSE_CHARACTER = '[网我你他她们这那很也就没不无找看租售卖买出坐乘个走]';
const GENERIC_NAME = regex`^(?:${GENERIC_WORD}|${COUNT_OR_SIDE})$|${PROSE_CHARACTER}`;

const METRO = `(?:地铁|号线|轻轨|${NOT_A_STATION}站)`;
const OTHER_TARGET = buildAlternation('公交 商场 超市 医院 学校 小学 公园 万达 菜场');
const WALK = `(?:[，,] ?(?:步行|走路|距离|直线|大概|大约|约|只有|仅|出站|也就)${HAN}{0,4})?`;
const AFTER_METRO = `${METRO}(?:(?!${OTHER_TARGET})${IN_CLAUSE}){0,12}${WALK}`;
const DISTANCE_PATTERNS = [
  regex`(?<=${AFTER_METRO})(?<!${RANGE_START})${DISTANCE}(?!${HAN}{0,2}${OTHER_TARGET})`,
  regex`(?<!${RANGE_START})${DISTANCE}(?=(?:左右)?(?:即?可?[到至达]|就是)${IN_CLAUSE}{0,10}${METRO})`,
  regex`(?<=步行|走路)${DISTANCE}(?=${HAN}{0,6}地铁)`,
  regex`${DISTANCE}(?= (?:walk |away )?(?:to|from) [^.,]{0,40}(?:station|metro|subway|line \d))`,
  regex`(?<=(?:station|metro|subway)[^.\n]{0,30})${DISTANCE}`,
];

function isStationName({ value }: Finding<string>): boolean {
  return value.length >= 2 && value.length <= 8 && !hasMatch(value, GENERIC_NAME);
}

function findStation(text: string): Finding<string> | undefined {
  const findRuns = (pattern: RegExp): Finding<string>[] => findAll(text, pattern, keepToken);
  const names = [
    ...STATION_END_PATTERNS.flatMap(findRuns).map(run => trimNameStart(run, STATION_BOUNDARY)),
    ...STATION_START_PATTERNS.flatMap(findRuns).map(run => trimNameEnd(run, STATION_BOUNDARY)),
  ];
  return names.find(isStationName) ?? findFirst(text, ENGLISH_STATION_PATTERNS, keepToken);
}

function parseLine(token: string): string | null {
  const lineNumber = parseNumber(token);
  return lineNumber ? `${lineNumber}号线` : null;
}

export function extractMetro(text: string): Findings {
  return {
    metroStation: findStation(text),
    metroLine: findFirst(text, LINE_PATTERNS, parseLine),
    metroDistanceM: findFirst(text, DISTANCE_PATTERNS, token =>
      parseDistance(token.replace('多', '')),
    ),
  };
}
