import type { TFunction } from 'i18next';

import type { FloorLevel, ListingStatus, Mode, PowerType } from '../../common/records/enums';
import {
  isRangeFilter,
  MAX_ROOMS_CHOICE,
  type ChoiceFilterKey,
  type FilterKey,
  type ListingFilters,
  type RangeFilterKey,
} from '../domain/listings/filters';
import { formatPrice, joinQuantity, type Formatters } from './formatters';

const PRICE_FIELDS = { buy: 'price', rent: 'rent', car: 'carPrice' } as const;

export function getFilterLabel(mode: Mode, key: FilterKey, t: TFunction): string {
  if (key === 'rooms') return t('list.rooms');
  return t(`fields.${key === 'price' ? PRICE_FIELDS[mode] : key}`);
}

export function getChoiceLabel(key: ChoiceFilterKey, value: string, t: TFunction): string {
  switch (key) {
    case 'status':
      return t(`options.status.${value as ListingStatus}`);
    case 'floorLevel':
      return t(`options.floorLevel.${value as FloorLevel}`);
    case 'powerType':
      return t(`options.powerType.${value as PowerType}`);
    case 'rooms':
      return t(Number(value) === MAX_ROOMS_CHOICE ? 'list.roomCountOrMore' : 'list.roomCount', {
        rooms: value,
      });
    default:
      return value;
  }
}

function formatBound(
  mode: Mode,
  key: RangeFilterKey,
  value: number,
  formatters: Formatters,
): string {
  if (key === 'price') return joinQuantity(formatPrice(formatters, mode, value));
  return joinQuantity(
    key === 'unitPrice' ? formatters.formatUnitPrice(value) : formatters.formatArea(value),
  );
}

/** The text of an active filter's chip, such as 西湖区 +2 or 200万–300万. */
export function describeActiveFilter(
  mode: Mode,
  filters: ListingFilters,
  key: FilterKey,
  t: TFunction,
  formatters: Formatters,
): string {
  if (!isRangeFilter(key)) {
    const [firstValue, ...otherValues] = filters.choices[key] ?? [];
    const label = getChoiceLabel(key, firstValue, t);
    return otherValues.length > 0 ? `${label} +${otherValues.length}` : label;
  }
  const range = filters.ranges[key];
  const [min, max] = [range?.min, range?.max].map(bound =>
    bound == null ? null : formatBound(mode, key, bound, formatters),
  );
  if (min && max) return `${min}–${max}`;
  return min ? `≥ ${min}` : `≤ ${max}`;
}
