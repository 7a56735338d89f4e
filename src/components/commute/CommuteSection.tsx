import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { getCommunityPoint } from '../../domain/commute/routePairs';
import { useAppSelector } from '../../hooks/storeHooks';
import { useHomeMode } from '../../hooks/commute/useHomeMode';
import { selectCommunity, selectCommuteRows } from '../../store/commute/commuteSelectors';
import { MAP_COLORS } from '../map/mapColors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { CommuteMap } from './CommuteMap';
import { CommutePrompt } from './CommutePrompt';
import { CommuteTable } from './CommuteTable';
import { SavedCommunityLocationPicker } from './SavedCommunityLocationPicker';

interface Props {
  communityId: string;
}

const EXPAND_BADGE_AREA = { x: 0, y: 0, width: 36, height: 36 };

export function CommuteSection({ communityId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useHomeMode();
  const community = useAppSelector(state => selectCommunity(state, communityId));
  const rows = useAppSelector(state => selectCommuteRows(state, communityId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!community) return null;
  const origin = getCommunityPoint(community.fields);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.title}>
          {t('commute.title')}
        </AppText>
        {rows.length > 0 && (
          <Button
            label={t('commute.section.manage')}
            variant="text"
            onPress={() => navigation.navigate('Destinations', { mode })}
          />
        )}
      </View>
      {origin && rows.length > 0 && (
        <Touchable
          label={t('commute.section.openMap')}
          onPress={() => navigation.navigate('CommuteMap', { communityId, mode })}
        >
          <CommuteMap
            communityName={community.fields.name}
            origin={origin}
            rows={rows}
            coveredAreas={[EXPAND_BADGE_AREA]}
            style={styles.map}
          />
          <View style={styles.expandBadge}>
            <Maximize2 size={13} color={colors.secondaryText} />
          </View>
        </Touchable>
      )}
      {!origin && (
        <CommutePrompt
          title={t('commute.section.noLocationTitle')}
          message={t('commute.section.noLocationMessage')}
          action={{
            label: t('commute.setLocation'),
            icon: MapPin,
            onPress: () => setIsPickerOpen(true),
          }}
        />
      )}
      {origin && rows.length === 0 && (
        <CommutePrompt
          title={t('commute.section.emptyTitle')}
          message={t('commute.section.emptyMessage')}
          action={{
            label: t('commute.destinations.add'),
            icon: Plus,
            onPress: () => navigation.navigate('DestinationEditor', { mode }),
          }}
        />
      )}
      <CommuteTable communityId={communityId} rows={rows} />
      {rows.some(row => row.status === 'ok') && (
        <AppText variant="small" color={colors.placeholderText} style={styles.note}>
          {t('commute.section.estimateNote')}
        </AppText>
      )}
      {isPickerOpen && (
        <SavedCommunityLocationPicker
          community={community}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.card,
  },
  title: { flex: 1 },
  map: { height: 210, pointerEvents: 'none' },
  expandBadge: {
    position: 'absolute',
    top: 8,
    left: 8,
    padding: 6,
    borderRadius: radii.tag,
    backgroundColor: MAP_COLORS.labelFill,
  },
  note: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    fontWeight: '500',
  },
});
