import { isMissingValue } from '../text';
import {
  parseBodyType,
  parseDecoration,
  parseHasElevator,
  parseIsOnlyHome,
  parseOwnershipYears,
  parsePowerType,
  parseRentalType,
} from '../words';

describe('word parsers', () => {
  it.each([
    ['汽油+48V轻混系统', 'petrol'],
    ['汽油电驱', 'hev'],
    ['油电混合', 'hev'],
    ['插电式混合动力', 'phev'],
    ['DM-i', 'phev'],
    ['双擎E+', 'phev'],
    ['增程式', 'erev'],
    ['纯电动', 'bev'],
    ['Plug-in hybrid', 'phev'],
    ['混动', null],
    ['柴油', null],
  ])('reads the power type %s as %s', (text, expected) => {
    expect(parsePowerType(text)).toBe(expected);
  });

  it.each([
    ['满五唯一', 'over5'],
    ['满两年', 'over2'],
    ['满二不满五', 'over2'],
    ['未满两年', 'under2'],
    ['未满五年', null],
  ])('reads the holding period %s as %s', (text, expected) => {
    expect(parseOwnershipYears(text)).toBe(expected);
  });

  it.each([
    ['毛坯房', parseDecoration, 'bare'],
    ['普通装修', parseDecoration, 'basic'],
    ['精装修', parseDecoration, 'renovated'],
    ['豪华装修', parseDecoration, 'luxury'],
    ['其他', parseDecoration, null],
    ['有电梯', parseHasElevator, true],
    ['无电梯', parseHasElevator, false],
    ['步梯', parseHasElevator, false],
    ['满五不唯一', parseIsOnlyHome, false],
    ['整租', parseRentalType, 'whole'],
    ['次卧', parseRentalType, 'shared'],
    ['中型SUV', parseBodyType, 'suv'],
    ['4门5座三厢车', parseBodyType, 'sedan'],
    ['紧凑型车', parseBodyType, null],
  ])('reads %s', (text, parse, expected) => {
    expect(parse(text)).toBe(expected);
  });
});

describe('isMissingValue', () => {
  it.each(['', ' ', '暂无数据', '暂无报价', '未知', '未知年建', 'NULL', 'NaN', '--', '#N/A'])(
    'accepts %j',
    text => {
      expect(isMissingValue(text)).toBe(true);
    },
  );

  it.each(['0', '无', '暂无电梯，明年开始加装'])('rejects %j', text => {
    expect(isMissingValue(text)).toBe(false);
  });
});
