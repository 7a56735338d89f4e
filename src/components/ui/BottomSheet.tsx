import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { ToastHost } from './ToastHost';

interface Props {
  isVisible: boolean;
  title?: string;
  onClose: () => void;
  /** iOS only: called when the sheet has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A sheet as high as its content, for a menu, a question or a single field. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <View style={styles.sheet}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, spacing.page) },
            ]}
          >
            {!!title && (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1, minHeight: 44 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  content: { gap: 12, padding: spacing.page },
});
