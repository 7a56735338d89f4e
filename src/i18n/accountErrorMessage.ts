import type { TFunction } from 'i18next';

import { ApiError } from '../services/api/errors';
import { getErrorMessage } from './errorMessages';

const MINUTE_MS = 60_000;

/** The text for a failed sign-in or activation. */
export function getAccountErrorMessage(error: unknown, t: TFunction): string {
  const defaultValue = getErrorMessage(error, t);
  if (!(error instanceof ApiError)) return defaultValue;
  const minutes = Math.ceil((error.retryAfterMs ?? MINUTE_MS) / MINUTE_MS);
  return t(`account.errors.${error.code}`, { minutes, defaultValue });
}
