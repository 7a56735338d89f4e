import { parseOrientation } from '../../../../common/parsers/orientation';
import type { Findings } from '../fields';
import { findFirst } from '../text/findings';
import {
  buildAlternation,
  buildLabelSource,
  regex,
  TOKEN_END,
  TOKEN_START,
} from '../text/patterns';

const DIRECTION = '[东南西北]{1,2}';
const DIRECTION_LIST = `${DIRECTION}(?:[ /、,]${DIRECTION}${TOKEN_END}){0,3}`;
const ENGLISH_DIRECTION = '(?:north|south|east|west)(?:[ /-]?(?:north|south|east|west))?';
const ROOM = buildAlternation('主卧 次卧 卧室 房间 单间');

const ORIENTATION_PATTERNS = [
  regex`${buildLabelSource('朝向 朝_向 朝向楼层')}[是为]?[朝正]?(${DIRECTION_LIST})`,
  regex`(?:${TOKEN_START}|(?<=\d[厅卫]))(?<![(-])(${DIRECTION_LIST})${TOKEN_END}(?!\))`,
  regex`(南北|东西)(?:双?通透?|朝?向|户型|对流|采光|的|[两二三四2-4][房居室])`,
  regex`(?<!坐)朝向?正?(${DIRECTION})(?![走二三四]环?)`,
  regex`(${DIRECTION})朝?向(?![阳东南西北])`,
  regex`(?:[正全纯双]|(?<=平米?)|${TOKEN_START})([南北])(?=[大主次]{0,2}卧|户型|的|${TOKEN_END})`,
  regex`(${ENGLISH_DIRECTION})[ -]facing`,
  regex`(?:${buildAlternation('faces facing')} |${buildLabelSource('orientation aspect')})(?:due )?(${ENGLISH_DIRECTION})\b`,
];
const ROOM_ORIENTATION_PATTERNS = [
  regex`(?<=${ROOM}[^，,。\n厅]{0,8})朝(${DIRECTION})`,
  regex`朝?(${DIRECTION})向?的?大?(?=${ROOM})(?<=[朝向].{0,4})`,
];

/** For one room in a shared flat, the room's orientation comes before the flat's. */
export function extractOrientation(text: string, isSharedRoom: boolean): Findings {
  const patterns = [...(isSharedRoom ? ROOM_ORIENTATION_PATTERNS : []), ...ORIENTATION_PATTERNS];
  const orientation = findFirst(text, patterns, parseOrientation);
  return { orientation: orientation?.value === 'other' ? undefined : orientation };
}
