import {
  findAll,
  findFirst,
  findFirstCue,
  getTextAfter,
  getTextBefore,
  hasMatch,
  keepToken,
  MASK,
  maskSpans,
  type Finding,
  type Span,
} from '../text/findings';
import { ENGLISH_NAME, trimNameStart } from '../text/names';
import {
  buildAlternation,
  caseSensitiveRegex,
  COUNT,
  HAN,
  regex,
  TOKEN_END,
} from '../text/patterns';
import {
  BUILDING_NUMBER,
  COMMUNITY_PART,
  COMMUNITY_SUFFIX,
  DEVELOPER,
  LANDMARK,
  NAME_CHARACTER,
  PROSE_CHARACTER,
  PROSE_WORD,
  WEAK_COMMUNITY_SUFFIX,
} from './nameVocabulary';

const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 16;
const MIN_SCORE = 2.5;
/** Each of these adds a little: the name stands alone, is not short, or recurs. */
const MINOR_EVIDENCE_SCORE = 0.5;

const NOT_NAME_PATTERNS = [
  regex`${PROSE_WORD}`,
  regex`${BUILDING_NUMBER}|[大小]?${COUNT}(?:[室房居厅]|[家户]合)`,
  regex`(?<=${MASK})站`,
  regex`\d{3,}(?![\d号弄])(?<!100)`,
  regex`${HAN}{2,4}街道|[东南西北]?[二三四五六内中外]环[内外边]?(?![\u4e00-\u9fff]?[苑园城湾])|第.套|胡同里`,
];
const NAME_RUN = regex`(?![·+])${NAME_CHARACTER}{2,30}`;
const NAME_WITH_SUFFIX = `^.{1,14}(?:${COMMUNITY_SUFFIX}(?:${COMMUNITY_PART}){0,3}|.${COMMUNITY_PART})`;
const NAME_IN_RUN = regex`${NAME_WITH_SUFFIX}`;
const PROSE_REMAINDER = regex`${PROSE_CHARACTER}`;
/** A business area directly before a full name: the 立水桥 of 立水桥合立方小区. */
const AREA_PREFIX = regex`(?<=...)(?<=[桥门庄营口路街])(?=[^东南西北中内外\d一二三四五六七八九甲乙]...)`;
const DEVELOPER_NAME = regex`^${DEVELOPER}.`;
const DEVELOPER_ALONE = regex`^${DEVELOPER}$`;
const WEAK_NAME = regex`.${WEAK_COMMUNITY_SUFFIX}$`;
const NOT_A_COMMUNITY = [
  regex`${LANDMARK}$`,
  regex`(?<!天)[路街线站]$`,
  regex`^.?${buildAlternation('家园 小区 社区 公寓 花园 别墅 大厦 广场')}$`,
  regex`^${COMMUNITY_PART}$`,
  regex`^[^\u4e00-\u9fff]{1,30}$`,
];
const PARTS = regex`^(?:${COMMUNITY_PART}){1,3}$`;

// In each table the first pattern that matches gives the score.
const SPELLING_SCORES = [
  [regex`${NAME_WITH_SUFFIX}$`, 3],
  [DEVELOPER_NAME, 3],
  [WEAK_NAME, 1.5],
] as const;
const NEARBY = buildAlternation(
  '临近 紧邻 毗邻 靠近 紧靠 距 距离 离 直达 到 至 周边 周围 附近有 旁边是 旁边有 对面是 隔壁',
);
const LEAD_IN = buildAlternation('出售 出租 急售 转租 整租 合租 推荐 在 的 一套 附近');
/** `MASK` stands for the district, the station or the street. */
const SCORES_OF_TEXT_BEFORE = [
  [regex`(?:房子|房源|房|就|住|家)(?:在|位于)$|(?:看了|看的是?|去看|一趟|看中了?|小区是|叫)$`, 2],
  [regex`(?:🏠|🏡|🏘|📍|📌)[ ${MASK}]{0,10}$`, 2],
  [regex`(?:${MASK}(?:地铁)?[站口]?|${LEAD_IN})[\s，,:|\-】]{0,2}$`, 1],
  [regex`(?:${NEARBY}|近|、)$`, -3],
] as const;
const SCORES_OF_TEXT_AFTER = [
  [regex`^(?:那套|这套|的房子|的房|有套|有一套|小区|${BUILDING_NUMBER})`, 2],
  [
    regex`^[\s，,|/]{0,3}(?:${MASK}|${COUNT} ?(?:[室房居]|[家户]合)|\d{2,3}(?:\.\d{1,2})?[平㎡]|套[一二三四]|[主次]{1,2}卧|[开单]间|精装|[整合出]租|步行|[电步]梯|朝[南北])`,
    1,
  ],
  [regex`^(?:旁|附近|对面|边上|商圈|板块|地铁(?![步走\d一二三四五六七八九十])|站|、)`, -3],
] as const;
const CELL = `${NAME_CHARACTER}{${MIN_NAME_LENGTH},${MAX_NAME_LENGTH}}`;
const LINE_START = String.raw`(?:^|\n)`;
/** Where the rows of listing sites put the name, with the score that the position gives. */
const CELL_SCORES = [
  [
    regex`(?<=${LINE_START})${CELL}(?=(?: - |[ -])(?:${MASK}|${HAN}{2}新区 ))(?<![省市县线]|街道)`,
    4,
  ],
  [regex`(?<=${LINE_START}(?:${MASK}{2,5} )?[整合]租 )${CELL}(?=\n| ?\d室)`, 4],
  [regex`(?<=${LINE_START}${MASK}{2,5}[ -]${HAN}{2,7}[ -])${CELL}(?=\n| ?/)`, 4],
  [regex`(?<=${LINE_START}(?:${MASK}{2,5} )?)${CELL}(?= \d室\d厅)`, 1.5],
  [regex`(?<=^|[\t\n])${CELL}(?=\t(?:${COUNT}[室房居]|[主次]卧|[开单]间))`, 1.5],
] as const;
const PROSE_PHRASE = regex`${PROSE_WORD}(?<![的了是在叫离距等及有近旁带送])|\d[室房居]`;
const TOKEN_BOUNDARY = regex`^${TOKEN_END}`;

const ENGLISH_SUFFIX = buildAlternation(`
  Garden Gardens Court Mansion Mansions Residence Residences Apartments Tower Towers Villa Villas
  City Bay Plaza Place Park Compound Estate Heights Manor Riviera Homes Palace Town
`);
const ENGLISH_NAME_PATTERNS = [
  caseSensitiveRegex`(?<!(?:[Nn]ear|to|from|[A-Z][a-z]{0,19}) )\b${ENGLISH_NAME}(?<= ${ENGLISH_SUFFIX})`,
  caseSensitiveRegex`(?<=\b(?:at|in) |${MASK}[:,.] )${ENGLISH_NAME}(?<=[a-z] [A-Z][a-z]{1,19})(?=[,.]| \(| compound| complex| in )`,
];

interface Candidate extends Finding<string> {
  positionScore?: number;
}

function trimProse(name: Finding<string>): Finding<string> {
  return hasMatch(name.value, DEVELOPER_NAME)
    ? name
    : trimNameStart(trimNameStart(name, PROSE_REMAINDER), AREA_PREFIX);
}

/** Cuts a run of characters down to the name with a community's suffix, if it holds one. */
function trimRun(run: Finding<string>): Finding<string> {
  const [name] = findAll(run.value, NAME_IN_RUN, keepToken);
  if (!name) return hasMatch(run.value, WEAK_NAME) ? trimProse(run) : run;
  // 碧桂园凤凰城 and 清能学府里 go on after a suffix.
  const goesOn = hasMatch(run.value, WEAK_NAME) || hasMatch(name.value, DEVELOPER_ALONE);
  const finding = goesOn ? run : { value: name.value, start: run.start, end: run.start + name.end };
  return trimProse(finding);
}

function isPossibleName({ value }: Finding<string>): boolean {
  const isProse = hasMatch(value, PROSE_REMAINDER) && !hasMatch(value, DEVELOPER_NAME);
  const hasNameLength = value.length >= MIN_NAME_LENGTH && value.length <= MAX_NAME_LENGTH;
  return hasNameLength && !isProse && !NOT_A_COMMUNITY.some(pattern => hasMatch(value, pattern));
}

function standsAlone(text: string, name: Span): boolean {
  return [getTextBefore(text, name, 1), getTextAfter(text, name, 1)].every(neighbour =>
    hasMatch(neighbour, TOKEN_BOUNDARY),
  );
}

function scoreName(text: string, name: Candidate, isRepeated: boolean): number {
  const minorEvidence = [standsAlone(text, name), name.value.length > MIN_NAME_LENGTH, isRepeated];
  return (
    (name.positionScore ?? 0) +
    (findFirstCue(name.value, SPELLING_SCORES)?.value ?? 0) +
    (findFirstCue(getTextBefore(text, name, 12), SCORES_OF_TEXT_BEFORE)?.value ?? 0) +
    (findFirstCue(getTextAfter(text, name, 8), SCORES_OF_TEXT_AFTER)?.value ?? 0) +
    minorEvidence.filter(Boolean).length * MINOR_EVIDENCE_SCORE
  );
}

/** A cell is taken whole, so its name may have a character that would end a name in prose. */
function findCells(text: string): Candidate[] {
  return CELL_SCORES.flatMap(([pattern, positionScore]) =>
    findAll(text, pattern, cell => (hasMatch(cell, PROSE_PHRASE) ? null : cell)).map(cell => ({
      ...cell,
      positionScore,
    })),
  );
}

function findBestName(text: string, names: Candidate[]): Candidate | undefined {
  const lastStarts = new Map(names.map(name => [name.value, name.start]));
  const [best] = names
    .map(name => ({
      name,
      score: scoreName(text, name, lastStarts.get(name.value) !== name.start),
    }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score);
  return best?.name;
}

/** Another mention may add the phase (翡翠城三期), or leave out a business area before the name. */
function findExactMention(
  text: string,
  name: Finding<string>,
  names: Finding<string>[],
): Finding<string> {
  const addsPart = ({ value }: Finding<string>): boolean =>
    value.startsWith(name.value) && hasMatch(value.slice(name.value.length), PARTS);
  const dropsPrefix = (other: Finding<string>): boolean =>
    other.value !== name.value && name.value.endsWith(other.value) && standsAlone(text, other);
  return names.find(addsPart) ?? names.find(dropsPrefix) ?? name;
}

/**
 * There is no list of China's communities, so every run of characters that is neither prose nor
 * another field is scored by its spelling and its neighbours. `text` has the other place names
 * masked, and `fieldSpans` are the remaining fields.
 */
export function findCommunityInProse(
  text: string,
  fieldSpans: (Span | undefined)[],
): Finding<string> | undefined {
  const proseSpans = NOT_NAME_PATTERNS.flatMap(pattern => findAll(text, pattern, keepToken));
  const remainder = maskSpans(text, [...fieldSpans, ...proseSpans]);
  const names = findAll(remainder, NAME_RUN, keepToken).map(trimRun).filter(isPossibleName);
  const best = findBestName(text, [...findCells(text), ...names]);
  if (!best) return findFirst(text, ENGLISH_NAME_PATTERNS, keepToken);
  return best.positionScore ? best : findExactMention(text, best, names);
}
