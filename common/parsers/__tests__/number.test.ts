import fc from 'fast-check';

import { parseNumber } from '../number';

describe('parseNumber', () => {
  it.each([
    ['89.5', 89.5],
    ['.5', 0.5],
    ['12.', 12],
    ['1,200.5', 1200.5],
    ['1 200', 1200],
    ['１，２００', 1200],
    ['８９．５', 89.5],
    ['89。5', 89.5],
    ['-3000', -3000],
    [' 42 ', 42],
    ['5e+05', 500_000],
  ])('reads the digits %s as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each([
    ['350万', 3_500_000],
    ['350 W', 3_500_000],
    ['22.68万', 226_800],
    ['1.8k', 1_800],
    ['1.2亿', 120_000_000],
    ['1,200万', 12_000_000],
    ['1亿2000万', 120_000_000],
    ['3万5000', 35_000],
    ['3万5千', 35_000],
  ])('applies the magnitude in %s', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each([
    ['两', 2],
    ['十', 10],
    ['十二', 12],
    ['二十一', 21],
    ['一百二十八', 128],
    ['一百零二', 102],
    ['十二点五万', 125_000],
    ['四千零五', 4_005],
    ['一千二百万', 12_000_000],
    ['零点五', 0.5],
  ])('reads the Chinese numeral %s as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each([
    ['四千五', 4_500],
    ['33万7', 337_000],
    ['九十八万五', 985_000],
    ['两万三千五', 23_500],
    ['一百二', 120],
    ['1w2', 12_000],
    ['4k5', 4_500],
    ['12万88', 128_800],
  ])('restores the unit that speech drops in %s', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each([
    '',
    '万',
    '-',
    '1,5',
    '12,34,567',
    '1.2.3',
    '3 2',
    '两三千',
    '3万4万',
    '4室2厅',
    '0x10',
    '1e999',
    'NaN',
  ])('rejects %j', text => {
    expect(parseNumber(text)).toBeNull();
  });

  it('reads back any finite number that JavaScript prints', () => {
    fc.assert(
      fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), value => {
        expect(parseNumber(String(value))).toBe(value + 0);
      }),
      { seed: 1 },
    );
  });

  it('converts 万 to yuan without a rounding error', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e10 }), yuan => {
        expect(parseNumber(`${yuan / 10_000}万`)).toBe(yuan);
      }),
      { seed: 1 },
    );
  });
});
