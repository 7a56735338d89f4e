import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { GeoPoint } from '../../../common/records/types';
import { colors, radii } from '../../constants/theme';
import type { LocationResult } from '../../device/types';
import type { DiagramMarker } from '../../domain/commute/diagramLayout';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useDevice } from '../../hooks/useDevice';
import { selectFirstSavedPoint } from '../../store/commute/commuteSelectors';
import { MAP_COLORS } from '../map/mapColors';
import { RouteMap } from '../map/RouteMap';
import { Notice } from '../ui/Notice';
import { CurrentLocationButton } from './CurrentLocationButton';

interface Props {
  point?: GeoPoint;
  label?: string;
  cityCenter: GeoPoint | null;
  /** The map starts afresh, around `point`, whenever this changes. */
  viewKey: number;
  onDropPin: (point: GeoPoint) => void;
  onLocate: (point: GeoPoint) => void;
}

/** Beijing, for a user who has no city and no saved location yet. */
const DEFAULT_CENTER: GeoPoint = { lat: 39.906, lng: 116.391 };

export function LocationPickerMap({
  point,
  label = '',
  cityCenter,
  viewKey,
  onDropPin,
  onLocate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const accent = useAccent();
  const firstSavedPoint = useAppSelector(selectFirstSavedPoint);
  const [locateButtonFrame, setLocateButtonFrame] = useState<LayoutRectangle | null>(null);
  const [locationFailure, setLocationFailure] = useState<'denied' | 'unavailable' | null>(null);
  const markers: DiagramMarker[] = point
    ? [{ id: 'pin', kind: 'pin', point, label, color: accent.color }]
    : [];

  const handleLocationResult = (result: LocationResult) => {
    setLocationFailure(result.status === 'located' ? null : result.status);
    if (result.status === 'located') onLocate(result.point);
  };
  const handlePressPoint = (pressedPoint: GeoPoint) => {
    setLocationFailure(null);
    onDropPin(pressedPoint);
  };
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => links.openAppSettings(),
  };

  return (
    <>
      <View style={styles.frame}>
        <RouteMap
          key={viewKey}
          markers={markers}
          routes={[]}
          initialCenter={cityCenter ?? firstSavedPoint ?? DEFAULT_CENTER}
          isInteractive
          coveredAreas={locateButtonFrame ? [locateButtonFrame] : []}
          onPressPoint={handlePressPoint}
          style={styles.map}
        />
        <View
          style={styles.locateButton}
          onLayout={event => setLocateButtonFrame(event.nativeEvent.layout)}
        >
          <CurrentLocationButton onResult={handleLocationResult} />
        </View>
      </View>
      {locationFailure && (
        <Notice
          tone="warning"
          message={t(`commute.picker.${locationFailure}`)}
          action={locationFailure === 'denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flex: 1 },
  locateButton: {
    position: 'absolute',
    top: 10,
    left: 10,
    maxWidth: '74%',
    paddingHorizontal: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: MAP_COLORS.labelFill,
  },
});
