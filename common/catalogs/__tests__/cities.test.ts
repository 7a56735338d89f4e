import {
  findCitiesByDistrict,
  findCityByName,
  findDistrict,
  getCities,
  getCityByCode,
} from '../cities';

test('has over 300 cities, each with its own six-digit code', () => {
  const codes = getCities().map(city => city.code);
  expect(new Set(codes.filter(code => /^\d{6}$/.test(code))).size).toBe(codes.length);
  expect(codes.length).toBeGreaterThan(300);
});

test('lists the districts and the counties of Chongqing under one city', () => {
  expect(getCityByCode('500000').districts).toEqual(
    expect.arrayContaining(['渝中区', '奉节县', '两江新区']),
  );
});

test('promotes a county-level city under a province to a city', () => {
  expect(getCityByCode('419001')).toMatchObject({
    name: '济源市',
    province: '河南省',
    districts: [],
  });
});

test.each(['西安市', '西安', ' 西 安 ', "Xi'an", 'xian', '610100'])('finds a city by %j', name => {
  expect(findCityByName(name).code).toBe('610100');
});

test('does not take the province of Hainan for the prefecture in Qinghai', () => {
  expect(findCityByName('海南')).toBeUndefined();
});

test.each([
  ['浦东', '浦东新区'],
  ['浦东区', '浦东新区'],
  ['崇明县', '崇明区'],
  ['朝阳', undefined],
])('resolves the district %s within Shanghai to %s', (name, expected) => {
  expect(findDistrict(getCityByCode('310000'), name)).toBe(expected);
});

test('prefers the district with the exact name over one with the same stem', () => {
  expect(findDistrict(findCityByName('临夏'), '临夏县')).toBe('临夏县');
});

test('returns every city that has a repeated district name', () => {
  expect(findCitiesByDistrict('朝阳区').map(city => city.shortName)).toEqual(['北京', '长春']);
});
