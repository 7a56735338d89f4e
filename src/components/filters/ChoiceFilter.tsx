import union from 'lodash/union';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { getFilterChoices, type ChoiceFilterKey } from '../../domain/listings/filters';
import type { Listing } from '../../domain/listings/types';
import { getChoiceLabel } from '../../i18n/describeFilters';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionTitle } from '../ui/SectionTitle';

interface Props {
  filterKey: ChoiceFilterKey;
  label: string;
  /** The listings whose values are offered. */
  listings: readonly Listing[];
  selectedValues: readonly string[];
  onToggle: (value: string) => void;
}

const CHOICES_PER_PAGE = 24;

export function ChoiceFilter({
  filterKey,
  label,
  listings,
  selectedValues,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(CHOICES_PER_PAGE);
  const choices = useMemo(() => getFilterChoices(listings, filterKey), [listings, filterKey]);
  const options = union(choices.slice(0, visibleCount), selectedValues).map(value => ({
    value,
    label: getChoiceLabel(filterKey, value, t),
  }));
  return (
    <View style={styles.section}>
      <SectionTitle title={label} />
      <ChipGroup label={label} options={options} selection={selectedValues} onSelect={onToggle} />
      {options.length === 0 && (
        <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
          {t('list.noChoices')}
        </AppText>
      )}
      {choices.length > visibleCount && (
        <Button
          label={t('list.showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 3 },
  hint: { padding: 4 },
});
