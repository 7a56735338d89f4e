import { getListingPrice, getUnitPrice } from './derivedValues';
import type { Listing } from './types';

export interface ListSummary {
  medianPrice: number | null;
  medianUnitPrice: number | null;
  largestDiscount: number | null;
}

function calculateMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  // A typed array sorts numerically without a comparator, which is far faster on the phone's engine.
  const sorted = new Float64Array(values).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

export function summarizeListings(listings: readonly Listing[]): ListSummary {
  const homes = listings.filter(listing => listing.type === 'home');
  const cars = listings.filter(listing => listing.type === 'car');
  return {
    medianPrice: calculateMedian(listings.map(getListingPrice)),
    medianUnitPrice: calculateMedian(homes.map(home => getUnitPrice(home.fields))),
    largestDiscount:
      cars.reduce((largest, car) => Math.max(largest, car.fields.discount ?? 0), 0) || null,
  };
}
