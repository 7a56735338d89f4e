import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';

interface Props {
  isChecked: boolean;
}

/** The circle of a selectable row. The row itself carries the role and the checked state. */
export function CheckMark({ isChecked }: Props): ReactElement {
  const accent = useAccent();
  return (
    <View
      style={[
        styles.circle,
        isChecked && { backgroundColor: accent.color, borderColor: accent.color },
      ]}
    >
      {isChecked && <Check size={14} strokeWidth={3} color={colors.textOnAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.placeholderText,
  },
});
