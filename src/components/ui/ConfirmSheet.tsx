import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface Props {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** iOS only: called when the sheet has left the screen. */
  onDismiss?: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel} onDismiss={onDismiss}>
      {!!message && <AppText color={colors.secondaryText}>{message}</AppText>}
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </BottomSheet>
  );
}
