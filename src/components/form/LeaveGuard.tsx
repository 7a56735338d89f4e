import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  hasChanges: boolean;
  /** True once the form is saved or discarded. A ref, because leaving follows without a render. */
  isFinishedRef: RefObject<boolean>;
  onDiscard: () => void;
  onKeepDraft?: () => Promise<void>;
}

/** Asks before the close button, the back gesture or Android's back button drops changes. */
export function LeaveGuard({
  hasChanges,
  isFinishedRef,
  onDiscard,
  onKeepDraft,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useAsyncAction();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isFinishedRef.current) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  if (!blockedAction) return null;

  const leaveAfter = (prepare: () => Promise<void> | void) =>
    runAction(async () => {
      await prepare();
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('editor.leave.title')}
      message={t('editor.leave.message')}
      confirmLabel={t('editor.leave.discard')}
      cancelLabel={t('editor.leave.stay')}
      onConfirm={() => leaveAfter(onDiscard)}
      onCancel={() => setBlockedAction(null)}
    >
      {onKeepDraft && (
        <Button
          label={t('editor.leave.keepDraft')}
          variant="secondary"
          onPress={() => leaveAfter(onKeepDraft)}
        />
      )}
    </ConfirmSheet>
  );
}
