import { createContext } from '../../__tests__/listingFixtures';
import { calculateCarCosts, calculateDraftCarCosts } from '../carCosts';

const offer = {
  guidePrice: 200_000,
  discount: 20_000,
  powerType: 'petrol',
  insurance: 5_000,
  plateFee: 500,
};
const loanTerms = { downPaymentPct: 30, loanYears: 3, annualRatePct: 4 };
const calculateCosts = fields => calculateCarCosts({ ...offer, ...fields }, createContext());

describe('calculateCarCosts', () => {
  it('adds tax, insurance and plate fee to the price', () => {
    expect(calculateCosts({}).onRoadPrice).toBeCloseTo(201_429.2);
  });

  it('includes one-off fees and subsidies in the on-road price', () => {
    const extraCosts = [
      { label: '金融服务费', amount: 3_000, period: 'once' },
      { label: '置换补贴', amount: -8_000, period: 'once' },
      { label: '停车费', amount: 400, period: 'monthly' },
    ];
    expect(calculateCosts({ extraCosts }).onRoadPrice).toBeCloseTo(196_429.2);
  });

  it('finances the price less the down payment', () => {
    expect(calculateCosts(loanTerms).monthlyPayment).toBeCloseTo(3720.02);
  });

  it('divides the principal by the months at a rate of 0', () => {
    const fields = { ...loanTerms, guidePrice: 120_000, discount: null, annualRatePct: 0 };
    expect(calculateCosts(fields).monthlyPayment).toBeCloseTo(2333.33);
  });

  it('charges a flat rate on the whole principal', () => {
    expect(calculateCosts({ ...loanTerms, loanRateType: 'flat' }).totalInterest).toBeCloseTo(
      15_120,
    );
  });

  it('takes the loan off the cash on delivery', () => {
    expect(calculateCosts(loanTerms).upfrontCash).toBeCloseTo(75_429.2);
  });

  it('adds the interest to the total cost', () => {
    expect(calculateCosts(loanTerms).totalCost).toBeCloseTo(209_350, 1);
  });

  it('adds monthly fees to the monthly cost', () => {
    const extraCosts = [{ label: '电池租金', amount: 728, period: 'monthly' }];
    expect(calculateCosts({ ...loanTerms, extraCosts }).monthlyCost).toBeCloseTo(4448.02);
  });

  it.each([
    ['without a term', { downPaymentPct: 30, annualRatePct: 4 }],
    ['with a down payment of 100%', { ...loanTerms, downPaymentPct: 100 }],
  ])('has no loan %s', (_description, fields) => {
    expect(calculateCosts(fields)).toMatchObject({
      loan: null,
      monthlyPayment: null,
      monthlyCost: null,
    });
  });
});

describe('calculateDraftCarCosts', () => {
  it.each([{}, { guidePrice: 0 }, { guidePrice: 20, discount: 20_000 }])(
    'has no result for %j',
    car => {
      expect(calculateDraftCarCosts(car, createContext())).toBeNull();
    },
  );

  it('keeps the on-road price and drops the loan while a loan term is invalid', () => {
    const car = { ...offer, ...loanTerms, loanYears: 36 };
    expect(calculateDraftCarCosts(car, createContext())).toMatchObject({
      onRoadPrice: expect.closeTo(201_429.2),
      loan: null,
    });
  });
});
