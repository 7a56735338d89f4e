import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';

export interface GridCell {
  label: string;
  /** A cell without text is left out. */
  text: string | null | undefined;
}

interface Props {
  cells: readonly GridCell[];
}

export function FieldGrid({ cells }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {cells
        .filter(cell => cell.text)
        .map(({ label, text }, index) => (
          <View key={index} accessible style={styles.cell}>
            <AppText variant="small" color={colors.secondaryText}>
              {label}
            </AppText>
            <AppText variant="strong" selectable>
              {text}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { width: '50%', gap: 1, paddingRight: 8 },
});
