import { useRef } from 'react';
import { Platform } from 'react-native';

interface DismissalAction {
  /** Call it when hiding the sheet, which must stay mounted. */
  runAfterDismissal: (action: () => void) => void;
  /** The sheet's `onDismiss`. */
  handleDismiss: () => void;
}

/** While a sheet is closing, iOS can neither present another nor close the one below it. */
export function useDismissalAction(): DismissalAction {
  const pendingAction = useRef<(() => void) | null>(null);

  return {
    runAfterDismissal: action => {
      if (Platform.OS === 'ios') pendingAction.current = action;
      else action();
    },
    handleDismiss: () => {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}
