import { readRows } from '../import/readRows';
import { findMissingFields } from '../import/requiredFields';
import { assignField } from '../import/suggestSettings';
import { importRow, importText } from './csvTestUtils';

const HOME = { 小区: '文澜府', 总价: '452', 面积: '98' };
const importHome = cells => importRow({ ...HOME, ...cells });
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
  ])('does not take %s = %s for the total price', (header, cell) => {
    const result = importRow({ 小区: '文澜府', 面积: '98', [header]: cell });
    expect(findMissingFields('buy', getFieldKeys(result))).toEqual(['price']);
  });

  it('leaves two unnamed prices for the user to choose from', () => {
    const result = importRow({ 小区: '文澜府', 面积: '98', a: '452万', b: '470万' });
    expect(getFieldKeys(result)).not.toContain('price');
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

describe('cells with several values', () => {
  it.each([
    [{ 房屋户型: '3室2厅1厨2卫' }, { layoutRooms: 3, layoutHalls: 2, layoutBathrooms: 2 }],
    [
      { floorInfo: '低楼层(共24层)2003年建板塔结合' },
      { floorLevel: 'low', totalFloors: 24, buildYear: 2003 },
    ],
    [{ 楼层: '6/18层' }, { floor: 6, totalFloors: 18 }],
    [
      { 楼层: '（6层）', 位置: '高楼层' },
      { totalFloors: 6, floorLevel: 'high' },
    ],
    [
      { 标签: '近地铁,满五唯一,精装' },
      { ownershipYears: 'over5', isSellersOnlyHome: true, decoration: 'renovated' },
    ],
    [{ 区域: '江干-闸弄口' }, { district: '江干', street: '闸弄口' }],
    [{ Region: '怀柔雁栖京加线' }, { district: '怀柔区', street: '雁栖京加线' }],
  ])('splits %j', (cells, expected) => {
    expect(importHome(cells).values[0]).toMatchObject(expected);
  });

  it.each([
    ['地址', '文澜府  拱墅-申花-丰潭路8号'],
    ['name', '拱墅-申花-文澜府'],
    ['name', '拱墅 - 文澜府'],
    ['positionInfo', '文澜府 - 申花'],
    ['title', '整租·文澜府 2室1厅 南/北'],
    ['title', '文澜府 3室2厅 452万'],
  ])('finds the community in %s = %s', (header, cell) => {
    expect(importRow({ [header]: cell, 总价: '452', 面积: '98' }).values[0].name).toBe('文澜府');
  });

  it('reads a summary line', () => {
    const cells = {
      houseInfo: '南苑一居 | 3室2厅 | 89.73平米 | 南 北 | 毛坯 | 低楼层(共17层) | 2012年建',
      totalPrice: '229万',
    };
    expect(importRow(cells).values).toEqual([
      {
        mode: 'buy',
        name: '南苑一居',
        price: 2_290_000,
        areaSqm: 89.73,
        layoutRooms: 3,
        layoutHalls: 2,
        orientation: 'SN',
        decoration: 'bare',
        floorLevel: 'low',
        totalFloors: 17,
        buildYear: 2012,
      },
    ]);
  });

  it("prefers a field's own column to the title", () => {
    expect(importHome({ 标题: '整租·别处 2室1厅 北', 朝向: '南' }).values[0]).toMatchObject({
      name: '文澜府',
      orientation: 'S',
    });
  });

  it('reads a lone height among floor descriptions as the total', () => {
    const { values } = importText(
      '小区,总价,面积,楼层\n文澜府,452,98,低楼层(共24层)\n江畔里,296,76,中楼层(共6层)\n湖畔,900,200,3层',
    );
    expect([values[2].floor, values[2].totalFloors]).toEqual([undefined, 3]);
  });
});

describe('values that cannot be used', () => {
  it.each([
    [{ 面积: '4室2厅' }, { code: 'unreadable', field: 'areaSqm', cell: '4室2厅' }],
    [{ 面积: 'null' }, { code: 'required', field: 'areaSqm' }],
    [{ 总价: '0' }, { code: 'notPositive', field: 'price' }],
    [{ 小区: '' }, { code: 'required', field: 'communityName' }],
    [{ 建筑年代: '1936' }, { code: 'outOfRange', field: 'buildYear' }],
    [
      { 楼层: '12', 总楼层: '10' },
      { code: 'floorAboveTotal', field: 'floor' },
    ],
    [{ 学区评分: '9' }, { code: 'outOfRange', field: 'schoolRating' }],
  ])('skips a row with %j', (cells, problem) => {
    const headers = Object.keys({ ...HOME, ...cells });
    const validLine = ['文澜府', '452', '98', '5', '5'].slice(0, headers.length).join(',');
    const text = [
      headers.join(','),
      Object.values({ ...HOME, ...cells }).join(','),
      validLine,
    ].join('\n');
    expect(importText(text).skipped[0]).toMatchObject({ line: 2, problem });
  });

  it('leaves an unreadable optional value blank and reports it', () => {
    expect(importHome({ 看房日期: '01/02/2027' })).toMatchObject({
      values: importHome({}).values,
      warnings: [
        { line: 2, problem: { code: 'ambiguousDate', field: 'viewingDate', cell: '01/02/2027' } },
      ],
    });
  });

  it('takes a placeholder for a blank, without a report', () => {
    const { values, warnings } = importHome({ 朝向: '暂无数据', 建筑年代: '未知', 装修: '其他' });
    expect([values, warnings]).toEqual([importHome({}).values, []]);
  });
});

describe('text that looks like a number', () => {
  it.each([
    ['2100186981689458688', '2100186981689458688'],
    ['="007"', '007'],
    ["'007", '007'],
    ['50361130.0', '50361130'],
  ])('reads the listing number %s as %s', (cell, expected) => {
    expect(importText(`小区,总价,面积,房源编号\n文澜府,452,98,${cell}`).values[0].listingNo).toBe(
      expected,
    );
  });

  it('does not invent the digits of a listing number in scientific notation', () => {
    const { values, warnings } = importHome({ 房源编号: '1.07102E+11' });
    expect(values[0].listingNo).toBeUndefined();
    expect(warnings).toMatchObject([{ problem: { code: 'roundedNumber', field: 'listingNo' } }]);
  });

  it('keeps the zeros of notes that are all digits', () => {
    expect(importHome({ 备注: '00120' }).values[0].notes).toBe('00120');
  });
});

describe('city', () => {
  const BEIJING = '110000';
  const getCityCodes = (text, userCityCode) =>
    importText(text, 'buy', userCityCode).values.map(home => home.cityCode);

  it("uses the user's city for rows that name none", () => {
    expect(
      getCityCodes('城市,小区,总价,面积\n杭州市,文澜府,452,98\n,江畔里,296,76', BEIJING),
    ).toEqual(['330100', BEIJING]);
  });

  it("suggests the city of the file's districts over the user's", () => {
    expect(
      getCityCodes('区域,小区,总价,面积\n浦东,文澜府,452,98\n普陀,江畔里,296,76', BEIJING),
    ).toEqual(['310000', '310000']);
  });

  it('suggests no city for a district that several other cities have', () => {
    expect(getCityCodes('区域,小区,总价,面积\n鼓楼区,文澜府,452,98', BEIJING)).toEqual([undefined]);
  });
});
