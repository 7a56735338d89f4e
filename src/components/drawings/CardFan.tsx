import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { applyOpacity, colors, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { useDevice } from '../../hooks/useDevice';
import { CarDrawing } from './CarDrawing';
import { TowerDrawing } from './TowerDrawing';

interface Props {
  mode: Mode;
}

/** Back to front. */
const CARDS = [
  {
    translateX: -66,
    rotate: '-11deg',
    scale: 0.84,
    floor: 2,
    totalFloors: 12,
    bodyType: 'sedan',
    colour: 'blue',
  },
  {
    translateX: 66,
    rotate: '11deg',
    scale: 0.84,
    floor: 26,
    totalFloors: 30,
    bodyType: 'mpv',
    colour: 'red',
  },
  {
    translateX: 0,
    rotate: '0deg',
    scale: 1,
    floor: 14,
    totalFloors: 24,
    bodyType: 'suv',
    colour: 'white',
  },
] as const;

/** The illustration of an empty list: three listing cards, fanned out. */
export function CardFan({ mode }: Props): ReactElement {
  const { GradientView } = useDevice().views;
  const accent = useAccent(mode);
  return (
    <View aria-hidden style={styles.fan}>
      {CARDS.map(({ translateX, rotate, scale, floor, totalFloors, bodyType, colour }) => (
        <View
          key={rotate}
          style={[
            styles.card,
            scale < 1 && styles.backCard,
            { transform: [{ translateX }, { rotate }, { scale }] },
          ]}
        >
          <GradientView
            colors={[applyOpacity(accent.color, 0.3), applyOpacity(accent.color, 0.04)]}
            style={styles.picture}
          >
            {mode === 'car' ? (
              <CarDrawing bodyType={bodyType} colour={colour} />
            ) : (
              <TowerDrawing floor={floor} totalFloors={totalFloors} accentColor={accent.color} />
            )}
          </GradientView>
          <View style={styles.titleLine} />
          <View style={[styles.priceLine, { backgroundColor: accent.color }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {
    width: 260,
    height: '36%',
    minHeight: 150,
    maxHeight: 196,
    alignItems: 'center',
    marginBottom: 12,
  },
  card: {
    position: 'absolute',
    height: '92%',
    aspectRatio: 0.78,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  backCard: { top: '10%', opacity: 0.6 },
  picture: { height: '76%' },
  titleLine: {
    width: '58%',
    height: 7,
    marginTop: '7%',
    marginLeft: 11,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  priceLine: { width: '34%', height: 7, marginTop: 5, marginLeft: 11, borderRadius: radii.full },
});
