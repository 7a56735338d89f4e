import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { Listing } from '../../domain/listings/types';
import { isOptionalFactor } from '../../domain/scoring/weights';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectScoreBreakdown } from '../../store/ranking/rankingSelectors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FactorRow } from './FactorRow';

interface Props {
  listing: Listing;
}

export function ScoreBreakdown({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { factors, coveredCount, weightedCount } = useAppSelector(state =>
    selectScoreBreakdown(state, listing),
  );
  const visibleFactors = factors.filter(
    ({ factorKey, weight }) => weight > 0 || !isOptionalFactor(factorKey),
  );
  const coverage = t('scoring.coverage', { coveredCount, count: weightedCount });

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.title}>
          {t('scoring.breakdown.title')}
        </AppText>
        <Button
          label={t('scoring.breakdown.adjustWeights')}
          variant="text"
          onPress={() => navigation.navigate('Weights', { mode: listing.mode })}
        />
      </View>
      <View>
        {visibleFactors.map(factor => (
          <FactorRow key={factor.factorKey} listing={listing} factor={factor} />
        ))}
      </View>
      {coveredCount < weightedCount && (
        <AppText variant="caption" color={colors.secondaryText}>
          {t('scoring.breakdown.partialCoverage', { coverage })}
        </AppText>
      )}
      {weightedCount === 0 && (
        <AppText variant="caption" color={colors.secondaryText}>
          {t('scoring.breakdown.noWeights')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -10, marginBottom: -14 },
  title: { flex: 1 },
});
