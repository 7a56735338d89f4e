import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { NOW, saveEdits } from '../../forms/__tests__/recordFixtures';
import { buildUndoEdits } from '../../records/undoEdits';
import { buildMergeEdits, findMerges } from '../merging';

function listMerges(records) {
  return findMerges([...records.community.values()].reverse());
}

function mergeFirstPair(edits) {
  const records = saveEdits(edits);
  return saveEdits(buildMergeEdits(records, listMerges(records)[0], NOW), records);
}

const PAIR = [buildCommunity('older'), buildCommunity('newer')];

it('offers to merge the newer entry into the older', () => {
  expect(listMerges(saveEdits(PAIR))).toMatchObject([
    { source: { id: 'newer' }, target: { id: 'older' } },
  ]);
});

it('offers no merge for namesakes in different districts', () => {
  const records = saveEdits([
    buildCommunity('older', { district: '西湖区' }),
    buildCommunity('newer', { district: '余杭区' }),
  ]);
  expect(listMerges(records)).toEqual([]);
});

it('moves active and deleted homes to the target', () => {
  const { home } = mergeFirstPair([
    ...PAIR,
    buildHome('active', 'newer'),
    buildHome('deleted', 'newer', { deletedAt: NOW }),
  ]);
  expect([...home.values()].map(({ fields }) => fields.communityId)).toEqual(['older', 'older']);
});

it('keeps the values of the target and fills its blanks', () => {
  const { community } = mergeFirstPair([
    buildCommunity('older', { metroStation: '蒋村' }),
    buildCommunity('newer', { metroStation: '五常', buildYear: 2014 }),
  ]);
  expect(community.get('older').fields).toMatchObject({ metroStation: '蒋村', buildYear: 2014 });
});

it('keeps commute minutes that were typed for the source', () => {
  const { commute } = mergeFirstPair([
    ...PAIR,
    { type: 'destination', id: 'office', fields: { name: 'Office', lat: 30, lng: 120 } },
    {
      type: 'commute',
      id: 'newer:office',
      fields: { communityId: 'newer', destinationId: 'office', manualDurationMin: 35 },
    },
  ]);
  expect(commute.get('older:office').fields.manualDurationMin).toBe(35);
});

it('is reversed by its undo edits', () => {
  const records = saveEdits([
    buildCommunity('older'),
    buildCommunity('newer', { buildYear: 2014 }),
    buildHome('home', 'newer'),
  ]);
  const edits = buildMergeEdits(records, listMerges(records)[0], NOW);
  const { community, home } = saveEdits(
    buildUndoEdits(records, edits, NOW),
    saveEdits(edits, records),
  );
  expect(home.get('home').fields.communityId).toBe('newer');
  expect(community.get('newer').fields.deletedAt).toBeNull();
  expect(community.get('older').fields.buildYear).toBeNull();
});
