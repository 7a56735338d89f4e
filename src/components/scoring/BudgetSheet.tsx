import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { BUDGET_FIELDS } from '../../domain/preferences';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseGuard } from '../../hooks/forms/useCloseGuard';
import { usePreferenceInputs } from '../../hooks/forms/usePreferenceInputs';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { savePreferences } from '../../store/ranking/rankingThunks';
import { LeaveSheet } from '../form/LeaveSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { InputRow } from '../ui/InputRow';
import { Panel } from '../ui/Panel';

interface Props {
  mode: Mode;
  onClose: () => void;
}

export function BudgetSheet({ mode, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { budgetBuy, budgetRent, budgetCar } = useAppSelector(selectPreferences);
  const inputs = usePreferenceInputs({ budgetBuy, budgetRent, budgetCar });
  const guard = useCloseGuard(inputs.hasChanges && !isRunning, onClose);
  const field = BUDGET_FIELDS[mode];

  const saveBudget = () =>
    runAction(async () => {
      if (!inputs.validate([field])) return;
      await dispatch(savePreferences({ [field]: inputs.values[field] }));
      onClose();
    });

  return (
    <BottomSheet
      isVisible
      title={t('scoring.preferences.budgetTitle')}
      onClose={guard.requestClose}
    >
      <Panel footnote={t('scoring.preferences.budgetHint')}>
        <InputRow
          label={t(`scoring.preferences.budget.${mode}`)}
          {...inputs.getInputProps(field)}
          autoFocus
          onSubmitEditing={saveBudget}
        />
      </Panel>
      <Button label={t('common.save')} isLoading={isRunning} onPress={saveBudget} />
      <LeaveSheet {...guard.leaveSheetProps} />
    </BottomSheet>
  );
}
