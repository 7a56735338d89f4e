import Slider from '@react-native-community/slider';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { FactorKey } from '../../../common/records/enums';
import { MAX_WEIGHT } from '../../../common/records/fieldRules';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';

interface Props {
  factorKey: FactorKey;
  weight: number;
  /** Called at each step of a drag. */
  onPreview: (factorKey: FactorKey, weight: number) => void;
  onCommit: (factorKey: FactorKey, weight: number) => void;
}

const LABEL_WIDTH = 102;

export const WeightSlider = memo(function WeightSliderView({
  factorKey,
  weight,
  onPreview,
  onCommit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  // A screen reader changes the value without a drag, so no end of a drag would commit it.
  const isDragging = useRef(false);
  const label = t(`scoring.factors.${factorKey}`);
  const textColor = weight === 0 ? colors.secondaryText : colors.text;

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="strong"
        color={textColor}
        style={[styles.label, { width: LABEL_WIDTH * PixelRatio.getFontScale() }]}
      >
        {label}
      </AppText>
      <Slider
        // Only React Native's own components translate `aria-*` props for the phone.
        accessibilityLabel={label}
        accessibilityValue={{ text: String(weight) }}
        aria-valuenow={weight}
        value={weight}
        maximumValue={MAX_WEIGHT}
        step={1}
        tapToSeek
        minimumTrackTintColor={accent.color}
        maximumTrackTintColor={colors.strongBorder}
        thumbTintColor={colors.text}
        onSlidingStart={() => {
          isDragging.current = true;
        }}
        onValueChange={value =>
          (isDragging.current ? onPreview : onCommit)(factorKey, Math.round(value))
        }
        onSlidingComplete={value => {
          isDragging.current = false;
          onCommit(factorKey, Math.round(value));
        }}
        style={styles.slider}
      />
      <AppText aria-hidden variant="strong" color={textColor} isNumeric style={styles.value}>
        {weight}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tightGap,
    paddingHorizontal: spacing.card,
  },
  label: { maxWidth: '52%', paddingVertical: 4 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { minWidth: 26, textAlign: 'right' },
});
