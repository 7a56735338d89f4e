import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { PageLayout, type PageProps } from './PageLayout';
import { ToastHost } from './ToastHost';

interface Props extends Omit<PageProps, 'exitKind'> {
  /** Makes a swipe on iOS call `onClose` and leave the sheet open, so that it can ask first. */
  hasChanges?: boolean;
  onClose: () => void;
}

/**
 * A full-height system sheet for a picker or a small form that returns a value to its parent.
 * Mount it to show it, so that its state starts afresh each time.
 */
export function PageSheet({ hasChanges = false, onClose, ...pageProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // An iOS page sheet starts below the status bar. Elsewhere the modal covers the screen.
  const topInset = Platform.OS === 'ios' ? 8 : insets.top;
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      backdropColor={colors.background}
      allowSwipeDismissal={!hasChanges}
      onRequestClose={onClose}
    >
      <PageLayout topInset={topInset} exitKind="close" onExit={onClose} {...pageProps} />
      <ToastHost />
    </Modal>
  );
}
