import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { buildYearlySchedule, type Loan } from '../../domain/costs/loan';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { CostLine } from './CostLine';
import { usePartColors } from '../../hooks/costs/usePartColors';

interface Props {
  loans: readonly Loan[];
}

const CHART_HEIGHT = 88;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Principal and interest for each year. Touching a year shows its figures. */
export function RepaymentChart({ loans }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [principalColor, interestColor] = usePartColors();
  const [chartWidth, setChartWidth] = useState(1);
  const [touchedIndex, setTouchedIndex] = useState(0);

  const years = buildYearlySchedule(loans);
  const selectedIndex = clamp(touchedIndex, 0, years.length - 1);
  const { principal, interest } = years[selectedIndex];
  const heightPerYuan =
    CHART_HEIGHT / Math.max(...years.map(year => year.principal + year.interest));
  const formatYear = (index: number) => t('costs.chart.year', { year: index + 1 });
  const selectTouchedYear = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedIndex(Math.floor((nativeEvent.locationX / chartWidth) * years.length));

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <AppText variant="label">{t('costs.chart.title')}</AppText>
        <AppText variant="label" color={principalColor}>
          {formatYear(selectedIndex)}
        </AppText>
      </View>
      <View
        accessible
        role="slider"
        aria-label={t('costs.chart.title')}
        aria-valuetext={formatYear(selectedIndex)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setTouchedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedYear}
        onResponderRelease={selectTouchedYear}
        style={styles.chart}
      >
        {years.map((year, index) => (
          <View key={index} style={[styles.bar, index !== selectedIndex && styles.unselectedBar]}>
            <View
              style={{ height: year.interest * heightPerYuan, backgroundColor: interestColor }}
            />
            <View
              style={{ height: year.principal * heightPerYuan, backgroundColor: principalColor }}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={[styles.row, styles.axis]}>
        <AppText variant="small" color={colors.placeholderText}>
          {formatYear(0)}
        </AppText>
        <AppText variant="small" color={colors.placeholderText}>
          {formatYear(years.length - 1)}
        </AppText>
      </View>
      <CostLine
        label={t('costs.chart.principal')}
        quantity={formatters.formatMoney(principal)}
        legendColor={principalColor}
      />
      <CostLine
        label={t('costs.chart.interest')}
        quantity={formatters.formatMoney(interest)}
        legendColor={interestColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  axis: { marginTop: -6 },
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  // Without pointer events, a touch's position is relative to the chart and not to one bar.
  bar: { flex: 1, overflow: 'hidden', borderRadius: 3, pointerEvents: 'none' },
  unselectedBar: { opacity: 0.55 },
});
