import type { TFunction } from 'i18next';

import { LIMITS } from '../../common/limits';
import type { Mode } from '../../common/records/enums';
import { findField } from '../domain/csv/fields/modeFields';
import type { Duplicate } from '../domain/csv/import/duplicates';
import type { RowProblem } from '../domain/csv/import/types';
import { MAX_COLUMN_COUNT } from '../domain/csv/table/readTable';
import type { Language } from '../types/language';
import { getIssueMessage } from './errorMessages';

/** The values that the texts about limits interpolate. */
export const CSV_LIMIT_VALUES = {
  limits: LIMITS,
  megabytes: LIMITS.csvFileBytes / 2 ** 20,
  maxColumnCount: MAX_COLUMN_COUNT,
};

/** A field has the name here that it has in an export's header. */
export function getCsvFieldLabel(mode: Mode, fieldKey: string, language: Language): string {
  return findField(mode, fieldKey)?.label[language] ?? fieldKey;
}

export function describeColumn(
  headers: readonly string[],
  columnIndex: number,
  t: TFunction,
): string {
  return headers[columnIndex] || t('csv.preview.unnamedColumn', { number: columnIndex + 1 });
}

export function describeRowProblem(
  problem: RowProblem,
  mode: Mode,
  language: Language,
  t: TFunction,
): string {
  if (!('field' in problem)) return t(`csv.problems.${problem.code}`, { replace: problem });
  const field = getCsvFieldLabel(mode, problem.field, language);
  switch (problem.code) {
    case 'required':
    case 'unreadable':
    case 'unclearUnit':
    case 'roundedNumber':
    case 'ambiguousDate':
    case 'priceAboveGuidePrice':
      return t(`csv.problems.${problem.code}`, { field, cell: problem.cell });
    default:
      return t('csv.problems.invalid', { field, issue: getIssueMessage(problem, t) });
  }
}

export function describeDuplicate({ originalLine }: Duplicate, t: TFunction): string {
  return originalLine === null
    ? t('csv.problems.repeatsListing')
    : t('csv.problems.repeatsLine', { line: originalLine });
}
