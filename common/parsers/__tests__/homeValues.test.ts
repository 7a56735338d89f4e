import { parseFloor } from '../floor';
import { parseLayout } from '../layout';
import { parseOrientation } from '../orientation';

describe('parseLayout', () => {
  it.each([
    ['3室2厅1厨2卫', { layoutRooms: 3, layoutHalls: 2, layoutBathrooms: 2 }],
    ['三房两厅', { layoutRooms: 3, layoutHalls: 2 }],
    ['两居', { layoutRooms: 2 }],
    ['５室０厅双卫', { layoutRooms: 5, layoutHalls: 0, layoutBathrooms: 2 }],
    ['1房间1卫', { layoutRooms: 1, layoutBathrooms: 1 }],
    ['未知室1厅1卫', { layoutHalls: 1, layoutBathrooms: 1 }],
    ['开间', { layoutRooms: 1, layoutHalls: 0 }],
    ['2 bed, 1 bath', { layoutRooms: 2, layoutBathrooms: 1 }],
  ])('reads %s', (text, expected) => {
    expect(parseLayout(text)).toEqual(expected);
  });

  it.each(['车位', '302室', '1-3室', '89.5'])('rejects %s', text => {
    expect(parseLayout(text)).toBeNull();
  });
});

describe('parseFloor', () => {
  it.each([
    ['低楼层(共24层)2003年建板塔结合', { floorLevel: 'low', totalFloors: 24 }],
    ['高楼层 (共6层)', { floorLevel: 'high', totalFloors: 6 }],
    ['低楼层（5层）', { floorLevel: 'low', totalFloors: 5 }],
    ['中楼层/14层', { floorLevel: 'mid', totalFloors: 14 }],
    ['顶层', { floorLevel: 'high' }],
    ['中', { floorLevel: 'mid' }],
    ['6/18层', { floor: 6, totalFloors: 18 }],
    ['第5层(共6层)', { floor: 5, totalFloors: 6 }],
    ['二十一楼', { floor: 21 }],
    ['12', { floor: 12 }],
    ['总高15层', { totalFloors: 15 }],
    ['5th of 11', { floor: 5, totalFloors: 11 }],
    ['地下室（15层）', { totalFloors: 15 }],
    ['-1/6', { totalFloors: 6 }],
  ])('reads %s', (text, expected) => {
    expect(parseFloor(text)).toEqual(expected);
  });

  it('reads a lone number as the total on request', () => {
    expect(parseFloor('3层2001年建', 'totalFloors')).toEqual({ totalFloors: 3 });
  });

  it.each(['2003年建', '板楼', '中高层', '6月18日', '89.5', '2026/6/18'])('rejects %s', text => {
    expect(parseFloor(text)).toBeNull();
  });
});

describe('parseOrientation', () => {
  it.each([
    ['朝南', 'S'],
    ['北向', 'N'],
    ['南 北', 'SN'],
    ['北/南', 'SN'],
    ['南北通透', 'SN'],
    ['东 西   ', 'EW'],
    ['东南', 'SE'],
    ['西北', 'NW'],
    ['坐北朝南', 'S'],
    ['South-east', 'SE'],
    ['south west facing', 'SW'],
    ['SN', 'SN'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseOrientation(text)).toBe(expected);
  });

  it.each(['南 西', '南西', '东 南 北', '东南 南', '其他'])('reads %s as other', text => {
    expect(parseOrientation(text)).toBe('other');
  });

  it.each(['', '南京路', '精装', 'new', '朝向'])('rejects %j', text => {
    expect(parseOrientation(text)).toBeNull();
  });
});
