import CarFront from 'lucide-react-native/icons/car-front';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getSeriesSearchNames,
  searchBrands,
  type BrandOption,
  type SeriesOption,
} from '../../domain/forms/seriesOptions';
import { searchItems } from '../../domain/search/searchItems';
import { getNameSearchKey } from '../../domain/search/searchKey';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSearchPreparation } from '../../hooks/useSearchPreparation';
import { selectBrandOptions, selectSeriesOptions } from '../../store/records/carModelSelectors';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';
import { StatusView } from '../ui/StatusView';
import { NewSeriesSheet } from './NewSeriesSheet';
import { SearchPicker } from './SearchPicker';
import { SeriesRow } from './SeriesRow';

interface Props {
  selection: { brand: string; series: string };
  onSelect: (series: SeriesOption) => void;
  onClose: () => void;
}

type Item = BrandOption | SeriesOption;

const MAX_MATCHED_BRAND_COUNT = 2;

function prepareSearchKeys(series: SeriesOption): void {
  getSeriesSearchNames(series).forEach(name => getNameSearchKey(name));
}

/** Browses brands and then their series, or searches both at once. */
export function SeriesPicker({ selection, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const brands = useAppSelector(selectBrandOptions);
  const allSeries = useAppSelector(selectSeriesOptions);
  const [query, setQuery] = useState('');
  const [brandName, setBrandName] = useState(selection.brand);
  const [isAdding, setIsAdding] = useState(false);
  useSearchPreparation(allSeries, prepareSearchKeys);

  const text = query.trim();
  const openBrand = text === '' ? brands.find(brand => brand.name === brandName) : undefined;
  const items = useMemo((): readonly Item[] => {
    if (text === '') return openBrand?.series ?? brands;
    return [
      ...searchBrands(brands, text).slice(0, MAX_MATCHED_BRAND_COUNT),
      ...searchItems(allSeries, text, getSeriesSearchNames),
    ];
  }, [allSeries, brands, openBrand, text]);

  const selectSeries = (series: SeriesOption) => {
    onSelect(series);
    onClose();
  };
  const browseBrand = (name: string) => {
    setBrandName(name);
    setQuery('');
  };
  const renderItem = (item: Item) =>
    'series' in item ? (
      <Row
        label={item.name}
        description={item.englishName === item.name ? undefined : item.englishName}
        value={t('editor.series.count', { count: item.series.length })}
        onPress={() => browseBrand(item.name)}
      />
    ) : (
      <SeriesRow
        series={item}
        isBrandKnown={openBrand !== undefined}
        isSelected={item.brand === selection.brand && item.name === selection.series}
        onPress={() => selectSeries(item)}
      />
    );

  const header = (
    <View style={styles.header}>
      {openBrand ? (
        <Button
          label={t('editor.series.allBrands')}
          variant="text"
          icon={ChevronLeft}
          onPress={() => browseBrand('')}
        />
      ) : (
        <SectionTitle
          title={t(text === '' ? 'editor.series.allBrands' : 'editor.series.results')}
        />
      )}
      <Button
        label={t('editor.series.addOwn')}
        variant="text"
        icon={Plus}
        onPress={() => setIsAdding(true)}
      />
    </View>
  );

  return (
    <SearchPicker
      title={openBrand?.name ?? t('editor.series.title')}
      searchLabel={t('editor.series.search')}
      query={query}
      onChangeQuery={setQuery}
      listKey={openBrand?.name}
      header={items.length > 0 && header}
      items={items}
      getKey={item =>
        'series' in item ? item.name : (item.carModelId ?? `${item.brand}/${item.name}`)
      }
      getItemType={item => ('series' in item ? 'brand' : 'series')}
      renderItem={renderItem}
      emptyState={
        <StatusView
          icon={CarFront}
          title={t('editor.picker.noMatches')}
          message={t('editor.series.addOwnHint')}
        >
          <Button label={t('editor.series.addOwn')} icon={Plus} onPress={() => setIsAdding(true)} />
        </StatusView>
      }
      onClose={onClose}
    >
      {isAdding && (
        <NewSeriesSheet
          initialBrand={openBrand?.name ?? ''}
          initialSeries={text}
          onAdd={selectSeries}
          onClose={() => setIsAdding(false)}
        />
      )}
    </SearchPicker>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -4,
    marginBottom: -6,
  },
});
