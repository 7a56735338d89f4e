import type { FloorLevel } from '../../../common/records/enums';
import type { CarValues, HomeValues } from '../../../common/records/types';
import type { HomeListing, Listing } from './types';

export function getCarTitle({ brand, series }: Pick<CarValues, 'brand' | 'series'>): string {
  return series.startsWith(brand) ? series : `${brand} · ${series}`;
}

export function getListingTitle(listing: Listing): string {
  return listing.type === 'home' ? listing.community.name : getCarTitle(listing.fields);
}

export function getCarPrice({
  guidePrice,
  discount,
}: Pick<CarValues, 'guidePrice' | 'discount'>): number {
  return guidePrice - (discount ?? 0);
}

/** A home's total price or monthly rent, or a car's price after discount. */
export function getListingPrice(listing: Listing): number {
  return listing.type === 'home' ? listing.fields.price : getCarPrice(listing.fields);
}

export function getUnitPrice({ price, areaSqm }: Pick<HomeValues, 'price' | 'areaSqm'>): number {
  return price / areaSqm;
}

/** The third of the building that `floor` is in, or else the level that the user picked. */
export function getFloorLevel({
  floor,
  totalFloors,
  floorLevel,
}: Pick<HomeValues, 'floor' | 'totalFloors' | 'floorLevel'>): FloorLevel | null {
  if (floor === 1) return 'low';
  if (floor == null || totalFloors == null) return floorLevel ?? null;
  if (floor * 3 <= totalFloors) return 'low';
  return floor * 3 <= totalFloors * 2 ? 'mid' : 'high';
}

export function getShortestCommute({ commuteMinutes }: HomeListing): number | null {
  const durations = Object.values(commuteMinutes);
  return durations.length > 0 ? Math.min(...durations) : null;
}

/** How far a home's price is below its original price, or null if it has not dropped. */
export function getPriceDrop({ price, originalPrice }: HomeValues): number | null {
  return originalPrice != null && originalPrice > price ? originalPrice - price : null;
}
