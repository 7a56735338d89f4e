import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../../common/limits';
import { CommuteIllustration } from '../../components/commute/CommuteIllustration';
import { getDestinationColor } from '../../components/commute/destinationColor';
import { DestinationRow } from '../../components/commute/DestinationRow';
import { MissingLocationsNotice } from '../../components/commute/MissingLocationsNotice';
import { RouteProgress } from '../../components/commute/RouteProgress';
import { RouteMap } from '../../components/map/RouteMap';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { showToast } from '../../components/ui/ToastHost';
import { colors } from '../../constants/theme';
import type { DiagramMarker } from '../../domain/commute/diagramLayout';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectDestinations } from '../../store/records/recordSelectors';
import type { RootScreenProps } from '../../types/navigation';

export function DestinationsScreen({
  navigation,
  route,
}: RootScreenProps<'Destinations'>): ReactElement {
  const { t } = useTranslation();
  const mode = route.params?.mode;
  const destinations = useAppSelector(selectDestinations);
  const title = t('commute.destinations.title');

  const handleAdd = () => {
    if (destinations.length < LIMITS.destinationsPerWorkspace) {
      navigation.navigate('DestinationEditor', { mode });
    } else showToast({ tone: 'info', message: t('errors.destinationLimit', { limits: LIMITS }) });
  };
  const addAction = { label: t('commute.destinations.add'), icon: Plus, onPress: handleAdd };

  if (destinations.length === 0) {
    return (
      <Screen mode={mode} title={title}>
        <StatusView
          illustration={<CommuteIllustration width={240} />}
          title={t('commute.destinations.emptyTitle')}
          message={t('commute.section.emptyMessage')}
        >
          <Button {...addAction} />
        </StatusView>
      </Screen>
    );
  }

  const markers = destinations.map(({ id, fields: { name, lat, lng } }, index): DiagramMarker => ({
    id,
    kind: 'dot',
    point: { lat, lng },
    label: name,
    color: getDestinationColor(index),
  }));

  return (
    <Screen mode={mode} title={title} footer={<Button {...addAction} style={styles.addButton} />}>
      <RouteProgress />
      <Panel>
        <RouteMap
          markers={markers}
          routes={[]}
          initialCenter={markers[0].point}
          isInteractive={false}
          style={styles.map}
        />
        {destinations.map((destination, index) => (
          <DestinationRow
            key={destination.id}
            destination={destination}
            color={getDestinationColor(index)}
            onPress={() =>
              navigation.navigate('DestinationEditor', { destinationId: destination.id, mode })
            }
          />
        ))}
      </Panel>
      <MissingLocationsNotice />
      <AppText variant="caption" color={colors.secondaryText} style={styles.note}>
        {t('commute.estimateNote')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 190, pointerEvents: 'none' },
  note: { paddingHorizontal: 4 },
  addButton: { flex: 1 },
});
