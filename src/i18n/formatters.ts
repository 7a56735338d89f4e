import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';

import { TEN_THOUSAND } from '../../common/parsers/number';
import type { Mode } from '../../common/records/enums';
import type { Optional } from '../../common/records/types';
import type { Language } from '../types/language';

/** A number and its unit, apart so that `Amount` can set the unit smaller. */
export interface Quantity {
  value: string;
  unit: string;
}

type Layout = Optional<{ layoutRooms: number; layoutHalls: number; layoutBathrooms: number }>;

export interface Formatters {
  language: Language;
  /** 12,831元 or ¥12,831. */
  formatMoney(amount: number, fractionDigits?: number): Quantity;
  /** 86.9万 or ¥869,000. Chinese uses 元 below 10,000. */
  formatLargeMoney(amount: number, fractionDigits?: number): Quantity;
  formatMonthlyMoney(amount: number): Quantity;
  formatUnitPrice(amount: number): Quantity;
  formatArea(areaSqm: number): Quantity;
  formatMinutes(minutes: number): Quantity;
  formatMetres(metres: number): Quantity;
  /** 2.8万公里 or 28,000 km. */
  formatKilometres(kilometres: number): Quantity;
  /** 3室2厅1卫 or 3 bed 2 living 1 bath. Empty if no part is known. */
  formatLayout(layout: Layout): string;
  /** Takes a calendar date or a timestamp, and shows it in the device's time zone. */
  formatDate(isoDate: string): string;
}

const FULL_SCORE = 100;

const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en-US', { maximumFractionDigits }),
);

/** Groups thousands and drops trailing zeros. Both languages write numbers alike. */
export function formatNumber(value: number, maxFractionDigits: number = 0): string {
  return getNumberFormat(maxFractionDigits).format(value);
}

/** A full score drops its decimal, so that it fits inside the ring like any other. */
export function formatScore(score: number | null): string {
  if (score === null) return '—';
  return score === FULL_SCORE ? String(score) : score.toFixed(1);
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value}${unit}`;
}

/** Joins the parts that are present, as in 3室2厅 · 89㎡ · 南北. */
export function joinParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A home's total price, a monthly rent or a car's price, as that mode shows it. */
export function formatPrice(formatters: Formatters, mode: Mode, amount: number): Quantity {
  return mode === 'rent'
    ? formatters.formatMonthlyMoney(amount)
    : formatters.formatLargeMoney(amount, 2);
}

/** 420 m or 2.4 km. */
export function formatDistance(formatters: Formatters, distanceM: number): string {
  return joinQuantity(
    distanceM < 1_000
      ? formatters.formatMetres(distanceM)
      : formatters.formatKilometres(distanceM / 1_000),
  );
}

function createQuantity(value: number, unit: string, maxFractionDigits = 0): Quantity {
  return { value: formatNumber(value, maxFractionDigits), unit };
}

function formatYuanAmount(amount: number, fractionDigits: number): string {
  const hasFraction =
    fractionDigits > 0 && !Number.isInteger(Number(amount.toFixed(fractionDigits)));
  if (!hasFraction) return formatNumber(amount);
  const [integerPart, fractionPart] = amount.toFixed(fractionDigits).split('.');
  return `${formatNumber(Number(integerPart))}.${fractionPart}`;
}

function formatWithYuanSign(amount: number, unit = '', fractionDigits = 0): Quantity {
  return {
    value: `${amount < 0 ? '-' : ''}¥${formatYuanAmount(Math.abs(amount), fractionDigits)}`,
    unit,
  };
}

function formatLayoutParts(layout: Layout, suffixes: string[]): string[] {
  const counts = [layout.layoutRooms, layout.layoutHalls, layout.layoutBathrooms];
  return counts.flatMap((count, index) => (count == null ? [] : [`${count}${suffixes[index]}`]));
}

const chineseFormatters: Formatters = {
  language: 'zh',
  formatMoney: (amount, fractionDigits = 0) => ({
    value: formatYuanAmount(amount, fractionDigits),
    unit: '元',
  }),
  formatLargeMoney: (amount, fractionDigits = 1) =>
    Math.abs(amount) < TEN_THOUSAND
      ? createQuantity(amount, '元')
      : createQuantity(amount / TEN_THOUSAND, '万', fractionDigits),
  formatMonthlyMoney: amount => createQuantity(amount, '元/月'),
  formatUnitPrice: amount => createQuantity(amount, '元/㎡'),
  formatArea: areaSqm => createQuantity(areaSqm, '㎡', 2),
  formatMinutes: minutes => createQuantity(minutes, '分钟'),
  formatMetres: metres => createQuantity(metres, '米'),
  formatKilometres: kilometres =>
    kilometres < TEN_THOUSAND
      ? createQuantity(kilometres, '公里', 1)
      : createQuantity(kilometres / TEN_THOUSAND, '万公里', 2),
  formatLayout: layout => formatLayoutParts(layout, ['室', '厅', '卫']).join(''),
  formatDate: isoDate => format(parseISO(isoDate), 'yyyy年M月d日'),
};

const englishFormatters: Formatters = {
  language: 'en',
  formatMoney: (amount, fractionDigits = 0) => formatWithYuanSign(amount, '', fractionDigits),
  formatLargeMoney: amount => formatWithYuanSign(amount),
  formatMonthlyMoney: amount => formatWithYuanSign(amount, '/mo'),
  formatUnitPrice: amount => formatWithYuanSign(amount, '/m²'),
  formatArea: areaSqm => createQuantity(areaSqm, ' m²', 2),
  formatMinutes: minutes => createQuantity(minutes, ' min'),
  formatMetres: metres => createQuantity(metres, ' m'),
  formatKilometres: kilometres => createQuantity(kilometres, ' km', 1),
  formatLayout: layout => formatLayoutParts(layout, [' bed', ' living', ' bath']).join(' '),
  formatDate: isoDate => format(parseISO(isoDate), 'd MMM yyyy'),
};

export const FORMATTERS: Record<Language, Formatters> = {
  zh: chineseFormatters,
  en: englishFormatters,
};
