import { parseNumber } from '../../../../common/parsers/number';
import type { UntypedFields } from '../../../../common/records/types';
import { cleanCell } from '../cellText';
import { SCIENTIFIC_NOTATION_PATTERN } from '../fields/homeFields';
import { getFieldNames } from '../fields/matchHeader';
import type { CsvField } from '../fields/types';
import { findHeaderUnit, UNITS, type UnitKey } from '../fields/units';
import type { RowProblem } from './types';

export interface CellResult {
  values: UntypedFields;
  problem?: RowProblem;
}

const BLANK_RESULT: CellResult = { values: {} };
const BARE_NUMBER_PATTERN = /^\s*([\d０-９][\d０-９.,．， e+]{0,30})(?:[-~至][\d.,]+)?\s*$/i;
const CELL_LABEL_PATTERN = /^([\u4e00-\u9fff]{2,6})\s*(?:[:：]\s*|(?=[\d¥￥]))/;
/** In a column of numbers or terms, these words say that there is no value. */
const NO_VALUE_PATTERN = /^(?:无|没有|其[他它]|不限|地下室|other)$/i;
const MAX_REPORTED_LENGTH = 40;

/** The number in a cell that has no unit, or the lower bound of such a range. */
export function findBareNumber(cell: string): number | null {
  const numberText = BARE_NUMBER_PATTERN.exec(cell)?.[1];
  return numberText === undefined ? null : parseNumber(numberText);
}

/** A scraped amount can repeat its label, as in `新车指导价: 15.17万`. Any other label stays. */
export function removeCellLabel(cell: string, field: CsvField): string {
  const match = field.exportUnit ? CELL_LABEL_PATTERN.exec(cell) : null;
  return match && getFieldNames(field).includes(match[1]) ? cell.slice(match[0].length) : cell;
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

  function hasUnclearUnit(text: string): boolean {
    const amount = plausibleRange ? (findBareNumber(text) ?? 0) * scale : 0;
    return (
      plausibleRange !== undefined &&
      amount > 0 &&
      (amount < plausibleRange[0] || amount > plausibleRange[1])
    );
  }

  function readCell(cell: string): CellResult {
    const text = cleanCell(cell);
    if (text === null) return BLANK_RESULT;
    const subject = { field: field.key, cell: text.slice(0, MAX_REPORTED_LENGTH) };
    if (hasUnclearUnit(text)) return { values: {}, problem: { code: 'unclearUnit', ...subject } };
    const values = field.read(removeCellLabel(text, field), scale);
    if (values !== null) return { values };
    if (NO_VALUE_PATTERN.test(text)) return BLANK_RESULT;
    const code = SCIENTIFIC_NOTATION_PATTERN.test(text) ? 'roundedNumber' : 'unreadable';
    return { values: {}, problem: { code, ...subject } };
  }

  return cell => {
    const result = results.get(cell) ?? readCell(cell);
    results.set(cell, result);
    return result;
  };
}
