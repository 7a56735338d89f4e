import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PurchaseTaxRelief } from '../../../common/records/types';
import { validateReliefDates } from '../../domain/costs/purchaseTax';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseGuard } from '../../hooks/forms/useCloseGuard';
import { usePreferenceInputs } from '../../hooks/forms/usePreferenceInputs';
import { DateRow } from '../form/DateRow';
import { LeaveSheet } from '../form/LeaveSheet';
import { Button } from '../ui/Button';
import { InputRow } from '../ui/InputRow';
import { PageSheet } from '../ui/PageSheet';
import { Panel } from '../ui/Panel';

interface Props {
  initialPeriod: PurchaseTaxRelief;
  otherPeriods: readonly PurchaseTaxRelief[];
  /** The sheet stays open if this rejects. */
  onSave: (period: PurchaseTaxRelief) => Promise<void>;
  /** Absent for a new period. */
  onDelete?: () => Promise<void>;
  onClose: () => void;
}

export function ReliefPeriodSheet({
  initialPeriod,
  otherPeriods,
  onSave,
  onDelete,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAsyncAction();
  const [startDate, setStartDate] = useState(initialPeriod.startDate);
  const [endDate, setEndDate] = useState(initialPeriod.endDate);
  const inputs = usePreferenceInputs({
    reliefPct: initialPeriod.reliefPct,
    reliefCap: initialPeriod.reliefCap,
  });
  const dateIssue = validateReliefDates({ startDate, endDate }, otherPeriods);
  const hasChanges =
    inputs.hasChanges || startDate !== initialPeriod.startDate || endDate !== initialPeriod.endDate;
  const guard = useCloseGuard(hasChanges && !isRunning, onClose);

  const savePeriod = async () => {
    const { reliefPct, reliefCap } = inputs.values;
    if (
      !inputs.validate(['reliefPct', 'reliefCap']) ||
      dateIssue ||
      reliefPct == null ||
      reliefCap == null
    ) {
      return;
    }
    await onSave({ startDate, endDate, reliefPct, reliefCap });
  };

  return (
    <PageSheet
      title={t(onDelete ? 'costs.taxTable.edit' : 'costs.taxTable.add')}
      backdrop="form"
      footer={
        <Button
          label={t('common.save')}
          isLoading={isRunning}
          onPress={() => runAction(savePeriod)}
          style={styles.save}
        />
      }
      hasChanges={hasChanges}
      onClose={guard.requestClose}
    >
      <Panel>
        <DateRow label={t('costs.taxTable.startDate')} value={startDate} onChange={setStartDate} />
        <DateRow
          label={t('costs.taxTable.endDate')}
          value={endDate}
          error={dateIssue ? t(`costs.taxTable.${dateIssue}`) : undefined}
          onChange={setEndDate}
        />
        <InputRow label={t('costs.taxTable.reliefPct')} {...inputs.getInputProps('reliefPct')} />
        <InputRow label={t('costs.taxTable.reliefCap')} {...inputs.getInputProps('reliefCap')} />
      </Panel>
      {onDelete && (
        <Button
          label={t('costs.taxTable.remove')}
          variant="danger"
          icon={Trash}
          onPress={() => runAction(onDelete)}
        />
      )}
      <LeaveSheet {...guard.leaveSheetProps} />
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
