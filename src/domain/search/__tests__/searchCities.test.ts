import { getCities } from '../../../../common/catalogs/cities';
import { searchCities } from '../searchCities';

test.each([
  ['bj', '北京'],
  ['chongqing', '重庆'],
  ['上海', '上海'],
  ['Urumqi', '乌鲁木齐'],
  ['xian', '西安'],
])('puts the city that %s names first', (query, expected) => {
  expect(searchCities(query)[0].city.shortName).toBe(expected);
});

test('finds a city by its county-level city and names that district', () => {
  expect(searchCities('kunshan')).toMatchObject([
    { city: { shortName: '苏州' }, district: '昆山市' },
  ]);
});

test('lists each city once for a blank query', () => {
  expect(searchCities('').map(result => result.city)).toEqual(getCities());
});
