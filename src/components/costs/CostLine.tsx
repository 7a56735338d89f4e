import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Quantity } from '../../i18n/formatters';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';

interface Props {
  label: string;
  note?: string;
  quantity: Quantity;
  /** The colour of this line's part in a bar or chart. */
  legendColor?: string;
  valueColor?: string;
}

export function CostLine({ label, note, quantity, legendColor, valueColor }: Props): ReactElement {
  return (
    <View accessible style={styles.line}>
      {legendColor !== undefined && (
        <View style={[styles.legend, { backgroundColor: legendColor }]} />
      )}
      <View style={styles.labels}>
        <AppText variant="caption" color={colors.secondaryText}>
          {label}
        </AppText>
        {!!note && (
          <AppText variant="small" color={colors.placeholderText} style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      <Amount quantity={quantity} variant="label" color={valueColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  legend: { width: 8, height: 8, marginTop: 5, borderRadius: radii.full },
  labels: { flex: 1 },
  note: { fontWeight: '500' },
});
