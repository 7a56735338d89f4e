import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommuteMap } from '../../components/commute/CommuteMap';
import { CommuteTable } from '../../components/commute/CommuteTable';
import { SavedCommunityLocationPicker } from '../../components/commute/SavedCommunityLocationPicker';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { colors } from '../../constants/theme';
import { getCommunityPoint } from '../../domain/commute/routePairs';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCommunity, selectCommuteRows } from '../../store/commute/commuteSelectors';
import type { RootScreenProps } from '../../types/navigation';

export function CommuteMapScreen({ route }: RootScreenProps<'CommuteMap'>): ReactElement {
  const { communityId, mode } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const community = useAppSelector(state => selectCommunity(state, communityId));
  const rows = useAppSelector(state => selectCommuteRows(state, communityId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const origin = community && getCommunityPoint(community.fields);

  return (
    <Screen
      mode={mode}
      title={community?.fields.name}
      isScrollable={false}
      actions={
        community && (
          <IconButton
            label={t('commute.editor.changeLocation')}
            icon={MapPinPen}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      {origin ? (
        <CommuteMap
          communityName={community.fields.name}
          origin={origin}
          rows={rows}
          isFullScreen
          style={styles.map}
        />
      ) : (
        <StatusView
          icon={MapPin}
          title={t('commute.section.noLocationTitle')}
          message={t('commute.section.noLocationMessage')}
        />
      )}
      <ScrollView
        style={styles.table}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        keyboardShouldPersistTaps="handled"
      >
        <CommuteTable communityId={communityId} rows={rows} />
      </ScrollView>
      {isPickerOpen && community && (
        <SavedCommunityLocationPicker
          community={community}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  table: { flexGrow: 0, maxHeight: '38%', backgroundColor: colors.surface },
});
