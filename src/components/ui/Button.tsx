import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, createTint, MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DANGER_TINT = createTint(colors.danger);

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const accent = useAccent();
  const { color, ...surface } = {
    primary: {
      color: colors.textOnAccent,
      backgroundColor: accent.color,
      borderColor: accent.color,
    },
    secondary: {
      color: colors.text,
      backgroundColor: colors.raisedSurface,
      borderColor: colors.strongBorder,
    },
    danger: {
      color: DANGER_TINT.color,
      backgroundColor: DANGER_TINT.fill,
      borderColor: DANGER_TINT.border,
    },
    text: { color: accent.color, borderColor: colors.transparent },
  }[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, variant === 'text' && styles.textButton, surface, style]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : Icon && <Icon size={18} color={color} />}
      <AppText
        variant={variant === 'text' ? 'label' : 'strong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0, gap: 6 },
  label: { flexShrink: 1 },
});
