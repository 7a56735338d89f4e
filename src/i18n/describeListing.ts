import type { TFunction } from 'i18next';

import type { CarValues, HomeValues } from '../../common/records/types';
import { calculateCarCosts } from '../domain/costs/carCosts';
import {
  getFloorLevel,
  getListingPrice,
  getListingTitle,
  getUnitPrice,
} from '../domain/listings/derivedValues';
import type { Listing } from '../domain/listings/types';
import type { CalculationContext } from '../domain/preferences';
import { formatPrice, joinParts, joinQuantity, type Formatters } from './formatters';

/** 12/18层, 低楼层/18层 or 低楼层, from whichever parts are known. */
export function describeFloor(home: HomeValues, t: TFunction): string | null {
  const { floor, totalFloors } = home;
  const floorLevel = getFloorLevel(home);
  if (floor != null) {
    return t('list.floor', { floor: totalFloors == null ? floor : `${floor}/${totalFloors}` });
  }
  if (!floorLevel) return null;
  const level = t(`options.floorLevel.${floorLevel}`);
  return totalFloors == null ? level : t('list.floorLevelOfTotal', { level, totalFloors });
}

export function describeCar(
  { trim, powerType, mileageKm }: CarValues,
  t: TFunction,
  formatters: Formatters,
): string {
  return joinParts([
    mileageKm ? joinQuantity(formatters.formatKilometres(mileageKm)) : null,
    trim,
    powerType && t(`options.powerType.${powerType}`),
  ]);
}

/** The line below a listing's title: layout, area and orientation, or trim, power and mileage. */
export function describeListing(listing: Listing, t: TFunction, formatters: Formatters): string {
  if (listing.type === 'car') return describeCar(listing.fields, t, formatters);
  const { layoutRooms, layoutHalls, areaSqm, orientation, rentalType } = listing.fields;
  return joinParts([
    rentalType === 'shared' && t('options.rentalType.shared'),
    formatters.formatLayout({
      layoutRooms,
      layoutHalls: formatters.language === 'zh' ? layoutHalls : null,
    }),
    joinQuantity(formatters.formatArea(areaSqm)),
    orientation && orientation !== 'other' && t(`options.orientation.${orientation}`),
  ]);
}

/** The figure beside the price: a home's unit price or a car's on-road price. */
export function describeSecondaryPrice(
  listing: Listing,
  context: CalculationContext,
  t: TFunction,
  formatters: Formatters,
): string {
  if (listing.type === 'home') {
    return joinQuantity(formatters.formatUnitPrice(getUnitPrice(listing.fields)));
  }
  const { onRoadPrice } = calculateCarCosts(listing.fields, context);
  return t('list.onRoadPrice', {
    price: joinQuantity(formatters.formatLargeMoney(onRoadPrice, 2)),
  });
}

/** One line that tells a listing from others with its title, such as 西溪云庐 · 89㎡ · 378万. */
export function identifyListing(listing: Listing, t: TFunction, formatters: Formatters): string {
  return joinParts([
    getListingTitle(listing),
    describeListing(listing, t, formatters),
    listing.type === 'car' && listing.fields.dealer,
    joinQuantity(formatPrice(formatters, listing.mode, getListingPrice(listing))),
  ]);
}
