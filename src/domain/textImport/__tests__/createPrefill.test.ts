import { createPrefill } from '../createPrefill';

const HANGZHOU = '330100';
const NANJING = '320100';

const convertFields = (mode, fields, cityCode) =>
  createPrefill(mode, '', { fields, spans: {} }, cityCode);

describe('createPrefill', () => {
  it('keeps the text and the spans', () => {
    const prefill = createPrefill('buy', '总价378万', {
      fields: { price: 3_780_000 },
      spans: { price: [2, 6] },
    });
    expect(prefill).toMatchObject({ sourceText: '总价378万', spans: [[2, 6]] });
  });

  it.each(['buy', 'car'])('leaves the %s form blank when nothing was extracted', mode => {
    const { values, community } = convertFields(mode, {}, HANGZHOU);
    expect({ values, community }).toStrictEqual({ values: {}, community: {} });
  });

  it("separates the community's fields from the home's", () => {
    const fields = {
      communityName: '西溪云庐',
      metroStation: '蒋村',
      buildYear: 2014,
      price: 5_200,
      hasElevator: false,
    };
    expect(convertFields('rent', fields)).toMatchObject({
      values: { price: 5_200, hasElevator: false },
      community: { name: '西溪云庐', metroStation: '蒋村', buildYear: 2014 },
    });
  });
});

describe('the region of a prefill', () => {
  it.each([
    [
      'uses the stated city',
      { cityName: '南京', district: '鼓楼' },
      HANGZHOU,
      { cityCode: NANJING, district: '鼓楼区' },
    ],
    [
      'reads English names',
      { cityName: 'Shanghai', district: "Jing'an" },
      null,
      { cityCode: '310000', district: '静安区' },
    ],
    [
      "prefers the user's city for a repeated district name",
      { district: '鼓楼' },
      NANJING,
      { cityCode: NANJING, district: '鼓楼区' },
    ],
    [
      'infers the city from a unique district',
      { district: '海淀' },
      HANGZHOU,
      { cityCode: '110000', district: '海淀区' },
    ],
    [
      'guesses no city for a repeated district name',
      { district: '鼓楼' },
      HANGZHOU,
      { district: '鼓楼' },
    ],
    [
      'keeps a district that the catalog lacks',
      { cityName: '南京', district: '高新' },
      null,
      { cityCode: NANJING, district: '高新' },
    ],
  ])('%s', (_name, fields, cityCode, expected) => {
    expect(convertFields('buy', fields, cityCode).community).toStrictEqual(expected);
  });
});

describe('the prices of a car prefill', () => {
  it.each([
    [
      'turns a sale price into the discount',
      { guidePrice: 200_000, salePrice: 170_000 },
      { guidePrice: 200_000, discount: 30_000 },
    ],
    [
      'adds the discount to a sale price',
      { salePrice: 170_000, discount: 30_000 },
      { guidePrice: 200_000, discount: 30_000 },
    ],
    [
      'keeps a guide price and its discount',
      { guidePrice: 200_000, discount: 5_000 },
      { guidePrice: 200_000, discount: 5_000 },
    ],
    ['takes a sale price alone as the price', { salePrice: 170_000 }, { guidePrice: 170_000 }],
    [
      'takes a sale price above the guide price as the price',
      { guidePrice: 200_000, salePrice: 210_000 },
      { guidePrice: 210_000 },
    ],
    [
      "takes a used car's sale price as its asking price",
      { isUsed: true, salePrice: 80_000, discount: 2_000 },
      { isUsed: true, guidePrice: 80_000 },
    ],
    [
      "keeps a used car's price when new",
      { isUsed: true, salePrice: 80_000, guidePrice: 200_000 },
      { isUsed: true, guidePrice: 200_000, discount: 120_000 },
    ],
    [
      "does not take a used car's price when new as its asking price",
      { isUsed: true, guidePrice: 200_000 },
      { isUsed: true },
    ],
  ])('%s', (_name, fields, expected) => {
    expect(convertFields('car', fields).values).toStrictEqual(expected);
  });
});

describe('the names of a car prefill', () => {
  it("uses the catalog's names", () => {
    expect(convertFields('car', { brand: 'BMW', series: 'X3' }).values).toEqual({
      brand: '宝马',
      series: '宝马X3',
    });
  });

  it('keeps a series that the catalog lacks', () => {
    expect(convertFields('car', { brand: 'Toyota', series: '远行者' }).values).toEqual({
      brand: '丰田',
      series: '远行者',
    });
  });
});
