import { getColourFamily } from '../colours';

test.each([
  ['白色', 'white'],
  ['Pearl White', 'white'],
  ['白金灰', 'grey'],
  ['银灰色', 'silver'],
  ['星空蓝金属漆', 'blue'],
  ['红/黑', 'red'],
  ['外白内黑', 'white'],
  ['白外黑内', 'white'],
  ['Space Gray', 'grey'],
])('puts %s in the %s family', (text, expected) => {
  expect(getColourFamily(text)).toBe(expected);
});

test.each(['Tinted', '其他', '', null])('finds no family for %j', text => {
  expect(getColourFamily(text)).toBeUndefined();
});
