import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectPreferences } from '../../store/ranking/selectors';
import { Row } from '../ui/Row';

export function LoanTermsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mortgageDownPaymentPct, mortgageYears } = useAppSelector(selectPreferences);
  const term = t('scoring.years', { count: mortgageYears });
  return (
    <Row
      label={t('costs.loanTerms.title')}
      value={t('costs.loanTerms.summary', { percentage: mortgageDownPaymentPct, term })}
      onPress={() => navigation.navigate('LoanTerms')}
    />
  );
}
