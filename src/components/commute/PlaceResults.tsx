import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { getCityByCode } from '../../../common/catalogs/cities';
import { calculateDistanceM } from '../../../common/distance';
import type { GeoPoint } from '../../../common/records/types';
import { PLACE_CATEGORY_ICONS } from '../../constants/commuteIcons';
import { spacing } from '../../constants/theme';
import type { Place } from '../../domain/commute/places';
import { findCityCodeAt } from '../../domain/geo/cityLocator';
import { useFormatters } from '../../hooks/useFormatters';
import { useMapQuery } from '../../hooks/commute/useMapQuery';
import { formatDistance, joinParts } from '../../i18n/formatters';
import { getMapOutage } from '../../services/commute/mapApi';
import { searchPlaces } from '../../store/commute/placeThunks';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusView } from '../ui/StatusView';

interface Props {
  query: string;
  cityCenter: GeoPoint | null;
  onSelect: (place: Place) => void;
  onShowMap: () => void;
}

const SEARCH_DELAY_MS = 200;

export function PlaceResults({ query, cityCenter, onSelect, onShowMap }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const search = useCallback(
    (signal: AbortSignal) => searchPlaces(query, cityCenter, signal),
    [query, cityCenter],
  );
  const { data: places = [], error, isLoading, retry } = useMapQuery(search, SEARCH_DELAY_MS);

  const describePlace = (place: Place) => {
    const city = getCityByCode(findCityCodeAt(place) ?? '');
    return joinParts([
      t(`commute.categories.${place.category}`),
      formatters.language === 'zh' ? city?.shortName : city?.englishName,
    ]);
  };

  const renderContent = () => {
    if (error) {
      const message = t('commute.picker.searchFailedHint', {
        cause: t(`commute.searchErrors.${getMapOutage(error) ?? 'unknown'}`),
      });
      return (
        <StatusView icon={WifiOff} title={t('commute.picker.searchFailed')} message={message}>
          <Button label={t('common.retry')} variant="text" onPress={retry} />
        </StatusView>
      );
    }
    if (places.length === 0 && isLoading) {
      return <StatusView isLoading title={t('commute.picker.searching')} />;
    }
    if (places.length === 0) {
      return (
        <StatusView
          icon={SearchX}
          title={t('commute.picker.noMatches', { query })}
          message={t('commute.picker.noMatchesHint')}
        />
      );
    }
    return (
      <Panel
        footnote={joinParts([
          cityCenter && t('commute.picker.distanceNote'),
          t('commute.map.credit'),
        ])}
      >
        {places.map(place => (
          <Row
            key={`${place.name}:${place.category}:${place.lat}:${place.lng}`}
            icon={PLACE_CATEGORY_ICONS[place.category]}
            label={place.name}
            description={describePlace(place)}
            value={
              cityCenter
                ? formatDistance(formatters, calculateDistanceM(cityCenter, place))
                : undefined
            }
            trailing={null}
            onPress={() => onSelect(place)}
          />
        ))}
      </Panel>
    );
  };

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {renderContent()}
        <Button
          label={t('commute.picker.pinOnMap')}
          icon={MapPin}
          variant="secondary"
          onPress={onShowMap}
        />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  content: { gap: spacing.gap, paddingBottom: 48 },
});
