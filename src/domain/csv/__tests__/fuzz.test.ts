import fc from 'fast-check';
import Papa from 'papaparse';

import { validateNewRecord } from '../../../../common/records/validateFields';
import { CsvFileError } from '../CsvFileError';
import { MODE_FIELDS } from '../fields/modeFields';
import { importText } from './csvTestUtils';

const OPTIONS = { seed: 20_270_110, numRuns: 200 };
const CREATED_AT = '2027-01-10T00:00:00.000Z';
const FRAGMENTS = [
  '0',
  '3',
  '98',
  '452',
  '2003',
  '1e308',
  '.',
  ',',
  '-',
  '/',
  '|',
  ' ',
  '"',
  "'",
  '(',
  ')',
  '\n',
  '\r',
  '\0',
  '万',
  '元',
  '㎡',
  '室',
  '层',
  '低楼层',
  '年建',
  '款',
  '公里',
  '南',
  '朝阳',
  '文澜府',
  '丰田',
  '整租·',
  '押一付',
  '__proto__',
  'constructor',
];

const modeArbitrary = fc.constantFrom('buy', 'rent', 'car');
const cellArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 4 })
  .map(parts => parts.join(''));

function generateTable(mode) {
  const [requiredHeaders, requiredCells] =
    mode === 'car'
      ? [
          ['品牌', '车系', '指导价'],
          ['丰田', '凯美瑞', '18万'],
        ]
      : [
          ['小区', '价格', '面积'],
          ['文澜府', '45万', '98'],
        ];
  return fc
    .array(fc.constantFrom(...MODE_FIELDS[mode].map(field => field.label.zh)), {
      minLength: 1,
      maxLength: 5,
    })
    .chain(headers =>
      fc
        .array(fc.tuple(...headers.map(() => cellArbitrary)), { minLength: 1, maxLength: 4 })
        .map(rows => ({
          mode,
          lines: [
            [...requiredHeaders, ...headers],
            ...rows.map(cells => [...requiredCells, ...cells]),
          ],
        })),
    );
}

function findIssues({ type, fields, community }) {
  if (type === 'car') return validateNewRecord('car', { createdAt: CREATED_AT, ...fields });
  return [
    ...validateNewRecord('home', { createdAt: CREATED_AT, communityId: 'id', ...fields }),
    ...validateNewRecord('community', { createdAt: CREATED_AT, ...community }),
  ];
}

describe('the importer on arbitrary input', () => {
  it('either imports or reports every row', () => {
    fc.assert(
      fc.property(modeArbitrary.chain(generateTable), ({ mode, lines }) => {
        const { rows, skipped } = importText(Papa.unparse(lines), mode);
        expect(rows.length + skipped.length).toBe(lines.length - 1);
      }),
      OPTIONS,
    );
  });

  it('imports only listings that the store accepts', () => {
    fc.assert(
      fc.property(modeArbitrary.chain(generateTable), ({ mode, lines }) => {
        expect(importText(Papa.unparse(lines), mode).rows.flatMap(findIssues)).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('fails only with a CsvFileError', () => {
    const textArbitrary = fc.array(
      fc.oneof(cellArbitrary, fc.constantFrom(',', '\n', '小区,总价,面积\n')),
      { maxLength: 40 },
    );
    const getError = action => {
      try {
        action();
        return null;
      } catch (error) {
        return error instanceof CsvFileError ? null : error;
      }
    };
    fc.assert(
      fc.property(textArbitrary, modeArbitrary, (parts, mode) => {
        expect(getError(() => importText(parts.join(''), mode))).toBeNull();
      }),
      OPTIONS,
    );
  });
});
