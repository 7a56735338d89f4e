import { ApiError } from '../../services/api/errors';
import { getAccountErrorMessage } from '../accountErrorMessage';
import { createI18n } from '../createI18n';

const { t } = createI18n('en');

it('rounds the wait of a rate limit up to whole minutes', () => {
  const error = new ApiError('rateLimited', '', 429, 61_000);
  expect(getAccountErrorMessage(error, t)).toBe('Too many attempts. Try again in 2 min.');
});

it('uses the general text for an error that is not about the account', () => {
  expect(getAccountErrorMessage(new ApiError('timeout', ''), t)).toBe(t('sync.errors.timeout'));
});
