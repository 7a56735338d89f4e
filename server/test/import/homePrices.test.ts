import { describe, expect, it } from 'vitest';
import { extractRent } from '../../src/import/home/rent';
import { extractPaymentTerms, extractRentalType } from '../../src/import/home/rentalTerms';
import { extractSalePrice } from '../../src/import/home/salePrice';
import { getValues } from './getValues';

describe('extractSalePrice', () => {
  it.each([
    ['a price with no label', '精装 420万', { price: 4_200_000 }],
    ['a price without 万', '房东报价615', { price: 6_150_000 }],
    ['the price after a cut', '原价390万现378万', { price: 3_780_000, originalPrice: 3_900_000 }],
    [
      'an English price cut',
      'Reduced from 4.6M to 4.2M',
      { price: 4_200_000, originalPrice: 4_600_000 },
    ],
    ['the price after a unit price', '单价6.2万，520万', { price: 5_200_000 }],
    ['the price after a down payment', '首付90万，月供1万2，总价300万', { price: 3_000_000 }],
    ["the price after a neighbour's", '隔壁成交410万，这套398万', { price: 3_980_000 }],
    ['the taxes', '总价200万，税费大概6万', { price: 2_000_000, taxFee: 60_000 }],
    ['nothing from a unit price alone', '5.8万/平', {}],
    ['nothing from a mortgage', '有抵押 80万元', {}],
  ])('reads %s', (_name, text, expected) => {
    expect(getValues(extractSalePrice(text))).toEqual(expected);
  });
});

describe('extractRent', () => {
  it.each([
    ['a monthly rent', '3900元/月', { price: 3_900 }],
    ['a spoken rent', '四千五一个月', { price: 4_500 }],
    ['a bare figure', '朝南 2600 随时入住', { price: 2_600 }],
    ['an annual rent as monthly', '年租金4.8万', { price: 4_000 }],
    ['a rent with a yearly suffix as monthly', '18000一年', { price: 1_500 }],
    ['the rent after a cut', '原价2600，现2300/月', { price: 2_300, originalPrice: 2_600 }],
    ['the rent after a deposit', '押金5000，月租4200', { price: 4_200 }],
    ['the rent after a monthly fee', '物业费每月400，3100/月', { price: 3_100 }],
    ['the rent after a waived fee', '无中介费 2200/月', { price: 2_200 }],
    ['an English rent', '3,600 RMB per month', { price: 3_600 }],
    ['nothing from a range', '1200-1400元/月', {}],
    ['nothing from a year', '年代 2010 精装', {}],
    ['nothing from a daily rate', '350元/天', {}],
  ])('reads %s', (_name, text, expected) => {
    expect(getValues(extractRent(text))).toEqual(expected);
  });
});

describe('extractPaymentTerms', () => {
  it.each([
    ['押一付三', [1, 3]],
    ['付3押2', [2, 3]],
    ['两押一付', [2, 1]],
    ['押金一个月，季付', [1, 3]],
    ['半年一付', [undefined, 6]],
    ['免押金', [0, undefined]],
    ['two months deposit, pay monthly', [2, 1]],
    ['能押一付一吗 不行，押一付三', [1, 3]],
    ['押金3000', [undefined, undefined]],
  ])('reads %s', (text, [depositMonths, paymentMonths]) => {
    expect(getValues(extractPaymentTerms(text))).toEqual({ depositMonths, paymentMonths });
  });
});

describe('extractRentalType', () => {
  it.each([
    ['整租 主卧朝南', 'whole'],
    ['整套出租', 'whole'],
    ['次卧出租', 'shared'],
    ['找室友', 'shared'],
    ['Room in a shared flat', 'shared'],
    ['不接受合租', undefined],
    ['单间配套', undefined],
    ['两室一厅，主卧带阳台，客厅很大', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractRentalType(text).rentalType?.value).toBe(expected);
  });
});
