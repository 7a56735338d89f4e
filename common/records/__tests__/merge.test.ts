import fc from 'fast-check';

import { attachFieldTimes, getFieldTime, mergeFields } from '../merge';

const toTimestamp = (time: number) => new Date(time).toISOString();

/** A value is determined by its time, as it is when no two writes share one. */
const changeArbitrary = fc
  .dictionary(fc.constantFrom('price', 'notes', 'floor'), fc.nat(9).map(toTimestamp), {
    minKeys: 1,
    noNullPrototype: true,
  })
  .map(fieldTimes => attachFieldTimes(fieldTimes, fieldTimes));

const checkProperty = property => fc.assert(property, { seed: 1 });

it('takes each field from the side that wrote it last', () => {
  const current = attachFieldTimes(
    { price: 1, notes: 'new' },
    { price: toTimestamp(1), notes: toTimestamp(3) },
  );
  const merged = mergeFields(current, {
    fields: { price: 2, notes: 'old' },
    updatedAt: toTimestamp(2),
  });
  expect(merged).toEqual({
    fields: { price: 2, notes: 'new' },
    updatedAt: toTimestamp(3),
    fieldUpdatedAt: { price: toTimestamp(2) },
  });
});

it('keeps the current value at an equal time', () => {
  const current = { fields: { price: 1 }, updatedAt: toTimestamp(1) };
  expect(mergeFields(current, { ...current, fields: { price: 2 } })).toBe(current);
});

it('gives no time to a field that was never written', () => {
  expect(
    getFieldTime({ fields: { price: 1 }, updatedAt: toTimestamp(1) }, 'notes'),
  ).toBeUndefined();
});

it('gives the same result in any order', () => {
  checkProperty(
    fc.property(changeArbitrary, changeArbitrary, changeArbitrary, (first, second, third) => {
      expect(mergeFields(mergeFields(first, second), third)).toEqual(
        mergeFields(third, mergeFields(second, first)),
      );
    }),
  );
});

it('is not changed by a repeated change', () => {
  checkProperty(
    fc.property(changeArbitrary, changeArbitrary, (current, change) => {
      const merged = mergeFields(current, change);
      expect(mergeFields(merged, change)).toBe(merged);
    }),
  );
});
