import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Quantity } from '../../i18n/formatters';
import { Amount } from './Amount';
import { AppText } from './AppText';

export interface SummaryFigure {
  label: string;
  /** Null shows a dash. */
  quantity: Quantity | null;
}

interface Props {
  figures: readonly SummaryFigure[];
}

const MISSING_QUANTITY: Quantity = { value: '—', unit: '' };

export function SummaryStrip({ figures }: Props): ReactElement {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, quantity }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.dividedCell]}>
          <AppText variant="small" color={colors.secondaryText} isCentered>
            {label}
          </AppText>
          <Amount quantity={quantity ?? MISSING_QUANTITY} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Cells start from their content's width, so a long amount borrows from a short neighbour.
  cell: {
    minWidth: '24%',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
