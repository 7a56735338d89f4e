import type { TFunction } from 'i18next';

import { LIMITS } from '../../common/limits';
import type { ValueIssue } from '../../common/records/validateFields';
import { AppError } from '../domain/AppError';
import { ApiError } from '../services/api/errors';

/** The text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof AppError) return t(`errors.${error.code}`, { limits: LIMITS });
  const defaultValue = t('errors.unknown');
  return error instanceof ApiError
    ? t(`sync.errors.${error.code}`, { limits: LIMITS, defaultValue })
    : defaultValue;
}

export function getIssueMessage(issue: ValueIssue, t: TFunction): string {
  return t(`issues.${issue.code}`, { replace: issue });
}
