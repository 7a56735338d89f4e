import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { PageLayout, type PageProps } from './PageLayout';
import { ToastHost } from './ToastHost';

interface Props extends Omit<PageProps, 'exitKind'> {
  onClose: () => void;
}

/**
 * A full-height system sheet for a picker or a small form that returns a value to its parent.
 * Mount it to show it, so that its state starts afresh each time.
 */
export function PageSheet({ onClose, ...pageProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // An iOS page sheet starts below the status bar. Elsewhere the modal covers the screen.
  const topInset = Platform.OS === 'ios' ? 8 : insets.top;
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      backdropColor={colors.background}
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <PageLayout topInset={topInset} exitKind="close" onExit={onClose} {...pageProps} />
      <ToastHost />
    </Modal>
  );
}
