import { isMissingValue } from '../../../../common/parsers/text';
import { findFirst, type Finding } from '../text/findings';
import { ENGLISH_NAME, trimNameEnd } from '../text/names';
import {
  buildAlternation,
  buildLabelSource,
  caseSensitiveRegex,
  COUNT,
  HAN,
  regex,
  TOKEN_END,
} from '../text/patterns';
import { CITY } from './city';
import { BUILDING_NUMBER, COMMUNITY_PART, NAME_CHARACTER, PROSE_WORD } from './nameVocabulary';

const NAME = String.raw`${NAME_CHARACTER}{2,24}?(?:\(${NAME_CHARACTER}{1,12}\))?`;
const LABELLED_NAME = `${NAME_CHARACTER}{2,24}(?:${COMMUNITY_PART})?`;
const LAYOUT = String.raw`(?:\d|未知)(?:室|房间|居室)`;
const NAME_LABEL = buildLabelSource(
  '小区名称 小区名字 小区名 物业名称 楼盘名称 项目名称 所在小区 所属小区 小区叫',
);
/** 小区 also starts many a sentence, so it is a label only before a colon or on a line of its own. */
const SHORT_LABEL = String.raw`(?:小 ?区|楼盘) ?[:】] ?|(?:^|\n)(?:小区|楼盘)\s`;

const NAME_PATTERNS = [
  regex`(?<=${NAME_LABEL})(?<=[\s:】"]|名称|叫)${LABELLED_NAME}`,
  regex`(?<=${SHORT_LABEL})(?!${PROSE_WORD}${TOKEN_END})${LABELLED_NAME}`,
  // A rental's title: 整租·芍药居北里 2室1厅
  regex`(?<=(?:[整合]租|友家) ?· ?)${NAME}(?=[\s·]|${LAYOUT})`,
  // A row of search results: 芍药居北里 | 2室1厅
  regex`(?<=^|\n)${NAME}(?= ?\| ?(?:${LAYOUT}|${HAN}{2}别墅))`,
  // A page's title: 采光好_北京芍药居北里二手房
  regex`(?<=_${CITY})${NAME}(?=二手房|租房)`,
  caseSensitiveRegex`(?<=(?:[Cc]ompound|[Cc]ommunity|[Cc]omplex|Building|Property|Estate)(?: name)?(?::| is| called) )${ENGLISH_NAME}`,
];
const NAME_END = regex`(?<=..)(?:${buildAlternation('地图 所在 户型 面积 总价 的')}|${COUNT}[室房居].?厅|${BUILDING_NUMBER})`;

/** The community's name where a label or a listing site's layout marks it. */
export function findStatedCommunity(text: string): Finding<string> | undefined {
  const name = findFirst(text, NAME_PATTERNS, token => (isMissingValue(token) ? null : token));
  return name && trimNameEnd(name, NAME_END);
}
