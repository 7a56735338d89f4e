import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Colours the label and icon, as for a destructive action. */
  color?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Makes the row a radio button or checkbox for screen readers. */
  role?: 'button' | 'radio' | 'checkbox' | 'link';
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  description,
  value,
  icon: Icon,
  color = colors.text,
  trailing,
  role,
  isChecked,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {Icon && (
        <View style={styles.iconTile}>
          <Icon size={16} color={color} />
        </View>
      )}
      <View style={styles.labels}>
        <AppText variant="strong" color={color}>
          {label}
        </AppText>
        {!!description && (
          <AppText variant="caption" color={colors.secondaryText}>
            {description}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText
          variant="caption"
          color={colors.secondaryText}
          // A single word, such as an email address, is cut short and not broken.
          numberOfLines={value.includes(' ') ? 2 : 1}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing === undefined && onPress ? (
        <ChevronRight size={16} color={colors.placeholderText} style={styles.chevron} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[label, description, value].filter(Boolean).join(', ')}
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 9,
  },
  iconTile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.raisedSurface,
  },
  // A long value gives way before a word of the label breaks.
  labels: { flex: 1, minWidth: 92, gap: 1 },
  chevron: { flexShrink: 0 },
  value: { flexShrink: 1, maxWidth: '48%', textAlign: 'right' },
});
