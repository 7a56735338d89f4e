import union from 'lodash/union';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { colors } from '../../constants/theme';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../domain/compare/compareRows';
import type { Listing } from '../../domain/listings/types';
import { searchListings } from '../../domain/search/searchListings';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectRanking } from '../../store/ranking/rankingSelectors';
import { SearchPicker } from '../pickers/SearchPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { showToast } from '../ui/ToastHost';
import { ComparePickerRow } from './ComparePickerRow';

interface Props {
  mode: Mode;
  comparedListings: readonly Listing[];
  onConfirm: (listingIds: string[]) => void;
  onClose: () => void;
}

/** Lists the compared listings first, then the shortlist, then the rest by score. */
export function ComparePicker({ mode, comparedListings, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const ranking = useAppSelector(state => selectRanking(state, mode));
  const [selectedIds, setSelectedIds] = useState(comparedListings.map(({ id }) => id));
  const [query, setQuery] = useState('');

  const candidates = useMemo(() => {
    const listings = ranking.map(entry => entry.listing);
    return union(
      comparedListings,
      listings.filter(({ fields }) => fields.status === 'shortlisted'),
      listings,
    );
  }, [ranking, comparedListings]);

  const toggleListing = (listingId: string) => {
    const nextIds = xor(selectedIds, [listingId]);
    if (nextIds.length <= MAX_COMPARED_COUNT) setSelectedIds(nextIds);
    else {
      showToast({ tone: 'info', message: t('compare.picker.limit', { max: MAX_COMPARED_COUNT }) });
    }
  };
  const lackingCount = MIN_COMPARED_COUNT - selectedIds.length;
  const confirmLabel =
    lackingCount > 0
      ? t('compare.picker.needsMore', { count: lackingCount })
      : t(`compare.title.${mode === 'car' ? 'car' : 'home'}`, { count: selectedIds.length });

  return (
    <SearchPicker
      title={t('compare.picker.title')}
      searchLabel={t('compare.picker.search')}
      query={query}
      onChangeQuery={setQuery}
      items={searchListings(candidates, query)}
      getKey={listing => listing.id}
      renderItem={listing => (
        <ComparePickerRow
          listing={listing}
          isChecked={selectedIds.includes(listing.id)}
          onPress={() => toggleListing(listing.id)}
        />
      )}
      header={
        <AppText variant="caption" color={colors.secondaryText}>
          {t('compare.picker.hint', { min: MIN_COMPARED_COUNT, max: MAX_COMPARED_COUNT })}
        </AppText>
      }
      footer={
        <Button
          label={confirmLabel}
          isDisabled={lackingCount > 0}
          onPress={() => onConfirm(selectedIds)}
          style={styles.confirm}
        />
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  confirm: { flex: 1 },
});
