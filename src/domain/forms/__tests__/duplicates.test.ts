import { findDuplicateCar, findDuplicateHome } from '../duplicates';

const HOME = {
  communityId: 'community',
  price: 3_000_000,
  areaSqm: 89,
  floor: 12,
  listingNo: 'HZ01',
};
const CAR = {
  brand: '大众',
  series: '帕萨特',
  guidePrice: 200_000,
  discount: 20_000,
  dealer: '滨江店',
};

it.each([
  ['the same listing number', { communityId: 'other', listingNo: 'HZ01' }, true],
  ['the same floor and a rounded area', { areaSqm: 88.6, price: 3_300_000 }, true],
  ['a similar price and no floor', { floor: null, price: 2_980_000 }, true],
  ['the same plan on another floor', { floor: 5 }, false],
  ['only the same plan', { floor: null, price: 3_300_000 }, false],
  ['another community', { communityId: 'other' }, false],
])('judges a home with %s', (_description, changes, isDuplicate) => {
  expect(
    findDuplicateHome([{ fields: HOME }], { ...HOME, listingNo: null, ...changes }) !== undefined,
  ).toBe(isDuplicate);
});

it.each([
  ['the same price and no dealer', { dealer: null }, true],
  ['another dealer', { dealer: '城西店' }, false],
  ['another discount', { discount: 21_000 }, false],
])('judges a car with %s', (_description, changes, isDuplicate) => {
  expect(findDuplicateCar([{ fields: CAR }], { ...CAR, ...changes }) !== undefined).toBe(
    isDuplicate,
  );
});
