import { getCommuteId } from '../../../../common/records/types';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { openNotebook } from '../../../../dev/openNotebook';
import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { saveRecords } from '../../records/recordThunks';
import { selectListing } from '../listingSelectors';

const getHome = (store, id) => selectListing(store.getState(), 'buy', id);
const buildCommute = (communityId, manualDurationMin) => ({
  type: 'commute',
  id: getCommuteId(communityId, 'office'),
  fields: { communityId, destinationId: 'office', manualDurationMin },
});

function openTwoCommunities() {
  return openNotebook(createFakeAdapters(), [
    buildCommunity('east'),
    buildCommunity('west'),
    buildHome('eastHome', 'east'),
    buildHome('westHome', 'west'),
    { type: 'destination', id: 'office', fields: { name: 'Office', lat: 30, lng: 120 } },
    buildCommute('east', 20),
    buildCommute('west', 30),
  ]);
}

test('a home follows a change of its commute', async () => {
  const store = await openTwoCommunities();
  expect(getHome(store, 'eastHome').commuteMinutes).toEqual({ office: 20 });
  await store.dispatch(saveRecords([buildCommute('east', 25)]));
  expect(getHome(store, 'eastHome').commuteMinutes).toEqual({ office: 25 });
});

test('a home loses its commute to a deleted destination', async () => {
  const store = await openTwoCommunities();
  expect(getHome(store, 'eastHome').commuteMinutes).toEqual({ office: 20 });
  const fields = { deletedAt: '2026-01-01T00:00:00.000Z' };
  await store.dispatch(saveRecords([{ type: 'destination', id: 'office', fields }]));
  expect(getHome(store, 'eastHome').commuteMinutes).toEqual({});
});

test('a home keeps its identity when the commute of another community changes', async () => {
  const store = await openTwoCommunities();
  const westHome = getHome(store, 'westHome');
  await store.dispatch(saveRecords([buildCommute('east', 25)]));
  expect(getHome(store, 'westHome')).toBe(westHome);
});
