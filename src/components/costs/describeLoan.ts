import type { TFunction } from 'i18next';

import { MONTHS_PER_YEAR, type Loan } from '../../domain/costs/loan';
import { formatNumber } from '../../i18n/formatters';

/** The term and rate, such as "30 years at 3.05%". */
export function describeLoan({ monthCount, annualRatePct, method }: Loan, t: TFunction): string {
  const term =
    monthCount % MONTHS_PER_YEAR === 0
      ? t('scoring.years', { count: monthCount / MONTHS_PER_YEAR })
      : t('scoring.months', { count: monthCount });
  if (annualRatePct === 0) return t('costs.loanNotes.interestFree', { term });
  const rate = formatNumber(annualRatePct, 3);
  return t(method === 'flat' ? 'costs.loanNotes.flatRate' : 'costs.loanNotes.annualRate', {
    term,
    rate,
  });
}
