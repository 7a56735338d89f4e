import fc from 'fast-check';

import { searchListings } from '../searchListings';

const createHome = (name, fields = {}) => ({ type: 'home', community: { name }, fields });
const createCar = fields => ({ type: 'car', fields });
const isFound = (listing, query) => searchListings([listing], query).length === 1;

const home = createHome('万科城市花园', {
  listingNo: 'SH-107',
  agent: '曾小雨',
  notes: '楼下有菜场',
});
const car = createCar({ brand: '丰田', series: '凯美瑞', dealer: '广汽丰田浦东店' });

test.each(['城市', 'wkcs', 'wankecheng', 'WAN KE', "wan'ke", 'ｗｋｃｓ', '万科chengs', '万科cs'])(
  'finds a community by %s',
  query => {
    expect(isFound(home, query)).toBe(true);
  },
);

test.each([
  ['listing number', 'sh107'],
  ['agent, by the surname’s reading', 'zengxiao'],
  ['notes', '菜场'],
  ['notes in pinyin', 'caichang'],
])('finds a home by its %s', (_field, query) => {
  expect(isFound(home, query)).toBe(true);
});

test.each(['丰田 凯美瑞', '丰田 · 凯美瑞', 'kmr', 'toyota camry', '浦东店'])(
  'finds a car by %s',
  query => {
    expect(isFound(car, query)).toBe(true);
  },
);

test.each([
  ['闵行家园', 'minhang'],
  ['莘庄小区', 'xinzhuang'],
  ['名都新城', 'mingdu'],
  ['绿地世纪城', 'lvdi'],
])('reads the place name %s as %s', (name, query) => {
  expect(isFound(createHome(name), query)).toBe(true);
});

test('does not match pinyin from the middle of a syllable', () => {
  expect(isFound(home, 'anke')).toBe(false);
});

test('does not match across two fields', () => {
  expect(isFound(home, '花园曾')).toBe(false);
});

test('does not match a homophone of a Chinese query', () => {
  expect(isFound(home, '晚课')).toBe(false);
});

test('keeps the zeros of a numeric series', () => {
  const cars = ['001', '1'].map(series => createCar({ brand: '极氪', series }));
  expect(searchListings(cars, '001')).toEqual([cars[0]]);
});

test('returns the same array for a blank query', () => {
  const listings = [home, car];
  expect(searchListings(listings, ' ')).toBe(listings);
});

test('finds any name by itself', () => {
  const name = fc.array(
    fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.constantFrom('长', '𠮷', '都')),
  );
  fc.assert(
    fc.property(name, parts => isFound(createHome(parts.join('')), parts.join(''))),
    { seed: 1 },
  );
});

test('finds in a list exactly the listings that it finds alone', () => {
  const name = fc.string({ unit: fc.constantFrom('万', '科', '安', 'a', '1'), maxLength: 4 });
  const query = fc.constantFrom('万', '科安', 'an', 'wk', 'a1', '万k');
  fc.assert(
    fc.property(fc.array(name), query, (names, text) => {
      const homes = names.map(communityName => createHome(communityName));
      expect(searchListings(homes, text)).toEqual(homes.filter(listing => isFound(listing, text)));
    }),
    { seed: 1 },
  );
});
