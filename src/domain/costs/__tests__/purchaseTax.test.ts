import { createContext } from '../../__tests__/listingFixtures';
import { calculatePurchaseTax, suggestNextPeriod, validateReliefDates } from '../purchaseTax';
import { PURCHASE_TAX_RELIEF_TABLE } from '../rates';

const context = createContext();
const electricCar = { guidePrice: 200_000, powerType: 'bev' };

describe('calculatePurchaseTax', () => {
  it.each([
    [180_000, 'petrol', 2027, 0, 15_929.2],
    [180_000, 'hev', 2025, 0, 15_929.2],
    [200_000, 'bev', 2025, 17_699.12, 0],
    [200_000, 'bev', 2027, 8849.56, 8849.56],
    [339_000, 'erev', 2025, 30_000, 0],
    [339_000, 'erev', 2027, 15_000, 15_000],
    [339_113, 'phev', 2027, 15_000, 15_010],
    [500_000, 'bev', 2025, 30_000, 14_247.79],
    [500_000, 'bev', 2027, 15_000, 29_247.79],
    [200_000, 'bev', 2028, 0, 17_699.12],
  ])(
    'taxes %d (%s, %d) with a relief of %d at %d',
    (guidePrice, powerType, year, relief, amount) => {
      const car = { guidePrice, powerType, purchaseDate: `${year}-06-01` };
      expect(calculatePurchaseTax(car, context)).toMatchObject({
        relief: expect.closeTo(relief),
        amount: expect.closeTo(amount),
      });
    },
  );

  it.each([
    ['2023-12-31', 17_699.12],
    ['2024-01-01', 0],
    ['2025-12-31', 0],
    ['2026-01-01', 8849.56],
    ['2027-12-31', 8849.56],
    ['2028-01-01', 17_699.12],
  ])('picks the period that includes %s', (purchaseDate, expected) => {
    expect(calculatePurchaseTax({ ...electricCar, purchaseDate }, context).amount).toBeCloseTo(
      expected,
    );
  });

  it('uses today when the car has no purchase date', () => {
    expect(calculatePurchaseTax(electricCar, createContext({}, '2025-06-01')).amount).toBe(0);
  });

  it('taxes the price after discount', () => {
    expect(
      calculatePurchaseTax({ guidePrice: 200_000, discount: 20_000 }, context).amount,
    ).toBeCloseTo(15_929.2);
  });

  it('charges nothing on a used car', () => {
    expect(calculatePurchaseTax({ guidePrice: 90_000, isUsed: true }, context).amount).toBe(0);
  });

  it.each([0, 17_700])('uses an override of %d', purchaseTaxOverride => {
    expect(calculatePurchaseTax({ ...electricCar, purchaseTaxOverride }, context).amount).toBe(
      purchaseTaxOverride,
    );
  });

  it("uses the workspace's own table", () => {
    const period = {
      startDate: '2027-01-01',
      endDate: '2027-12-31',
      reliefPct: 100,
      reliefCap: 10_000,
    };
    const customContext = createContext({ purchaseTaxTable: [period] });
    expect(calculatePurchaseTax(electricCar, customContext).amount).toBeCloseTo(7699.12);
  });
});

describe('suggestNextPeriod', () => {
  it('starts on the day after the last period', () => {
    expect(suggestNextPeriod(PURCHASE_TAX_RELIEF_TABLE, '2027-01-10')).toMatchObject({
      startDate: '2028-01-01',
      endDate: '2028-12-31',
    });
  });

  it('starts today in an empty table', () => {
    expect(suggestNextPeriod([], '2027-01-10').startDate).toBe('2027-01-10');
  });
});

describe('validateReliefDates', () => {
  it.each([
    ['2028-01-01', '2028-01-01', null],
    ['2028-01-02', '2028-01-01', 'endBeforeStart'],
    ['2027-12-31', '2028-12-31', 'overlap'],
    ['2023-01-01', '2024-01-01', 'overlap'],
    ['2020-01-01', '2030-01-01', 'overlap'],
  ])('reports %s to %s as %s', (startDate, endDate, expected) => {
    expect(validateReliefDates({ startDate, endDate }, PURCHASE_TAX_RELIEF_TABLE)).toBe(expected);
  });
});
