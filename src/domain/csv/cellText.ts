import { isMissingValue } from '../../../common/parsers/text';

const TEXT_MARKER = "'";
const FORMULA_PATTERN = /^[=+\-@＝＋－＠']/;
// A spreadsheet drops leading zeros, rounds from the twelfth digit, and turns 3-1 into a date.
const NUMBER_LIKE_PATTERN = /^\d[\d.,:/%+\-eE]*$/;
const SAFE_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;
// Excel's ="007", a quoted cell after ", ", and the one-item list that a Python scraper writes.
const WRAPPER_PATTERN = /^\s*="([^"]*)"\s*$|^\s+"([^"]*)"\s*$|^\s*\['([^']*)'\]\s*$/;

/** Whether a spreadsheet or the importer would change `text` if it stood bare in a cell. */
function needsTextMarker(text: string): boolean {
  return (
    FORMULA_PATTERN.test(text) ||
    (NUMBER_LIKE_PATTERN.test(text) && !SAFE_INTEGER_PATTERN.test(text)) ||
    text !== text.trim() ||
    WRAPPER_PATTERN.test(text) ||
    isMissingValue(text)
  );
}

/** Puts an apostrophe before text that would otherwise be run as a formula or read as something else. */
export function escapeText(text: string): string {
  return text !== '' && needsTextMarker(text) ? TEXT_MARKER + text : text;
}

/** Returns the text that `escapeText` marked, exactly, or null if `cell` has no such marker. */
export function unescapeText(cell: string): string | null {
  const text = cell.slice(1);
  return cell.startsWith(TEXT_MARKER) && text !== '' && needsTextMarker(text) ? text : null;
}

/** Returns the content of `cell`, or null if it is blank or a placeholder such as 暂无数据. */
export function cleanCell(cell: string): string | null {
  if (unescapeText(cell) !== null) return cell;
  const text = cell.replace(WRAPPER_PATTERN, '$1$2$3').trim();
  return isMissingValue(text) ? null : text;
}
