import noop from 'lodash/noop';
import { useCallback, useEffect, useState } from 'react';

import { loadImportDraft, saveImportDraft } from '../../store/textImport/textImportThunks';
import { useAppDispatch } from '../storeHooks';

interface ImportDraft {
  text: string;
  setText: (text: string) => void;
  /** Keeps the text on screen, but lets the next import start empty. */
  discardStoredText: () => void;
}

/**
 * The text to import. It is stored as it changes, because the system may end the app while the user
 * reads a sign-in code in another. A storage failure is not shown, since the text is still on screen.
 */
export function useImportDraft(): ImportDraft {
  const dispatch = useAppDispatch();
  const [storedText, setStoredText] = useState('');
  const [editedText, setEditedText] = useState<string>();

  useEffect(() => {
    dispatch(loadImportDraft()).then(setStoredText, noop);
  }, [dispatch]);

  const setText = useCallback(
    (text: string) => {
      setEditedText(text);
      dispatch(saveImportDraft(text)).catch(noop);
    },
    [dispatch],
  );

  const discardStoredText = useCallback(() => {
    dispatch(saveImportDraft('')).catch(noop);
  }, [dispatch]);

  return { text: editedText ?? storedText, setText, discardStoredText };
}
