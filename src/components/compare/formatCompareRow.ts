import type { TFunction } from 'i18next';

import type { Mode } from '../../../common/records/enums';
import type { ComparedCost } from '../../domain/compare/comparedCosts';
import type { CompareRow } from '../../domain/compare/compareRows';
import { formatListingField } from '../../i18n/formatListingField';
import { formatNumber, formatScore, joinQuantity, type Formatters } from '../../i18n/formatters';

interface RowText {
  label: string;
  /** Null where the listing has no value. */
  cells: (string | null)[];
}

function getCostLabel(key: ComparedCost, mode: Mode, t: TFunction): string {
  const isFigure = key === 'upfrontCash' || key === 'monthlyCost' || key === 'totalCost';
  return isFigure ? t(`costs.figures.${mode}.${key}`) : t(`costs.items.${key}`);
}

function formatCost(key: ComparedCost, value: number, mode: Mode, formatters: Formatters): string {
  if (key === 'equivalentRatePct') return `${formatNumber(value, 2)}%`;
  // Car quotes and rents differ by hundreds of yuan, which 万 would hide.
  const isLarge = mode === 'buy' && key !== 'monthlyPayment';
  return joinQuantity(isLarge ? formatters.formatLargeMoney(value) : formatters.formatMoney(value));
}

function formatCells(
  values: (number | null)[],
  formatValue: (value: number) => string,
): RowText['cells'] {
  return values.map(value => (value === null ? null : formatValue(value)));
}

export function formatCompareRow(
  row: CompareRow,
  mode: Mode,
  t: TFunction,
  formatters: Formatters,
): RowText {
  switch (row.kind) {
    case 'score':
      return { label: t('common.score'), cells: formatCells(row.values, formatScore) };
    case 'field':
      // With its unit, a unit price is wider than a column, so the label holds the unit.
      if (row.key === 'unitPrice') {
        return {
          label: t('compare.unitPrice'),
          cells: row.values.map(value => formatters.formatUnitPrice(Number(value)).value),
        };
      }
      return {
        label: t(`fields.${row.key}`),
        cells: row.values.map(value => formatListingField(row.key, value, t, formatters)),
      };
    case 'cost':
      return {
        label: getCostLabel(row.key, mode, t),
        cells: formatCells(row.values, value => formatCost(row.key, value, mode, formatters)),
      };
    case 'destination':
      return {
        label: row.name,
        cells: formatCells(row.values, minutes => joinQuantity(formatters.formatMinutes(minutes))),
      };
    case 'factor':
      return {
        label: t(`scoring.factors.${row.key}`),
        cells: formatCells(row.values, formatNumber),
      };
  }
}
