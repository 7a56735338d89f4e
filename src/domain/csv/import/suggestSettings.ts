import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { findCitiesByDistrict } from '../../../../common/catalogs/cities';
import type { Mode } from '../../../../common/records/enums';
import { findField } from '../fields/modeFields';
import { findHeaderUnit } from '../fields/units';
import type { CsvTable } from '../table/readTable';
import { isBlank } from '../table/splitRecords';
import { isOwnExport } from './ownExport';
import { findBareNumber } from './readCell';
import { sampleColumn, sampleEvenly } from './sampleColumn';
import { suggestMapping } from './suggestMapping';
import type { ColumnSetting, ImportSettings } from './types';

/** A cell with one of these has a unit, is a placeholder or is zero, so it needs no parsing. */
const UNIT_WORD_PATTERN = /[万元月里米%无知]|^[0.\s-]*$/;

/** Takes the unit of bare numbers from the header, or else from their size. */
function suggestColumn(
  table: CsvTable,
  mode: Mode,
  columnIndex: number,
  fieldKey: string | null,
): ColumnSetting {
  const field = findField(mode, fieldKey);
  if (!field?.units) return { fieldKey, unit: null };
  const { units } = field;
  // Filtering comes before sampling, which could otherwise miss the few numbers without a unit.
  const candidates = table.rows
    .map(({ cells }) => cells[columnIndex] ?? '')
    .filter(cell => !isBlank(cell) && !UNIT_WORD_PATTERN.test(cell));
  const bareNumbers = sortBy(
    sampleEvenly(candidates).flatMap(cell => findBareNumber(cell, field) ?? []),
  );
  if (bareNumbers.length === 0) return { fieldKey, unit: null };
  const unitBySize = units.isOther(bareNumbers[Math.floor(bareNumbers.length / 2)])
    ? units.other
    : units.stored;
  return { fieldKey, unit: findHeaderUnit(table.headers[columnIndex], units) ?? unitBySize };
}

/** The city that has most of the file's districts. A tie with the user's city goes to that city. */
function suggestCity(
  table: CsvTable,
  mode: Mode,
  columns: ColumnSetting[],
  userCityCode: string | null,
): string | null {
  const districts = columns.flatMap(({ fieldKey }, columnIndex) =>
    fieldKey === 'district' || fieldKey === 'location'
      ? sampleColumn(table, columnIndex).cells.map(
          cell => findField(mode, fieldKey)?.read(cell, 1)?.district,
        )
      : [],
  );
  const cityCodes = districts
    .flatMap(district => (typeof district === 'string' ? findCitiesByDistrict(district) : []))
    .map(city => city.code);
  const matchCounts = countBy(cityCodes);
  const bestCount = matchCounts[maxBy(cityCodes, code => matchCounts[code]) ?? ''] ?? 0;
  const bestCodes = Object.keys(matchCounts).filter(code => matchCounts[code] === bestCount);
  if (bestCount * 2 <= districts.length || bestCodes.includes(userCityCode ?? '')) {
    return userCityCode;
  }
  return bestCodes.length === 1 ? bestCodes[0] : null;
}

export function suggestSettings(
  table: CsvTable,
  mode: Mode,
  userCityCode: string | null,
): ImportSettings {
  const columns = suggestMapping(table, mode).map((fieldKey, index) =>
    suggestColumn(table, mode, index, fieldKey),
  );
  // A blank city in our own export was blank in the notebook, and comes back blank.
  const cityCode =
    mode === 'car' || isOwnExport(table) ? null : suggestCity(table, mode, columns, userCityCode);
  return { mode, columns, cityCode };
}

/** Maps a column to a field, which the column that had that field loses. */
export function assignField(
  table: CsvTable,
  settings: ImportSettings,
  columnIndex: number,
  fieldKey: string | null,
): ImportSettings {
  const columns = settings.columns.map((column, index) => {
    if (index === columnIndex) return suggestColumn(table, settings.mode, index, fieldKey);
    return column.fieldKey === fieldKey ? { fieldKey: null, unit: null } : column;
  });
  return { ...settings, columns };
}
