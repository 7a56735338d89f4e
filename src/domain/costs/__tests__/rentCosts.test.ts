import { calculateRentCosts } from '../rentCosts';

const agencyFee = { label: '中介费', amount: 5_000, period: 'once' };
const serviceFee = { label: '服务费', amount: 500, period: 'monthly' };
const lease = {
  price: 5_000,
  depositMonths: 1,
  paymentMonths: 3,
  extraCosts: [agencyFee, serviceFee],
};

describe('calculateRentCosts', () => {
  it('needs the deposit, first payment and one-off fees to move in', () => {
    expect(calculateRentCosts(lease).upfrontCash).toBe(25_000);
  });

  it('adds monthly fees to the rent', () => {
    expect(calculateRentCosts(lease).monthlyCost).toBe(5_500);
  });

  it('leaves the deposit out of the first year', () => {
    expect(calculateRentCosts(lease).totalCost).toBe(71_000);
  });

  it('assumes one month of deposit and three of rent when the terms are blank', () => {
    expect(calculateRentCosts({ price: 2_800 })).toMatchObject({
      upfrontCash: 11_200,
      areTermsAssumed: true,
    });
  });

  it('keeps a deposit of 0', () => {
    const costs = calculateRentCosts({ price: 2_800, depositMonths: 0, paymentMonths: 1 });
    expect(costs).toMatchObject({ upfrontCash: 2_800, areTermsAssumed: false });
  });
});
