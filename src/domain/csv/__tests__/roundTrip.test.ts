import fc from 'fast-check';
import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import Papa from 'papaparse';

import { getCities } from '../../../../common/catalogs/cities';
import { FIELD_RULES } from '../../../../common/records/fieldRules';
import { validateFields, validateValue } from '../../../../common/records/validateFields';
import { createCsvTemplate } from '../formatCsv';
import { getExportedMode } from '../import/ownExport';
import { exportListings, importText } from './csvTestUtils';

const AWKWARD_TEXTS = [
  '=1+1',
  '+86 138',
  '-',
  '@home',
  "'",
  "'007",
  '007',
  '2100186981689458688',
  '1.07102E+11',
  '50361130.0',
  '暂无数据',
  'null',
  '无',
  ' 前后空格 ',
  '\t',
  'a,b',
  '"quoted"',
  '="x"',
  "['x']",
  '行一\r\n行二\r',
  'a; b: c',
  '\uFEFF',
  '东风日产-轩逸',
  '浦东',
  '合计',
  '2',
];

const textArbitrary = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.string({ unit: 'binary', minLength: 1 }),
  fc
    .array(fc.constantFrom(...AWKWARD_TEXTS), { minLength: 2, maxLength: 3 })
    .map(parts => parts.join('')),
);
const timestampArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

/** Built from the stored fields' rules, so that a field added later is covered without a change here. */
function generateValue(rule) {
  switch (rule.kind) {
    case 'text':
      return rule.pattern
        ? fc.oneof(
            fc.webUrl({ withQueryParameters: true }),
            fc.constantFrom('000000', ...getCities().map(city => city.code)),
          )
        : textArbitrary;
    case 'number':
      return rule.isInteger
        ? fc.integer(rule)
        : fc.double({ min: rule.min, max: rule.max, noNaN: true }).map(value => value + 0);
    case 'year':
      return fc.integer({ min: rule.min, max: 2025 });
    case 'enum':
      return fc.constantFrom(...rule.values);
    case 'boolean':
      return fc.boolean();
    case 'date':
      return timestampArbitrary.map(timestamp => timestamp.slice(0, 10));
    case 'timestamp':
      return timestampArbitrary;
    case 'list':
      return fc.array(generateValue(rule.item), { minLength: 1, maxLength: 3 });
    case 'object':
      return generateFields(rule.fields);
  }
}

function generateFields(rules) {
  const requiredKeys = Object.keys(rules).filter(key => rules[key].isRequired);
  const generateValidValue = rule =>
    generateValue(rule).filter(value => validateValue(rule, value) === null);
  return fc.record(mapValues(rules, generateValidValue), { requiredKeys, noNullPrototype: true });
}

function generateRecord(type, omittedKeys = []) {
  return generateFields(omit(FIELD_RULES[type], ['deletedAt', 'purgedAt', ...omittedKeys])).filter(
    fields => validateFields(type, fields).length === 0,
  );
}

function generateListing(mode) {
  if (mode === 'car') return generateRecord('car').map(fields => ({ type: 'car', fields }));
  return fc
    .tuple(
      generateRecord('home', ['mode', 'communityId']),
      generateRecord('community', ['createdAt']),
    )
    .map(([fields, community]) => ({ type: 'home', fields: { ...fields, mode }, community }));
}

function exportCar(fields) {
  return exportListings(
    [{ type: 'car', fields: { brand: '大众', series: '帕萨特', guidePrice: 200_000, ...fields } }],
    'car',
  );
}

function readCell(csvText, header) {
  return Papa.parse(csvText, { header: true }).data[0][header];
}

describe.each(['zh', 'en'])('an export in %s', language => {
  it.each(['buy', 'rent', 'car'])('comes back with every field of any %s listings', mode => {
    fc.assert(
      fc.property(fc.array(generateListing(mode), { minLength: 1, maxLength: 4 }), listings => {
        const { rows, skipped, warnings } = importText(
          exportListings(listings, mode, language),
          mode,
          '110000',
        );
        expect([...skipped, ...warnings]).toEqual([]);
        expect(rows.map(row => omitBy(omit(row, 'line'), isNil))).toEqual(listings);
      }),
      { seed: 20_270_110, numRuns: 60 },
    );
  });

  it('comes back with every city', () => {
    const cityCodes = getCities().map(city => city.code);
    const homes = cityCodes.map(cityCode => ({
      type: 'home',
      fields: { price: 1, areaSqm: 1 },
      community: { name: '文澜府', cityCode },
    }));
    expect(
      importText(exportListings(homes, 'buy', language)).values.map(home => home.cityCode),
    ).toEqual(cityCodes);
  });

  it('says which mode it came from', () => {
    const home = {
      type: 'home',
      fields: { price: 4_200, areaSqm: 58 },
      community: { name: '文澜府' },
    };
    expect(getExportedMode(importText(exportListings([home], 'rent', language)).table)).toBe(
      'rent',
    );
  });

  it.each(['buy', 'rent', 'car'])('has a %s template whose columns are all recognised', mode => {
    const template = createCsvTemplate(mode, language);
    const { settings } = importText(
      `${template}${mode === 'car' ? '丰田,凯美瑞,,179800' : '文澜府,4520000,98'}`,
      mode,
    );
    expect(settings.columns.filter(column => column.fieldKey === null)).toEqual([]);
  });
});

describe('an export in a spreadsheet', () => {
  it('starts with a BOM, so that Excel reads Chinese', () => {
    expect([...Buffer.from(exportCar({})).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it.each([
    '=HYPERLINK("x")',
    '+86',
    '-1+2',
    '@SUM(A1)',
    '\t=1',
    '001',
    '2100186981689458688',
    '3-1',
  ])('marks %j as text', notes => {
    expect(readCell(exportCar({ notes }), '备注')).toBe(`'${notes}`);
  });

  it('marks an extra cost whose label is a formula', () => {
    expect(
      readCell(
        exportCar({ extraCosts: [{ label: '=A1', amount: -5, period: 'once' }] }),
        '其他费用',
      ),
    ).toBe("'=A1: -5");
  });

  it.each(['911', '13800000000', '采光好'])('leaves %j unmarked', notes => {
    expect(readCell(exportCar({ notes }), '备注')).toBe(notes);
  });
});
