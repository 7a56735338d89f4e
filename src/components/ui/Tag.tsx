import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, createTint, radii } from '../../constants/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  icon?: LucideIcon;
  /** A `#RRGGBB` colour that tints the tag. Without it the tag is neutral. */
  color?: string;
}

export function Tag({ label, icon: Icon, color }: Props): ReactElement {
  const textColor = color ?? colors.secondaryText;
  return (
    <View style={[styles.tag, color !== undefined && { backgroundColor: createTint(color).fill }]}>
      {Icon && <Icon size={12} color={textColor} />}
      <AppText variant="small" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
    backgroundColor: colors.raisedSurface,
  },
  label: { flexShrink: 1 },
});
