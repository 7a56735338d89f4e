import type { Findings } from '../fields';
import { findAll, findFirst, hasMatch, keepToken, MASK, type Finding } from '../text/findings';
import { ENGLISH_NAME, trimNameStart } from '../text/names';
import {
  buildAlternation,
  buildLabelSource,
  buildSeparatedLabelSource,
  caseSensitiveRegex,
  HAN,
  regex,
  TOKEN_END,
  TOKEN_START,
} from '../text/patterns';
import { PROSE_CHARACTER, PROSE_WORD } from './nameVocabulary';

const NAME_BOUNDARY = regex`${PROSE_WORD}|${PROSE_CHARACTER}`;
const MIN_NAME_LENGTH = 3;

const ROAD = `${HAN}{2,7}?(?:大道|大街|路|(?<!天)街(?![道坊区]))`;
const HOUSE_NUMBER = String.raw`[甲乙]?\d{1,5}[号弄](?![院线楼])`;
const LABELLED_SUBDISTRICT = regex`(?<=${TOKEN_START}${buildSeparatedLabelSource('所属街道 所在街道 街道')})(?!暂无)${HAN}{2,8}${TOKEN_END}`;
const STREET_PATTERNS = [
  regex`${ROAD}${HOUSE_NUMBER}`,
  // The text has its district masked, so this finds the road that follows the district.
  regex`(?<=${MASK}[ -]?|${buildLabelSource('地址 位置 位于')})${ROAD}(?![口东南西北]?站|地铁|小学|中学|${HAN}{0,2}小区)`,
];
const ENGLISH_STREET = caseSensitiveRegex`(?:\d{1,4} )?${ENGLISH_NAME} (?:Road|Rd|Street|Avenue)\b(?! [Ss]tation| [Mm]etro|${MASK})`;

const SCHOOL_SUFFIX = `(?:小学|中学|学校|附小|附中|实小|外国语|[一二三四五六七八九十]{1,3}[小中])`;
const SCHOOL = `${HAN}{1,12}${SCHOOL_SUFFIX}(?:${HAN}{1,4}(?:校区|分校)|本部)?`;
const SCHOOL_LABEL = buildAlternation(
  '学区 对口 对口小学 对口学校 对口学区 划片 划片小学 学位 学校 可读 就读 可上 能上 读',
);
const SCHOOL_PATTERNS = [
  regex`(?<=${SCHOOL_LABEL}[ :是为的]{0,2})(?!小学|学校|学区)${SCHOOL}`,
  regex`${SCHOOL}(?=的?双?(?:学区|学位|对口|名额|划片))`,
  regex`(?<=🏫 ?)${SCHOOL}`,
];
const GENERIC_SCHOOL = regex`^(?:[省市区]?重点|名牌|公立|知名|实验|双语)${SCHOOL_SUFFIX}$`;
const SCHOOL_BOUNDARY = regex`${PROSE_WORD}|对口|划片`;
const ENGLISH_SCHOOL = caseSensitiveRegex`(?<=(?:catchment|[Ss]chool district|zoned)[a-z :]{0,10})${ENGLISH_NAME}(?<=School)`;

function findNames(text: string, patterns: RegExp[], boundary: RegExp): Finding<string>[] {
  return patterns
    .flatMap(pattern => findAll(text, pattern, keepToken))
    .map(name => trimNameStart(name, boundary))
    .filter(name => name.value.length >= MIN_NAME_LENGTH);
}

export function extractStreet(text: string): Findings {
  return {
    street:
      findFirst(text, [LABELLED_SUBDISTRICT], keepToken) ??
      findNames(text, STREET_PATTERNS, NAME_BOUNDARY).at(0) ??
      findFirst(text, [ENGLISH_STREET], keepToken),
  };
}

/** The school that the home is zoned for. A school that is merely nearby does not count. */
export function extractSchool(text: string): Findings {
  const schools = findNames(text, SCHOOL_PATTERNS, SCHOOL_BOUNDARY);
  return {
    schoolDistrict:
      schools.find(school => !hasMatch(school.value, GENERIC_SCHOOL)) ??
      findFirst(text, [ENGLISH_SCHOOL], keepToken),
  };
}
