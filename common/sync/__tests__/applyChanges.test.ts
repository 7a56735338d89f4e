import fc from 'fast-check';

import { applyChanges } from '../applyChanges';

const NOW = '2025-06-01T00:00:00.000Z';
const EMPTY_STATE = { records: [], revision: 0, listingCount: 0 };
const IDS = ['a', 'b', 'c'];

const getTime = second => new Date(Date.UTC(2025, 0, 1, 0, 0, second)).toISOString();

const CREATIONS = IDS.map(id => ({
  type: 'car',
  id,
  updatedAt: getTime(0),
  fields: { createdAt: getTime(0), brand: '大众', series: '帕萨特', guidePrice: 200_000 },
}));

const editedFields = fc.oneof(
  fc.record({ notes: fc.string() }),
  fc.record({ userRating: fc.integer({ min: 1, max: 5 }) }),
  fc.record({ deletedAt: fc.constantFrom(null, getTime(1)) }),
);

/** Edits with distinct times, because the first of two equal times wins. */
const edits = fc
  .array(fc.record({ id: fc.constantFrom(...IDS), fields: editedFields }), { maxLength: 15 })
  .map(items =>
    items.map((item, index) => ({ ...item, type: 'car', updatedAt: getTime(index + 1) })),
  );

function applyToNewWorkspace(changes) {
  const outcome = applyChanges(EMPTY_STATE, [...CREATIONS, ...changes], NOW);
  return { ...outcome, records: outcome.writtenRecords };
}

const assertProperty = property => fc.assert(property, { seed: 1, numRuns: 200 });

it('gives the same records for any order of edits', () => {
  const reorderings = edits.chain(list =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  assertProperty(
    fc.property(reorderings, ([list, shuffledList]) => {
      expect(applyToNewWorkspace(shuffledList).records).toEqual(applyToNewWorkspace(list).records);
    }),
  );
});

it('writes nothing when a push is repeated', () => {
  assertProperty(
    fc.property(edits, list => {
      expect(
        applyChanges(applyToNewWorkspace(list), [...CREATIONS, ...list], NOW).writtenRecords,
      ).toEqual([]);
    }),
  );
});

it('counts exactly the listings that are not deleted', () => {
  assertProperty(
    fc.property(edits, list => {
      const { records, listingCount } = applyToNewWorkspace(list);
      expect(listingCount).toBe(records.filter(record => !record.fields.deletedAt).length);
    }),
  );
});

it('continues the revisions without a gap', () => {
  const { writtenRecords } = applyChanges({ ...EMPTY_STATE, revision: 7 }, CREATIONS, NOW);
  expect(writtenRecords.map(record => record.revision)).toEqual([8, 9, 10]);
});
