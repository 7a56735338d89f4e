import fc from 'fast-check';
import orderBy from 'lodash/orderBy';

import {
  GENERATED_PREFERENCES,
  generateListings,
  weightsArbitrary,
} from '../../__tests__/listingArbitraries';
import { createContext, createHome } from '../../__tests__/listingFixtures';
import { evaluateListings, rankListings } from '../ranking';
import { calculateScore } from '../score';
import { resolveWeights } from '../weights';

const context = createContext(GENERATED_PREFERENCES);

function getRankedIds(listings, weights = resolveWeights()) {
  return rankListings(evaluateListings(listings, context), weights).map(
    ({ listing }) => listing.id,
  );
}

describe('rankListings', () => {
  it('ranks no listings', () => {
    expect(getRankedIds([])).toEqual([]);
  });

  it('puts a listing without a score below a score of 0', () => {
    const listings = [
      createHome({ id: 'blank' }),
      createHome({ id: 'worst', community: { metroDistanceM: 5_000 } }),
      createHome({ id: 'best', community: { metroDistanceM: 100 } }),
    ];
    expect(getRankedIds(listings)).toEqual(['best', 'worst', 'blank']);
  });

  it('orders equal scores by newest, then by id', () => {
    const listings = [
      createHome({ id: 'b' }),
      createHome({ id: 'a' }),
      createHome({ id: 'newest', createdAt: '2027-01-02T00:00:00.000Z' }),
    ];
    expect(getRankedIds(listings)).toEqual(['newest', 'a', 'b']);
  });

  it('agrees with scoring and sorting every listing', () => {
    fc.assert(
      fc.property(generateListings(0, 30), weightsArbitrary, (listings, weights) => {
        const expected = orderBy(
          listings.map(listing => ({ listing, score: calculateScore(listing, weights, context) })),
          [({ score }) => score ?? -1, 'listing.fields.createdAt', 'listing.id'],
          ['desc', 'desc', 'asc'],
        );
        expect(rankListings(evaluateListings(listings, context), weights)).toEqual(expected);
      }),
      { seed: 3 },
    );
  });
});
