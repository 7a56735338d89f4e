import { TEN_THOUSAND } from '../../../../common/parsers/number';
import type { UntypedFields } from '../../../../common/records/types';
import { cleanCell } from '../cellText';
import { SCIENTIFIC_NOTATION_PATTERN } from '../fields/homeFields';
import { getFieldNames } from '../fields/matchHeader';
import type { CsvField } from '../fields/types';
import { findHeaderUnit, UNITS, type UnitKey } from '../fields/units';
import type { CellProblemCode, RowProblem } from './types';

export interface CellResult {
  values: UntypedFields;
  problem?: RowProblem;
}

const BLANK_RESULT: CellResult = { values: {} };
const CELL_LABEL_PATTERN = /^([\u4e00-\u9fff]{2,6})\s*(?:[:：]\s*|(?=[\d¥￥]))/;
/** In a column of numbers or terms, these words say that there is no value. */
const NO_VALUE_PATTERN = /^(?:无|没有|其[他它]|不限)$/i;
const AMBIGUOUS_DATE_PATTERN = /^(?:(?:0?[1-9]|1[0-2])[-/.]){2}\d{4}/;
const MAX_REPORTED_LENGTH = 40;

/** A scraped amount can repeat its label, as in `新车指导价: 15.17万`. Any other label stays. */
export function removeCellLabel(cell: string, field: CsvField): string {
  const match = field.exportUnit ? CELL_LABEL_PATTERN.exec(cell) : null;
  return match && getFieldNames(field).includes(match[1]) ? cell.slice(match[0].length) : cell;
}

/** The number in `cell` if it has no unit, which shows in that its value depends on the scale. */
export function findBareNumber(cell: string, field: CsvField): number | null {
  const text = removeCellLabel(cleanCell(cell) ?? '', field);
  const [value, scaledValue] = [1, TEN_THOUSAND].map(scale => field.read(text, scale)?.[field.key]);
  return typeof scaledValue === 'number' && scaledValue !== value
    ? scaledValue / TEN_THOUSAND
    : null;
}

function explainUnreadableCell(text: string): CellProblemCode {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return 'roundedNumber';
  return AMBIGUOUS_DATE_PATTERN.test(text) ? 'ambiguousDate' : 'unreadable';
}

/** Returns a function that reads one column's cells. Columns repeat their values, so it caches them. */
export function createCellReader(
  field: CsvField,
  header: string,
  unit: UnitKey | null,
): (cell: string) => CellResult {
  const scale = unit ? UNITS[unit].scale : 1;
  const plausibleRange =
    field.units && !findHeaderUnit(header, field.units) ? field.units.plausibleRange : undefined;
  const results = new Map<string, CellResult>();

  function isImplausible(value: unknown): boolean {
    return (
      plausibleRange !== undefined &&
      typeof value === 'number' &&
      (value < plausibleRange[0] || value > plausibleRange[1])
    );
  }

  function reportCell(code: CellProblemCode, text: string): CellResult {
    return {
      values: {},
      problem: { code, field: field.key, cell: text.slice(0, MAX_REPORTED_LENGTH) },
    };
  }

  function readCell(cell: string): CellResult {
    const text = cleanCell(cell);
    if (text === null) return BLANK_RESULT;
    const values = field.read(removeCellLabel(text, field), scale);
    if (values !== null) {
      const hasUnclearUnit =
        isImplausible(values[field.key]) && findBareNumber(text, field) !== null;
      return hasUnclearUnit ? reportCell('unclearUnit', text) : { values };
    }
    if (NO_VALUE_PATTERN.test(text) || field.noValuePattern?.test(text)) return BLANK_RESULT;
    return reportCell(explainUnreadableCell(text), text);
  }

  return cell => {
    const result = results.get(cell) ?? readCell(cell);
    results.set(cell, result);
    return result;
  };
}
