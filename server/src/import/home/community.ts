import { isMissingValue } from '../../../../common/parsers/text';
import {
  findAll,
  findFirst,
  getTextAfter,
  getTextBefore,
  hasMatch,
  keepToken,
  MASK,
  maskSpans,
  type Finding,
} from '../text/findings';
import { ENGLISH_NAME, trimNameStart } from '../text/names';
import { anyOf, caseSensitiveRegex, COUNT, HAN, labelOf, regex, TOKEN_END } from '../text/patterns';
import {
  COMMUNITY_PART,
  COMMUNITY_SUFFIX,
  DEVELOPER,
  LANDMARK,
  PROSE_CHARACTER,
  PROSE_WORD,
  WEAK_COMMUNITY_SUFFIX,
} from './nameVocabulary';

const NAME_CHARACTER = '[\\u4e00-\\u9fffa-z0-9·+]';
const NAME = String.raw`${NAME_CHARACTER}{2,24}?(?:\(${NAME_CHARACTER}{1,12}\))?`;
const LAYOUT_START = String.raw`(?:\d|未知)(?:室|房间|居室)`;
const NAME_LABEL = labelOf(
  '小区名称 小区名字 小区名 物业名称 楼盘名称 项目名称 所在小区 所属小区 小区叫',
);

/** Where listing sites and forms put the name. */
const STATED_NAME_PATTERNS = [
  regex`(?<=${NAME_LABEL}|(?:小区|楼盘|小 区) ?[:】] ?|(?:^|\n)(?:小区|楼盘)\s)(?![\s:])${NAME_CHARACTER}{2,24}`,
  regex`(?<=(?:[整合]租|友家) ?· ?)${NAME}(?=[\s·]|${LAYOUT_START})`,
  regex`(?<=^|\n)${NAME}(?= ?\| ?(?:${LAYOUT_START}|${HAN}{2}别墅))`,
];

const PROSE = regex`${PROSE_WORD}`;
const PROSE_REMAINDER = regex`${PROSE_CHARACTER}`;
const BUILDING_NUMBER = regex`\d{1,3}(?:号楼|栋|幢|单元)|${COUNT}(?:室|房|居|厅)|\d{3,}(?![\d号弄])(?<!100)`;
const NAME_RUN = regex`${NAME_CHARACTER}{2,30}`;
const PARTS = `(?:${COMMUNITY_PART}){0,3}`;
const STRONG_ENDING = regex`^.{1,14}(?:${COMMUNITY_SUFFIX}${PARTS}|.${COMMUNITY_PART})`;
const WEAK_ENDING = regex`.${WEAK_COMMUNITY_SUFFIX}$|[路街道巷]\d{1,5}[号弄]$`;
const DEVELOPER_START = regex`^${DEVELOPER}.`;
const NOT_A_NAME = regex`${LANDMARK}$|^[^\u4e00-\u9fff]*$|^.?(?:小区|社区|公寓|花园|别墅|大厦)$|^${COMMUNITY_PART}$|[路街线站]$|^\d+$`;
const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 16;

/** Evidence from what stands before a candidate. `MASK` is a district, station or street. */
const CUES_BEFORE = [
  [
    regex`(?:房子|房源|房|就|住|家)(?:在|位于)$|(?:看了|看的|看的是|去看|看中了?|小区是)$|(?:🏠|🏡|📍|🏘) ?$`,
    3,
  ],
  [regex`(?:${MASK}站?|出售|出租|急售|转租|[整合]租|推荐|在|的|一套)[\s，,:\-】]{0,2}$`, 1],
  [
    regex`(?:${anyOf('近 临近 紧邻 毗邻 靠近 紧靠 距 距离 离 直达 到 至 周边 周围 附近有 旁边是 旁边有 对面是 隔壁')}|、)$`,
    -3,
  ],
] as const;
const CUES_AFTER = [
  [regex`^(?:那套|这套|的房子|的房|有套|有一套|小区|\d{1,3}(?:号楼|栋|幢))`, 3],
  [
    regex`^[\s，,|/]{0,3}(?:${MASK}|${COUNT} ?[室房居]|套[一二三四]|[主次]卧|开间|单间|精装|整租|合租)`,
    1,
  ],
  [regex`^(?:旁|附近|对面|边上|商圈|板块|地铁|站|、)`, -3],
] as const;
const MIN_SCORE = 3;

const ENGLISH_SUFFIX = anyOf(`
  Garden Gardens Court Mansion Mansions Residence Residences Apartments Tower Towers Villa Villas City Bay Plaza Place Park
  Compound Estate Heights Manor Riviera Homes Palace Town
`);
const ENGLISH_NAME_PATTERNS = [
  caseSensitiveRegex`(?<=(?:[Cc]ompound|[Cc]ommunity|[Cc]omplex|[Bb]uilding|[Pp]roperty)(?: name)?(?::| is| called) )${ENGLISH_NAME}`,
  caseSensitiveRegex`(?<!(?:[Nn]ear|to|from) |[A-Za-z] ?(?<=[A-Z][a-z]{0,19} ))\b${ENGLISH_NAME}(?<= ${ENGLISH_SUFFIX})`,
  caseSensitiveRegex`(?<=\b(?:at|in) |${MASK}[:,.] )${ENGLISH_NAME}(?<=[a-z] [A-Z][a-z]{1,19})(?=[,.(]| \(| compound| complex| in )`,
];

const PROSE_IN_STATED_NAME = regex`(?<=..)(?:${anyOf('地图 所在 户型 面积 总价 的')}|${COUNT}[室房居].?厅|\d{1,3}(?:号楼|栋|幢))`;

/** The name where a label or a site's layout states it. */
export function findStatedCommunity(text: string): Finding<string> | undefined {
  const name = findFirst(text, STATED_NAME_PATTERNS, token =>
    isMissingValue(token) ? null : token,
  );
  const length = name?.value.search(PROSE_IN_STATED_NAME) ?? -1;
  return name && length > 0
    ? { value: name.value.slice(0, length), start: name.start, end: name.start + length }
    : name;
}

/** Cuts a run of characters down to the name that it may hold. */
function trimCandidate(run: Finding<string>): Finding<string> {
  const [nameWithSuffix] = findAll(run.value, STRONG_ENDING, keepToken);
  if (!nameWithSuffix) return run;
  const name = {
    value: nameWithSuffix.value,
    start: run.start,
    end: run.start + nameWithSuffix.end,
  };
  return trimNameStart(name, PROSE_REMAINDER);
}

function scoreCues(context: string, cues: readonly (readonly [RegExp, number])[]): number {
  return cues.find(([pattern]) => hasMatch(context, pattern))?.[1] ?? 0;
}

function scoreSpelling(name: string): number {
  if (findAll(name, STRONG_ENDING, keepToken)[0]?.value === name) return 3;
  if (hasMatch(name, DEVELOPER_START)) return 3;
  return hasMatch(name, WEAK_ENDING) ? 1.5 : 0;
}

function scoreCandidate(text: string, candidate: Finding<string>, occurrenceCount: number): number {
  const before = getTextBefore(text, candidate, 6);
  const after = getTextAfter(text, candidate, 8);
  const standsAlone = !/[\u4e00-\u9fff]$/.test(before) && hasMatch(after, regex`^${TOKEN_END}`);
  return (
    scoreSpelling(candidate.value) +
    scoreCues(before, CUES_BEFORE) +
    scoreCues(after, CUES_AFTER) +
    (standsAlone ? 0.5 : 0) +
    (candidate.value.length >= 4 ? 0.5 : 0) +
    (occurrenceCount > 1 ? 0.5 : 0)
  );
}

function isPossibleName({ value }: Finding<string>): boolean {
  return (
    value.length >= MIN_NAME_LENGTH &&
    value.length <= MAX_NAME_LENGTH &&
    !hasMatch(value, NOT_A_NAME) &&
    !hasMatch(value, PROSE_REMAINDER)
  );
}

/**
 * Finds the name in prose. There is no list of China's communities, so every run of characters that
 * is neither prose nor another field is scored by its spelling and its neighbours. `text` has the
 * other place names masked, and `fieldSpans` are the remaining fields.
 */
export function findCommunityInProse(
  text: string,
  fieldSpans: (Finding<unknown> | undefined)[],
): Finding<string> | undefined {
  const proseSpans = [PROSE, BUILDING_NUMBER].flatMap(pattern => findAll(text, pattern, keepToken));
  const remainder = maskSpans(text, [...fieldSpans, ...proseSpans]);
  const candidates = findAll(remainder, NAME_RUN, keepToken)
    .map(trimCandidate)
    .filter(isPossibleName);
  const occurrenceCounts = new Map<string, number>();
  for (const { value } of candidates)
    occurrenceCounts.set(value, (occurrenceCounts.get(value) ?? 0) + 1);
  const [best] = candidates
    .map(name => ({
      name,
      score: scoreCandidate(text, name, occurrenceCounts.get(name.value) ?? 1),
    }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score);
  return best?.name ?? findFirst(text, ENGLISH_NAME_PATTERNS, keepToken);
}
