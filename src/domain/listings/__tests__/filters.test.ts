import { buildCarListing, buildHomeListing, getIds } from '../../../../dev/testing/buildListings';
import { filterListings, getFilterChoices, NO_FILTERS } from '../filters';
import { parseRangeText } from '../parseRange';

const homes = [
  buildHomeListing(
    'small',
    { price: 2_000_000, areaSqm: 50, layoutRooms: 1, floor: 1, platform: '链家' },
    { district: '西湖区' },
  ),
  buildHomeListing(
    'large',
    {
      price: 6_000_000,
      areaSqm: 120,
      layoutRooms: 5,
      floorLevel: 'high',
      platform: '贝壳',
      status: 'shortlisted',
    },
    { district: '滨江区' },
  ),
  buildHomeListing('sparse', { price: 3_000_000, areaSqm: 89 }, { district: '滨江区' }),
];
const cars = [
  buildCarListing('passat', { powerType: 'petrol', discount: 30_000 }),
  buildCarListing('han', { brand: '比亚迪', series: '汉', powerType: 'bev' }),
];

const filterIds = (listings, filters) =>
  getIds(filterListings(listings, { ...NO_FILTERS, ...filters }));

test.each([
  ['district', ['滨江区'], ['large', 'sparse']],
  ['platform', ['链家', '贝壳'], ['small', 'large']],
  ['floorLevel', ['low'], ['small']],
  ['rooms', ['4'], ['large']],
  ['status', ['shortlisted'], ['large']],
])('filters homes by %s', (key, values, expectedIds) => {
  expect(filterIds(homes, { choices: { [key]: values } })).toEqual(expectedIds);
});

test.each([
  ['brand', '比亚迪'],
  ['series', '汉'],
  ['powerType', 'bev'],
])('filters cars by %s', (key, value) => {
  expect(filterIds(cars, { choices: { [key]: [value] } })).toEqual(['han']);
});

test('includes both bounds of a range', () => {
  expect(filterIds(homes, { ranges: { price: { min: 2_000_000, max: 3_000_000 } } })).toEqual([
    'small',
    'sparse',
  ]);
});

test('leaves a side without a bound open', () => {
  expect(filterIds(homes, { ranges: { areaSqm: { min: 100, max: null } } })).toEqual(['large']);
});

test('compares a unit price as it is shown', () => {
  expect(filterIds(homes, { ranges: { unitPrice: { min: 33_708, max: 33_708 } } })).toEqual([
    'sparse',
  ]);
});

test("compares a car's price after its discount", () => {
  expect(filterIds(cars, { ranges: { price: { min: null, max: 180_000 } } })).toEqual(['passat']);
});

test('requires every active filter', () => {
  const filters = {
    choices: { district: ['滨江区'] },
    ranges: { price: { min: null, max: 4_000_000 } },
  };
  expect(filterIds(homes, filters)).toEqual(['sparse']);
});

test('ignores a filter with no values', () => {
  expect(filterIds(homes, { choices: { district: [] } })).toHaveLength(3);
});

test('offers the most frequent value first', () => {
  expect(getFilterChoices(homes, 'district')).toEqual(['滨江区', '西湖区']);
});

test('reads a bound typed in full-width digits, in the unit of its field', () => {
  expect(parseRangeText({ min: '２００', max: '' }, 10_000)).toEqual({
    range: { min: 2_000_000, max: null },
  });
});

test('refuses a minimum above the maximum', () => {
  expect(parseRangeText({ min: '5', max: '3' }, 1)).toEqual({ error: 'minAboveMax' });
});

test('refuses a bound that is not a number', () => {
  expect(parseRangeText({ min: 'cheap', max: '' }, 1)).toEqual({ error: 'notANumber' });
});
