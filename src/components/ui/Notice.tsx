import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, createTint, radii, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  message: string;
  tone?: 'accent' | 'success' | 'warning' | 'danger';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** A tinted message inside a screen, with an optional next step. */
export function Notice({
  title,
  message,
  tone = 'accent',
  icon: Icon,
  action,
}: Props): ReactElement {
  const accent = useAccent();
  const tint = tone === 'accent' ? accent : createTint(colors[tone]);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint.fill, borderColor: tint.border }]}
    >
      {Icon && <Icon size={18} color={tint.color} />}
      <View style={styles.content}>
        {!!title && <AppText variant="strong">{title}</AppText>}
        <AppText variant="caption" color={title ? colors.secondaryText : colors.text}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={tint.color}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: 2 },
  action: { minHeight: 44, justifyContent: 'center', marginTop: -6, marginBottom: -12 },
});
