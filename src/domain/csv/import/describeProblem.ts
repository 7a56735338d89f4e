import { describeFieldIssue } from '../../../../common/records/validateFields';
import type { RowProblem } from './types';

/** Technical English, for the command line. The screens translate the code instead. */
export function describeProblem(problem: RowProblem): string {
  switch (problem.code) {
    case 'brokenQuote':
      return 'a quoted cell is not closed';
    case 'totalRow':
      return 'the row is a total, not a listing';
    case 'ambiguousDate':
      return `${problem.field} "${problem.cell}" could be day-month or month-day; write YYYY-MM-DD`;
    case 'cellCount':
      return `cell count must be ${problem.headerCount}, received ${problem.cellCount}`;
    case 'unreadable':
      return `${problem.field} cannot be read from "${problem.cell}"`;
    case 'unclearUnit':
      return `${problem.field} "${problem.cell}" is implausible in the column's unit; write the unit in the cell`;
    case 'roundedNumber':
      return `${problem.field} "${problem.cell}" was rounded to scientific notation`;
    case 'priceAboveGuidePrice':
      return 'salePrice must not exceed guidePrice';
    default:
      return describeFieldIssue(problem);
  }
}
