import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectPauseReason, selectRouteProgress } from '../../store/commute/commuteSelectors';
import { failedRoutesRetried, outageEnded } from '../../store/commute/commuteSlice';
import { selectRecords } from '../../store/records/recordSelectors';
import { Notice } from '../ui/Notice';
import { ProgressCard } from './ProgressCard';

const MAX_LISTED_FAILURE_COUNT = 3;

/** The state of all of the workspace's routes. */
export function RouteProgress(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pendingPairs, failedPairs, pairCount } = useAppSelector(selectRouteProgress);
  const pauseReason = useAppSelector(selectPauseReason);
  const records = useAppSelector(selectRecords);
  const pendingCount = pendingPairs.length;
  const failedCount = failedPairs.length;
  const canRetry = pauseReason === 'unreachable' || pauseReason === 'noMapData';
  const failureLines = failedPairs.slice(0, MAX_LISTED_FAILURE_COUNT).map(pair =>
    t('commute.progress.failure', {
      community: records.community.get(pair.communityId)?.fields.name,
      destination: records.destination.get(pair.destinationId)?.fields.name,
      reason: t(`commute.failures.${pair.reason}`),
    }),
  );

  return (
    <>
      {pendingCount > 0 && !pauseReason && (
        <ProgressCard
          label={t('commute.progress.computing')}
          doneCount={pairCount - pendingCount}
          totalCount={pairCount}
        />
      )}
      {pendingCount > 0 && pauseReason && (
        <Notice
          icon={Clock}
          title={t('commute.progress.pending', { count: pendingCount })}
          message={t(`commute.pauses.${pauseReason}`)}
          action={
            canRetry
              ? { label: t('common.retry'), onPress: () => dispatch(outageEnded()) }
              : undefined
          }
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('commute.progress.failed', { count: failedCount })}
          message={failureLines.join('\n')}
          action={{ label: t('common.retry'), onPress: () => dispatch(failedRoutesRetried()) }}
        />
      )}
      {pairCount > 0 && pendingCount + failedCount === 0 && (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('commute.progress.done', { count: pairCount })}
        />
      )}
    </>
  );
}
