import { createCsvFormatter } from '../formatCsv';
import { readRows } from '../import/readRows';
import { suggestSettings } from '../import/suggestSettings';
import { decodeCsv } from '../table/decodeCsv';
import { readTable } from '../table/readTable';

/** Imports with the suggested settings. Each entry of `values` has a row's listing and community fields. */
export function importText(text, mode = 'buy', userCityCode = null) {
  const table = readTable(decodeCsv(new Uint8Array(Buffer.from(text)), 'utf-8'));
  const settings = suggestSettings(table, mode, userCityCode);
  const result = readRows(table, settings);
  const values = result.rows.map(row => ({ ...row.community, ...row.fields }));
  return { ...result, values, table, settings };
}

/** Imports one row, given as an object of cells by header. */
export function importRow(cells, mode = 'buy') {
  const formatLine = texts => texts.map(text => `"${text}"`).join(',');
  return importText([Object.keys(cells), Object.values(cells)].map(formatLine).join('\n'), mode);
}

export const HOME = { 小区: '文澜府', 总价: '452', 面积: '98' };

/** Imports one home that has the required cells and `cells`. */
export function importHome(cells) {
  return importRow({ ...HOME, ...cells });
}

export function exportListings(listings, mode, language = 'zh') {
  const scoredListings = listings.map(listing => ({ listing, score: 80 }));
  const { header, formatRows } = createCsvFormatter(scoredListings, mode, language);
  return header + formatRows(scoredListings);
}

export function getErrorCode(action) {
  try {
    action();
  } catch (error) {
    return error.code;
  }
  return null;
}
