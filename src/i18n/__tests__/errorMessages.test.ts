import { ApiError } from '../../services/api/errors';
import { createI18n } from '../createI18n';
import { getAccountErrorMessage, getIssueMessage } from '../errorMessages';

const { t } = createI18n('en');

it('rounds the wait of a rate limit up to whole minutes', () => {
  const error = new ApiError('rateLimited', '', 429, 61_000);
  expect(getAccountErrorMessage(error, t)).toBe('Too many attempts. Try again in 2 min.');
});

it('uses the general text for an error that is not about the account', () => {
  expect(getAccountErrorMessage(new ApiError('timeout', ''), t)).toBe(t('sync.errors.timeout'));
});

it.each([
  [0, 10_000_000_000, 'Must be between 0 and 10,000,000,000'],
  [1950, 2027, 'Must be between 1950 and 2027'],
])('words the range %d to %d', (min, max, expectedMessage) => {
  expect(getIssueMessage({ code: 'outOfRange', min, max }, t)).toBe(expectedMessage);
});
