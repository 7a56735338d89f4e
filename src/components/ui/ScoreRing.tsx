import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { formatScore } from '../../i18n/formatters';
import { AppText } from './AppText';

interface Props {
  score: number | null;
  /** The large ring fills with an animation. The small one does not, because list rows are recycled. */
  isLarge?: boolean;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function AnimatedArc({
  offset,
  initialOffset,
  ...circleProps
}: CircleProps & { offset: number; initialOffset: number }): ReactElement {
  const currentOffset = useSharedValue(initialOffset);
  useEffect(() => {
    currentOffset.set(withTiming(offset, { duration: 450 }));
  }, [currentOffset, offset]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: currentOffset.get() }));
  return <AnimatedCircle animatedProps={animatedProps} {...circleProps} />;
}

export function ScoreRing({ score, isLarge = false }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [size, strokeWidth] = isLarge ? [84, 5] : [44, 3];
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const offset = circumference * (1 - (score ?? 0) / 100);
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arc = {
    ...circle,
    stroke: accent.color,
    strokeDasharray: [circumference],
    strokeLinecap: 'round',
  } satisfies CircleProps;

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.scoreValue', { score: formatScore(score) })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors.track} />
        {!!score &&
          (isLarge ? (
            <AnimatedArc {...arc} offset={offset} initialOffset={circumference} />
          ) : (
            <Circle {...arc} strokeDashoffset={offset} />
          ))}
      </Svg>
      <AppText
        variant={isLarge ? 'figure' : 'small'}
        isNumeric
        allowFontScaling={false}
        style={styles.score}
      >
        {formatScore(score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  score: { fontWeight: '700', letterSpacing: -0.6 },
});
