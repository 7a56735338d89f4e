import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCommuteId } from '../../../common/records/types';
import { colors, spacing } from '../../constants/theme';
import type { CommuteRow } from '../../domain/commute/commuteRows';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectPauseReason } from '../../store/commute/commuteSelectors';
import { outageEnded, routeRetried } from '../../store/commute/commuteSlice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CommuteRowView } from './CommuteRowView';
import { getDestinationColor } from './destinationColor';
import { ManualMinutesSheet } from './ManualMinutesSheet';

interface Props {
  communityId: string;
  rows: readonly CommuteRow[];
}

/** One row for each destination. Pressing a row lets the user type its minutes. */
export function CommuteTable({ communityId, rows }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pauseReason = useAppSelector(selectPauseReason);
  const [editedDestinationId, setEditedDestinationId] = useState<string | null>(null);
  const editedRow = rows.find(row => row.destinationId === editedDestinationId);
  const hasPendingRow = rows.some(row => row.status === 'pending' && row.manualMinutes === null);

  return (
    <View>
      {rows.map((row, index) => (
        <CommuteRowView
          key={row.destinationId}
          row={row}
          color={getDestinationColor(index)}
          isPaused={pauseReason !== null}
          onPress={() => setEditedDestinationId(row.destinationId)}
          onRetry={() => dispatch(routeRetried(getCommuteId(communityId, row.destinationId)))}
        />
      ))}
      {hasPendingRow && pauseReason && (
        <View style={styles.pause}>
          <AppText variant="caption" color={colors.secondaryText} style={styles.pauseText}>
            {t(`commute.pauses.${pauseReason}`)}
          </AppText>
          {pauseReason === 'unreachable' && (
            <Button
              label={t('common.retry')}
              variant="text"
              onPress={() => dispatch(outageEnded())}
            />
          )}
        </View>
      )}
      {editedRow && (
        <ManualMinutesSheet
          communityId={communityId}
          row={editedRow}
          onClose={() => setEditedDestinationId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pause: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  pauseText: { flex: 1, paddingVertical: spacing.gap },
});
