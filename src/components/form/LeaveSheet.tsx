import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  isVisible?: boolean;
  onDiscard: () => void;
  onKeepDraft?: () => void;
  onStay: () => void;
  onDismiss?: () => void;
}

export function LeaveSheet({
  isVisible = true,
  onDiscard,
  onKeepDraft,
  onStay,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      title={t('editor.leave.title')}
      message={t('editor.leave.message')}
      confirmLabel={t('editor.leave.discard')}
      cancelLabel={t('editor.leave.stay')}
      onConfirm={onDiscard}
      onCancel={onStay}
      onDismiss={onDismiss}
    >
      {onKeepDraft && (
        <Button label={t('editor.leave.keepDraft')} variant="secondary" onPress={onKeepDraft} />
      )}
    </ConfirmSheet>
  );
}
