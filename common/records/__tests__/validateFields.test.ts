import fc from 'fast-check';

import { FIELD_RULES } from '../fieldRules';
import { RECORD_TYPES } from '../types';
import { describeFieldIssue, validateFields, validateNewRecord } from '../validateFields';

const currentYear = new Date().getFullYear();
const getCodes = (type, fields) => validateFields(type, fields).map(issue => issue.code);

test.each([
  ['home', { price: 0 }, 'notPositive'],
  ['home', { areaSqm: -1 }, 'notPositive'],
  ['home', { price: null }, 'required'],
  ['home', { price: '300' }, 'invalidValue'],
  ['home', { price: NaN }, 'invalidValue'],
  ['home', { floor: 11, totalFloors: 10 }, 'floorAboveTotal'],
  ['home', { floor: 1.5 }, 'notInteger'],
  ['home', { userRating: 0 }, 'outOfRange'],
  ['home', { userRating: 6 }, 'outOfRange'],
  ['home', { viewingDate: '2027-02-30' }, 'invalidValue'],
  ['home', { deletedAt: '2027-13-01T00:00:00.000Z' }, 'invalidValue'],
  ['home', { deletedAt: '2027-01-01T24:00:00.000Z' }, 'invalidValue'],
  ['home', { sourceUrl: 'weixin://open' }, 'invalidValue'],
  ['home', { notes: 'x'.repeat(10_001) }, 'tooLong'],
  ['home', { notes: 'a\u0000b' }, 'invalidValue'],
  ['home', { notes: '\uD83D' }, 'invalidValue'],
  ['home', { extraCosts: [{ label: 'Fee', amount: 1 }] }, 'invalidValue'],
  ['home', { score: 90 }, 'unknownField'],
  ['home', { constructor: 1 }, 'unknownField'],
  ['community', { name: '  ' }, 'required'],
  ['community', { buildYear: 1949 }, 'outOfRange'],
  ['community', { buildYear: currentYear + 1 }, 'outOfRange'],
  ['community', { lat: 30 }, 'required'],
  ['car', { guidePrice: 100, discount: 100 }, 'discountNotBelowGuidePrice'],
])('refuses case %# of a %s', (type, fields, expectedCode) => {
  expect(getCodes(type, fields)).toEqual([expectedCode]);
});

test.each([
  ['home', { floor: 10, totalFloors: 10 }],
  ['home', { userRating: 1 }],
  ['home', { userRating: 5 }],
  ['home', { notes: 'x'.repeat(10_000) }],
  ['home', { notes: '采光好 🌞' }],
  ['home', { taxFee: 0 }],
  ['home', { taxFee: null }],
  ['community', { buildYear: 1950 }],
  ['community', { buildYear: currentYear }],
])('accepts boundary case %# of a %s', (type, fields) => {
  expect(getCodes(type, fields)).toEqual([]);
});

test('names every required field that a new record lacks', () => {
  const issues = validateNewRecord('car', { brand: '大众' });
  expect(issues.map(issue => issue.field)).toEqual(['createdAt', 'series', 'guidePrice']);
});

test('describes an issue with its field and bounds', () => {
  const [issue] = validateFields('car', { trimLevel: 9 });
  expect(describeFieldIssue(issue)).toBe('trimLevel must be between 1 and 5');
});

test('reports issues, and never throws, for any JSON value in any field', () => {
  const typeAndField = fc.constantFrom(
    ...RECORD_TYPES.flatMap(type => Object.keys(FIELD_RULES[type]).map(field => [type, field])),
  );
  fc.assert(
    fc.property(typeAndField, fc.jsonValue(), ([type, field], value) => {
      expect(validateFields(type, { [field]: value }).length).toBeLessThanOrEqual(2);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
