import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Fills the icon with the accent, as for a listing on the shortlist. */
  isActive?: boolean;
  /** Omits the tile behind the icon, for use inside a row. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  isActive,
  isPlain,
  isDisabled,
}: Props): ReactElement {
  const accent = useAccent();
  const inactiveColor = isPlain ? colors.secondaryText : colors.text;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, !isPlain && styles.tile]}
    >
      <Icon
        size={19}
        color={isActive ? accent.color : inactiveColor}
        fill={isActive ? accent.color : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
