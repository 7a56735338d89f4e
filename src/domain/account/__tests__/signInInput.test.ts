import { parseEmail, parseSignInCode } from '../signInInput';

it.each([' Name@Example.com ', 'ｎａｍｅ＠example。com'])('reads %j as an address', text => {
  expect(parseEmail(text)).toBe('name@example.com');
});

it.each(['', 'name', 'name@example', 'name@@example.com', `${'a'.repeat(250)}@example.com`])(
  'refuses %j as an address',
  text => {
    expect(parseEmail(text)).toBeNull();
  },
);

it.each(['012 345', '０１２３４５', '验证码是：012345，10 分钟内有效'])(
  'reads the code in %j',
  text => {
    expect(parseSignInCode(text)).toBe('012345');
  },
);
