import fc from 'fast-check';

import { FACTOR_KEYS, ORIENTATIONS } from '../../../common/records/enums';
import { createCar, createHome } from './listingFixtures';

const generateInteger = (min, max) => fc.option(fc.integer({ min, max }), { freq: 3 });
const createdAtArbitrary = fc.constantFrom('2026-12-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z');

function generateHome(mode, minPrice, maxPrice) {
  return fc
    .record({
      mode: fc.constant(mode),
      createdAt: createdAtArbitrary,
      price: fc.integer({ min: minPrice, max: maxPrice }),
      orientation: fc.option(fc.constantFrom(...ORIENTATIONS)),
      layoutRooms: generateInteger(0, 5),
      taxFee: generateInteger(0, 400_000),
      userRating: generateInteger(1, 5),
      community: fc.record({
        metroDistanceM: generateInteger(0, 3_000),
        schoolRating: generateInteger(1, 5),
        buildYear: generateInteger(1980, 2027),
      }),
      commuteMinutes: fc.dictionary(
        fc.constantFrom('office', 'school'),
        fc.integer({ min: 1, max: 120 }),
      ),
    })
    .map(createHome);
}

const carArbitrary = fc
  .record({
    createdAt: createdAtArbitrary,
    brand: fc.constantFrom('大众', '比亚迪'),
    guidePrice: fc.integer({ min: 80_000, max: 500_000 }),
    discount: generateInteger(0, 70_000),
    accel0to100: generateInteger(2, 15),
    trimLevel: generateInteger(1, 5),
    modelYear: generateInteger(2015, 2028),
    colour: fc.option(fc.constantFrom('白色', '黑色')),
    dealerRating: generateInteger(1, 5),
    userRating: generateInteger(1, 5),
  })
  .map(createCar);

export const GENERATED_PREFERENCES = {
  budgetBuy: 4_000_000,
  budgetRent: 4_000,
  budgetCar: 200_000,
  preferredBrands: ['比亚迪'],
  preferredColours: ['white'],
};

export const weightsArbitrary = fc.record(
  Object.fromEntries(FACTOR_KEYS.map(factorKey => [factorKey, fc.integer({ min: 0, max: 10 })])),
);

/** Listings of one mode, with distinct ids. */
export function generateListings(minLength, maxLength) {
  return fc
    .constantFrom(
      generateHome('buy', 500_000, 9_000_000),
      generateHome('rent', 800, 9_000),
      carArbitrary,
    )
    .chain(listingArbitrary => fc.array(listingArbitrary, { minLength, maxLength }))
    .map(listings => listings.map((listing, index) => ({ ...listing, id: `listing-${index}` })));
}
