import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MODES } from '../../../common/records/enums';
import { validateValue } from '../../../common/records/validateFields';
import { extractListing } from '../../src/import/extractListing';
import { getImportRules } from '../../src/import/fields';
import { getValues } from './getValues';
import { CAR_TEXT, RENTAL_TEXT, SALE_TEXT } from '../../dev/sampleTexts';

const extractValues = (mode, text) => getValues(extractListing(mode, text));

describe('extractListing', () => {
  it("reads an agent's message", () => {
    expect(extractValues('buy', SALE_TEXT)).toEqual({
      cityName: '杭州',
      district: '西湖',
      communityName: '西溪云庐',
      layoutRooms: 3,
      layoutHalls: 2,
      layoutBathrooms: 2,
      areaSqm: 89,
      orientation: 'SN',
      floor: 12,
      totalFloors: 18,
      buildYear: 2014,
      price: 3_780_000,
      originalPrice: 3_900_000,
      ownershipYears: 'over5',
      isSellersOnlyHome: true,
      metroLine: '5号线',
      metroStation: '蒋村',
      metroDistanceM: 420,
      platform: '链家',
      agent: '周经理',
      agentPhone: '13800000000',
    });
  });

  it("reads a row of a rental site's search results", () => {
    expect(extractValues('rent', RENTAL_TEXT)).toEqual({
      district: '朝阳',
      communityName: '枫林苑',
      layoutRooms: 2,
      layoutHalls: 1,
      layoutBathrooms: 1,
      areaSqm: 68,
      orientation: 'S',
      floorLevel: 'mid',
      totalFloors: 18,
      decoration: 'renovated',
      rentalType: 'whole',
      depositMonths: 1,
      paymentMonths: 3,
      price: 5_200,
    });
  });

  it("reads a dealer's quote", () => {
    expect(extractValues('car', CAR_TEXT)).toEqual({
      dealer: '宁波远航丰田4S店',
      brand: '丰田',
      series: '凯美瑞',
      modelYear: 2025,
      trim: '双擎 2.0HE 精英版',
      powerType: 'hev',
      colour: '珍珠白',
      guidePrice: 179_800,
      salePrice: 148_000,
      discount: 31_800,
      insurance: 5_200,
      plateFee: 500,
      downPaymentPct: 30,
      loanYears: 3,
      annualRatePct: 0,
    });
  });

  it.each([
    ['price', '378万'],
    ['areaSqm', '８９㎡'],
    ['communityName', '西溪云庐'],
    ['metroStation', '蒋村'],
  ])('gives the span of %s in the original text', (key, expected) => {
    const { start, end } = extractListing('buy', SALE_TEXT)[key];
    expect(SALE_TEXT.slice(start, end)).toBe(expected);
  });

  it('keeps a link, and takes no figure from its path', () => {
    const url = 'https://example.test/zufang/3500.html';
    expect(extractValues('rent', `两室一厅 朝南 ${url}`)).toEqual({
      layoutRooms: 2,
      layoutHalls: 1,
      orientation: 'S',
      sourceUrl: url,
    });
  });

  it('drops a floor that is above the total', () => {
    expect(extractValues('buy', '3室2厅 89平 12/10层')).not.toHaveProperty('floor');
  });

  it('drops a build year that the editor would refuse', () => {
    expect(extractValues('buy', '3室2厅 89平 1930年建')).not.toHaveProperty('buildYear');
  });

  it.each([
    ['buy', ''],
    ['buy', '周三下午在12楼开会，项目预算280万，联系王经理13800000000'],
    ['buy', '江畔花园3号楼电梯明天检修，请业主提前安排'],
    ['buy', '89平两室一厅半包5.8万，工期60天'],
    ['rent', '求租：一居室，朝南，预算5000'],
    ['buy', '年会定在朝阳区的酒店3层，场地600平米，地铁1号线国贸站'],
    ['rent', '整租 两居或一居 7000以下'],
    ['car', '老王开宝马X5，民宿优惠后460'],
    ['rent', '九成新冰箱1200元，12楼自提'],
    ['car', '小米手机 白色 售价3999，24期免息'],
    ['car', '今天开汉兰达去保养，跑了6万公里'],
    ['car', SALE_TEXT],
  ])('returns no fields in %s mode for %j', (mode, text) => {
    expect(extractListing(mode, text)).toEqual({});
  });
});

describe('extractListing on generated text', () => {
  const fragments = [SALE_TEXT, RENTAL_TEXT, CAR_TEXT].flatMap(text => text.split(/(?<=[\s，])/));
  const character = fc.constantFrom(
    ...'0123456789一二两十百千万wk./-~%()室厅层楼平米年款元月站区园 \n，',
  );
  const text = fc
    .array(
      fc.oneof(
        fc.constantFrom(...fragments),
        character,
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
      { maxLength: 60, size: 'max' },
    )
    .map(parts => parts.join(''));
  const checkProperty = predicate =>
    fc.assert(fc.property(fc.constantFrom(...MODES), text, predicate), { seed: 6, numRuns: 500 });

  it('returns only valid values of the mode', () => {
    checkProperty((mode, source) => {
      const rules = new Map(getImportRules(mode));
      for (const [key, value] of Object.entries(extractValues(mode, source))) {
        expect(validateValue(rules.get(key), value)).toBeNull();
      }
    });
  });

  it('gives every field a span that is not blank', () => {
    checkProperty((mode, source) => {
      for (const { start, end } of Object.values(extractListing(mode, source))) {
        expect(start).toBeGreaterThanOrEqual(0);
        expect(end).toBeLessThanOrEqual(source.length);
        expect(source.slice(start, end).trim()).not.toBe('');
      }
    });
  });

  it('never returns the mask of another field in a name', () => {
    checkProperty((mode, source) => {
      fc.pre(!source.includes('□'));
      expect(JSON.stringify(extractValues(mode, source))).not.toContain('□');
    });
  });
});

describe('extractListing on a page that was copied whole', () => {
  const navigation = '首页\n二手房\n小区\n经纪人\n问答\n好房网杭州站 > 杭州二手房\n'.padEnd(
    120,
    '登录\n',
  );
  const listing = '\n小区名称 西溪云庐\n378万\n房屋户型 3室2厅\n建筑面积 89㎡\n';
  const expected = {
    cityName: '杭州',
    communityName: '西溪云庐',
    price: 3_780_000,
    layoutRooms: 3,
    layoutHalls: 2,
    areaSqm: 89,
  };

  it('takes nothing from the navigation', () => {
    expect(extractValues('buy', navigation + listing)).toEqual(expected);
  });

  it('takes nothing from the recommended listings', () => {
    expect(
      extractValues('buy', `${navigation}${listing}好房为你推荐\n枫林苑 2室1厅1卫 5/6层 现价210万`),
    ).toEqual(expected);
  });

  it("takes nothing from the site's footer", () => {
    expect(
      extractValues('buy', `${navigation}${listing}违法和不良信息举报电话：13800000000`),
    ).toEqual(expected);
  });
});
