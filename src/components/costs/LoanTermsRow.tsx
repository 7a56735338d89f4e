import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { PickerRow } from '../form/PickerRow';

interface Props {
  /** The home whose payment the loan terms screen previews. */
  listingId?: string;
}

export function LoanTermsRow({ listingId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mortgageDownPaymentPct, mortgageYears } = useAppSelector(selectPreferences);
  const term = t('scoring.years', { count: mortgageYears });
  const summary =
    mortgageDownPaymentPct === 100
      ? t('costs.loanTerms.paidInFull')
      : t('costs.loanTerms.summary', { percentage: mortgageDownPaymentPct, term });
  return (
    <PickerRow
      label={t('costs.loanTerms.title')}
      value={summary}
      onPress={() => navigation.navigate('LoanTerms', { listingId })}
    />
  );
}
