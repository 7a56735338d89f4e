import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { usePlanText } from '../../hooks/account/usePlanText';
import { AppText } from '../ui/AppText';
import { CrownTile } from './CrownTile';
import { ProGradient } from './ProGradient';

interface Props {
  trailing?: ReactNode;
}

/** The current plan and when it ends. */
export function PlanSummary({ trailing }: Props): ReactElement {
  const { status, title, description } = usePlanText();
  return (
    <View style={styles.card}>
      <ProGradient />
      <CrownTile size={44} isMuted={status !== 'pro'} />
      <View style={styles.labels}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {description}
        </AppText>
      </View>
      <View>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.card,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.strongBorder,
  },
  labels: { flex: 1, gap: 1 },
});
