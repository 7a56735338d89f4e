import type { TFunction } from 'i18next';

import type { FormIssue } from '../domain/validation/formSchema';
import { getIssueMessage } from './errorMessages';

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
