import { parseDate, parseYear } from '../date';

describe('parseDate', () => {
  it.each([
    '2026-03-15',
    '2026/3/15',
    '2026.03.15',
    '2026年3月15日',
    '２０２６／３／１５',
    '20260315',
    '2026/3/15 14:30',
    '2026-03-15T08:00:00Z',
    '15/03/2026',
    '3/15/2026',
    '15 March 2026',
    'Mar 15, 2026',
    '15-Mar-26',
    '46096',
    '2026年3月15日 星期日',
  ])('reads %s', text => {
    expect(parseDate(text)).toBe('2026-03-15');
  });

  it('rejects a date whose day and month could be swapped', () => {
    expect(parseDate('01/02/2026')).toBeNull();
  });

  it.each(['2026-02-30', '2026-13-01', '2026年3月', '3月15日', '15 Foo 2026', ''])(
    'rejects %j',
    text => {
      expect(parseDate(text)).toBeNull();
    },
  );
});

describe('parseYear', () => {
  it.each([
    ['2003', 2003],
    ['2003.0', 2003],
    ['2003年建/板楼', 2003],
    ['2023款', 2023],
    ['24款', 2024],
    ['98年建', 1998],
    ['2019-09', 2019],
  ])('reads %s as %d', (text, expected) => {
    expect(parseYear(text)).toBe(expected);
  });

  it.each(['70年', '未知年建', '20030', '1990年代', '2000元'])('rejects %s', text => {
    expect(parseYear(text)).toBeNull();
  });
});
