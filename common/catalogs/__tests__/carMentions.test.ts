import fc from 'fast-check';

import { findCarBrandMentions, findCarSeriesMentions } from '../carMentions';

const getSeriesNames = (text, brandName) =>
  findCarSeriesMentions(text, brandName).map(({ series }) => series.name);
const getBrandNames = text => findCarBrandMentions(text).map(({ brand }) => brand.name);

describe('findCarSeriesMentions', () => {
  test.each([
    ['凯美瑞 2026款 双擎 2.0HE 精英版', '凯美瑞'],
    ['卡罗拉锐放 先锋版', '卡罗拉锐放'],
    ['特斯拉model y 长续航', 'Model Y'],
    ['BMW 325Li M运动', '宝马3系'],
    ['奥迪A4L2023款', '奥迪A4L'],
    ['秦PLUSDM-i', '秦PLUS'],
    ['汉 2024款 荣耀版', '汉'],
    ['理想门店看的 L7 Pro', '理想L7'],
    ['大众捷达VS5', '捷达VS5'],
  ])('reads %s as %s', (text, expected) => {
    expect(getSeriesNames(text)).toEqual([expected]);
  });

  test.each([
    '武汉的比亚迪店',
    '阳光很好，发现有熊猫',
    'L7 Pro',
    '宝马X30',
    '极氪 009元',
    '领克 08万',
  ])('finds no series in %s', text => {
    expect(getSeriesNames(text)).toEqual([]);
  });

  test('resolves a shared name by the given brand', () => {
    expect(getSeriesNames('L7 Pro', '智己')).toEqual(['智己L7']);
  });

  test('lists several series in the order of the text', () => {
    expect(getSeriesNames('拿朗逸置换雅阁')).toEqual(['朗逸', '雅阁']);
  });

  test('spans the name as it was written', () => {
    const text = '🚗 看了本田 ＣＲ-Ｖ，不错';
    const [{ start, end }] = findCarSeriesMentions(text);
    expect(text.slice(start, end)).toBe('本田 ＣＲ-Ｖ');
  });

  test('returns ordered spans inside any text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom('宝马', 'X3', '汉', '雅阁', '\n'),
    );
    fc.assert(
      fc.property(fc.array(fragment), fragments => {
        const text = fragments.join('');
        const bounds = findCarSeriesMentions(text).flatMap(({ start, end }) => [start, end]);
        expect([0, ...bounds, text.length].sort((left, right) => left - right)).toEqual([
          0,
          ...bounds,
          text.length,
        ]);
      }),
      { seed: 1 },
    );
  });
});

describe('findCarBrandMentions', () => {
  test.each(['深蓝色车漆，价格比较理想', 'a smart key and a full tank'])(
    'ignores the everyday words of %s',
    text => {
      expect(getBrandNames(text)).toEqual([]);
    },
  );

  test.each(['理想L10', '品牌：理想', '理想汽车'])(
    'reads an everyday word as a brand in %s',
    text => {
      expect(getBrandNames(text)).toEqual(['理想']);
    },
  );

  test('takes only the marque of a joint venture', () => {
    expect(getBrandNames('长安福特 蒙迪欧')).toEqual(['福特']);
  });
});
