import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '../../../common/parsers/number';
import { FIELD_RULES } from '../../../common/records/fieldRules';
import { validateValue, type ValueIssue } from '../../../common/records/validateFields';
import type { CommuteRow } from '../../domain/commute/commuteRows';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseGuard } from '../../hooks/forms/useCloseGuard';
import { getIssueMessage } from '../../i18n/errorMessages';
import { saveManualMinutes } from '../../store/commute/commuteThunks';
import { LeaveSheet } from '../form/LeaveSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { InputRow } from '../ui/InputRow';
import { Panel } from '../ui/Panel';

interface Props {
  communityId: string;
  row: CommuteRow;
  onClose: () => void;
}

export function ManualMinutesSheet({ communityId, row, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const savedText = row.manualMinutes?.toString() ?? '';
  const [text, setText] = useState(savedText);
  const guard = useCloseGuard(text !== savedText && !isRunning, onClose);
  const [issue, setIssue] = useState<ValueIssue | null>(null);

  const saveMinutes = (minutes: number | null) =>
    runAction(async () => {
      if (minutes !== row.manualMinutes) {
        await dispatch(saveManualMinutes(communityId, row.destinationId, minutes));
      }
      onClose();
    });
  const handleSave = () => {
    const minutes = text.trim() === '' ? null : (parseNumber(text) ?? NaN);
    const newIssue = validateValue(FIELD_RULES.commute.manualDurationMin, minutes);
    setIssue(newIssue);
    if (!newIssue) saveMinutes(minutes);
  };

  return (
    <BottomSheet
      isVisible
      title={t('commute.manual.title', { name: row.name })}
      onClose={guard.requestClose}
    >
      <Panel footnote={t('commute.manual.hint')}>
        <InputRow
          label={t('commute.manual.label')}
          unit={t('units.minutes')}
          placeholder={row.status === 'ok' ? String(row.route.durationMin) : undefined}
          value={text}
          error={issue ? getIssueMessage(issue, t) : undefined}
          isNumeric
          inputMode="numeric"
          autoFocus
          onChangeText={setText}
          onSubmitEditing={handleSave}
        />
      </Panel>
      <Button label={t('common.save')} isLoading={isRunning} onPress={handleSave} />
      {row.manualMinutes !== null && (
        <Button
          label={t('commute.manual.useRoute')}
          variant="secondary"
          onPress={() => saveMinutes(null)}
        />
      )}
      <LeaveSheet {...guard.leaveSheetProps} />
    </BottomSheet>
  );
}
