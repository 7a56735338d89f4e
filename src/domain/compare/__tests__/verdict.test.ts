import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import {
  GENERATED_PREFERENCES,
  generateListings,
  weightsArbitrary,
} from '../../__tests__/listingArbitraries';
import { createContext, createHome } from '../../__tests__/listingFixtures';
import { evaluateFactor } from '../../scoring/factors';
import { calculateScore } from '../../scoring/score';
import { MODE_FACTORS, resolveWeights } from '../../scoring/weights';
import { calculateVerdict } from '../verdict';

const context = createContext(GENERATED_PREFERENCES);
const defaultWeights = resolveWeights();

function createScoredHome(id, commuteMin, schoolRating) {
  return createHome({ id, commuteMinutes: { office: commuteMin }, community: { schoolRating } });
}

describe('calculateVerdict', () => {
  // Commute and school values: 100 and 60 against 60 and 80.
  const nearOffice = createScoredHome('nearOffice', 15, 3);
  const nearSchool = createScoredHome('nearSchool', 45, 4);

  it('names the leader, its margin and the factors that make it', () => {
    expect(calculateVerdict([nearSchool, nearOffice], defaultWeights, context)).toMatchObject({
      leader: nearOffice,
      margin: 10,
      leadingFactors: ['commute'],
      missingFactors: [],
    });
  });

  it('finds the smallest weight change that reverses the lead', () => {
    expect(calculateVerdict([nearSchool, nearOffice], defaultWeights, context).reversal).toEqual({
      factorKey: 'commute',
      previousWeight: 5,
      weight: 2,
      newLeader: nearSchool,
    });
  });

  it('finds no reversal when the leader is ahead on every factor', () => {
    const listings = [nearOffice, createScoredHome('worse', 45, 1)];
    expect(calculateVerdict(listings, defaultWeights, context).reversal).toBeNull();
  });

  it('names the blank field when the lead comes only from missing data', () => {
    const incomplete = createScoredHome('incomplete', 20, null);
    expect(calculateVerdict([nearOffice, incomplete], defaultWeights, context)).toMatchObject({
      leader: incomplete,
      missingFactors: [{ listing: incomplete, factorKey: 'school', missingInput: 'schoolRating' }],
    });
  });

  it('reports equal top scores as a tie', () => {
    const twin = createScoredHome('twin', 15, 3);
    expect(calculateVerdict([nearOffice, nearSchool, twin], defaultWeights, context)).toEqual({
      kind: 'tie',
      leaders: [nearOffice, twin],
      score: 80,
    });
  });

  it('names no leader when only one listing has a score', () => {
    const blank = createHome({ id: 'blank' });
    expect(calculateVerdict([nearOffice, blank], defaultWeights, context)).toMatchObject({
      kind: 'unscored',
      missingFactors: [{ listing: blank, factorKey: 'commute' }],
    });
  });

  it('blames no field when every weight is 0', () => {
    const zeroWeights = mapValues(defaultWeights, () => 0);
    expect(calculateVerdict([nearOffice, nearSchool], zeroWeights, context)).toEqual({
      kind: 'unscored',
      missingFactors: [],
    });
  });
});

describe('a lead, checked against the scorer', () => {
  const getScore = (listing, weights) => calculateScore(listing, weights, context) ?? -1;
  const getValue = (listing, factorKey) => evaluateFactor(factorKey, listing, context).value;

  function assertForEveryLead(assertLead) {
    const property = fc.property(generateListings(2, 5), weightsArbitrary, (listings, weights) => {
      const verdict = calculateVerdict(listings, weights, context);
      fc.pre(verdict.kind === 'lead');
      assertLead(verdict, listings, weights);
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  }

  it('has the margin between the two highest scores', () => {
    assertForEveryLead(({ leader, margin }, listings, weights) => {
      const otherScores = listings
        .filter(listing => listing !== leader)
        .map(listing => getScore(listing, weights));
      expect(getScore(leader, weights) - Math.max(...otherScores)).toBeCloseTo(margin);
    });
  });

  it('credits only weighted factors on which the leader is ahead', () => {
    assertForEveryLead(({ leader, runnerUp, leadingFactors }, _listings, weights) => {
      for (const factorKey of leadingFactors) {
        const gain = getValue(leader, factorKey) - (getValue(runnerUp, factorKey) ?? Infinity);
        expect(gain * weights[factorKey]).toBeGreaterThan(0);
      }
    });
  });

  it('is explained by a factor or by missing data', () => {
    assertForEveryLead(({ leadingFactors, missingFactors }) => {
      expect(leadingFactors.length + missingFactors.length).toBeGreaterThan(0);
    });
  });

  it('is reversed by the weight change that it names', () => {
    assertForEveryLead(({ leader, reversal }, _listings, weights) => {
      fc.pre(reversal !== null);
      const changedWeights = { ...weights, [reversal.factorKey]: reversal.weight };
      expect(getScore(reversal.newLeader, changedWeights)).toBeGreaterThan(
        getScore(leader, changedWeights),
      );
    });
  });

  it('is reversed by no smaller weight change', () => {
    assertForEveryLead(({ leader, reversal }, listings, weights) => {
      const reversalSize = reversal
        ? Math.abs(reversal.weight - reversal.previousWeight)
        : Infinity;
      const overtakingChanges = MODE_FACTORS[leader.mode].flatMap(factorKey =>
        range(11)
          .filter(weight => Math.abs(weight - weights[factorKey]) < reversalSize)
          .map(weight => ({ ...weights, [factorKey]: weight }))
          .filter(changed =>
            listings.some(listing => getScore(listing, changed) > getScore(leader, changed)),
          ),
      );
      expect(overtakingChanges).toEqual([]);
    });
  });

  it('blames missing data exactly when the shared factors give no lead', () => {
    assertForEveryLead(({ leader, runnerUp, missingFactors }, _listings, weights) => {
      const sharedWeights = { ...weights };
      for (const factorKey of MODE_FACTORS[leader.mode]) {
        if ([leader, runnerUp].some(listing => getValue(listing, factorKey) === null)) {
          sharedWeights[factorKey] = 0;
        }
      }
      const hasSharedLead = getScore(leader, sharedWeights) > getScore(runnerUp, sharedWeights);
      expect(missingFactors.length > 0).toBe(!hasSharedLead);
    });
  });
});
