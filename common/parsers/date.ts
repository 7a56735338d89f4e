import type { CalendarDate } from '../records/types';
import { foldText } from './text';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const MILLISECONDS_PER_DAY = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const TIME_SUFFIX_PATTERN = /[t ,]+(?:[上下]午 ?)?\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? | ?\(?(?:星期|周)[一二三四五六日天]\)?$/;
const YEAR_FIRST_PATTERN =
  /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?[日号]?$|^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const DAY_MONTH_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[ -]([a-z]{3})[a-z]*\.?,?[ -](\d{4}|\d{2})$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3})[a-z]*\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/;

const FULL_YEAR_PATTERN =
  /^(?:建于|建成于|built in )?((?:18|19|20)\d{2})(?!\d|年代)(?:$|\.0$| ?[年款建]|[-/.~]\d)/;
const SHORT_YEAR_PATTERN = /^(\d{2}) ?(?:款|年建)/;

function formatDate(year: number, month: number, day: number): CalendarDate | null {
  const text = [year, month, day].map(part => String(part).padStart(2, '0')).join('-');
  const dateText = text.padStart(10, '0');
  // The round trip rejects a day that does not exist, which Date would roll over.
  return new Date(`${dateText}T00:00:00.000Z`).toJSON()?.startsWith(dateText) ? dateText : null;
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < 50 ? 2000 : 1900);
}

function parseYearLastDate(text: string): CalendarDate | null {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const [first, second, year] = match.slice(1).map(Number);
  const [monthFirst, dayFirst] = [formatDate(year, first, second), formatDate(year, second, first)];
  return monthFirst && dayFirst && monthFirst !== dayFirst ? null : (monthFirst ?? dayFirst);
}

function parseMonthNameDate(text: string): CalendarDate | null {
  const match = DAY_MONTH_NAME_PATTERN.exec(text.replace(MONTH_NAME_DAY_PATTERN, '$2 $1 $3'));
  if (!match) return null;
  const [, day, monthName, year] = match;
  return formatDate(expandYear(year), MONTH_NAMES.indexOf(monthName) + 1, Number(day));
}

/** A spreadsheet saves a date cell without a date format as its day count, 36526 for 2000-01-01. */
function parseSerialDate(text: string): CalendarDate | null {
  if (!/^[345]\d{4}$/.test(text)) return null;
  return new Date(SPREADSHEET_EPOCH + Number(text) * MILLISECONDS_PER_DAY).toJSON().slice(0, 10);
}

/**
 * Parses a full date: `2026/1/2`, `2026年1月2日`, `20260102`, `2 Jan 2026`. Returns null where the
 * order of day and month is ambiguous, as in `01/02/2026`.
 */
export function parseDate(text: string): CalendarDate | null {
  const dateText = foldText(text).replace(TIME_SUFFIX_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  const match = YEAR_FIRST_PATTERN.exec(dateText);
  if (match) {
    const [year, month, day] = match.slice(1).filter(Boolean).map(Number);
    return formatDate(year, month, day);
  }
  return parseYearLastDate(dateText) ?? parseMonthNameDate(dateText) ?? parseSerialDate(dateText);
}

/** Parses the year that `text` starts with: `2003`, `2003年建`, `2023款`, `24款`, `2019-09`. */
export function parseYear(text: string): number | null {
  const foldedText = foldText(text).replace(/^([12])[, ](\d{3})$/, '$1$2');
  const match = FULL_YEAR_PATTERN.exec(foldedText) ?? SHORT_YEAR_PATTERN.exec(foldedText);
  return match ? expandYear(match[1]) : null;
}
