import fc from 'fast-check';

import {
  GENERATED_PREFERENCES,
  generateListings,
  weightsArbitrary,
} from '../../__tests__/listingArbitraries';
import { createCar, createContext, createHome } from '../../__tests__/listingFixtures';
import { resolveWeights } from '../../scoring/weights';
import { buildCompareSections, isPrivateRow } from '../compareRows';
import { calculateVerdict } from '../verdict';

const context = createContext(GENERATED_PREFERENCES);

function buildRows(listings, input = {}) {
  const sections = buildCompareSections({
    listings,
    destinations: [],
    weights: resolveWeights(),
    context,
    ...input,
  });
  return sections.flatMap(section => section.rows);
}

function findRow(key, listings, input) {
  return buildRows(listings, input).find(row => row.key === key);
}

describe('buildCompareSections', () => {
  it('marks the lowest price', () => {
    expect(
      findRow('price', [createHome({ price: 3e6 }), createHome({ price: 2e6 })]).bestIndexes,
    ).toEqual([1]);
  });

  it('marks every listing that has the largest area', () => {
    const homes = [120, 89, 120].map(areaSqm => createHome({ areaSqm }));
    expect(findRow('areaSqm', homes).bestIndexes).toEqual([0, 2]);
  });

  it('marks nothing in a row of equal values', () => {
    expect(findRow('price', [createHome(), createHome()])).toMatchObject({
      isUniform: true,
      bestIndexes: [],
    });
  });

  it('does not mark a value that only beats a blank', () => {
    const homes = [createHome({ userRating: 1 }), createHome()];
    expect(findRow('userRating', homes)).toMatchObject({ isUniform: false, bestIndexes: [] });
  });

  it('marks no best floor', () => {
    expect(
      findRow('floor', [createHome({ floor: 2 }), createHome({ floor: 9 })]).bestIndexes,
    ).toEqual([]);
  });

  it('treats a cleared part of a layout like one that was never set', () => {
    const homes = [
      createHome({ layoutRooms: 3, layoutHalls: null }),
      createHome({ layoutRooms: 3 }),
    ];
    expect(findRow('layout', homes).isUniform).toBe(true);
  });

  it('leaves out a row that is blank for every listing', () => {
    expect(
      findRow('orientation', [createHome(), createHome({ orientation: null })]),
    ).toBeUndefined();
  });

  it('has a row for each destination', () => {
    const homes = [
      createHome({ commuteMinutes: { office: 24.4 } }),
      createHome({ commuteMinutes: { office: 58 } }),
    ];
    const row = findRow('office', homes, { destinations: [{ id: 'office', name: '公司' }] });
    expect(row).toMatchObject({ name: '公司', values: [24, 58], bestIndexes: [0] });
  });

  it('shows that the cheaper home needs more cash', () => {
    const homes = [
      createHome({ price: 3_000_000, ownershipYears: 'under2' }),
      createHome({ price: 3_050_000, ownershipYears: 'over5', isSellersOnlyHome: true }),
    ];
    expect(findRow('upfrontCash', homes)).toMatchObject({
      values: [810_874, 701_500],
      bestIndexes: [1],
    });
  });

  it('compares a flat rate with an annual rate by its equivalent', () => {
    const cars = [
      createCar({ loanYears: 5, annualRatePct: 2.5, loanRateType: 'flat' }),
      createCar({ loanYears: 5, annualRatePct: 4 }),
    ];
    expect(findRow('equivalentRatePct', cars)).toMatchObject({
      values: [4.73, 4],
      bestIndexes: [1],
    });
  });

  it.each(['insuranceAndPlateFee', 'equivalentRatePct', 'totalInterest'])(
    'does not mark %s as the lowest when its input is blank',
    key => {
      const cars = [
        createCar({ loanYears: 3 }),
        createCar({ loanYears: 3, annualRatePct: 4, insurance: 5_000 }),
      ];
      expect(findRow(key, cars).bestIndexes).toEqual([]);
    },
  );

  it('counts no fee as the lowest fee', () => {
    const cars = [
      createCar({ extraCosts: [{ label: '服务费', amount: 3_000, period: 'once' }] }),
      createCar(),
    ];
    expect(findRow('oneOffFees', cars).bestIndexes).toEqual([1]);
  });

  it('leaves out a cost that no listing has', () => {
    expect(findRow('oneOffFees', [createCar(), createCar()])).toBeUndefined();
  });

  it("marks the score of the verdict's leader", () => {
    fc.assert(
      fc.property(generateListings(2, 5), weightsArbitrary, (listings, weights) => {
        const verdict = calculateVerdict(listings, weights, context);
        fc.pre(verdict.kind === 'lead');
        expect(findRow('score', listings, { weights }).bestIndexes).toEqual([
          listings.indexOf(verdict.leader),
        ]);
      }),
      { seed: 5 },
    );
  });
});

describe('isPrivateRow', () => {
  it('covers every row that can hold a phone number or a note', () => {
    const home = createHome({
      agent: '王经理 13800000000',
      agentPhone: '13800000000',
      notes: '13800000000',
    });
    const sharedRows = buildRows([home, createHome()]).filter(row => !isPrivateRow(row));
    expect(JSON.stringify(sharedRows)).not.toContain('13800000000');
  });
});
