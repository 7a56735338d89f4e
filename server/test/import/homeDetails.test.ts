import { describe, expect, it } from 'vitest';
import { extractArea } from '../../src/import/home/area';
import { extractBuildYear } from '../../src/import/home/buildYear';
import {
  extractDecoration,
  extractElevator,
  extractOwnership,
} from '../../src/import/home/features';
import { extractFloor } from '../../src/import/home/floor';
import { extractLayout } from '../../src/import/home/layout';
import { extractOrientation } from '../../src/import/home/orientation';
import { getValues } from './getValues';

describe('extractLayout', () => {
  it.each([
    ['3室2厅1厨2卫', [3, 2, 2]],
    ['三房两厅', [3, 2, undefined]],
    ['四个房间两个厅', [4, 2, undefined]],
    ['套三双卫', [3, undefined, 2]],
    ['精装两居', [2, undefined, undefined]],
    ['two bedrooms, one bathroom', [2, undefined, 1]],
    ['3BR/2BA', [3, undefined, 2]],
    ['小三房 3室1厅', [3, 1, undefined]],
  ])('reads %s', (text, [layoutRooms, layoutHalls, layoutBathrooms]) => {
    expect(getValues(extractLayout(text))).toEqual({ layoutRooms, layoutHalls, layoutBathrooms });
  });

  it.each(['两房朝南', '2单元1103室', '满五房本在手', '二房东勿扰', '可改4房'])(
    'finds no layout in %s',
    text => {
      expect(getValues(extractLayout(text))).toEqual({});
    },
  );
});

describe('extractArea', () => {
  it.each([
    ['建筑面积 88.6㎡', 88.6],
    ['套内70平，建面91平', 91],
    ['八十九点五平方', 89.5],
    ['139方', 139],
    ['送20平露台，105平', 105],
    ['96 sqm', 96],
    ['40-60平', undefined],
    ['单价3万/平', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractArea(text, false).areaSqm?.value).toBe(expected);
  });

  it('takes the area of the room in a shared flat', () => {
    expect(extractArea('整套110平，次卧12平', true).areaSqm?.value).toBe(12);
  });
});

describe('extractFloor', () => {
  it.each([
    ['12/18层', { floor: 12, totalFloors: 18 }],
    ['楼层 4/7', { floor: 4, totalFloors: 7 }],
    ['低楼层(共24层)', { floorLevel: 'low', totalFloors: 24 }],
    ['中楼层/14层', { floorLevel: 'mid', totalFloors: 14 }],
    ['二十三楼，一共三十层', { floor: 23, totalFloors: 30 }],
    ['七楼顶楼', { floor: 7, totalFloors: 7 }],
    ['8th floor of 20', { floor: 8, totalFloors: 20 }],
    ['高层电梯房 低楼层(共15层)', { floorLevel: 'low', totalFloors: 15 }],
    ['5号楼', {}],
    ['一层两户', {}],
    ['中高层', {}],
  ])('reads %s', (text, expected) => {
    expect(getValues(extractFloor(text))).toEqual(expected);
  });
});

describe('extractOrientation', () => {
  it.each([
    ['房屋朝向 南 北', 'SN'],
    ['南北通透', 'SN'],
    ['| 东南 |', 'SE'],
    ['窗户朝西', 'W'],
    ['坐北朝南', 'S'],
    ['south-east facing', 'SE'],
    ['朝阳区南湖东园', undefined],
    ['送很多东西', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractOrientation(text, false).orientation?.value).toBe(expected);
  });

  it('takes the orientation of the room in a shared flat', () => {
    expect(extractOrientation('南北通透三居，次卧朝北', true).orientation?.value).toBe('N');
  });
});

describe('extractBuildYear', () => {
  it.each([
    ['2008年建', 2008],
    ['建成年代:1996', 1996],
    ['05年的房', 2005],
    ['一七年的房子', 2017],
    ['built in 2003', 2003],
    ['70年的房子', undefined],
    ['挂牌时间 2021年', undefined],
    ['2019年装修', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractBuildYear(text).buildYear?.value).toBe(expected);
  });
});

describe('extractDecoration', () => {
  it('prefers the labelled value to a word in the title', () => {
    expect(extractDecoration('精装好房\n装修情况 简装').decoration?.value).toBe('basic');
  });

  it('leaves 其他 blank', () => {
    expect(getValues(extractDecoration('装修情况 其他'))).toEqual({});
  });
});

describe('extractElevator', () => {
  it.each([
    ['电梯房', true],
    ['配备电梯 无', false],
    ['有无电梯 有', true],
    ['五楼没电梯', false],
    ['步梯', false],
    ['no lift', false],
    ['配备电梯 暂无数据', undefined],
    ['可加装电梯', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractElevator(text).hasElevator?.value).toBe(expected);
  });
});

describe('extractOwnership', () => {
  it.each([
    ['满五唯一', { ownershipYears: 'over5', isSellersOnlyHome: true }],
    ['满二不唯一', { ownershipYears: 'over2', isSellersOnlyHome: false }],
    ['未满两年', { ownershipYears: 'under2' }],
    ['是否满两年 满五年', { ownershipYears: 'over5' }],
    ['证过五', { ownershipYears: 'over5' }],
    ['即将满五', {}],
    ['小区唯一在售', {}],
  ])('reads %s', (text, expected) => {
    expect(getValues(extractOwnership(text))).toEqual(expected);
  });
});
