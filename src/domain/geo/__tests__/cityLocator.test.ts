import boundaries from '../../../../common/data/city-boundaries.json';
import { getCities, getCityByCode } from '../../../../common/catalogs/cities';
import { findCityCodeAt, isInMainland } from '../cityLocator';

const getCityName = (lat, lng) => getCityByCode(findCityCodeAt({ lat, lng }))?.shortName;

test.each([
  ['Lujiazui', 31.24, 121.5, '上海'],
  ['Yanjiao, nearer to the centre of Beijing than to that of Langfang', 39.95, 116.82, '廊坊'],
  ['Laiwu, which was merged into Jinan', 36.21, 117.67, '济南'],
  ['Shihezi, an enclave', 44.3, 86.04, '石河子'],
  ['the sea just off Qingdao', 36.02, 120.42, '青岛'],
])('locates %s', (_description, lat, lng, expected) => {
  expect(getCityName(lat, lng)).toBe(expected);
});

test.each([
  ['Sheung Shui in Hong Kong, 3 km from Shenzhen', 22.501, 114.128],
  ['Taipa in Macao', 22.155, 113.558],
  ['Taipei', 25.04, 121.56],
  ['Seoul', 37.57, 126.98],
  ['the Yellow Sea', 35, 123],
])('puts %s outside the mainland', (_description, lat, lng) => {
  expect(isInMainland({ lat, lng })).toBe(false);
});

test('has boundaries only for cities of the catalog', () => {
  const unknownCodes = boundaries
    .map(({ cityCode }) => cityCode)
    .filter(code => code !== null && !getCityByCode(code));
  expect(unknownCodes).toEqual([]);
});

test("puts every city's centre in the mainland", () => {
  expect(getCities().filter(city => !isInMainland(city.center))).toEqual([]);
});
