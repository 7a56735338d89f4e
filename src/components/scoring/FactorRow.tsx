import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE } from '../../constants/theme';
import type { Listing } from '../../domain/listings/types';
import { BUDGET_FIELDS } from '../../domain/preferences';
import type { FactorBreakdown } from '../../domain/scoring/score';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenMissingInput } from '../../hooks/scoring/useOpenMissingInput';
import { formatNumber } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { formatFactorInput } from './formatFactorInput';

interface Props {
  listing: Listing;
  factor: FactorBreakdown;
}

/** One factor's input and value. A factor without data links to the field that it lacks. */
export function FactorRow({ listing, factor }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent();
  const openMissingInput = useOpenMissingInput();

  const getInputText = () => {
    if (factor.value !== null) return formatFactorInput(factor, listing, t, formatters);
    if (factor.missingInput === 'commute') return t('scoring.breakdown.addCommute');
    const isBudget = factor.missingInput === BUDGET_FIELDS[listing.mode];
    return t(isBudget ? 'scoring.breakdown.addBudget' : 'scoring.breakdown.addInput');
  };
  const name = t(`scoring.factors.${factor.factorKey}`);
  const inputText = getInputText();
  const countedValue = factor.weight > 0 ? factor.value : null;
  const blankText = t(factor.value === null ? 'common.noData' : 'scoring.breakdown.notCounted');
  const valueText = countedValue === null ? blankText : formatNumber(countedValue);
  // A Chinese factor name has at most four characters, so its input fits beside it.
  const isInline = formatters.language === 'zh';

  const content = (
    <>
      <View style={[styles.labels, isInline && styles.inlineLabels]}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <AppText
          variant="small"
          color={factor.value === null ? accent.color : colors.secondaryText}
          numberOfLines={2}
          style={styles.input}
        >
          {inputText}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={name} fraction={(countedValue ?? 0) / 100} />
      </View>
      {countedValue === null ? (
        <AppText variant="small" color={colors.secondaryText} style={styles.value}>
          {valueText}
        </AppText>
      ) : (
        <AppText variant="label" isNumeric style={styles.value}>
          {valueText}
        </AppText>
      )}
    </>
  );

  const label = [name, valueText, inputText].join(', ');
  if (factor.value !== null) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      onPress={() => openMissingInput(listing, factor.missingInput)}
      style={[styles.row, styles.link]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 5 },
  // The touch target overlaps its neighbours' padding, so that every row has the same pitch.
  link: { minHeight: MIN_TOUCH_SIZE, marginVertical: -5, paddingVertical: 10 },
  labels: { width: 152 },
  inlineLabels: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { minWidth: 60 },
  input: { flexShrink: 1, fontWeight: '500' },
  bar: { flex: 1 },
  value: { minWidth: 44, textAlign: 'right' },
});
