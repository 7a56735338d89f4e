import { HOME, importHome, importRow, importText } from './csvTestUtils';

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
    [
      { 交通: '距10号线巴沟站500米' },
      { metroLine: '10号线', metroStation: '巴沟', metroDistanceM: 500 },
    ],
    [
      { other: '中区租房/高楼层(共19层)/2006年建塔楼' },
      { floorLevel: 'high', totalFloors: 19, buildYear: 2006 },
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
    ['标题', '整租·文澜府'],
    ['标题', '合租·文澜府4居室-南卧'],
    ['flood', '文澜府 -申花'],
    ['where', '文澜府  3室1厅  98平米  东'],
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
