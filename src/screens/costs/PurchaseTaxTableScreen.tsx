import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseTaxRelief } from '../../../common/records/types';
import { ReliefPeriodRow } from '../../components/costs/ReliefPeriodRow';
import { ReliefPeriodSheet } from '../../components/costs/ReliefPeriodSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { findReliefPeriod, suggestNextPeriod } from '../../domain/costs/purchaseTax';
import { RATES_CHECKED_DATE } from '../../domain/costs/rates';
import { TAX_TABLE_RULE } from '../../domain/forms/preferenceFields';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectCalculationContext } from '../../store/ranking/rankingSelectors';
import { savePreferences } from '../../store/ranking/rankingThunks';

interface EditedPeriod {
  period: PurchaseTaxRelief;
  isNew: boolean;
}

export function PurchaseTaxTableScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction();
  const showUndoToast = useUndoToast();
  const { preferences, today } = useAppSelector(selectCalculationContext);
  const [edited, setEdited] = useState<EditedPeriod | null>(null);
  const table = preferences.purchaseTaxTable;
  const currentPeriod = findReliefPeriod(table, today);
  const otherPeriods = table.filter(period => !isEqual(period, edited?.period));

  /** Null restores the default table. */
  const saveTable = async (periods: PurchaseTaxRelief[] | null) => {
    await dispatch(savePreferences({ purchaseTaxTable: periods && sortBy(periods, 'startDate') }));
    setEdited(null);
  };
  const saveTableWithUndo = async (periods: PurchaseTaxRelief[] | null, message: string) => {
    await saveTable(periods);
    showUndoToast(message, () => saveTable(table));
  };
  const resetTable = () => runAction(() => saveTableWithUndo(null, t('costs.taxTable.wasReset')));

  return (
    <Screen
      mode="car"
      title={t('costs.taxTable.title')}
      backdrop="form"
      actions={
        <IconButton label={t('costs.taxTable.reset')} icon={RotateCcw} onPress={resetTable} />
      }
    >
      <Notice title={t('costs.taxTable.formula')} message={t('costs.taxTable.explanation')} />
      <Panel
        title={t('costs.taxTable.periods')}
        footnote={t('costs.taxTable.defaultNote', { date: formatDate(RATES_CHECKED_DATE) })}
      >
        {table.map(period => (
          <ReliefPeriodRow
            key={period.startDate}
            period={period}
            isCurrent={period === currentPeriod}
            onPress={() => setEdited({ period, isNew: false })}
          />
        ))}
        {table.length === 0 && (
          <Row label={t('costs.taxTable.empty')} description={t('costs.taxTable.emptyHint')} />
        )}
      </Panel>
      <Button
        label={t('costs.taxTable.add')}
        variant="secondary"
        icon={Plus}
        isDisabled={table.length >= TAX_TABLE_RULE.maxLength}
        onPress={() => setEdited({ period: suggestNextPeriod(table, today), isNew: true })}
      />
      {edited && (
        <ReliefPeriodSheet
          initialPeriod={edited.period}
          otherPeriods={otherPeriods}
          onSave={period => saveTable([...otherPeriods, period])}
          onDelete={
            edited.isNew
              ? undefined
              : () => saveTableWithUndo(otherPeriods, t('costs.taxTable.removed'))
          }
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}
