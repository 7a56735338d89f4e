import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getCitySearchEntries,
  prepareCitySearchEntry,
  searchCities,
} from '../../domain/search/searchCities';
import { useSearchPreparation } from '../../hooks/useSearchPreparation';
import { formatCityName } from '../../i18n/describeCommunity';
import { joinParts } from '../../i18n/formatters';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { CityDetection } from './CityDetection';
import { OptionRow } from './OptionRow';
import { SearchPicker } from './SearchPicker';

export interface CitySelection {
  cityCode: string;
  /** Set if the user found the city by one of its districts. */
  district?: string;
  isDetected: boolean;
}

interface Props {
  selectedCityCode?: string | null;
  /** Called before `onClose`. */
  onSelect: (selection: CitySelection) => void;
  onClose: () => void;
}

/** Beijing, Shanghai, Guangzhou, Shenzhen, Hangzhou, Chengdu, Nanjing, Wuhan, Xi'an and Chongqing. */
const MAJOR_CITY_CODES = [
  '110000',
  '310000',
  '440100',
  '440300',
  '330100',
  '510100',
  '320100',
  '420100',
  '610100',
  '500000',
];

export function CityPicker({ selectedCityCode = null, onSelect, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  useSearchPreparation(getCitySearchEntries(), prepareCitySearchEntry);
  const results = useMemo(() => searchCities(query), [query]);

  const getCityName = (cityCode: string) => formatCityName(cityCode, i18n.language) ?? cityCode;
  const selectCity = (selection: CitySelection) => {
    onSelect(selection);
    onClose();
  };

  const shortcuts = (
    <>
      <CityDetection onDetect={cityCode => selectCity({ cityCode, isDetected: true })} />
      <SectionTitle title={t('editor.city.major')} />
      <ChipGroup
        label={t('editor.city.major')}
        options={MAJOR_CITY_CODES.map(cityCode => ({
          value: cityCode,
          label: getCityName(cityCode),
        }))}
        selection={selectedCityCode}
        onSelect={cityCode => selectCity({ cityCode, isDetected: false })}
      />
      <SectionTitle title={t('editor.city.all')} />
    </>
  );

  return (
    <SearchPicker
      title={t('editor.city.title')}
      searchLabel={t('editor.city.search')}
      query={query}
      onChangeQuery={setQuery}
      header={query === '' && shortcuts}
      items={results}
      getKey={({ city }) => city.code}
      renderItem={({ city, district }) => (
        <OptionRow
          label={joinParts([getCityName(city.code), district])}
          value={joinParts([
            i18n.language !== 'zh' && city.shortName,
            city.province !== city.name && city.province,
          ])}
          isSelected={city.code === selectedCityCode}
          onPress={() => selectCity({ cityCode: city.code, district, isDetected: false })}
        />
      )}
      onClose={onClose}
    />
  );
}
