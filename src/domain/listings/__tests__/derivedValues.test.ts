import { buildCarListing } from '../../../../dev/testing/buildListings';
import {
  getCarTitle,
  getFloorLevel,
  getListingPrice,
  getPriceDrop,
  getUnitPrice,
} from '../derivedValues';

test.each([
  [6, 18, 'low'],
  [7, 18, 'mid'],
  [12, 18, 'mid'],
  [13, 18, 'high'],
  [1, 1, 'low'],
  [2, 2, 'high'],
])('floor %i of %i is %s', (floor, totalFloors, expectedLevel) => {
  expect(getFloorLevel({ floor, totalFloors })).toBe(expectedLevel);
});

test('a known floor overrides the level that the user picked', () => {
  expect(getFloorLevel({ floor: 2, totalFloors: 18, floorLevel: 'high' })).toBe('low');
});

test('the picked level applies while the floor is unknown', () => {
  expect(getFloorLevel({ totalFloors: 18, floorLevel: 'high' })).toBe('high');
});

test('the unit price is the price divided by the area', () => {
  expect(getUnitPrice({ price: 3_000_000, areaSqm: 75 })).toBe(40_000);
});

test("a car's price is its guide price less its discount", () => {
  expect(getListingPrice(buildCarListing('car', { discount: 20_000 }))).toBe(180_000);
});

test('a title does not repeat a brand that the series already has', () => {
  expect(getCarTitle({ brand: '宝马', series: '宝马3系' })).toBe('宝马3系');
});

test('a price above the original price is not a drop', () => {
  expect(getPriceDrop({ price: 310, originalPrice: 300 })).toBeNull();
});
