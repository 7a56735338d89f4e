import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMapOutage } from '../../services/commute/mapApi';
import { Notice } from '../ui/Notice';
import { ProgressCard } from './ProgressCard';

interface Props {
  communityCount: number;
  searchedCount: number;
  foundCount: number;
  error: unknown;
  onRetry: () => void;
}

export function ProposalStatus({
  communityCount,
  searchedCount,
  foundCount,
  error,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const outage = getMapOutage(error);

  if (error && outage !== 'rateLimited') {
    return (
      <Notice
        tone="warning"
        icon={CircleAlert}
        title={t('commute.picker.searchFailed')}
        message={t(`commute.searchErrors.${outage ?? 'unknown'}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (searchedCount < communityCount) {
    const label = t(error ? 'commute.proposals.rateLimited' : 'commute.proposals.searching');
    return <ProgressCard label={label} doneCount={searchedCount} totalCount={communityCount} />;
  }
  if (foundCount === 0) {
    return (
      <Notice
        icon={MapPinned}
        title={t('commute.proposals.noneFound')}
        message={t('commute.proposals.noneFoundHint')}
      />
    );
  }
  return (
    <Notice
      icon={MapPinned}
      title={t('commute.proposals.found', { count: foundCount })}
      message={t('commute.proposals.hint')}
    />
  );
}
