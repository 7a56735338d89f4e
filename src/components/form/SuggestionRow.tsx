import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

interface Props {
  children: ReactNode;
}

/** One-tap values below a text input. */
export function SuggestionRow({ children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.tightGap },
  content: { gap: 7, paddingHorizontal: spacing.card, paddingBottom: spacing.tightGap },
});
