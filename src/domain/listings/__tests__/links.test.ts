import { getDialUrl, getWebUrl } from '../links';

test.each(['https://sh.lianjia.com/1.html', 'HTTP://example.com'])('opens %s', url => {
  expect(getWebUrl(url)).toBe(url);
});

test.each(['weixin://dl/business', 'file:///notes', 'tel:110'])('does not open %s', url => {
  expect(getWebUrl(url)).toBeNull();
});

test.each([
  ['138 0000 0000', 'tel:13800000000'],
  ['+86 138-0000-0000', 'tel:+8613800000000'],
  ['０５７１－００００００００', 'tel:057100000000'],
  ['4000000000转1234', 'tel:4000000000,1234'],
  ['13800000000 13900000000', 'tel:13800000000'],
  ['微信联系', null],
])('dials %s as %s', (phoneText, expectedUrl) => {
  expect(getDialUrl(phoneText)).toBe(expectedUrl);
});
