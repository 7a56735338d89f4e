import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import maxBy from 'lodash/maxBy';

import type { PowerType } from '../../../common/records/enums';
import type { CalendarDate, CarValues, PurchaseTaxRelief } from '../../../common/records/types';
import { getCarPrice } from '../listings/derivedValues';
import type { CalculationContext } from '../preferences';
import { CAR_VAT_RATE, PURCHASE_TAX_RATE } from './rates';

const NEW_ENERGY_POWER_TYPES: readonly PowerType[] = ['bev', 'phev', 'erev'];

export type PurchaseTaxInput = Pick<
  CarValues,
  'guidePrice' | 'discount' | 'powerType' | 'isUsed' | 'purchaseDate' | 'purchaseTaxOverride'
>;

export interface PurchaseTax {
  amount: number;
  /** What the new-energy table took off the full tax. */
  relief: number;
  basis: 'full' | 'newEnergy' | 'used' | 'override';
}

export function findReliefPeriod(
  table: readonly PurchaseTaxRelief[],
  date: CalendarDate,
): PurchaseTaxRelief | undefined {
  return table.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function calculatePurchaseTax(
  car: PurchaseTaxInput,
  { preferences, today }: CalculationContext,
): PurchaseTax {
  if (car.purchaseTaxOverride != null) {
    return { amount: car.purchaseTaxOverride, relief: 0, basis: 'override' };
  }
  if (car.isUsed) return { amount: 0, relief: 0, basis: 'used' };

  const fullTax = (getCarPrice(car) / (1 + CAR_VAT_RATE)) * PURCHASE_TAX_RATE;
  const isNewEnergy = car.powerType != null && NEW_ENERGY_POWER_TYPES.includes(car.powerType);
  const period =
    isNewEnergy && findReliefPeriod(preferences.purchaseTaxTable, car.purchaseDate ?? today);
  if (!period) return { amount: fullTax, relief: 0, basis: 'full' };

  const relief = Math.min(fullTax * (period.reliefPct / 100), period.reliefCap);
  return { amount: fullTax - relief, relief, basis: 'newEnergy' };
}

/** The rest of the year after the table's last period, with that period's relief. */
export function suggestNextPeriod(
  table: readonly PurchaseTaxRelief[],
  today: CalendarDate,
): PurchaseTaxRelief {
  const lastPeriod = maxBy(table, 'endDate');
  const start = lastPeriod ? addDays(parseISO(lastPeriod.endDate), 1) : parseISO(today);
  return {
    startDate: format(start, 'yyyy-MM-dd'),
    endDate: format(start, 'yyyy-12-31'),
    reliefPct: lastPeriod?.reliefPct ?? 0,
    reliefCap: lastPeriod?.reliefCap ?? 0,
  };
}

/** Why `period` cannot be in one table with `otherPeriods`, or null if it can. */
export function validateReliefDates(
  period: Pick<PurchaseTaxRelief, 'startDate' | 'endDate'>,
  otherPeriods: readonly PurchaseTaxRelief[],
): 'endBeforeStart' | 'overlap' | null {
  if (period.endDate < period.startDate) return 'endBeforeStart';
  const hasOverlap = otherPeriods.some(
    other => other.startDate <= period.endDate && period.startDate <= other.endDate,
  );
  return hasOverlap ? 'overlap' : null;
}
