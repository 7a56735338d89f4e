import { useState, type ComponentProps } from 'react';

import type { LeaveSheet } from '../../components/form/LeaveSheet';
import { useDismissalAction } from '../useDismissalAction';

interface CloseGuard {
  /** The guarded sheet's `onClose`. */
  requestClose: () => void;
  /** For a `LeaveSheet` inside the guarded sheet. */
  leaveSheetProps: ComponentProps<typeof LeaveSheet>;
}

/** Asks before a sheet with unsaved input closes. A screen uses `useDiscardGuard`. */
export function useCloseGuard(hasChanges: boolean, onClose: () => void): CloseGuard {
  const [isAsking, setIsAsking] = useState(false);
  const { runAfterDismissal, handleDismiss } = useDismissalAction();

  return {
    requestClose: () => (hasChanges ? setIsAsking(true) : onClose()),
    leaveSheetProps: {
      isVisible: isAsking,
      onDiscard: () => {
        setIsAsking(false);
        runAfterDismissal(onClose);
      },
      onStay: () => setIsAsking(false),
      onDismiss: handleDismiss,
    },
  };
}
