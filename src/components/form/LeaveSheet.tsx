import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  onDiscard: () => void;
  onKeepDraft?: () => void;
  onStay: () => void;
}

export function LeaveSheet({ onDiscard, onKeepDraft, onStay }: Props): ReactElement {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('editor.leave.title')}
      message={t('editor.leave.message')}
      confirmLabel={t('editor.leave.discard')}
      cancelLabel={t('editor.leave.stay')}
      onConfirm={onDiscard}
      onCancel={onStay}
    >
      {onKeepDraft && (
        <Button label={t('editor.leave.keepDraft')} variant="secondary" onPress={onKeepDraft} />
      )}
    </ConfirmSheet>
  );
}
