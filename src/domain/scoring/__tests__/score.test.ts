import mapValues from 'lodash/mapValues';

import { createContext, createHome } from '../../__tests__/listingFixtures';
import { calculateBreakdown, calculateScore, combineFactors } from '../score';
import { resolveWeights } from '../weights';

const context = createContext();
const defaultWeights = resolveWeights();
const zeroWeights = mapValues(defaultWeights, () => 0);
const home = createHome({
  commuteMinutes: { office: 30 },
  community: { metroDistanceM: 500, schoolRating: 2 },
});

describe('calculateScore', () => {
  it('scores a 30 min commute and a metro at 500 m as 84.1', () => {
    expect(calculateScore(home, { ...zeroWeights, commute: 5, metro: 5 }, context)).toBe(84.1);
  });

  it('weights each factor', () => {
    expect(calculateScore(home, { ...zeroWeights, commute: 9, school: 1 }, context)).toBe(76);
  });

  it('drops a factor with missing data from both sums', () => {
    expect(calculateScore(home, { ...zeroWeights, commute: 5, tax: 10 }, context)).toBe(80);
  });

  it('counts a factor value of 0 as data', () => {
    const distantHome = createHome({
      commuteMinutes: { office: 30 },
      community: { metroDistanceM: 2_000 },
    });
    expect(calculateScore(distantHome, defaultWeights, context)).toBe(40);
  });

  it('has no score when every weight is 0', () => {
    expect(calculateScore(home, zeroWeights, context)).toBeNull();
  });

  it('has no score when no weighted factor has data', () => {
    expect(calculateScore(createHome(), defaultWeights, context)).toBeNull();
  });

  it('ignores the optional factors by default', () => {
    const ratedHome = createHome({ commuteMinutes: { office: 30 }, userRating: 1 });
    expect(calculateScore(ratedHome, defaultWeights, createContext({ budgetBuy: 1 }))).toBe(80);
  });

  it('rescores the same listing when the preferences change', () => {
    const rental = createHome({ mode: 'rent', price: 4_000 });
    const scores = [4_000, 8_000].map(budgetRent =>
      calculateScore(rental, defaultWeights, createContext({ budgetRent })),
    );
    expect(scores).toEqual([50, 100]);
  });
});

describe('combineFactors', () => {
  it('rounds only the total', () => {
    expect(combineFactors([10.04, 10.04, 10.1], [1, 1, 1])).toBe(10.1);
  });

  it('rounds an exact half up', () => {
    expect(combineFactors([80.1, 80.2], [1, 1])).toBe(80.2);
  });
});

describe('calculateBreakdown', () => {
  it('counts the weighted factors that have data', () => {
    expect(calculateBreakdown(home, defaultWeights, context)).toMatchObject({
      coveredCount: 3,
      weightedCount: 6,
    });
  });

  it('leaves a factor with a weight of 0 out of the coverage', () => {
    const weights = { ...defaultWeights, school: 0, tax: 0 };
    expect(calculateBreakdown(home, weights, context)).toMatchObject({
      coveredCount: 2,
      weightedCount: 4,
    });
  });
});
