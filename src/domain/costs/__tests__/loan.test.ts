import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import {
  buildMonthlySchedule,
  buildYearlySchedule,
  calculateEquivalentRatePct,
  summarizeLoan,
} from '../loan';

const loanArbitrary = fc.record({
  principal: fc.integer({ min: 1_000, max: 20_000_000 }),
  monthCount: fc.integer({ min: 1, max: 480 }),
  annualRatePct: fc.integer({ min: 0, max: 1_500 }).map(basisPoints => basisPoints / 100),
  method: fc.constantFrom('equalInstalment', 'equalPrincipal', 'flat'),
});

describe.each`
  principal    | annualRatePct | monthCount | instalment | instalmentInterest | first      | decrease | last       | principalInterest
  ${1_000_000} | ${3.5}        | ${360}     | ${4490.45} | ${616_560.88}      | ${5694.44} | ${8.1}   | ${2785.88} | ${526_458.33}
  ${1_000_000} | ${3.05}       | ${360}     | ${4243.05} | ${527_499.59}      | ${5319.44} | ${7.06}  | ${2784.84} | ${458_770.83}
  ${1_000_000} | ${3.05}       | ${480}     | ${3608.72} | ${732_185.58}      | ${4625}    | ${5.3}   | ${2088.63} | ${611_270.83}
  ${1_000_000} | ${2.6}        | ${360}     | ${4003.4}  | ${441_222.96}      | ${4944.44} | ${6.02}  | ${2783.8}  | ${391_083.33}
  ${1_000_000} | ${4.9}        | ${360}     | ${5307.27} | ${910_616.19}      | ${6861.11} | ${11.34} | ${2789.12} | ${737_041.67}
  ${126_000}   | ${4}          | ${36}      | ${3720.02} | ${7920.8}          | ${3920}    | ${11.67} | ${3511.67} | ${7770}
`('$principal at $annualRatePct% over $monthCount months', example => {
  const { principal, annualRatePct, monthCount } = example;
  const terms = { principal, annualRatePct, monthCount };

  it('repays in equal instalments', () => {
    expect(summarizeLoan({ ...terms, method: 'equalInstalment' })).toEqual({
      firstPayment: expect.closeTo(example.instalment),
      monthlyDecrease: 0,
      totalInterest: expect.closeTo(example.instalmentInterest),
    });
  });

  it('repays in equal principal', () => {
    expect(summarizeLoan({ ...terms, method: 'equalPrincipal' })).toEqual({
      firstPayment: expect.closeTo(example.first),
      monthlyDecrease: expect.closeTo(example.decrease),
      totalInterest: expect.closeTo(example.principalInterest),
    });
  });

  it('ends an equal-principal schedule with the smallest payment', () => {
    const lastMonth = buildMonthlySchedule({ ...terms, method: 'equalPrincipal' }).at(-1);
    expect(lastMonth.principal + lastMonth.interest).toBeCloseTo(example.last);
  });
});

describe('summarizeLoan', () => {
  it.each(['equalInstalment', 'equalPrincipal', 'flat'])(
    'divides the principal by the months at 0%% (%s)',
    method => {
      expect(
        summarizeLoan({ principal: 84_000, monthCount: 36, annualRatePct: 0, method }),
      ).toEqual({
        firstPayment: expect.closeTo(2333.33),
        monthlyDecrease: 0,
        totalInterest: 0,
      });
    },
  );

  it('stays accurate at a rate close to 0', () => {
    const loan = {
      principal: 84_000,
      monthCount: 36,
      annualRatePct: 1e-14,
      method: 'equalInstalment',
    };
    expect(summarizeLoan(loan).firstPayment).toBeCloseTo(2333.33);
  });

  it('rejects a loan without a month', () => {
    expect(() =>
      summarizeLoan({ principal: 1, monthCount: 0, annualRatePct: 3, method: 'flat' }),
    ).toThrow('monthCount must be at least 1, received 0');
  });
});

describe('a flat-rate loan', () => {
  const loan = { principal: 113_330, monthCount: 60, annualRatePct: 2.5, method: 'flat' };

  it('costs 2,124.94 a month for 113,330 at 2.5% over 5 years', () => {
    expect(summarizeLoan(loan).firstPayment).toBeCloseTo(2124.94);
  });

  it('equals an annual rate of 4.73%', () => {
    expect(calculateEquivalentRatePct(loan)).toBeCloseTo(4.73);
  });

  it('costs the same as equal instalments at its equivalent rate', () => {
    fc.assert(
      fc.property(loanArbitrary, terms => {
        const flatLoan = { ...terms, method: 'flat' };
        const annualRatePct = calculateEquivalentRatePct(flatLoan);
        const equivalent = summarizeLoan({ ...terms, annualRatePct, method: 'equalInstalment' });
        expect(equivalent.firstPayment).toBeCloseTo(summarizeLoan(flatLoan).firstPayment);
      }),
      { seed: 1 },
    );
  });
});

describe('buildMonthlySchedule', () => {
  const loan = {
    principal: 1_328_000,
    monthCount: 126,
    annualRatePct: 3.95,
    method: 'equalInstalment',
  };

  it('matches a published payment', () => {
    expect(summarizeLoan(loan).firstPayment).toBeCloseTo(12_893.09);
  });

  it.each([
    [1, 4371.33, 8521.76, 1_319_478.24],
    [27, 3611.2, 9281.89, 1_087_791.17],
  ])('matches month %d of a published schedule', (month, interest, principal, balance) => {
    const months = buildMonthlySchedule(loan).slice(0, month);
    expect({ ...months.at(-1), balance: loan.principal - sumBy(months, 'principal') }).toEqual({
      interest: expect.closeTo(interest),
      principal: expect.closeTo(principal),
      balance: expect.closeTo(balance),
    });
  });
});

describe('buildYearlySchedule', () => {
  it('repays the principal and total interest of all loans', () => {
    fc.assert(
      fc.property(fc.array(loanArbitrary, { minLength: 1, maxLength: 2 }), loans => {
        const years = buildYearlySchedule(loans);
        expect(sumBy(years, 'principal')).toBeCloseTo(sumBy(loans, 'principal'));
        expect(sumBy(years, 'interest')).toBeCloseTo(
          sumBy(loans.map(summarizeLoan), 'totalInterest'),
        );
      }),
      { seed: 2 },
    );
  });

  it('gives a partial last year its own entry', () => {
    const loan = { principal: 18_000, monthCount: 18, annualRatePct: 0, method: 'flat' };
    expect(buildYearlySchedule([loan]).map(year => year.principal)).toEqual([12_000, 6_000]);
  });
});
