import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { searchBrands, type BrandOption } from '../../domain/forms/seriesOptions';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCarListings } from '../../store/listings/listingSelectors';
import { selectBrandOptions } from '../../store/records/carModelSelectors';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { Row } from '../ui/Row';
import { SearchPicker } from './SearchPicker';

interface Props {
  selectedBrands: readonly string[];
  /** Called before `onClose`. */
  onConfirm: (brands: string[]) => void;
  onClose: () => void;
}

/** Chooses any number of brands. Those selected or in the notebook come first. */
export function BrandPicker({ selectedBrands, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const catalogBrands = useAppSelector(selectBrandOptions);
  const cars = useAppSelector(selectCarListings);
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState([...selectedBrands]);

  const brands = useMemo(() => {
    const firstNames = [...new Set([...selectedBrands, ...cars.map(car => car.fields.brand)])];
    const findBrand = (name: string): BrandOption =>
      catalogBrands.find(brand => brand.name === name) ?? { name, searchNames: [name], series: [] };
    return [
      ...firstNames.map(findBrand),
      ...catalogBrands.filter(brand => !firstNames.includes(brand.name)),
    ];
  }, [cars, catalogBrands, selectedBrands]);

  const confirmSelection = () => {
    onConfirm(selection);
    onClose();
  };

  return (
    <SearchPicker
      title={t('editor.brands.title')}
      searchLabel={t('editor.brands.search')}
      query={query}
      onChangeQuery={setQuery}
      items={searchBrands(brands, query)}
      getKey={brand => brand.name}
      renderItem={({ name, englishName }) => (
        <Row
          label={name}
          description={englishName === name ? undefined : englishName}
          role="checkbox"
          isChecked={selection.includes(name)}
          trailing={<CheckMark isChecked={selection.includes(name)} />}
          onPress={() => setSelection(xor(selection, [name]))}
        />
      )}
      footer={
        <Button
          label={
            selection.length > 0
              ? t('editor.brands.done', { count: selection.length })
              : t('common.done')
          }
          onPress={confirmSelection}
          style={styles.button}
        />
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
