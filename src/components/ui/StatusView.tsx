import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from './AppText';

interface Props {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Replaces the icon. */
  illustration?: ReactNode;
  isLoading?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A loading, empty or error state that fills the space it is given. */
export function StatusView({
  title,
  message,
  icon: Icon,
  illustration,
  isLoading,
  children,
}: Props): ReactElement {
  const accent = useAccent();
  return (
    <View style={styles.status}>
      {isLoading && <ActivityIndicator size="large" color={accent.color} />}
      {illustration}
      {Icon && (
        <View
          style={[styles.iconTile, { backgroundColor: accent.fill, borderColor: accent.border }]}
        >
          <Icon size={28} color={accent.color} />
        </View>
      )}
      <AppText role="heading" variant={illustration ? 'figure' : 'heading'} isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText color={colors.secondaryText} isCentered>
          {message}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingVertical: 24,
  },
  iconTile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  actions: { alignSelf: 'stretch', gap: spacing.gap, marginTop: 12 },
});
