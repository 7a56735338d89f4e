import { importRow } from './csvTestUtils';

const importCar = cells => importRow(cells, 'car');
const CAR = { 品牌: '丰田', 车系: '凯美瑞', 指导价: '17.98' };

describe('car names', () => {
  it.each([
    [
      '奔驰GLC 2022款 改款 GLC 300 L',
      { brand: '奔驰', series: '奔驰GLC', modelYear: 2022, trim: '改款 GLC 300 L' },
    ],
    [
      '雪佛兰 迈锐宝XL 2016款 1.5T',
      { brand: '雪佛兰', series: '迈锐宝XL', modelYear: 2016, trim: '1.5T' },
    ],
    [
      '轩逸  2023款 1.6L\tCVT',
      { brand: '日产', series: '轩逸', modelYear: 2023, trim: '1.6L CVT' },
    ],
    ['众泰T600 2016款 1.5T', { brand: '众泰', series: '众泰T600' }],
    [
      '标致2008 2020款 230THP',
      { brand: '标致', series: '标致2008', modelYear: 2020, trim: '230THP' },
    ],
  ])('splits %s', (name, expected) => {
    expect(importCar({ 名称: name, 售价: '12万' }).values[0]).toMatchObject(expected);
  });

  it.each([
    ['东风日产-轩逸', '轩逸'],
    ['长安马自达-马自达CX-30', '马自达CX-30'],
    ['马自达CX-30', '马自达CX-30'],
    ['CR-V', 'CR-V'],
  ])('reads the series %s as %s', (cell, expected) => {
    expect(importCar({ ...CAR, 车系: cell }).values[0].series).toBe(expected);
  });

  it.each(['001', '911'])('keeps the series %s as text', series => {
    expect(importCar({ 品牌: '极氪', 车型: series, 指导价: '26.9' }).values[0].series).toBe(series);
  });

  it('takes the brand from the series, not from the manufacturer', () => {
    expect(
      importCar({ 厂商: '合众汽车', 名称: '哪吒S 2022款 后驱', 报价: '14.5' }).values[0].brand,
    ).toBe('哪吒');
  });

  it('reports a series whose brand is unknown', () => {
    expect(importCar({ 车系: '无名之车', 指导价: '10' }).skipped).toMatchObject([
      { problem: { code: 'required', field: 'brand' } },
    ]);
  });

  it('takes the model year from the name over a year column', () => {
    expect(
      importCar({ full_name: '凯美瑞 2024款 2.0L', year: '2023', price: '17.98万元' }).values[0]
        .modelYear,
    ).toBe(2024);
  });

  it('never takes the registration year for the model year', () => {
    expect(importCar({ ...CAR, 上牌时间: '2023年' }).values[0].modelYear).toBeUndefined();
  });

  it('fills the body type from the catalog', () => {
    expect(importCar(CAR).values[0].bodyType).toBe('sedan');
  });

  it('does not choose among the power types of a series', () => {
    expect(importCar(CAR).values[0].powerType).toBeUndefined();
  });
});

describe('car prices', () => {
  it.each([
    [{ 指导价格: '22.68-23.73万' }, [226_800, undefined]],
    [{ 售价: '13.6' }, [136_000, undefined]],
    [{ 原价: '新车指导价: 21.98万', 售价: '13.6' }, [219_800, 83_800]],
    [{ '报价(万)': '34.8', '比新车便宜(万)': '13.31' }, [481_100, 133_100]],
    [{ 指导价: '17.98', 优惠: '8000' }, [179_800, 8_000]],
    [{ 指导价: '17.98', 落地价: '19.9万' }, [179_800, undefined]],
  ])('stores %j as guide price and discount', (cells, expected) => {
    const [car] = importCar({ 车系: '凯美瑞', ...cells }).values;
    expect([car.guidePrice, car.discount]).toEqual(expected);
  });

  it('skips a car whose discount is unreadable, because its price would be wrong', () => {
    expect(importCar({ ...CAR, 优惠: '95折' }).skipped).toMatchObject([
      { problem: { code: 'unreadable', field: 'discount' } },
    ]);
  });

  it('skips a car that sells above its guide price', () => {
    expect(importCar({ ...CAR, 售价: '19' }).skipped).toMatchObject([
      { problem: { code: 'priceAboveGuidePrice' } },
    ]);
  });
});

describe('car figures', () => {
  it.each([
    ['表显里程', '2.8万公里'],
    ['表显里程', '2.8'],
    ['里程(万公里)', '2.8'],
    ['mileage', '28000'],
    ['信息', '2.8万公里／2022-02／厦门'],
  ])('reads %s = %s as a used car with 28,000 km', (header, cell) => {
    expect(importCar({ ...CAR, [header]: cell }).values[0]).toMatchObject({
      mileageKm: 28_000,
      isUsed: true,
    });
  });

  it('takes a small mileage for kilometres if the header says km', () => {
    expect(importCar({ ...CAR, mileageKm: '10' }).values[0].mileageKm).toBe(10);
  });

  it('does not take a down payment amount for a percentage', () => {
    expect(importCar({ ...CAR, 首付: '5.4' }).values[0].downPaymentPct).toBeUndefined();
  });

  it('does not take a range or a warranty for the mileage', () => {
    const [car] = importCar({ ...CAR, 续航里程: '605', 整车质保: '10万公里' }).values;
    expect([car.rangeKm, car.mileageKm]).toEqual([605, undefined]);
  });

  it('converts horsepower that the header names', () => {
    expect(importCar({ ...CAR, '最大功率(Ps)': '258' }).values[0].powerKw).toBe(190);
  });

  it('reads loan terms written as fractions and instalments', () => {
    expect(
      importCar({ ...CAR, 首付比例: '0.3', 贷款期数: '36', 年利率: '4%' }).values[0],
    ).toMatchObject({
      downPaymentPct: 30,
      loanYears: 3,
      annualRatePct: 4,
    });
  });
});
