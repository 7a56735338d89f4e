import { HOME, importHome, importRow, importText } from './csvTestUtils';

const importCar = cells => importRow(cells, 'car');

/** Imports one home for each of `cells`, which fill the column `header`. */
function importHomeColumn(header, cells) {
  const lines = cells.map(cell => `文澜府,452,98,${cell}`);
  return importText([`小区,总价,面积,${header}`, ...lines].join('\n'));
}

describe('scraped homes', () => {
  it.each(['3850元/月\n (季付价)', '3850 元/月 押一付三'])('reads the rent %j', cell => {
    expect(importRow({ 小区: '文澜府', 租金: cell, 面积: '58' }, 'rent').values[0].price).toBe(
      3850,
    );
  });

  it('reports a rent whose only period is in a remark', () => {
    const { skipped } = importRow({ 小区: '文澜府', 租金: '36000(年付)', 面积: '58' }, 'rent');
    expect(skipped[0].problem).toMatchObject({ code: 'unreadable', field: 'price' });
  });

  it.each([
    ['文澜府租房', '文澜府'],
    ['文澜府 (距2号线文新站300米) 地图', '文澜府'],
    ['小区：文澜府', '文澜府'],
    ['田园公租房', '田园公租房'],
  ])('reads the community %s as %s', (cell, expected) => {
    expect(importHome({ 小区: cell }).values[0].name).toBe(expected);
  });

  it('reads the community from a title that ends in a layout and a price', () => {
    const cells = { title: '朗廷2室1厅5200元', price: '5200', area: '58' };
    expect(importRow(cells, 'rent').values[0].name).toBe('朗廷');
  });

  it('reads a community with a dash from a community and a neighbourhood', () => {
    const cells = { 地址: '文三路91-93号  -  文教', 总价: '452', 面积: '98' };
    expect(importRow(cells).values[0]).toMatchObject({ name: '文三路91-93号', street: '文教' });
  });

  it('takes the layout from the title if its column has only placeholders', () => {
    expect(importHome({ 标题: '文澜府 3室2厅 452万', 户型: '/' }).values[0].layoutRooms).toBe(3);
  });

  it('does not take a slogan in a title for the community', () => {
    const text = 'title,price,area\n整租·朗廷2室1厅,5200,58\n整租·精装，南北2室1厅,5200,58';
    expect(importText(text, 'rent').skipped.map(row => row.line)).toEqual([3]);
  });

  it('does not take a column of categories for the community', () => {
    const { settings } = importText(`property,总价,面积\n${'商品房,452,98\n'.repeat(10)}`);
    expect(settings.columns[0].fieldKey).toBeNull();
  });

  it.each([
    [
      { 户型: '三居', 户型详情: '3室2厅1卫' },
      { layoutRooms: 3, layoutHalls: 2 },
    ],
    [{ direction1: '南', direction2: '北' }, { orientation: 'SN' }],
    [{ direction1: '南', direction2: '东' }, { orientation: 'other' }],
    [{ 朝向: '房屋朝向南 北' }, { orientation: 'SN' }],
    [{ 小区建成: '1996' }, { buildYear: 1996 }],
    [{ year: '建筑年代：2008' }, { buildYear: 2008 }],
    [{ location_district: 'GuLou' }, { district: 'GuLou' }],
    [{ 区域: '北京市朝阳区' }, { cityCode: '110000', district: '朝阳区' }],
    [{ 区域: '拱墅 申花', 用水: '商水' }, { district: '拱墅区' }],
    [{ 地铁: '地铁：距2号线文新站300米' }, { metroStation: '文新', metroDistanceM: 300 }],
  ])('reads %j', (cells, expected) => {
    expect(importRow({ ...HOME, ...cells }).values[0]).toMatchObject(expected);
  });

  it('reads many floor numbers, none of them low, as the heights of buildings', () => {
    const cells = Array.from({ length: 40 }, (_, index) => [6, 11, 18, 33][index % 4]);
    expect(importHomeColumn('Floor', cells).settings.columns[3].fieldKey).toBe('totalFloors');
  });

  it('reads many floor numbers, some of them low, as floors', () => {
    const cells = Array.from({ length: 40 }, (_, index) => (index % 18) + 1);
    expect(importHomeColumn('Floor', cells).settings.columns[3].fieldKey).toBe('floor');
  });
});

describe('scraped cars', () => {
  it('reads a list of two prices as a range', () => {
    expect(importCar({ 车系: '凯美瑞', price: '[25.98, 17.18]' }).values[0].guidePrice).toBe(
      171_800,
    );
  });

  it.each([
    [{ sec_price: '12', new_price: '20万' }],
    [{ old_price: '20万', price: '12万' }],
    [{ price_a: '200000', price_b: '12' }],
  ])('takes the higher of the prices %j of a used car as its guide price', prices => {
    const { values } = importCar({ 车系: '凯美瑞', 里程: '5万公里', ...prices });
    expect(values[0]).toMatchObject({ guidePrice: 200_000, discount: 80_000 });
  });

  it('does not take a down payment for the price of a used car', () => {
    const { values } = importCar({
      车系: '凯美瑞',
      里程: '5万公里',
      price: '12',
      first_pay: '3万',
    });
    expect(values[0].guidePrice).toBe(120_000);
    expect(values[0].discount ?? null).toBeNull();
  });

  it("takes a plain price beside a dealer's price as the guide price", () => {
    const { values } = importCar({ 车系: '凯美瑞', price: '20万', dealer_price: '18万' });
    expect(values[0]).toMatchObject({ guidePrice: 200_000, discount: 20_000 });
  });

  it.each([
    '2021款 凯美瑞 2.5G 豪华版',
    '丰田 2021款 凯美瑞 2.5G 豪华版',
    '凯美瑞 2021 2.5G 豪华版',
    '【杭州】凯美瑞 2021款 2.5G 豪华版',
  ])('splits the name %s', name => {
    expect(importCar({ 名称: name, 售价: '12万' }).values[0]).toMatchObject({
      brand: '丰田',
      series: '凯美瑞',
      modelYear: 2021,
      trim: '2.5G 豪华版',
    });
  });

  it('finds the brand of a variant of a series', () => {
    const { values } = importCar({ 车系: '卡罗拉双擎E+', 售价: '12万' });
    expect(values[0]).toMatchObject({ brand: '丰田', series: '卡罗拉双擎E+' });
  });

  it('fills a blank series from another column of series, whatever its header', () => {
    const text = '车辆品牌,品牌,车型,售价\n奥迪Q7,奥迪,Q7,50万\n别克GL8,别克,,20万';
    expect(importText(text, 'car').values).toMatchObject([
      { brand: '奥迪', series: 'Q7' },
      { brand: '别克', series: '别克GL8' },
    ]);
  });

  it('finds a column of trims by its values', () => {
    const { values } = importCar({ 车系: '凯美瑞', car_name: '2.5G 豪华版', 售价: '12万' });
    expect(values[0].trim).toBe('2.5G 豪华版');
  });
});
