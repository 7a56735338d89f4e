import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import { filterListings, isRangeFilter, type FilterKey } from '../../domain/listings/filters';
import type { ListingQuery } from '../../hooks/listings/useListingQuery';
import { getFilterLabel } from '../../i18n/describeFilters';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { PageSheet } from '../ui/PageSheet';
import { showToast } from '../ui/ToastHost';
import { ChoiceFilter } from './ChoiceFilter';
import { RangeFilter } from './RangeFilter';
import { useFilterDraft } from '../../hooks/listings/useFilterDraft';

interface Props {
  mode: Mode;
  /** One key opens a short sheet for that filter alone. */
  filterKeys: readonly FilterKey[];
  query: ListingQuery;
  onClose: () => void;
}

export function FilterSheet({ mode, filterKeys, query, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useFilterDraft(mode, query.filters);
  const [wasRefused, setWasRefused] = useState(false);
  const invalidKey = filterKeys.filter(isRangeFilter).find(key => draft.getRangeDraft(key).error);
  const count = useMemo(
    () => filterListings(query.searchedListings, draft.filters).length,
    [query.searchedListings, draft.filters],
  );
  const { brand } = draft.filters.choices;
  const listingsOfBrands = useMemo(
    () => filterListings(query.allListings, { choices: { brand }, ranges: {} }),
    [query.allListings, brand],
  );

  const applyDraft = () => {
    if (invalidKey) {
      setWasRefused(true);
      if (filterKeys.length > 1) {
        showToast({
          tone: 'error',
          message: t('list.checkRange', { label: getFilterLabel(mode, invalidKey, t) }),
        });
      }
    } else {
      query.setFilters(draft.filters);
      onClose();
    }
  };

  const sections = filterKeys.map(key =>
    isRangeFilter(key) ? (
      <RangeFilter
        key={key}
        filterKey={key}
        label={getFilterLabel(mode, key, t)}
        draft={draft.getRangeDraft(key)}
        isErrorVisible={wasRefused}
        onChange={text => draft.setRangeText(key, text)}
      />
    ) : (
      <ChoiceFilter
        key={key}
        filterKey={key}
        label={getFilterLabel(mode, key, t)}
        listings={key === 'series' ? listingsOfBrands : query.allListings}
        selectedValues={draft.filters.choices[key] ?? []}
        onToggle={value => draft.toggleChoice(key, value)}
      />
    ),
  );
  const buttons = (
    <>
      <Button
        label={t('common.reset')}
        variant="secondary"
        onPress={() => draft.resetFilters(filterKeys)}
        style={styles.resetButton}
      />
      <Button
        label={invalidKey ? t('list.apply') : t(`list.applyCount.${mode}`, { count })}
        onPress={applyDraft}
        style={styles.applyButton}
      />
    </>
  );

  return filterKeys.length > 1 ? (
    <PageSheet title={t('list.filters')} backdrop="top" footer={buttons} onClose={onClose}>
      {sections}
    </PageSheet>
  ) : (
    <BottomSheet isVisible onClose={onClose}>
      {sections}
      <View style={styles.buttons}>{buttons}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.gap },
  resetButton: { flex: 1 },
  applyButton: { flex: 2 },
});
