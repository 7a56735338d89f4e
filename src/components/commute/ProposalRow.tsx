import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CommunityValues } from '../../../common/records/types';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDistance, joinParts } from '../../i18n/formatters';
import type { LocationProposal } from '../../services/commute/proposeLocation';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

interface Props {
  community: CommunityValues;
  /** Undefined until the community has been searched, and null if nothing matched. */
  proposal: LocationProposal | null | undefined;
  isSelected: boolean;
  onToggle: () => void;
  onOpenPicker: () => void;
}

export function ProposalRow({
  community,
  proposal,
  isSelected,
  onToggle,
  onOpenPicker,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const station = proposal?.station;
  const stationText =
    station &&
    t('commute.proposals.station', {
      name: station.name,
      distance: formatDistance(formatters, station.distanceM),
    });
  const missingText = t(
    proposal === null ? 'commute.proposals.notFound' : 'commute.proposals.waiting',
  );
  const description = proposal ? joinParts([proposal.placeName, stationText]) : missingText;
  const title = joinParts([community.name, community.district]);

  return (
    <View style={styles.row}>
      <Touchable
        label={`${title}, ${description}`}
        role={proposal ? 'checkbox' : 'button'}
        aria-checked={proposal ? isSelected : undefined}
        onPress={proposal ? onToggle : onOpenPicker}
        style={styles.content}
      >
        <View style={!proposal && styles.unavailable}>
          <CheckMark isChecked={isSelected} />
        </View>
        <View style={styles.labels}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {description}
          </AppText>
          {proposal && !proposal.isCertain && (
            <Tag label={t('commute.proposals.uncertain')} color={colors.warning} />
          )}
        </View>
      </Touchable>
      <IconButton
        label={t('commute.proposals.review', { name: community.name })}
        icon={MapIcon}
        isPlain
        onPress={onOpenPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 8,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: spacing.card,
    paddingVertical: 11,
  },
  labels: { flex: 1, alignItems: 'flex-start', gap: 2 },
  unavailable: { opacity: 0.3 },
});
