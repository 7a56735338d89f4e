import { readRows } from '../import/readRows';
import { findMissingFields } from '../import/requiredFields';
import { assignField } from '../import/suggestSettings';
import { importHome, importRow, importText } from './csvTestUtils';

const getFieldKeys = ({ settings }) => settings.columns.map(column => column.fieldKey);

describe('column mapping', () => {
  it('follows the values where the headers mislead', () => {
    const cells = {
      zone: '2室1厅1卫',
      area: '海淀',
      meters: '50㎡',
      xiaoqu: '西木',
      house_price: '5000',
      directon: '南  ',
    };
    expect(importRow(cells, 'rent').values).toEqual([
      {
        mode: 'rent',
        name: '西木',
        cityCode: '110000',
        district: '海淀区',
        price: 5_000,
        areaSqm: 50,
        layoutRooms: 2,
        layoutHalls: 1,
        layoutBathrooms: 1,
        orientation: 'S',
      },
    ]);
  });

  it('takes the gross area, not the interior area', () => {
    expect(
      importRow({ 小区: '文澜府', 总价: '452', 套内面积: '80㎡', 建筑面积: '98' }).values[0]
        .areaSqm,
    ).toBe(98);
  });

  it.each([
    ['单价', '46000'],
    ['价格(元/㎡)', '46000'],
    ['price', '46000'],
    ['price', '4.6万/平'],
    ['首付', '130万'],
    ['Total price (USD)', '620000'],
  ])('does not take %s = %s for the total price', (header, cell) => {
    const result = importRow({ 小区: '文澜府', 面积: '98', [header]: cell });
    expect(findMissingFields('buy', getFieldKeys(result))).toEqual(['price']);
  });

  it('leaves two unnamed prices for the user to choose from', () => {
    const result = importRow({ 小区: '文澜府', 面积: '98', a: '452万', b: '470万' });
    expect(getFieldKeys(result)).not.toContain('price');
  });

  it('does not take a layout under an address header for a name', () => {
    expect(importRow({ address: '2室1厅', 总价: '452', 面积: '98' }).rows).toEqual([]);
  });

  it.each(['万科-金域华府', '和平', '一居苑'])('keeps the community %s whole', name => {
    expect(importHome({ 小区: name }).values).toEqual([{ ...importHome({}).values[0], name }]);
  });

  it("reads headers that are the stored fields' names", () => {
    const cells = {
      communityName: '文澜府',
      price: 4_520_000,
      areaSqm: 98,
      layoutRooms: 3,
      floor: 6,
      totalFloors: 18,
      metroDistanceM: 420,
      schoolRating: 4,
      listingNo: 'A1',
      taxFee: 45_200,
    };
    expect(getFieldKeys(importRow(cells))).toEqual(Object.keys(cells));
  });

  it('ignores unknown columns', () => {
    expect(importHome({ 产权年限: '70年', 挂牌时间: '2018-03-31', 关注人数: '16' })).toMatchObject({
      values: importHome({}).values,
      warnings: [],
    });
  });

  it('does not import coordinates from another source, even if they are mapped', () => {
    const { table, settings } = importHome({ '纬度(WGS-84)': '31.2', '经度(WGS-84)': '121.5' });
    const mappedSettings = assignField(table, assignField(table, settings, 3, 'lat'), 4, 'lng');
    expect(readRows(table, mappedSettings).rows[0].community).toEqual({ name: '文澜府' });
  });

  it('moves a field to the column that the user assigns it to', () => {
    const { table, settings } = importHome({ 心理价位: '430' });
    expect(assignField(table, settings, 3, 'price').columns).toMatchObject([
      {},
      { fieldKey: null },
      {},
      { fieldKey: 'price', unit: 'tenThousandYuan' },
    ]);
  });

  it('names a home by its title if the file has no community', () => {
    expect(importRow({ 标题: '近地铁，随时看房', 总价: '452', 面积: '98' }).values[0].name).toBe(
      '近地铁，随时看房',
    );
  });
});

describe('units', () => {
  it.each([
    ['总价', '452'],
    ['总价', '4520000'],
    ['总价', '452万'],
    ['总价', '¥4,520,000'],
    ['总价（万元）', '452'],
    ['总价(元)', '452万'],
    ['总价', '452(可谈)'],
    ['总价', '总价452-480(万/套)'],
  ])('reads %s = %s as the same price', (header, cell) => {
    expect(importRow({ 小区: '文澜府', 面积: '98', [header]: cell }).values[0].price).toBe(
      4_520_000,
    );
  });

  it('takes the unit in the header over the size of the number', () => {
    expect(importRow({ 小区: '车位', 面积: '12', '总价(元)': '9000' }).values[0].price).toBe(9_000);
  });

  it('reports a bare number that is evidently in the other unit', () => {
    const { skipped } = importText(
      '小区,总价,面积\n文澜府,4520000,98\n江畔里,2960000,76\n翠苑,300,60',
    );
    expect(skipped).toEqual([
      { line: 4, problem: { code: 'unclearUnit', field: 'price', cell: '300' } },
    ]);
  });

  it('reads the lower bound of a rent range', () => {
    expect(
      importRow({ 小区: '文澜府', 租金: '2758-2858/月', 面积: '20-25㎡' }, 'rent').values[0],
    ).toMatchObject({ price: 2_758, areaSqm: 20 });
  });
});

it('does not take a numbered floor level for the floor', () => {
  const { values } = importText('小区,总价,面积,楼层级别\n文澜府,452,98,3');
  expect(values[0].floor).toBeUndefined();
});

it('names a home by its location if that gives no community', () => {
  const { values } = importText('位置,总价,面积\n西湖区文一路8号,452,98');
  expect(values[0].name).toBe('西湖区文一路8号');
});
