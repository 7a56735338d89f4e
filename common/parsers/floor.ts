import type { FloorLevel } from '../records/enums';
import { COUNT_SOURCE, parseNumber } from './number';
import { findInVocabulary, foldText, type Vocabulary } from './text';

export interface FloorInfo {
  floor?: number;
  totalFloors?: number;
  floorLevel?: FloorLevel;
}

const FLOOR_LEVEL_WORDS: Vocabulary<FloorLevel> = [
  [/[低底](?:楼层|层|楼|区)|^[低底](?![\u4e00-\u9fff])|\b(?:low|lower|ground|bottom)\b/, 'low'],
  [/中间?(?:楼层|层|楼|区)|^中(?![\u4e00-\u9fff])|\b(?:mid|middle|medium)\b/, 'mid'],
  [/(?<![总层])[高顶](?:楼层|层|楼|区)|^[高顶](?![\u4e00-\u9fff])|\b(?:high|upper|top)\b/, 'high'],
];
const AMBIGUOUS_LEVEL_PATTERN = /中[高低]|小高/;

const COUNT = String.raw`(?<![\d.])(${COUNT_SOURCE})(?:\.0)?(?!\.?\d)`;
const UNIT = String.raw`(?:层|楼|f(?![a-z])|floors?|storeys?|stories)`;
const DATE_PATTERN = /^\d+\/\d+\/\d+/;
const BASEMENT_PATTERN = /地下|负[\d一二三]|^-\d|^b\d|basement/;
const TOTAL_PATTERN = new RegExp(`(?:共|总高|总?楼高|总楼?层[数高]?|总|of) ?:? ?${COUNT}`);
const TRAILING_TOTAL_PATTERN = new RegExp(`[(/] ?${COUNT} ?(?:${UNIT}|\\)|$)`);
const LEVEL_TOTAL_PATTERN = new RegExp(`(?:[低中高底顶]楼?层|地下室)[ ,]*${COUNT} ?层`);
const FLOOR_PATTERN = new RegExp(
  `^(?:第|floor )?${COUNT}(?:st|nd|rd|th)? ?(?:${UNIT}|/|\\(|of|$)|第${COUNT}[层楼]`,
);

/** Finds 低, 中 or 高楼层 in `text`. 底层 is low and 顶层 is high; 中高层 names no single level. */
export function parseFloorLevel(text: string): FloorLevel | null {
  return AMBIGUOUS_LEVEL_PATTERN.test(text) ? null : findInVocabulary(text, FLOOR_LEVEL_WORDS);
}

function findCount(text: string, pattern: RegExp): number | null {
  const match = pattern.exec(text);
  return match ? parseNumber(match[1] ?? match[2]) : null;
}

/**
 * Parses a floor description: `低楼层(共24层)`, `中楼层/14层`, `6/18层`, `二十一楼`. A number with no
 * level and no total goes to `loneNumberField`. A basement has neither a floor nor a level, so
 * `地下室` alone gives an empty result.
 */
export function parseFloor(
  text: string,
  loneNumberField: 'floor' | 'totalFloors' = 'floor',
): FloorInfo | null {
  const foldedText = foldText(text);
  // A spreadsheet turns 6/18 into a date, and the date's parts are not floors.
  if (DATE_PATTERN.test(foldedText)) return null;
  const isBasement = BASEMENT_PATTERN.test(foldedText);
  const floorLevel = isBasement ? null : parseFloorLevel(foldedText);
  const floor = isBasement ? null : findCount(foldedText, FLOOR_PATTERN);
  const totalFloors =
    findCount(foldedText, TOTAL_PATTERN) ??
    findCount(foldedText, TRAILING_TOTAL_PATTERN) ??
    findCount(foldedText, LEVEL_TOTAL_PATTERN);
  if (floorLevel === null && totalFloors === null && !isBasement) {
    return floor === null ? null : { [loneNumberField]: floor };
  }
  return {
    ...(floor !== null && { floor }),
    ...(totalFloors !== null && { totalFloors }),
    ...(floorLevel !== null && { floorLevel }),
  };
}
