import { BODY_TYPES, POWER_TYPES } from '../../records/enums';
import { findCarBrand, findCarSeries, getAllCarSeries, getCarBrands } from '../carSeries';

test('has over 50 brands and over 400 series', () => {
  expect(getCarBrands().length).toBeGreaterThan(50);
  expect(getAllCarSeries().length).toBeGreaterThan(400);
});

test('gives every series a known body type and known power types', () => {
  const invalidSeries = getAllCarSeries().filter(
    ({ bodyType, powerTypes }) =>
      !BODY_TYPES.includes(bodyType) ||
      powerTypes.length === 0 ||
      powerTypes.some(powerType => !POWER_TYPES.includes(powerType)),
  );
  expect(invalidSeries).toEqual([]);
});

test('finds every series by its own name and brand', () => {
  const shadowedSeries = getAllCarSeries().filter(
    series => findCarSeries(series.name, series.brand) !== series,
  );
  expect(shadowedSeries).toEqual([]);
});

test.each(['奔驰', 'benz', 'Mercedes Benz', '北京奔驰', '奔驰(进口)', '梅赛德斯-奔驰'])(
  'finds a brand by %s',
  name => {
    expect(findCarBrand(name).name).toBe('奔驰');
  },
);

test.each([
  ['crv', '本田', '本田CR-V'],
  ['3 Series', 'BMW', '宝马3系'],
  ['宋ＰＬＵＳ', '比亚迪', '宋PLUS新能源'],
  ['星愿', '吉利', '星愿'],
  ['Camry', undefined, '凯美瑞'],
])('finds the series %s of %s', (name, brandName, expected) => {
  expect(findCarSeries(name, brandName).name).toBe(expected);
});

test('does not guess the brand of a name that several brands use', () => {
  expect(findCarSeries('L7')).toBeUndefined();
});

test("does not return another brand's series", () => {
  expect(findCarSeries('凯美瑞', '本田')).toBeUndefined();
});
