import {
  parseArea,
  parseDistance,
  parseLoanYears,
  parseMileage,
  parsePercentage,
  parsePower,
  parseRating,
  parseSeconds,
} from '../measures';
import { parseMoney, parsePaymentTerms, parseRent } from '../money';
import { takeLowerBound } from '../quantity';

describe('parseMoney', () => {
  it.each([
    ['350', 3_500_000],
    ['三百五', 3_500_000],
    ['350万', 3_500_000],
    ['11.90万元', 119_000],
    ['8000元', 8_000],
    ['￥3,780,000', 3_780_000],
    ['¥12.5万', 125_000],
    ['8k', 8_000],
    ['约300万/套', 3_000_000],
  ])('reads %s in a field that is typed in 万 as %d yuan', (text, expected) => {
    expect(parseMoney(text, 10_000)).toBe(expected);
  });

  it.each(['31112元/平米', '3.1万/平', '$500', '1200/月', '22.68-23.73万'])('rejects %s', text => {
    expect(parseMoney(text)).toBeNull();
  });
});

describe('parseRent', () => {
  it.each([
    ['1800 元/月', 1_800],
    ['6k/月', 6_000],
    ['四千五一个月', 4_500],
    ['6万/年', 5_000],
    ['9000元/季', 3_000],
    ['¥5,200 per month', 5_200],
    ['5000', 5_000],
  ])('reads %s as %d a month', (text, expected) => {
    expect(parseRent(text)).toBe(expected);
  });

  it.each(['200元/天', '80元/平/月'])('rejects %s', text => {
    expect(parseRent(text)).toBeNull();
  });
});

describe('parsePaymentTerms', () => {
  it.each([
    ['押一付三', { depositMonths: 1, paymentMonths: 3 }],
    ['付3押1', { depositMonths: 1, paymentMonths: 3 }],
    ['半年付', { paymentMonths: 6 }],
    ['押2000', null],
    ['首付三成', null],
  ])('reads %s as %j', (text, expected) => {
    expect(parsePaymentTerms(text)).toEqual(expected);
  });
});

describe('takeLowerBound', () => {
  it.each([
    ['22.68-23.73万', '22.68万'],
    ['22.68万～23.73万', '22.68万'],
    ['2758-2858/月', '2758/月'],
    ['20-25㎡', '20m2'],
    ['8000-1.2万', '8000'],
    ['2024-05', '2024-05'],
    ['-3000', '-3000'],
  ])('rewrites %s as %s', (text, expected) => {
    expect(takeLowerBound(text)).toBe(expected);
  });
});

describe('measures', () => {
  it.each([
    ['58.82㎡', parseArea, 58.82],
    ['53.19平米', parseArea, 53.19],
    ['一百二十八平方', parseArea, 128],
    ['90 m²', parseArea, 90],
    ['4室2厅', parseArea, null],
    ['900 sq ft', parseArea, null],
    ['2.8万公里', parseMileage, 28_000],
    ['28,000 km', parseMileage, 28_000],
    ['1.2km', parseDistance, 1_200],
    ['500米', parseDistance, 500],
    ['99kw', parsePower, 99],
    ['200马力', parsePower, 147.1],
    ['7.7秒', parseSeconds, 7.7],
    ['两成', parsePercentage, 20],
    ['3.05%', parsePercentage, 3.05],
    ['36期', parseLoanYears, 3],
    ['4.6分', parseRating, 4.6],
    ['★★★☆☆', parseRating, 3],
  ])('reads %s', (text, parse, expected) => {
    expect(parse(text)).toBe(expected);
  });

  it('scales only a bare mileage', () => {
    expect([parseMileage('2.8', 10_000), parseMileage('900公里', 10_000)]).toEqual([28_000, 900]);
  });
});
