import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { AccentBackdrop } from './AccentBackdrop';
import { Footer } from './Footer';
import { ScreenHeader } from './ScreenHeader';

export interface PageProps {
  title?: string;
  exitKind?: 'back' | 'close';
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  backdrop?: 'form' | 'top';
  footer?: ReactNode;
  /** False if the content scrolls by itself, as a list does. It then gets no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

interface Props extends PageProps {
  topInset: number;
  onExit: () => void;
}

/** The header, scrolling content and footer that screens and sheets share. */
export function PageLayout({
  title,
  exitKind,
  actions,
  backdrop,
  footer,
  isScrollable = true,
  scrollRef,
  topInset,
  onExit,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  return (
    <View style={[styles.page, { paddingTop: topInset }]}>
      {backdrop && <AccentBackdrop kind={backdrop} />}
      <ScreenHeader title={title} exitKind={exitKind} onExit={onExit} actions={actions} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.section}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(footerHeight, insets.bottom) + spacing.section },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: footerHeight }]}>{children}</View>
      )}
      {!!footer && (
        <Footer onLayout={event => setMeasuredFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingTop: 4, paddingHorizontal: spacing.page },
});
