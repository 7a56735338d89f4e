import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface Props {
  message?: string;
}

export function FieldError({ message }: Props): ReactElement | null {
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="caption"
      color={colors.danger}
      style={styles.message}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: spacing.gap },
});
