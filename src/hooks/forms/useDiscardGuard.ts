import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** True while the user is being asked whether to discard the changes. */
  isAsking: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Lets the next navigation through without the question, after a save or a deletion. */
  allowLeaving: () => void;
}

/** Holds back every way of leaving the screen, swipes and Android's back button included. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) =>
    isLeavingAllowed.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );

  return {
    isAsking: heldAction !== null,
    discardChanges: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    keepEditing: () => setHeldAction(null),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
