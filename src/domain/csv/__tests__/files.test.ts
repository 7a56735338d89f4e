import { LIMITS } from '../../../../common/limits';
import { decodeCsv } from '../table/decodeCsv';
import { MAX_COLUMN_COUNT, readTable } from '../table/readTable';
import { getErrorCode, importText } from './csvTestUtils';

const LINES = ['小区,总价,面积', '文澜府,452,98', '江畔里,296,76'];
const CLEAN_TEXT = LINES.join('\n');
const EXPECTED_VALUES = [
  { mode: 'buy', name: '文澜府', price: 4_520_000, areaSqm: 98 },
  { mode: 'buy', name: '江畔里', price: 2_960_000, areaSqm: 76 },
];
const GBK_BYTES = Buffer.from(
  'd0a1c7f82cd7dcbcdb2cc3e6bbfd0acec4c0bdb8ae2c3435322c39380abdadc5cfc0ef2c3239362c3736',
  'hex',
);

describe('encodings', () => {
  it.each([
    ['UTF-8', Buffer.from(CLEAN_TEXT), 'utf-8'],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${CLEAN_TEXT}`), 'utf-8'],
    ['GBK', GBK_BYTES, 'gbk'],
    ['UTF-16 with a BOM', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le'), 'utf-16le'],
  ])('decodes %s to the same text', (_name, bytes, encoding) => {
    expect(decodeCsv(new Uint8Array(bytes), encoding)).toBe(CLEAN_TEXT);
  });

  it('refuses GBK read as UTF-8', () => {
    expect(getErrorCode(() => decodeCsv(new Uint8Array(GBK_BYTES), 'utf-8'))).toBe('wrongEncoding');
  });
});

describe('files as people save them', () => {
  it.each([
    ['CR LF', LINES.join('\r\n')],
    ['CR', LINES.join('\r')],
    ['CR CR LF', LINES.join('\r\r\n')],
    ['mixed line ends', `${LINES[0]}\r\n${LINES[1]}\n${LINES[2]}\r\n`],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['full-width commas', CLEAN_TEXT.replaceAll(',', '，')],
    ['a sep= line', `sep=^\r\n${CLEAN_TEXT.replaceAll(',', '^')}`],
    ['title rows', `看房记录,,\n导出时间,2027-01-10,\n\n${CLEAN_TEXT}`],
    ['blank rows', `\n${LINES.join('\n,,\n  \n')}\n\n`],
    ['a repeated header', [LINES[0], LINES[1], `\uFEFF${LINES[0]}`, LINES[2]].join('\n')],
    ['trailing delimiters', `${LINES[0]}\n${LINES[1]},\n${LINES[2]},`],
    ['spaces around cells', CLEAN_TEXT.replaceAll(',', ' , ')],
    ['quotes after spaces', CLEAN_TEXT.replace(/([^,\n]+)/g, '"$1"').replaceAll(',', ', ')],
    ['an index column without a header', `${LINES[0]}\n1,${LINES[1]}\n2,${LINES[2]}`],
    [
      'English headers in any case',
      CLEAN_TEXT.replace(LINES[0], ' COMMUNITY_NAME ,Total Price,areaSqm'),
    ],
  ])('reads a file with %s like the clean one', (_name, text) => {
    expect(importText(text)).toMatchObject({ values: EXPECTED_VALUES, skipped: [] });
  });

  it('reads the decimal commas of a file with semicolons', () => {
    expect(importText('小区;总价;面积\n文澜府;4.520.000;98,5').values).toMatchObject([
      { price: 4_520_000, areaSqm: 98.5 },
    ]);
  });

  it('keeps the decimal points of a file with semicolons', () => {
    expect(importText('小区;总价;面积;地铁线路\n文澜府;452.125;98.5;2,10').values).toMatchObject([
      { price: 4_521_250, metroLine: '2,10' },
    ]);
  });

  it.each(['合计', '总计：', 'Total'])('does not take the row %s for a listing', label => {
    expect(importText(`${CLEAN_TEXT}\n${label},748,174`)).toMatchObject({
      values: EXPECTED_VALUES,
      skipped: [{ line: 4, problem: { code: 'totalRow' } }],
    });
  });

  it('keeps a line break inside a quoted cell', () => {
    expect(
      importText('小区,总价,面积,备注\r\n文澜府,452,98,"采光好\n可议价"').values[0].notes,
    ).toBe('采光好\n可议价');
  });

  it.each(['\n', '\r\n', '\r'])(
    'counts title rows, blank rows and breaks in cells as lines ending in %j',
    lineEnd => {
      const lines = [
        '看房记录',
        '',
        '小区,总价,面积,备注',
        '文澜府,452,98,"采光好',
        '可议价"',
        '',
        '江畔里,电议,76,',
      ];
      expect(importText(lines.join(lineEnd)).skipped).toMatchObject([{ line: 7 }]);
    },
  );
});

describe('malformed rows', () => {
  it('loses only the line of an unclosed quote', () => {
    const { rows, skipped } = importText(`${LINES[0]}\n"翠苑,300,60\n${LINES[1]}\n"江畔里",296,76`);
    expect(skipped).toEqual([{ line: 2, problem: { code: 'brokenQuote' } }]);
    expect(rows.map(row => row.line)).toEqual([3, 4]);
  });

  it('skips a row that an unquoted comma has shifted', () => {
    expect(importText(`${CLEAN_TEXT}\n翠苑,1,200,160`).skipped).toEqual([
      { line: 4, problem: { code: 'cellCount', cellCount: 4, headerCount: 3 } },
    ]);
  });

  it.each([
    ['a stray comma', '翠苑,1,200,60,'],
    ['a missing cell', '翠苑,60,2010'],
  ])('skips a row with %s even though its shifted values are valid', (_name, line) => {
    const text = `小区,总价,面积,备注\n文澜府,452,98,\n江畔里,296,76,\n${line}`;
    expect(importText(text).skipped).toMatchObject([{ line: 4, problem: { code: 'cellCount' } }]);
  });

  it('reads short rows in a file that never writes trailing blank cells', () => {
    expect(
      importText('小区,总价,面积,备注\n文澜府,452,98,采光好\n江畔里,296,76').rows,
    ).toHaveLength(2);
  });

  it('skips a row that a missing cell has shifted', () => {
    const text = '小区,总价,面积,朝向,备注\n文澜府,452,98,南,安静\n江畔里,296,76,可议价';
    expect(importText(text).skipped).toMatchObject([{ line: 3, problem: { code: 'cellCount' } }]);
  });
});

describe('files that are refused', () => {
  it.each([
    ['an empty file', '', 'emptyFile'],
    ['only a BOM and line ends', '\uFEFF\r\n\r\n', 'emptyFile'],
    ['a header alone', `${LINES[0]}\n,,\n`, 'noRows'],
    ['rows without a header', LINES.slice(1).join('\n'), 'noHeader'],
    ['prose', 'Dear Sir or Madam', 'noHeader'],
    ['an .xlsx', 'PK\x03\x04\x14\x00', 'workbook'],
    [
      'hundreds of unclosed quotes',
      `${LINES[0]}${'\n"翠苑"三区,300,60'.repeat(300)}`,
      'brokenQuotes',
    ],
  ])('names the cause for %s', (_name, text, expectedCode) => {
    expect(getErrorCode(() => importText(text))).toBe(expectedCode);
  });
});

describe('limits', () => {
  const createRows = rowCount => `${LINES[0]}${`\n${LINES[1]}`.repeat(rowCount)}`;
  const createColumns = columnCount => `${LINES[0]}${',x'.repeat(columnCount - 3)}\n${LINES[1]}`;
  const createBytes = byteCount => new Uint8Array(byteCount).fill(0x20);
  const createNotes = length => `${LINES[0]},备注\n${LINES[1]},${'好'.repeat(length)}`;

  it('reads the maximum row count', () => {
    expect(importText(createRows(LIMITS.csvRowCount)).rows).toHaveLength(LIMITS.csvRowCount);
  });

  it('refuses one row more', () => {
    expect(getErrorCode(() => readTable(createRows(LIMITS.csvRowCount + 1)))).toBe('tooManyRows');
  });

  it('does not count blank rows', () => {
    expect(readTable(CLEAN_TEXT + '\n,,'.repeat(3 * LIMITS.csvRowCount)).rows).toHaveLength(2);
  });

  it('decodes the maximum file size', () => {
    expect(decodeCsv(createBytes(LIMITS.csvFileBytes), 'utf-8').length).toBe(LIMITS.csvFileBytes);
  });

  it('refuses one byte more', () => {
    expect(getErrorCode(() => decodeCsv(createBytes(LIMITS.csvFileBytes + 1), 'utf-8'))).toBe(
      'fileTooLarge',
    );
  });

  it('reads the maximum column count', () => {
    expect(importText(createColumns(MAX_COLUMN_COUNT)).rows).toHaveLength(1);
  });

  it('refuses one column more', () => {
    expect(getErrorCode(() => readTable(createColumns(MAX_COLUMN_COUNT + 1)))).toBe(
      'tooManyColumns',
    );
  });

  it('reads notes of the maximum length', () => {
    expect(importText(createNotes(LIMITS.notesLength)).values[0].notes).toHaveLength(
      LIMITS.notesLength,
    );
  });

  it('reports longer notes instead of cutting them', () => {
    expect(importText(createNotes(LIMITS.notesLength + 1)).skipped).toMatchObject([
      { problem: { code: 'tooLong', field: 'notes' } },
    ]);
  });
});
