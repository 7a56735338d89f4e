import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { CommunityValues, GeoPoint } from '../../../common/records/types';
import { colors, spacing } from '../../constants/theme';
import { getBaseName } from '../../domain/commute/placeMatching';
import { formatCoordinates, roundPoint, type PickedLocation } from '../../domain/commute/places';
import { useAppSelector } from '../../hooks/storeHooks';
import { useStationOffer } from '../../hooks/commute/useStationOffer';
import { selectCityCenter } from '../../store/commute/commuteSelectors';
import { Button } from '../ui/Button';
import { PageSheet } from '../ui/PageSheet';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { LocationPickerMap } from './LocationPickerMap';
import { PlaceResults } from './PlaceResults';
import { StationOfferRow } from './StationOfferRow';

interface Props {
  title: string;
  /** If given, the picker searches its city for its name, and offers the nearest metro station. */
  community?: CommunityValues;
  initialLocation: PickedLocation | null;
  onPick: (location: PickedLocation) => void;
  onClose: () => void;
}

/** Picks a point by search, by a pin or by the current location. Mount it to show it. */
export function LocationPicker({
  title,
  community,
  initialLocation,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const cityCenter = useAppSelector(state => selectCityCenter(state, community?.cityCode));
  const [location, setLocation] = useState(initialLocation);
  const [query, setQuery] = useState(
    community && !initialLocation ? getBaseName(community.name) : '',
  );
  const [mapViewKey, setMapViewKey] = useState(0);
  const stationOffer = useStationOffer(location?.point, community);
  const isSearching = query.trim() !== '';

  const showMap = () => {
    Keyboard.dismiss();
    setQuery('');
  };
  const selectPoint = (point: GeoPoint, placeName?: string) => {
    setLocation({ point: roundPoint(point), placeName });
    showMap();
  };
  const selectAndCenterPoint = (point: GeoPoint) => {
    selectPoint(point);
    setMapViewKey(mapViewKey + 1);
  };
  const station =
    stationOffer?.status === 'found' && stationOffer.isAccepted ? stationOffer.station : undefined;
  const handleConfirm = () => location && onPick({ ...location, station });

  return (
    <PageSheet
      title={title}
      isScrollable={false}
      footer={
        !isSearching && (
          <Button
            label={t('commute.picker.confirm')}
            isDisabled={!location}
            onPress={handleConfirm}
            style={styles.confirmButton}
          />
        )
      }
      onClose={onClose}
    >
      <View style={[styles.content, !isSearching && styles.contentAboveFooter]}>
        <SearchField label={t('commute.picker.search')} value={query} onChangeText={setQuery} />
        {isSearching ? (
          <PlaceResults
            query={query.trim()}
            cityCenter={cityCenter}
            onSelect={place => selectPoint(place, place.name)}
            onShowMap={showMap}
          />
        ) : (
          <>
            <LocationPickerMap
              point={location?.point}
              label={location?.placeName}
              cityCenter={cityCenter}
              viewKey={mapViewKey}
              onDropPin={selectPoint}
              onLocate={selectAndCenterPoint}
            />
            <Panel>
              {location ? (
                <Row
                  icon={MapPin}
                  label={location.placeName ?? t('commute.picker.pinnedPoint')}
                  description={formatCoordinates(location.point)}
                />
              ) : (
                <Row
                  icon={MapPin}
                  label={t('commute.picker.tapHint')}
                  color={colors.secondaryText}
                />
              )}
              {stationOffer && <StationOfferRow offer={stationOffer} />}
            </Panel>
          </>
        )}
      </View>
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.page },
  contentAboveFooter: { paddingBottom: spacing.gap },
  confirmButton: { flex: 1 },
});
