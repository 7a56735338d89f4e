import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LIMITS } from '../../../common/limits';
import type { Mode } from '../../../common/records/enums';
import { showToast } from '../../components/ui/ToastHost';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasApiErrorCode } from '../../services/api/errors';
import { selectIsPro } from '../../store/account/accountSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { extractListing } from '../../store/textImport/textImportThunks';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useAsyncAction } from '../useAsyncAction';
import { useOpenEditor } from '../listings/useOpenEditor';

interface Extraction {
  /** Opens the editor with the fields of `text`, or the paywall if the user cannot import now. */
  extract: () => void;
  isExtracting: boolean;
  /** Why the last request for this text failed. */
  failureMessage?: string;
}

export function useExtraction(mode: Mode, text: string, onExtracted: () => void): Extraction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const isPro = useAppSelector(selectIsPro);
  const isOnline = useAppSelector(selectIsOnline);
  const { runAction, isRunning } = useAsyncAction();
  const [failure, setFailure] = useState<{ text: string; message: string }>();

  async function requestExtraction(): Promise<void> {
    setFailure(undefined);
    try {
      const prefill = await dispatch(extractListing(mode, text));
      // The user may have left while the server was answering.
      if (!navigation.isFocused()) return;
      onExtracted();
      openEditor(mode, { prefill });
    } catch (error) {
      if (!hasApiErrorCode(error, 'proRequired', 'unauthenticated')) {
        setFailure({ text, message: getErrorMessage(error, t) });
      } else if (navigation.isFocused()) {
        navigation.navigate('Paywall');
      }
    }
  }

  function extract(): void {
    Keyboard.dismiss();
    if (!isPro || !isOnline) {
      showToast({
        tone: 'info',
        message: t(isOnline ? 'textImport.needsPro' : 'textImport.needsConnection'),
      });
      navigation.navigate('Paywall');
    } else if (text.trim() === '') {
      showToast({ tone: 'info', message: t('textImport.needsText') });
    } else if (text.length > LIMITS.importTextLength) {
      showToast({
        tone: 'error',
        message: t('textImport.refused', { limit: LIMITS.importTextLength }),
      });
    } else {
      runAction(requestExtraction);
    }
  }

  return {
    extract,
    isExtracting: isRunning,
    failureMessage: failure?.text === text ? failure.message : undefined,
  };
}
