import { formatPrice, formatScore, FORMATTERS, joinQuantity } from '../formatters';

test.each([
  ['zh', 'buy', 3_780_000, '378万'],
  ['zh', 'car', 161_900, '16.19万'],
  ['zh', 'car', 9_800, '9,800元'],
  ['zh', 'rent', 12_000, '12,000元/月'],
  ['en', 'buy', 3_780_000, '¥3,780,000'],
  ['en', 'rent', 2_900, '¥2,900/mo'],
])('%s shows a %s price of %i as %s', (language, mode, amount, expectedText) => {
  expect(joinQuantity(formatPrice(FORMATTERS[language], mode, amount))).toBe(expectedText);
});

test.each([
  [2_333.333, '¥2,333.33'],
  [2_124.9, '¥2,124.90'],
  [3_500, '¥3,500'],
  [-1_500, '-¥1,500'],
])('shows %d to the fen as %s', (amount, expectedText) => {
  expect(joinQuantity(FORMATTERS.en.formatMoney(amount, 2))).toBe(expectedText);
});

test('shows a missing score as a dash', () => {
  expect(formatScore(null)).toBe('—');
});

test.each([
  [84, '84.0'],
  [100, '100'],
])('shows the score %d as %s', (score, expectedText) => {
  expect(formatScore(score)).toBe(expectedText);
});

test('shows a calendar date as that day in any time zone', () => {
  expect(FORMATTERS.zh.formatDate('2027-01-03')).toBe('2027年1月3日');
});
