import { importRow, importText } from './csvTestUtils';

const importCar = cells => importRow({ 售价: '12万', ...cells }, 'car').values[0];

describe('names in car listings', () => {
  it.each([
    ['卡罗拉 1.8L 先锋版', '卡罗拉', '1.8L 先锋版'],
    ['Model Y 长续航版', 'Model Y', '长续航版'],
    ['瑞虎8 PLUS 豪华型', '瑞虎8 PLUS', '豪华型'],
  ])('separates the trim in %s, which has no model year', (name, series, trim) => {
    expect(importCar({ 车型: name })).toMatchObject({ series, trim });
  });

  it('keeps a last word that is not a trim in the series', () => {
    expect(importCar({ 车型: '哈弗H6 Coupe' }).series).toBe('哈弗H6 Coupe');
  });

  it('removes the series from a brand cell that repeats the name', () => {
    expect(importCar({ 品牌: '丰田杰路驰', 名称: '丰田杰路驰 2012款 2.5L' }).brand).toBe('丰田');
  });

  it.each([
    ['AION Y', '埃安'],
    ['银河L7 EM-i', '吉利银河'],
    ['驱逐舰05 DM-i', '比亚迪'],
    ['宋Pro DM', '比亚迪'],
    ['骊威', '日产'],
  ])("gives %s the catalog's brand %s", (series, brand) => {
    expect(importCar({ 车系: series })).toMatchObject({ brand, series });
  });

  it('does not take a column of letters for the series', () => {
    expect(importCar({ 评级: 'A', 名称: '朗逸 2021款 1.5L' }).series).toBe('朗逸');
  });

  it('does not take a column of numeric codes for the brand', () => {
    const rows = [1, 2, 3, 4, 5].map(code => `${code},凯美瑞,12万`);
    const { values } = importText(['品牌,车系,售价', ...rows].join('\n'), 'car');
    expect(values[0].brand).toBe('丰田');
  });
});

describe('figures in car listings', () => {
  it.each([
    { 指导价: '15万', 优惠后价格: '12万' },
    { 指导价: '15万', 降幅: '↓3万' },
    { new_price: '12万', old_price: '15万' },
    { new_price: '15万', old_price: '12万' },
  ])('reads %j as a discount on the higher price', cells => {
    const [car] = importRow({ 车系: '朗逸', ...cells }, 'car').values;
    expect(car).toMatchObject({ guidePrice: 150_000, discount: 30_000 });
  });

  it('finds the mileage after a registration date', () => {
    expect(importCar({ 车系: '朗逸', 信息: '2020年05月 4.1万公里' }).mileageKm).toBe(41_000);
  });

  it('does not take a warranty under an English header for the mileage', () => {
    expect(importCar({ 车系: '朗逸', warranty: '3年/10万公里' }).mileageKm).toBeUndefined();
  });

  it.each(['百公里油耗', '百公里耗电量(kWh/100km)', '最高时速(公里)', 'km_per_charge'])(
    'does not take %s for the mileage',
    header => {
      expect(importCar({ 车系: '海豚', [header]: '12.5' }).mileageKm).toBeUndefined();
    },
  );

  it.each(['途观 2014款 2.0TDI 柴油版', '宋MAX 2019款 1.5T 自动', '熊猫 2012款 1.3L 手动'])(
    "does not give %s the power type of the catalog's version",
    name => {
      expect(importCar({ 名称: name }).powerType).toBeUndefined();
    },
  );
});
