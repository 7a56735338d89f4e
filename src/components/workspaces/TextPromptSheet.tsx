import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseGuard } from '../../hooks/forms/useCloseGuard';
import { getErrorMessage } from '../../i18n/errorMessages';
import { LeaveSheet } from '../form/LeaveSheet';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { InputRow } from '../ui/InputRow';
import { Panel } from '../ui/Panel';

export interface PromptProps {
  title: string;
  confirmLabel: string;
  /** The sheet closes when it resolves. If it rejects, the error shows beside the field. */
  onSubmit: (text: string) => Promise<void>;
  onClose: () => void;
}

interface Props extends PromptProps {
  message?: string;
  input: ComponentProps<typeof InputRow> & { value: string; onChangeText: (text: string) => void };
}

/** Asks for one required line of text. Mount it to show it. */
export function TextPromptSheet({
  title,
  message,
  confirmLabel,
  input,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAsyncAction();
  const [failure, setFailure] = useState<{ text: string; message: string }>();
  const [initialText] = useState(input.value);
  const guard = useCloseGuard(input.value !== initialText && !isRunning, onClose);

  const submit = () =>
    runAction(async () => {
      const text = input.value;
      if (text.trim() === '') return setFailure({ text, message: t('issues.required') });
      await onSubmit(text.trim()).then(onClose, error =>
        setFailure({ text, message: getErrorMessage(error, t) }),
      );
    });

  return (
    <BottomSheet isVisible title={title} onClose={guard.requestClose}>
      {!!message && <AppText color={colors.secondaryText}>{message}</AppText>}
      <Panel>
        <InputRow
          autoFocus
          enterKeyHint="done"
          error={failure?.text === input.value ? failure.message : undefined}
          onSubmitEditing={submit}
          {...input}
        />
      </Panel>
      <Button label={confirmLabel} isLoading={isRunning} onPress={submit} />
      <LeaveSheet {...guard.leaveSheetProps} />
    </BottomSheet>
  );
}
