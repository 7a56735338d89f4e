import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { accentColors, createTint } from '../../constants/theme';
import { AppText } from '../ui/AppText';

interface Props {
  /** Its first character is shown, and it selects the colour. */
  name: string;
  size: number;
  shape?: 'tile' | 'circle';
}

const TINTS = Object.values(accentColors).map(createTint);

/** Stands for a workspace or a member. The name beside it is what a screen reader reads. */
export function Monogram({ name, size, shape = 'tile' }: Props): ReactElement {
  const characters = [...name];
  const tint = TINTS[sum(characters.map(character => character.charCodeAt(0))) % TINTS.length];
  const borderRadius = shape === 'circle' ? size / 2 : size * 0.3;
  return (
    <View
      aria-hidden
      style={[
        styles.monogram,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: tint.fill,
          borderColor: tint.border,
        },
      ]}
    >
      <AppText variant={size > 48 ? 'title' : 'strong'} color={tint.color} allowFontScaling={false}>
        {characters[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
