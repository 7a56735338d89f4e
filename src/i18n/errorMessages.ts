import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { LIMITS } from '../../common/limits';
import type { ValueIssue } from '../../common/records/validateFields';
import { AppError } from '../domain/AppError';
import type { FormIssue } from '../domain/validation/formSchema';
import { ApiError } from '../services/api/errors';
import { formatNumber } from './formatters';

/** The text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof AppError) return t(`errors.${error.code}`, { limits: LIMITS });
  const defaultValue = t('errors.unknown');
  return error instanceof ApiError
    ? t(`sync.errors.${error.code}`, { limits: LIMITS, defaultValue })
    : defaultValue;
}

/** Four digits stay ungrouped, because they may be a year. */
function formatBound(bound: number): string {
  return Math.abs(bound) < 10_000 ? String(bound) : formatNumber(bound);
}

export function getIssueMessage(issue: ValueIssue, t: TFunction): string {
  if (issue.code !== 'outOfRange') return t(`issues.${issue.code}`, { replace: issue });
  return t('issues.outOfRange', { min: formatBound(issue.min), max: formatBound(issue.max) });
}

export function getFormIssueMessage(issue: FormIssue, t: TFunction): string {
  switch (issue.code) {
    case 'notNumber':
    case 'invalidLink':
    case 'askingAboveNewPrice':
      return t(`editor.${issue.code}`);
    default:
      return getIssueMessage(issue, t);
  }
}

/** The text for a failed sign-in or activation. */
export function getAccountErrorMessage(error: unknown, t: TFunction): string {
  const defaultValue = getErrorMessage(error, t);
  if (!(error instanceof ApiError)) return defaultValue;
  const minutes = Math.ceil((error.retryAfterMs ?? millisecondsInMinute) / millisecondsInMinute);
  return t(`account.errors.${error.code}`, { minutes, defaultValue });
}
