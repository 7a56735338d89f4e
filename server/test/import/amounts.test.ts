import { describe, expect, it } from 'vitest';
import { createAmountFinder, selectAmounts } from '../../src/import/text/amounts';
import { createWordTable } from '../../src/import/text/findings';

const findAmounts = createAmountFinder(
  createWordTable({ price: '总价 price', fee: '车位 保险 fee' }),
);

describe('the figure of an amount', () => {
  it.each([
    ['350w', 3_500_000],
    ['6k/月', 6_000],
    ['2k8', 2_800],
    ['四千五', 4_500],
    ['33万7', 337_000],
    ['20万9千9', 209_900],
    ['九十八万五', 985_000],
    ['5万多', 50_000],
    ['¥446,900', 446_900],
    ['9.8 million', 9_800_000],
    ['4.28M', 4_280_000],
    ['350万3室', 3_500_000],
    ['280万户型方正', 2_800_000],
    ['2300 楼层好', 2_300],
  ])('reads %s as %d', (text, expected) => {
    expect(findAmounts(text).map(amount => amount.value)).toEqual([expected]);
  });

  it.each([
    '89平',
    '500米',
    '3.2万公里',
    '2015年',
    '12月',
    '160kW',
    'C260',
    '1200-1400元',
    '700起',
    '十分方便',
  ])('finds no amount in %s', text => expect(findAmounts(text)).toEqual([]));
});

describe('the role of an amount', () => {
  it.each([
    ['comes from the label before it', '总价350万', 'price'],
    ['passes over filler words', '总价大概是 350万', 'price'],
    ['passes over a remark in brackets', '总价(含车位) 350万', 'price'],
    ['comes from a label on the line above', '总价\n350万', 'price'],
    ['comes from a label after it', '5000多的保险', 'fee'],
    ['comes from an English label', 'the price is about 3 million', 'price'],
    ['does not come from an earlier clause', '车位充足，350万', undefined],
    ['does not come from an item that is included', '带车位 350万', undefined],
    ['does not come from the label of the next figure', '350万车位8万', undefined],
  ])('%s', (_name, text, expected) => {
    expect(findAmounts(text)[0].role).toBe(expected);
  });
});

describe('selectAmounts', () => {
  const range = { min: 50_000, max: 100_000_000 };

  it('reads a figure without a unit in 万 when only that is plausible', () => {
    expect(selectAmounts(findAmounts('总价378'), 'price', range)[0].value).toBe(3_780_000);
  });

  it('does not rescale a figure that has a unit', () => {
    expect(selectAmounts(findAmounts('总价378元'), 'price', range)).toEqual([]);
  });
});
