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
import { showToast } from '../ui/ToastHost';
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
  const markers: DiagramMarker[] = point
    ? [{ id: 'pin', kind: 'pin', point, label, color: accent.color }]
    : [];

  const handleLocationResult = (result: LocationResult) => {
    if (result.status === 'located') return onLocate(result.point);
    const action =
      result.status === 'denied'
        ? { label: t('common.openSettings'), onPress: () => links.openAppSettings() }
        : undefined;
    showToast({ tone: 'error', message: t(`commute.picker.${result.status}`), action });
  };

  return (
    <View style={styles.frame}>
      <RouteMap
        key={viewKey}
        markers={markers}
        routes={[]}
        initialCenter={cityCenter ?? firstSavedPoint ?? DEFAULT_CENTER}
        isInteractive
        coveredAreas={locateButtonFrame ? [locateButtonFrame] : []}
        onPressPoint={onDropPin}
        style={styles.map}
      />
      <View
        style={styles.locateButton}
        onLayout={event => setLocateButtonFrame(event.nativeEvent.layout)}
      >
        <CurrentLocationButton onResult={handleLocationResult} />
      </View>
    </View>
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
    paddingHorizontal: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: MAP_COLORS.labelFill,
  },
});
