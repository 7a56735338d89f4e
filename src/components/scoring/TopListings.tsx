import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Mode } from '../../../common/records/enums';
import { colors, spacing } from '../../constants/theme';
import { rankListings } from '../../domain/scoring/ranking';
import type { Weights } from '../../domain/scoring/weights';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectEvaluatedListings } from '../../store/ranking/rankingSelectors';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { TopListingRow } from './TopListingRow';

interface Props {
  mode: Mode;
  weights: Weights;
}

const TOP_COUNT = 3;
// Reanimated skips the transition when the system asks for reduced motion.
const ROW_TRANSITION = LinearTransition.duration(220);

/** The top three under `weights`, and how far each has moved since this component mounted. */
export function TopListings({ mode, weights }: Props): ReactElement {
  const { t } = useTranslation();
  const evaluatedListings = useAppSelector(state => selectEvaluatedListings(state, mode));
  const [initialWeights] = useState(weights);
  const initialIndexes = useMemo(
    () =>
      new Map(
        rankListings(evaluatedListings, initialWeights).map(({ listing }, index) => [
          listing.id,
          index,
        ]),
      ),
    [evaluatedListings, initialWeights],
  );
  const topListings = rankListings(evaluatedListings, weights).slice(0, TOP_COUNT);

  return (
    <Panel title={t('scoring.weights.topThree')}>
      {topListings.length === 0 ? (
        <AppText variant="caption" color={colors.secondaryText} style={styles.empty}>
          {t('scoring.weights.emptyPreview')}
        </AppText>
      ) : (
        <View role="list" style={styles.list}>
          {topListings.map(({ listing, score }, index) => (
            <Animated.View key={listing.id} layout={ROW_TRANSITION} style={styles.row}>
              <TopListingRow
                listing={listing}
                score={score}
                rank={index + 1}
                rankChange={(initialIndexes.get(listing.id) ?? index) - index}
              />
            </Animated.View>
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Rows change position, so each has a divider and the panel's edge hides the first.
  list: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  empty: { padding: spacing.card },
});
