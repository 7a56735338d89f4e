import { parseQuantity, type UnitTable } from './quantity';

export const KILOWATTS_PER_HORSEPOWER = 0.7355;

const AREA_UNITS: UnitTable = [[/(?:个?平方?米?|方|m\^?2|sq\.? ?m|square met(?:er|re)s?)$/, 1]];
const KILOMETRE_UNITS: UnitTable = [[/(?:公里|千米|kms?|kilomet(?:er|re)s?)$/, 1]];
const DISTANCE_UNITS: UnitTable = [
  [/(?:公里|千米|km)$/, 1_000],
  [/(?:米|m|met(?:er|re)s?)$/, 1],
];
const POWER_UNITS: UnitTable = [
  [/(?:千瓦|kw)$/, 1],
  [/(?:匹?马力|匹|ps|hp)$/, KILOWATTS_PER_HORSEPOWER],
];
const SECOND_UNITS: UnitTable = [[/(?:秒|s|sec|seconds?)$/, 1]];
const PERCENTAGE_UNITS: UnitTable = [
  [/%$/, 1],
  [/成$/, 10],
];
const YEAR_UNITS: UnitTable = [
  [/(?:年|years?|yrs?)$/, 1],
  [/(?:期|个?月|months?)$/, 1 / 12],
];
const RATING_UNITS: UnitTable = [[/(?:分|颗?星|级|stars?|\/ ?5)$/, 1]];

/** Parses an area into square metres: `58.82㎡`, `53.19平米`, `一百二十八平方`. */
export function parseArea(text: string): number | null {
  return parseQuantity(text, AREA_UNITS);
}

/** Parses a mileage or range into whole kilometres: `2.8万公里`. A bare number takes `bareScale`. */
export function parseMileage(text: string, bareScale = 1): number | null {
  const kilometres = parseQuantity(text, KILOMETRE_UNITS, bareScale);
  return kilometres === null ? null : Math.round(kilometres);
}

/** Parses an electric range into kilometres: `605km`. */
export function parseRange(text: string): number | null {
  return parseQuantity(text, KILOMETRE_UNITS);
}

/** Parses a distance into whole metres: `500米`, `1.2km`. A bare number takes `bareScale`. */
export function parseDistance(text: string, bareScale = 1): number | null {
  const metres = parseQuantity(text, DISTANCE_UNITS, bareScale);
  return metres === null ? null : Math.round(metres);
}

/** Parses a power into kilowatts, unrounded: `99kw`, `135马力`. A bare number takes `bareScale`. */
export function parsePower(text: string, bareScale = 1): number | null {
  return parseQuantity(text, POWER_UNITS, bareScale);
}

/** Parses a duration into seconds: `7.7秒`, `7.7s`. */
export function parseSeconds(text: string): number | null {
  return parseQuantity(text, SECOND_UNITS);
}

/** Parses a percentage into 0 to 100: `30%`, `三成`. A bare number takes `bareScale`. */
export function parsePercentage(text: string, bareScale = 1): number | null {
  return parseQuantity(text, PERCENTAGE_UNITS, bareScale);
}

/** Parses a loan term into years: `3年`, `36期`. A bare number takes `bareScale`. */
export function parseLoanYears(text: string, bareScale = 1): number | null {
  return parseQuantity(text, YEAR_UNITS, bareScale);
}

/** Parses a rating: `4.6分`, `四星`, `4/5`, `★★★★☆`. */
export function parseRating(text: string): number | null {
  const stars = /^\s*([★⭐]+)☆*\s*$/.exec(text)?.[1];
  return stars ? stars.length : parseQuantity(text, RATING_UNITS);
}
