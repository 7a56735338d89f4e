import { describe, expect, it } from 'vitest';
import { extractLoan } from '../../src/import/car/loan';
import { extractPerformance } from '../../src/import/car/performance';
import { extractPowerType } from '../../src/import/car/powerType';
import { extractCarPrices } from '../../src/import/car/prices';
import { extractUsage } from '../../src/import/car/usage';
import { getValues } from './getValues';

describe('extractCarPrices of a new car', () => {
  it.each([
    [
      'the discount as the difference of two prices',
      '指导价35万 裸车33万7',
      { guidePrice: 350_000, salePrice: 337_000, discount: 13_000 },
    ],
    [
      'figures without 万',
      '裸车27.9，保险1.3，上牌0.1',
      { salePrice: 279_000, insurance: 13_000, plateFee: 1_000 },
    ],
    ['裸车优惠 as a discount', '裸车优惠4万', { discount: 40_000 }],
    [
      'a price before its discount as the guide price',
      '车价15万，优惠2万',
      { guidePrice: 150_000, discount: 20_000 },
    ],
    ['the price after haggling', '报价18万，最后谈到17万2', { salePrice: 172_000 }],
    ['a waived plate fee as 0', '上牌免费', { plateFee: 0 }],
    ['no price from the on-road price', '落地21.5万', {}],
    ['no price from the loan', '首付6万，贷款14万，月供4100', {}],
    ['no discount from a subsidy', '置换补贴8000，国补15000', {}],
    ['no fee from a total of several items', '保险+上牌6500', {}],
    ['no price from a price class', '现在20万的车都有', {}],
  ])('reads %s', (_name, text, expected) => {
    expect(getValues(extractCarPrices(text, false))).toEqual(expected);
  });
});

describe('extractCarPrices of a used car', () => {
  it.each([
    ['an asking price with no label', '当年落地15万，八万八', { salePrice: 88_000 }],
    ['no discount from a cut of the asking price', '报价9.8万 降了3000', { salePrice: 98_000 }],
    ['no guide price from a price with tax', '报价9.8万 新车价(含税) 16万', { salePrice: 98_000 }],
  ])('reads %s', (_name, text, expected) => {
    expect(getValues(extractCarPrices(text, true))).toEqual(expected);
  });
});

describe('extractUsage', () => {
  it.each([
    ['表显里程 3.2万公里', 32_000],
    ['跑了五万三千多公里', 53_000],
    ['48,000 km', 48_000],
    ['质保三年或10万公里', undefined],
    ['每5000公里保养', undefined],
    ['综合续航1200km', undefined],
  ])('reads the mileage of %s as %s', (text, expected) => {
    expect(extractUsage(text).mileageKm?.value).toBe(expected);
  });

  it('takes a registration date to mean a used car', () => {
    expect(extractUsage('2021年6月上牌').isUsed?.value).toBe(true);
  });

  it('does not take a plate fee to mean a used car', () => {
    expect(extractUsage('上牌500').isUsed).toBeUndefined();
  });
});

describe('extractPerformance', () => {
  it.each([
    ['最大功率150kW', { powerKw: 150 }],
    ['200马力', { powerKw: 147 }],
    ['最大功率(Ps) 190', { powerKw: 140 }],
    ['发动机115kW，系统功率330kW', { powerKw: 330 }],
    ['电池75kWh，支持120kW快充', {}],
    ['零百5.9秒', { accel0to100: 5.9 }],
    ['6秒8破百', { accel0to100: 6.8 }],
    ['0-100 km/h in 7.2 s', { accel0to100: 7.2 }],
    ['综合续航1300km 纯电续航240km', { rangeKm: 240 }],
  ])('reads %s', (text, expected) => {
    expect(getValues(extractPerformance(text))).toEqual(expected);
  });
});

describe('extractPowerType', () => {
  it.each([
    ['动力类型 纯电动', 'bev'],
    ['DM-i 纯电续航120公里', 'phev'],
    ['增程版，汽油发动机只发电', 'erev'],
    ['双擎', 'hev'],
    ['能源类型 汽油+48V轻混系统', 'petrol'],
    ['混动', undefined],
    ['纯电续航120公里', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractPowerType(text).powerType?.value).toBe(expected);
  });
});

describe('extractLoan', () => {
  it.each([
    ['首付三成 36期 年利率3.6%', { downPaymentPct: 30, loanYears: 3, annualRatePct: 3.6 }],
    ['首付百分之四十', { downPaymentPct: 40 }],
    ['两年免息', { loanYears: 2, annualRatePct: 0 }],
    ['贷款15万五年', { loanYears: 5 }],
    ['年费率2.5%', { annualRatePct: 2.5, loanRateType: 'flat' }],
    ['25% down, 24 months at 4% a year', { downPaymentPct: 25, loanYears: 2, annualRatePct: 4 }],
    ['首付5万', {}],
    ['质保五年', {}],
    ['总利息1.2万', {}],
  ])('reads %s', (text, expected) => {
    expect(getValues(extractLoan(text))).toEqual(expected);
  });
});
