import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCoordinates, type PickedLocation } from '../../domain/commute/places';
import { useAccent } from '../../hooks/useAccent';
import { RouteMap } from '../map/RouteMap';
import { FieldError } from '../ui/FieldError';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { LocationPicker } from './LocationPicker';

interface Props {
  location: PickedLocation | null;
  error?: string;
  onChange: (location: PickedLocation) => void;
}

export function DestinationLocationField({ location, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const handlePick = (pickedLocation: PickedLocation) => {
    setIsPickerOpen(false);
    onChange(pickedLocation);
  };

  return (
    <>
      <Panel title={t('commute.editor.location')}>
        {location && (
          <Touchable label={t('commute.section.openMap')} onPress={openPicker}>
            <RouteMap
              markers={[
                { id: 'pin', kind: 'pin', point: location.point, label: '', color: accent.color },
              ]}
              routes={[]}
              initialCenter={location.point}
              isInteractive={false}
              style={styles.map}
            />
          </Touchable>
        )}
        <View>
          <Row
            icon={MapPin}
            label={
              location
                ? (location.placeName ?? t('commute.editor.changeLocation'))
                : t('commute.setLocation')
            }
            description={
              location ? formatCoordinates(location.point) : t('commute.editor.locationHint')
            }
            onPress={openPicker}
          />
          <View style={styles.error}>
            <FieldError message={error} />
          </View>
        </View>
      </Panel>
      {isPickerOpen && (
        <LocationPicker
          title={t('commute.setLocation')}
          initialLocation={location}
          onPick={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, pointerEvents: 'none' },
  error: { paddingHorizontal: spacing.card },
});
