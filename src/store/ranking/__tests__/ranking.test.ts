import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { selectListing } from '../../listings/listingSelectors';
import { selectRecords } from '../../records/recordSelectors';
import { saveRecords } from '../../records/recordThunks';
import {
  selectListingRank,
  selectPreferences,
  selectRanking,
  selectScoreBreakdown,
  selectWeights,
} from '../rankingSelectors';
import { savePreferences, saveWeights } from '../rankingThunks';

const RECORDS = [
  buildCommunity('nearMetro', { metroDistanceM: 300, schoolRating: 3 }),
  buildCommunity('goodSchool', { metroDistanceM: 1_150, schoolRating: 5 }),
  buildCommunity('unknown'),
  buildHome('nearMetro', 'nearMetro'),
  buildHome('goodSchool', 'goodSchool'),
  buildHome('unknown', 'unknown'),
];

const openStore = (adapters = createFakeAdapters()) => openNotebook(adapters, RECORDS);
const getRankedIds = store =>
  selectRanking(store.getState(), 'buy').map(({ listing }) => listing.id);
const selectForListing = (store, selector, id) =>
  selector(store.getState(), selectListing(store.getState(), 'buy', id));

describe('selectRanking', () => {
  it('ranks by the default weights', async () => {
    expect(getRankedIds(await openStore())).toEqual(['nearMetro', 'goodSchool', 'unknown']);
  });

  it('follows a saved weight', async () => {
    const store = await openStore();
    await store.dispatch(saveWeights('buy', { school: 10 }));
    expect(getRankedIds(store)).toEqual(['goodSchool', 'nearMetro', 'unknown']);
  });

  it("keeps its result when another mode's weights change", async () => {
    const store = await openStore();
    const ranking = selectRanking(store.getState(), 'buy');
    await store.dispatch(saveWeights('rent', { metro: 0 }));
    expect(selectRanking(store.getState(), 'buy')).toBe(ranking);
  });
});

describe('selectListingRank', () => {
  it.each([
    ['goodSchool', 2],
    ['unknown', null],
  ])('ranks %s as %s', async (id, rank) => {
    expect(selectForListing(await openStore(), selectListingRank, id)).toEqual({ rank, count: 3 });
  });
});

describe('selectScoreBreakdown', () => {
  it('keeps its result when another listing changes', async () => {
    const store = await openStore();
    const breakdown = selectForListing(store, selectScoreBreakdown, 'nearMetro');
    await store.dispatch(saveRecords([{ type: 'home', id: 'unknown', fields: { taxFee: 1 } }]));
    expect(selectForListing(store, selectScoreBreakdown, 'nearMetro')).toBe(breakdown);
  });
});

describe('saveWeights', () => {
  it('keeps a weight of 0 after a restart', async () => {
    const adapters = createFakeAdapters();
    await (await openStore(adapters)).dispatch(saveWeights('buy', { metro: 0 }));
    expect(selectWeights((await openNotebook(adapters)).getState(), 'buy').metro).toBe(0);
  });

  it('creates no record for default weights', async () => {
    const store = await openStore();
    await store.dispatch(saveWeights('buy', { metro: 5, userRating: 0 }));
    expect(selectRecords(store.getState()).weightSet.size).toBe(0);
  });

  it('clears a weight that returns to its default', async () => {
    const store = await openStore();
    await store.dispatch(saveWeights('buy', { metro: 9 }));
    await store.dispatch(saveWeights('buy', { metro: 5 }));
    expect(selectRecords(store.getState()).weightSet.get('buy').fields.metro).toBeNull();
  });
});

describe('savePreferences', () => {
  it('queues only the values that differ from their defaults', async () => {
    const store = await openStore();
    await store.dispatch(savePreferences({ mortgageYears: 20, commercialRatePct: 3.05 }));
    const { pendingFields } = selectRecords(store.getState()).preferences.get('preferences');
    expect(pendingFields).toEqual(['createdAt', 'mortgageYears']);
  });

  it('resets a preference that is set to null', async () => {
    const store = await openStore();
    await store.dispatch(savePreferences({ mortgageYears: 20 }));
    await store.dispatch(savePreferences({ mortgageYears: null }));
    expect(selectPreferences(store.getState()).mortgageYears).toBe(30);
  });
});
