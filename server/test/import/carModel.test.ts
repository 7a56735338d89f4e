import { describe, expect, it } from 'vitest';
import { extractColour } from '../../src/import/car/colour';
import { extractDealer } from '../../src/import/car/dealer';
import { extractModel } from '../../src/import/car/model';
import { getValues } from './getValues';

describe('extractModel', () => {
  it.each([
    ['a title', '奥迪A4L 2024款 40 TFSI 豪华动感型', ['奥迪', 'A4L', 2024, '40 TFSI 豪华动感型']],
    [
      'a series without its brand',
      '雅阁 2025款 运动系列 尊贵版',
      ['本田', '雅阁', 2025, '运动系列 尊贵版'],
    ],
    [
      'a series without its power suffix',
      '比亚迪秦PLUS DM-i 2025款 领先型',
      ['比亚迪', '秦PLUS', 2025, '领先型'],
    ],
    ['a facelift', '宝马3系 2023款 改款 325Li M运动套装', ['宝马', '3系', 2023, '325Li M运动套装']],
    [
      'a year before the series',
      '出18款迈腾330TSI豪华型，无事故',
      ['大众', '迈腾', 2018, '330TSI豪华型'],
    ],
    ['an engine code', 'e300l时尚型 裸车38万', ['奔驰', 'E级', undefined, 'e300l时尚型']],
    [
      'a series that the catalog lacks',
      '丰田远行者 2026款 旗舰版',
      ['丰田', '远行者', 2026, '旗舰版'],
    ],
    ['an English name', '2023 BMW X5 xDrive40Li, black', ['BMW', 'X5', 2023, 'xDrive40Li']],
    [
      'the main car, not the one compared',
      '对比了帕萨特，最后定了凯美瑞',
      ['丰田', '凯美瑞', undefined, undefined],
    ],
    [
      'no model year from the registration',
      '丰田卡罗拉，2020年3月上牌',
      ['丰田', '卡罗拉', undefined, undefined],
    ],
  ])('reads %s', (_name, text, [brand, series, modelYear, trim]) => {
    expect(getValues(extractModel(text))).toEqual({ brand, series, modelYear, trim });
  });

  it('ends the trim at the next field', () => {
    expect(extractModel('帕萨特 2024款 380TSI 龙腾版 白色 指导价22万').trim?.value).toBe(
      '380TSI 龙腾版',
    );
  });
});

describe('extractColour', () => {
  it.each([
    ['颜色:星空灰', '星空灰'],
    ['现车雪山白，', '雪山白'],
    ['黑色内饰，车是红色的', '红色'],
    ['银色外观橙色内饰', '银色'],
    ['外白内黑', '白'],
    ['pearl white', 'pearl white'],
    ['上绿牌', undefined],
    ['新手小白，', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractColour(text).colour?.value).toBe(expected);
  });
});

describe('extractDealer', () => {
  it.each([
    ['经销商:江南星驰', '江南星驰'],
    ['在宁波远航丰田4S店订的', '宁波远航丰田4S店'],
    ['——苏州恒远 小王', '苏州恒远'],
    ['Offered by Harbour Motors', 'Harbour Motors'],
    ['去大众4S店看车', undefined],
    ['新能源汽车', undefined],
    ['2025 Li Auto L7', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractDealer(text).dealer?.value).toBe(expected);
  });
});
