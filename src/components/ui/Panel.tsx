import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { SectionTitle } from './SectionTitle';
import { AppText } from './AppText';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A translucent group of rows, with a divider between its direct children. */
export function Panel({ title, footnote, children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.panel}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color={colors.secondaryText} style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  footnote: { paddingHorizontal: 4 },
});
