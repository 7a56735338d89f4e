import { resolvePreferences } from '../../preferences';
import { calculateBuyCosts } from '../buyCosts';

// The default 20% down payment leaves a loan of 1,000,000.
const home = { price: 1_250_000, areaSqm: 89, taxFee: 20_000 };
const calculateCosts = (fields, preferences) =>
  calculateBuyCosts({ ...home, ...fields }, resolvePreferences(preferences));

describe('calculateBuyCosts', () => {
  it('needs the down payment, taxes and agency fee up front', () => {
    expect(calculateCosts().upfrontCash).toBe(250_000 + 20_000 + 25_000);
  });

  it('uses the tax estimate while the tax field is blank', () => {
    expect(calculateCosts({ taxFee: null })).toMatchObject({ taxes: 12_500, isTaxEstimated: true });
  });

  it('keeps a tax of 0', () => {
    expect(calculateCosts({ taxFee: 0 })).toMatchObject({ taxes: 0, isTaxEstimated: false });
  });

  it('adds each extra cost to the figure of its period', () => {
    const extraCosts = [
      { label: '车位', amount: 100_000, period: 'once' },
      { label: '物业费', amount: 300, period: 'monthly' },
    ];
    expect(calculateCosts({ extraCosts })).toMatchObject({
      upfrontCash: 395_000,
      monthlyCost: expect.closeTo(4543.05),
    });
  });

  it.each([
    ['a commercial loan', {}, 4243.05],
    ['a provident fund loan', { mortgageType: 'providentFund' }, 4003.4],
    ['a combined loan', { mortgageType: 'combined', providentFundAmount: 500_000 }, 4123.23],
    ['equal principal', { repaymentMethod: 'equalPrincipal' }, 5319.44],
    ['40 years', { mortgageYears: 40 }, 3608.72],
  ])('calculates the first payment for %s', (_description, preferences, expected) => {
    expect(calculateCosts({}, preferences).monthlyPayment).toBeCloseTo(expected);
  });

  it('borrows no more from the provident fund than the whole loan', () => {
    const { loans } = calculateCosts(
      {},
      { mortgageType: 'combined', providentFundAmount: 1_200_000 },
    );
    expect(loans).toMatchObject([{ lender: 'providentFund', principal: 1_000_000 }]);
  });

  it('has no loan with a down payment of 100%', () => {
    const costs = calculateCosts({ price: 1_234_567.89 }, { mortgageDownPaymentPct: 100 });
    expect(costs).toMatchObject({ loans: [], monthlyPayment: 0, totalInterest: 0 });
  });

  it('adds taxes, fees and interest to the total cost', () => {
    expect(calculateCosts().totalCost).toBeCloseTo(1_295_000 + 527_499.59);
  });
});
