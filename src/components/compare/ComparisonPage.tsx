import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { filterRows } from '../../domain/compare/compareRows';
import type { Listing } from '../../domain/listings/types';
import { EstimateNote } from '../costs/EstimateNote';
import { LoanTermsRow } from '../costs/LoanTermsRow';
import { PickerRow } from '../form/PickerRow';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { CompareTable } from './CompareTable';
import { ShareComparisonSheet } from './ShareComparisonSheet';
import { useComparison } from '../../hooks/compare/useComparison';
import { VerdictNotice } from './VerdictNotice';

interface Props {
  /** Two or more of one mode. */
  listings: readonly Listing[];
  onChangeListings: () => void;
}

export function ComparisonPage({ listings, onChangeListings }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const { mode } = listings[0];

  const fullComparison = useComparison(listings);
  const { title, verdict, sections } = fullComparison;
  const uniformCount = sumBy(
    filterRows(sections, row => row.isUniform),
    section => section.rows.length,
  );
  const comparison = {
    ...fullComparison,
    sections: filterRows(sections, row => !(isDifferencesOnly && row.isUniform)),
  };

  const header = (
    <>
      <VerdictNotice verdict={verdict} hasLink />
      <View style={styles.controls}>
        <Chip
          label={t('compare.differencesOnly')}
          role="checkbox"
          icon={isDifferencesOnly ? Check : undefined}
          isSelected={isDifferencesOnly}
          onPress={() => setIsDifferencesOnly(!isDifferencesOnly)}
        />
        {isDifferencesOnly && (
          <AppText variant="small" color={colors.secondaryText} style={styles.hiddenCount}>
            {t('compare.hiddenRows', { count: uniformCount })}
          </AppText>
        )}
      </View>
    </>
  );
  const footer = (
    <>
      <Panel>
        <PickerRow
          label={t('scoring.weights.title')}
          value={undefined}
          onPress={() => navigation.navigate('Weights', { mode })}
        />
        {mode === 'buy' && <LoanTermsRow listingId={listings[0].id} />}
      </Panel>
      <EstimateNote />
    </>
  );

  return (
    <Screen
      mode={mode}
      title={title}
      actions={
        <IconButton
          label={t('compare.share.action')}
          icon={Share}
          onPress={() => setIsSharing(true)}
        />
      }
      isScrollable={false}
    >
      {/* Other columns start from the left again, with a new scroll position. */}
      <CompareTable
        key={listings.map(({ id }) => id).join()}
        comparison={comparison}
        header={header}
        footer={footer}
        onChangeListings={onChangeListings}
      />
      {isSharing && (
        <ShareComparisonSheet comparison={comparison} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  hiddenCount: { flex: 1, textAlign: 'right' },
});
