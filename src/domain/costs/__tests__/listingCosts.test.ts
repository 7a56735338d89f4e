import { createCar, createContext, createHome } from '../../__tests__/listingFixtures';
import { calculateCostFigures, getOverBudgetAmount } from '../listingCosts';

describe('calculateCostFigures', () => {
  it.each([
    [createHome(), 690_000],
    [createHome({ mode: 'rent', price: 3_000 }), 12_000],
    [createCar({ guidePrice: 113_000 }), 123_000],
  ])("uses the rules of the listing's mode (%#)", (listing, expected) => {
    expect(calculateCostFigures(listing, createContext()).upfrontCash).toBeCloseTo(expected);
  });
});

describe('getOverBudgetAmount', () => {
  it.each([
    [null, null],
    [3_000_000, null],
    [2_999_999, 1],
  ])('compares a price of 3,000,000 with a budget of %s', (budgetBuy, expected) => {
    expect(getOverBudgetAmount(createHome(), createContext({ budgetBuy }))).toBe(expected);
  });

  it("ignores another mode's budget", () => {
    expect(getOverBudgetAmount(createHome(), createContext({ budgetRent: 3_000 }))).toBeNull();
  });

  it('compares the on-road price of a car', () => {
    const car = createCar({ guidePrice: 113_000 });
    expect(getOverBudgetAmount(car, createContext({ budgetCar: 120_000 }))).toBe(3_000);
  });
});
