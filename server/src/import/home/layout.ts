import { parseLayout, type Layout } from '../../../../common/parsers/layout';
import { parseNumber } from '../../../../common/parsers/number';
import type { Findings } from '../fields';
import { findAll, findFirst, hasMatch, replaceValue, type Finding } from '../text/findings';
import {
  buildSeparatedLabelSource,
  convertEnglishCount,
  COUNT,
  ENGLISH_COUNT,
  regex,
} from '../text/patterns';

// 满五房本, 唯一房产 and 可改5房 have a number before 房, but state no layout.
const NOT_A_ROOM_COUNT = `(?<![满唯统第周期过]|[可能]改成?|[可能]做|\\d[-~])`;
const ROOM_UNIT = `(?:个(?:房间|卧室)|居室|室|房(?![东主本产源租价屋子龄款贷])|居(?![民住家然])|卧室?)`;
const OTHER_ROOM = `[ ,，]?(?:${COUNT}|[双单]) ?个?[大小]?(?:客?厅|厨房?|卫生间|卫|阳台)`;
const CHINESE_LAYOUT = regex`${NOT_A_ROOM_COUNT}${COUNT} ?${ROOM_UNIT}间?(?:${OTHER_ROOM}){0,4}`;
/** 两房朝南 counts the rooms that face south, and 2房间 the rooms on offer. */
const PARTIAL_COUNT = regex`^(?:[两二2双][房卧]室?朝[南阳]|.{1,2}个?房间|[一1]卧|二房)`;

const ENGLISH_OTHER_ROOM = `(?:[ ,/&|-]|and){0,4}(?:\\d|${ENGLISH_COUNT})[ -]?(?:living(?: rooms?)?|bath(?:room)?s?|ba\\b)`;
const ENGLISH_LAYOUT = regex`(?:${COUNT}|${ENGLISH_COUNT})[ -]?(?:bed(?:room)?s?|br)\b(?:${ENGLISH_OTHER_ROOM}){0,2}`;

/** In Sichuan and Qingdao, 套二 is a flat with two bedrooms. */
const REGIONAL_ROOM_COUNT = regex`(?<![一这那整全配首两二每])套([一二三四五])(?![十百千万楼层年个直共口期区])`;
const LABELLED_ROOM_COUNT = regex`${buildSeparatedLabelSource('卧室数 室数 房间数 bedrooms')}(\d)(?![\d.])`;
const BATHROOM_COUNTS = [
  regex`(?<!家)((?:${COUNT}|[双单]))个?(?:卫生间|卫(?![生视星]))`,
  regex`${buildSeparatedLabelSource('卫生间数 卫数 bathrooms')}(\d)(?![\d.])`,
  regex`(${COUNT}|${ENGLISH_COUNT})[ -]?bath(?:room)?s?\b`,
];

function convertCountWords(token: string): string {
  return convertEnglishCount(token)
    .replace(/[个大小]/g, '')
    .replace('双', '2')
    .replace('单', '1');
}

function parseCount(token: string): number | null {
  return parseNumber(convertCountWords(token));
}

function countParts(layout: Finding<Layout>): number {
  return Object.keys(layout.value).length;
}

/** A title abbreviates the layout, so the mention with the most parts wins. */
function findFullestLayout(text: string): Finding<Layout> | undefined {
  return [CHINESE_LAYOUT, ENGLISH_LAYOUT]
    .flatMap(pattern => findAll(text, pattern, token => parseLayout(convertCountWords(token))))
    .filter(
      layout =>
        countParts(layout) > 1 ||
        !hasMatch(text.slice(layout.start, layout.end + 2), PARTIAL_COUNT),
    )
    .reduce<Finding<Layout> | undefined>(
      (fullest, layout) =>
        fullest && countParts(fullest) >= countParts(layout) ? fullest : layout,
      undefined,
    );
}

export function extractLayout(text: string): Findings {
  const layout = findFullestLayout(text);
  const layoutRooms =
    replaceValue(layout, layout?.value.layoutRooms) ??
    findFirst(text, [REGIONAL_ROOM_COUNT, LABELLED_ROOM_COUNT], parseCount);
  return {
    layoutRooms,
    layoutHalls: replaceValue(layout, layout?.value.layoutHalls),
    layoutBathrooms:
      replaceValue(layout, layout?.value.layoutBathrooms) ??
      findFirst(text, BATHROOM_COUNTS, parseCount),
  };
}
