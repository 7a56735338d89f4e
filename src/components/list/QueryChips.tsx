import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import xor from 'lodash/xor';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../domain/compare/compareRows';
import {
  clearFilter,
  isFilterActive,
  MODE_FILTER_KEYS,
  type FilterKey,
} from '../../domain/listings/filters';
import { GROUP_BY_OPTIONS } from '../../domain/listings/grouping';
import { MODE_SORT_KEYS } from '../../domain/listings/sorting';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import type { ListingQuery } from '../../hooks/listings/useListingQuery';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { describeActiveFilter, getFilterLabel } from '../../i18n/describeFilters';
import { Chip } from '../ui/Chip';
import { MenuSheet } from '../ui/MenuSheet';

interface Props {
  mode: Mode;
  query: ListingQuery;
  onOpenFilter: (key: FilterKey) => void;
}

/** Sort, grouping and the shortlist, then the active filters, then the other filters. */
export function QueryChips({ mode, query, onOpenFilter }: Props): ReactElement {
  const { filters, setFilters, sortKey, setSortKey, matchingListings } = query;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const groupBy = useAppSelector(state => state.settings.groupBy);
  const [openMenu, setOpenMenu] = useState<'sort' | 'group' | null>(null);

  // A filter's chip moves to the start of the row when it is applied.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0 });
  }, [filters]);

  const isShortlistOnly = xor(filters.choices.status, ['shortlisted']).length === 0;
  const [activeKeys, inactiveKeys] = partition(
    MODE_FILTER_KEYS[mode].filter(key => key !== 'status' || !isShortlistOnly),
    key => isFilterActive(filters, key),
  );
  const toggleShortlist = () =>
    setFilters({
      ...filters,
      choices: { ...filters.choices, status: isShortlistOnly ? [] : ['shortlisted'] },
    });
  const compareShortlist = () =>
    navigation.navigate('Compare', {
      mode,
      listingIds: matchingListings.slice(0, MAX_COMPARED_COUNT).map(({ id }) => id),
    });

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t(`list.sort.${sortKey}`)}
          icon={ArrowDownUp}
          isSelected
          onPress={() => setOpenMenu('sort')}
        />
        {activeKeys.map(key => (
          <Chip
            key={key}
            label={describeActiveFilter(mode, filters, key, t, formatters)}
            trailingIcon={X}
            isSelected
            onPress={() => setFilters(clearFilter(filters, key))}
          />
        ))}
        <Chip
          label={t('list.shortlist')}
          icon={Heart}
          role="checkbox"
          isSelected={isShortlistOnly}
          onPress={toggleShortlist}
        />
        {isShortlistOnly && matchingListings.length >= MIN_COMPARED_COUNT && (
          <Chip label={t('list.compareShortlist')} icon={Columns3} onPress={compareShortlist} />
        )}
        {mode === 'car' && (
          <Chip
            label={groupBy === 'none' ? t('list.group') : t(`list.groupBy.${groupBy}`)}
            icon={Layers}
            isSelected={groupBy !== 'none'}
            onPress={() => setOpenMenu('group')}
          />
        )}
        {inactiveKeys.map(key => (
          <Chip key={key} label={getFilterLabel(mode, key, t)} onPress={() => onOpenFilter(key)} />
        ))}
      </ScrollView>
      <MenuSheet
        isVisible={openMenu === 'sort'}
        title={t('list.sortTitle')}
        items={MODE_SORT_KEYS[mode].map(key => ({
          label: t(`list.sort.${key}`),
          isSelected: key === sortKey,
          onPress: () => setSortKey(key),
        }))}
        onClose={() => setOpenMenu(null)}
      />
      <MenuSheet
        isVisible={openMenu === 'group'}
        title={t('list.group')}
        items={GROUP_BY_OPTIONS.map(option => ({
          label: t(`list.groupBy.${option}`),
          isSelected: option === groupBy,
          onPress: () => saveSettings({ groupBy: option }),
        }))}
        onClose={() => setOpenMenu(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 7, paddingVertical: 5, paddingHorizontal: spacing.page },
});
