import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { Quantity } from '../../i18n/formatters';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';

interface Props {
  label: string;
  quantity: Quantity;
}

/** A form's live result, beside its Save button. */
export function FooterFigure({ label, quantity }: Props): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="small" color={colors.secondaryText} numberOfLines={1}>
        {label}
      </AppText>
      <Amount quantity={quantity} variant="figure" />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
});
