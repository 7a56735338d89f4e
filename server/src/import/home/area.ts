import { parseArea } from '../../../../common/parsers/measures';
import type { Findings } from '../fields';
import { findFirst } from '../text/findings';
import {
  ABOUT,
  buildAlternation,
  buildLabelSource,
  IN_CLAUSE,
  NUMBER,
  RANGE_START,
  regex,
} from '../text/patterns';

const MIN_AREA_SQM = 4;
const MAX_AREA_SQM = 3_000;

const FORMAL_UNIT = String.raw`(?:平方米|平米|㎡|m²|m2(?!\d)|sq\.? ?m\b|square met(?:er|re)s?)`;
const UNIT = `(?:${FORMAL_UNIT}|个?平方?(?![层台安均面时])|方(?![便向正式案面庄]))`;
const OTHER_SPACE = buildAlternation(`
  套内 使用 实用 实得 得房 赠送 送 占地 公摊 露台 阳台 院子 小院 地下室 储藏室 储藏间 车库 车位 阁楼 客厅 厨房 卫生间 绿化 商业
  balcony terrace usable
`);
/** A page lists each room's area under the room's name. */
const ROOM_LIST_ENTRY = String.raw`(?:^|\n)(?:客厅|厨房|阳台|卫生间|卧室)[a-d]?\n`;
const OTHER_SPACE_LABEL = `${OTHER_SPACE}(?:面积)?[ :约有了近]{0,3}|[带送]花园`;
const NOT_AFTER_OTHER_SPACE = `(?<!${OTHER_SPACE_LABEL}|${ROOM_LIST_ENTRY}|${RANGE_START}|/)`;
const NOT_BEFORE_OTHER_SPACE = `(?!米?的?大?(?:露台|阳台|花园|院子|小院|地下室|储藏|车库|阁楼|客厅|以[上下内])| (?:balcony|terrace))`;
const FIGURE = String.raw`(${NUMBER})(?! ?[-~至到] ?\d)`;
const AREA = `${NOT_AFTER_OTHER_SPACE}${FIGURE}[多来]? ?`;
const GROSS_AREA_LABEL = buildLabelSource('建筑面积 建面 产权面积 产证面积 房本面积 证载面积');
const COLUMN_UNIT = String.raw`(?:\((?:${UNIT})\)[ :]{0,2})?`;
const ROOM = buildAlternation('主卧 次卧 卧室 房间 单间 小卧 room bedroom');

const AREA_PATTERNS = [
  regex`${GROSS_AREA_LABEL}${COLUMN_UNIT}${ABOUT}${FIGURE}(?: ?${UNIT})?`,
  regex`${AREA}${FORMAL_UNIT}${NOT_BEFORE_OTHER_SPACE}`,
  regex`${AREA}${UNIT}${NOT_BEFORE_OTHER_SPACE}`,
  regex`(?<!${OTHER_SPACE})${buildLabelSource('面积 area size')}${COLUMN_UNIT}${ABOUT}${FIGURE}(?![室房居%万]| ?sq)`,
];
const ROOM_AREA_PATTERNS = [
  regex`(?<=${ROOM}(?:(?!\d|整套|全屋)${IN_CLAUSE}){0,8})${AREA}${UNIT}`,
  regex`${AREA}${UNIT}(?=米?(?:左右)?的?(?:朝?[东南西北]向?)?大?${ROOM})`,
];
/** A room is let by its usable area, which is all that some rental pages give. */
const USABLE_AREA = regex`(?:使用|套内)面积[ :]{0,2}${ABOUT}${FIGURE} ?${UNIT}`;

function parsePlausibleArea(token: string): number | null {
  const areaSqm = parseArea(token);
  return areaSqm !== null && areaSqm >= MIN_AREA_SQM && areaSqm <= MAX_AREA_SQM ? areaSqm : null;
}

/** For one room in a shared flat, the room's area comes before the flat's. */
export function extractArea(text: string, isSharedRoom: boolean): Findings {
  const patterns = isSharedRoom
    ? [...ROOM_AREA_PATTERNS, ...AREA_PATTERNS, USABLE_AREA]
    : AREA_PATTERNS;
  return { areaSqm: findFirst(text, patterns, parsePlausibleArea) };
}
