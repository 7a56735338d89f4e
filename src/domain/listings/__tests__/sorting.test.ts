import { buildCarListing, buildHomeListing, getIds } from '../../../../dev/testing/buildListings';
import { resolvePreferences } from '../../preferences';
import { sortListings } from '../sorting';

const context = { preferences: resolvePreferences({}), today: '2027-01-10' };
const homes = [
  buildHomeListing('middle', {
    price: 3_000_000,
    areaSqm: 60,
    createdAt: '2027-01-02T00:00:00.000Z',
  }),
  buildHomeListing('costly', {
    price: 4_000_000,
    areaSqm: 200,
    createdAt: '2027-01-03T00:00:00.000Z',
  }),
  buildHomeListing('cheap', { price: 2_900_000, areaSqm: 90, taxFee: 150_000 }),
];

test.each([
  ['priceAscending', ['cheap', 'middle', 'costly']],
  ['priceDescending', ['costly', 'middle', 'cheap']],
  ['unitPrice', ['costly', 'cheap', 'middle']],
  ['dateAdded', ['costly', 'middle', 'cheap']],
  ['upfrontCash', ['middle', 'cheap', 'costly']],
])('sorts by %s', (key, expectedIds) => {
  expect(getIds(sortListings(homes, key, context))).toEqual(expectedIds);
});

test('sorts equal amounts by newest', () => {
  const cars = [
    buildCarListing('older'),
    buildCarListing('newer', { createdAt: '2027-01-05T00:00:00.000Z' }),
  ];
  expect(getIds(sortListings(cars, 'priceAscending', context))).toEqual(['newer', 'older']);
});

test('sorts a car without a loan last by monthly cost', () => {
  const cars = [
    buildCarListing('cash'),
    buildCarListing('loan', { downPaymentPct: 30, loanYears: 3, annualRatePct: 0 }),
  ];
  expect(getIds(sortListings(cars, 'monthlyCost', context))).toEqual(['loan', 'cash']);
});
