import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import { TEN_THOUSAND } from '../../../../common/parsers/number';
import { foldText } from '../../../../common/parsers/text';
import type { Mode } from '../../../../common/records/enums';
import { isShortText } from '../fields/defineField';
import { getFieldNames, getHeaderForms, MAX_HEADER_LENGTH } from '../fields/matchHeader';
import { findField, getExportHeader, isUsualInMode, MODE_FIELDS } from '../fields/modeFields';
import type { CsvField } from '../fields/types';
import type { CsvTable } from '../table/readTable';
import { isOwnExport } from './ownExport';
import { removeCellLabel } from './readCell';
import { findMissingFields } from './requiredFields';
import { sampleColumn, type ColumnSample } from './sampleColumn';

interface Column extends ColumnSample {
  header: string;
  headerForms: string[];
}

/** What speaks for a pairing of column and field. Stronger evidence always wins. */
const EVIDENCE = { nameAndValues: 40, hintAndValues: 30, valuesAlone: 20, nameAlone: 10 };
const MIN_FIT = { name: 0.3, hint: 0.5, signature: 0.4 };
const MIN_CONTRADICTING_COUNT = 5;
/** A column with fewer different values holds categories, not names. */
const MIN_DISTINCT_NAME_FRACTION = 0.2;
const BUILDING_HEIGHTS = { minCount: 40, maxLowFraction: 0.05 };

/** Headers of numbers that resemble a field and are not it, such as a unit price or a warranty. */
const DECOY_HEADER_PATTERN =
  /单价|均价|每平|[元万]\/(?:平|m2)|月供|物业|落地|质保|保修|warranty|insure\b|unit.?price|price.?per.?[sm][q2e]|per.?price|avg|average|mean/;
/** Units that no field has. Their numbers would be read as if they were in the field's unit. */
const FOREIGN_UNIT_PATTERN =
  /[年日]租|\/[年季天日]|美元|港[元币]|英[尺里]|\$|usd|hkd|sq.?ft|feet|\(miles\)|per.?(?:year|week|day)/;
/** A description can resemble anything, so its values alone map it to no field. */
const PROSE_HEADER_PATTERN = /描述|介绍|卖点|desc|intro/;
const PRICE_HEADER_PATTERN = /价|金额|pri|money|cost|amount|^total(?!.*(?:count|num|view))/;
const OTHER_AMOUNT_HEADER_PATTERN =
  /首付|押金|定金|[贷税费差省降]|最高|down|deposit|loan|tax|fee|pay|diff|sav|max/;
const TITLE_HEADER_PATTERN =
  /^(?:名称|名字|标题|房源|房屋|位置|地址|name|title|location|position|address|property|mingcheng|biaoti)$/;

function isDecoy({ header }: Column): boolean {
  return DECOY_HEADER_PATTERN.test(header) || FOREIGN_UNIT_PATTERN.test(header);
}

function measureFit(cells: string[], isMatch: (cell: string) => boolean): number {
  return cells.length === 0 ? 0 : cells.filter(isMatch).length / cells.length;
}

function measureTypicalFit(column: Column, field: CsvField, isNamed: boolean): number {
  return measureFit(column.cells, cell => {
    const text = removeCellLabel(cell, field);
    return (
      field.noValuePattern?.test(text) ||
      (field.read(text, 1) !== null && (field.isTypical?.(text, isNamed) ?? true))
    );
  });
}

/** Data sets for machine learning replace names, such as districts or brands, by numbers. */
function hasCodesForText({ cells }: Column, field: CsvField): boolean {
  return cells.every(cell => /^\d+$/.test(cell) && field.read(cell, 1)?.[field.key] === cell);
}

function findEvidence(column: Column, field: CsvField): { strength: number; fit: number } | null {
  const isNamed = column.headerForms.some(form => getFieldNames(field).includes(form));
  const isHinted = [column.header, ...column.headerForms].some(form => field.hint?.test(form));
  const fit = isNamed || isHinted ? measureTypicalFit(column, field, isNamed) : 0;
  if (isNamed && fit >= MIN_FIT.name) return { strength: EVIDENCE.nameAndValues, fit };
  if (isHinted && fit >= MIN_FIT.hint) return { strength: EVIDENCE.hintAndValues, fit };
  const signatureFit =
    field.isSignature && !PROSE_HEADER_PATTERN.test(column.header)
      ? measureFit(column.cells, field.isSignature)
      : 0;
  if (signatureFit >= MIN_FIT.signature) {
    return { strength: EVIDENCE.valuesAlone, fit: signatureFit };
  }
  if (!isNamed) return null;
  // Bad values are mistakes to report, unless all are codes, or stand under a vague word like `area`.
  const isMisnamed =
    fit === 0 &&
    column.cells.length >= MIN_CONTRADICTING_COUNT &&
    (/^[a-z]+$/.test(column.header) || hasCodesForText(column, field));
  return isMisnamed ? null : { strength: EVIDENCE.nameAlone, fit };
}

/** Among equal evidence, the better fit wins, then the better name, then the fuller column. */
function scorePairing(column: Column, field: CsvField): number {
  const evidence = findEvidence(column, field);
  if (!evidence) return 0;
  const nameRank = getFieldNames(field).findIndex(name => column.headerForms.includes(name));
  return (
    evidence.strength + 5 * evidence.fit - 0.1 * Math.max(nameRank, 0) + 0.5 * column.filledFraction
  );
}

function assignBestPairings(columns: Column[], fields: CsvField[]): (string | null)[] {
  const pairings = columns.flatMap((column, columnIndex) =>
    isDecoy(column)
      ? []
      : fields.map(field => ({
          columnIndex,
          fieldKey: field.key,
          score: scorePairing(column, field),
        })),
  );
  const fieldKeys: (string | null)[] = columns.map(() => null);
  for (const { columnIndex, fieldKey, score } of orderBy(pairings, 'score', 'desc')) {
    const isAvailable = fieldKeys[columnIndex] === null && !fieldKeys.includes(fieldKey);
    if (score > 0 && isAvailable) fieldKeys[columnIndex] = fieldKey;
  }
  return fieldKeys;
}

function isPriceCandidate(column: Column, field: CsvField): boolean {
  const hasPriceLook =
    PRICE_HEADER_PATTERN.test(column.header) ||
    measureFit(column.cells, cell => /\d万元?$/.test(cell)) >= MIN_FIT.hint;
  return (
    hasPriceLook &&
    !isDecoy(column) &&
    !OTHER_AMOUNT_HEADER_PATTERN.test(column.header) &&
    measureTypicalFit(column, field, false) >= MIN_FIT.hint
  );
}

/** Without a price column by name, the only column that looks like one is it. Two are left to the user. */
function assignPriceFallback(
  columns: Column[],
  fieldKeys: (string | null)[],
  field: CsvField,
): void {
  const candidates = columns.filter(
    (column, index) => fieldKeys[index] === null && isPriceCandidate(column, field),
  );
  if (candidates.length === 1) fieldKeys[columns.indexOf(candidates[0])] = field.key;
}

function findMedianPrice({ cells }: Column, field: CsvField): number {
  const amounts = sortBy(
    cells.map(cell => Number(field.read(cell, 1)?.[field.key])).filter(Boolean),
  );
  const median = amounts[Math.floor(amounts.length / 2)];
  return field.units?.isOther(median) ? median * TEN_THOUSAND : median;
}

/** `new_price` can be the price of a new car, or the price that replaced `old_price`. */
function isNewPriceColumn({ headerForms }: Column): boolean {
  return headerForms.includes('newprice');
}

/** Of a used car's two prices, the higher is the price when new, unless a header says otherwise. */
function assignUsedCarPrices(
  columns: Column[],
  fieldKeys: (string | null)[],
  field: CsvField,
): void {
  const priceColumns = columns.filter((column, index) =>
    fieldKeys[index] === null
      ? isPriceCandidate(column, field)
      : ['guidePrice', 'salePrice'].includes(fieldKeys[index]),
  );
  if (priceColumns.length !== 2) return;
  const [lowerIndex, higherIndex] = sortBy(priceColumns, column =>
    findMedianPrice(column, field),
  ).map(column => columns.indexOf(column));
  const isLowerGuidePrice =
    fieldKeys[lowerIndex] === 'guidePrice' && !isNewPriceColumn(columns[lowerIndex]);
  if (isLowerGuidePrice || fieldKeys[higherIndex] === 'salePrice') return;
  fieldKeys[lowerIndex] = 'salePrice';
  fieldKeys[higherIndex] = 'guidePrice';
}

/** Without a community anywhere in the file, a listing's title or address is its name. */
function assignNameFallback(columns: Column[], fieldKeys: (string | null)[], mode: Mode): void {
  const providesName = (column: Column, index: number) =>
    fieldKeys[index] === 'communityName' ||
    measureFit(
      column.cells,
      cell => findField(mode, fieldKeys[index])?.read(cell, 1)?.communityName !== undefined,
    ) >= MIN_FIT.signature;
  if (columns.some(providesName)) return;
  const columnIndex = columns.findIndex(
    (column, index) =>
      [null, 'title', 'street', 'location'].includes(fieldKeys[index]) &&
      column.headerForms.some(form => TITLE_HEADER_PATTERN.test(form)) &&
      measureFit(column.cells, isShortText) >= MIN_FIT.hint &&
      new Set(column.cells).size >= column.cells.length * MIN_DISTINCT_NAME_FRACTION,
  );
  if (columnIndex !== -1) fieldKeys[columnIndex] = 'communityName';
}

/** Among many homes, some are on the first three floors. Numbers without those are buildings' heights. */
function correctFloorColumn(columns: Column[], fieldKeys: (string | null)[]): void {
  const columnIndex = fieldKeys.indexOf('floor');
  if (columnIndex === -1 || fieldKeys.includes('totalFloors')) return;
  const numbers = columns[columnIndex].cells.map(Number).filter(Number.isFinite);
  const lowCount = numbers.filter(number => number <= 3).length;
  if (
    numbers.length >= BUILDING_HEIGHTS.minCount &&
    lowCount <= numbers.length * BUILDING_HEIGHTS.maxLowFraction
  ) {
    fieldKeys[columnIndex] = 'totalFloors';
  }
}

function findExportedField(header: string, mode: Mode): string | null {
  const isSameHeader = (field: CsvField) =>
    (['zh', 'en'] as const).some(
      language => foldText(getExportHeader(field, language)) === foldText(header),
    );
  return MODE_FIELDS[mode].find(field => field.format && isSameHeader(field))?.key ?? null;
}

/** Suggests a field key for each column, from its header and a sample of its values. */
export function suggestMapping(table: CsvTable, mode: Mode): (string | null)[] {
  const isExport = isOwnExport(table);
  const exportedKeys = table.headers.map(header =>
    isExport ? findExportedField(header, mode) : null,
  );
  const columns = table.headers.map((header, index): Column => ({
    header: foldText(header.slice(0, MAX_HEADER_LENGTH)),
    headerForms: getHeaderForms(header),
    ...sampleColumn(table, index),
  }));
  const fields = MODE_FIELDS[mode].filter(
    field =>
      isUsualInMode(field, mode) && !field.isOwnExportOnly && !exportedKeys.includes(field.key),
  );
  const otherColumns = columns.map((column, index) =>
    exportedKeys[index] ? { header: '', headerForms: [], cells: [], filledFraction: 0 } : column,
  );
  const fieldKeys = assignBestPairings(otherColumns, fields).map(
    (fieldKey, index) => exportedKeys[index] ?? fieldKey,
  );

  const priceField = findField(mode, mode === 'car' ? 'salePrice' : 'price');
  const hasUsedCars =
    mode === 'car' && (fieldKeys.includes('mileageKm') || columns.some(isNewPriceColumn));
  if (priceField && !isExport && hasUsedCars) {
    assignUsedCarPrices(columns, fieldKeys, priceField);
  }
  const lacksPrice = findMissingFields(mode, fieldKeys).some(
    key => key === 'price' || key === 'guidePrice',
  );
  if (priceField && lacksPrice) assignPriceFallback(columns, fieldKeys, priceField);
  if (mode !== 'car') assignNameFallback(columns, fieldKeys, mode);
  correctFloorColumn(columns, fieldKeys);
  return fieldKeys;
}
