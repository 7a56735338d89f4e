import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { LoanTermsRow } from '../costs/LoanTermsRow';
import { PickerRow } from '../form/PickerRow';
import { Panel } from '../ui/Panel';
import { BudgetRow } from './BudgetRow';
import { CommuteRuleRow } from './CommuteRuleRow';
import { PreferredBrandsRow } from './PreferredBrandsRow';
import { PreferredColoursRow } from './PreferredColoursRow';

interface Props {
  mode: Mode;
}

/** The workspace's preferences that affect the scores and costs of `mode`. */
export const PreferencesPanel = memo(function PreferencesPanelView({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRentBudget = useAppSelector(state => selectPreferences(state).budgetRent !== null);
  const footnotes = {
    buy: undefined,
    rent: hasRentBudget ? undefined : t('scoring.preferences.needsRentBudget'),
    car: t('scoring.preferences.preferenceHint'),
  };
  return (
    <Panel footnote={footnotes[mode]}>
      <BudgetRow mode={mode} />
      {mode !== 'car' && <CommuteRuleRow />}
      {mode === 'buy' && <LoanTermsRow />}
      {mode === 'car' && <PreferredBrandsRow />}
      {mode === 'car' && <PreferredColoursRow />}
      {mode === 'car' && (
        <PickerRow
          label={t('costs.taxTable.title')}
          value={undefined}
          onPress={() => navigation.navigate('PurchaseTaxTable')}
        />
      )}
    </Panel>
  );
});
