import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** The pill is 34 points high inside a 44-point touch target, so rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon: Icon,
  trailingIcon: TrailingIcon,
  style,
}: Props): ReactElement {
  const accent = useAccent();
  const color = isSelected ? accent.color : colors.text;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          isSelected && { backgroundColor: accent.fill, borderColor: accent.border },
        ]}
      >
        {Icon && <Icon size={14} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  label: { flexShrink: 1 },
});
