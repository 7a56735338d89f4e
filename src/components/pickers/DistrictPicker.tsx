import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCityByCode } from '../../../common/catalogs/cities';
import { searchItems } from '../../domain/search/searchItems';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';
import { OptionRow } from './OptionRow';
import { SearchPicker } from './SearchPicker';

interface Props {
  cityCode: string;
  selectedDistrict: string;
  onSelect: (district: string) => void;
  onClose: () => void;
}

/** A name outside the catalog is accepted too, since development zones are not official districts. */
export function DistrictPicker({
  cityCode,
  selectedDistrict,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const city = getCityByCode(cityCode);
  const text = query.trim();

  const selectDistrict = (district: string) => {
    onSelect(district);
    onClose();
  };

  const emptyState =
    text === '' ? (
      <StatusView
        icon={MapPin}
        title={t(city ? 'editor.district.none' : 'editor.district.noCity')}
        message={t('editor.district.noneHint')}
      />
    ) : (
      <StatusView icon={MapPin} title={t('editor.picker.noMatches')}>
        <Button
          label={t('editor.picker.useText', { text })}
          icon={Plus}
          onPress={() => selectDistrict(text)}
        />
      </StatusView>
    );

  return (
    <SearchPicker
      title={t('editor.district.title')}
      searchLabel={t('editor.district.search')}
      query={query}
      onChangeQuery={setQuery}
      items={searchItems(city?.districts ?? [], query, district => [district])}
      getKey={district => district}
      renderItem={district => (
        <OptionRow
          label={district}
          isSelected={district === selectedDistrict}
          onPress={() => selectDistrict(district)}
        />
      )}
      emptyState={emptyState}
      onClose={onClose}
    />
  );
}
