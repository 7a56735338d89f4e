import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { MODE_FILTER_KEYS, type FilterKey } from '../../domain/listings/filters';
import { useAccent } from '../../hooks/useAccent';
import type { ListingQuery } from '../../hooks/listings/useListingQuery';
import { FilterSheet } from '../filters/FilterSheet';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';
import { QueryChips } from './QueryChips';

interface Props {
  mode: Mode;
  query: ListingQuery;
}

/** The search pill, the chip row, and the filter sheet that both open. */
export function ListControls({ mode, query }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [openFilterKeys, setOpenFilterKeys] = useState<readonly FilterKey[] | null>(null);
  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label={t(`list.searchHint.${mode}`)}
          value={query.searchText}
          onChangeText={query.setSearchText}
          trailing={
            <Touchable
              label={t('list.filters')}
              onPress={() => setOpenFilterKeys(MODE_FILTER_KEYS[mode])}
              style={styles.filterButton}
            >
              <View style={[styles.filterDisc, { backgroundColor: accent.color }]}>
                <SlidersHorizontal size={17} color={colors.textOnAccent} />
              </View>
            </Touchable>
          }
        />
      </View>
      <QueryChips mode={mode} query={query} onOpenFilter={key => setOpenFilterKeys([key])} />
      {openFilterKeys && (
        <FilterSheet
          mode={mode}
          filterKeys={openFilterKeys}
          query={query}
          onClose={() => setOpenFilterKeys(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page },
  filterButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filterDisc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
