import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDistance } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';

interface Props {
  distanceM: number;
  length: number;
}

export function DiagramScale({ distanceM, length }: Props): ReactElement {
  const formatters = useFormatters();
  return (
    <View style={styles.scale}>
      <AppText variant="small" color={colors.secondaryText} allowFontScaling={false}>
        {formatDistance(formatters, distanceM)}
      </AppText>
      <View style={[styles.bar, { width: length }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: 12, bottom: 9 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondaryText },
});
