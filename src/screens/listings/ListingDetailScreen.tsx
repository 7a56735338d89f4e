import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../common/limits';
import { CommuteSection } from '../../components/commute/CommuteSection';
import { CostSection } from '../../components/costs/CostSection';
import { CostStrip } from '../../components/costs/CostStrip';
import { CommunitySummary } from '../../components/detail/CommunitySummary';
import { ContactRows } from '../../components/detail/ContactRows';
import { DetailActions } from '../../components/detail/DetailActions';
import { DetailHeading } from '../../components/detail/DetailHeading';
import { ListingFacts } from '../../components/detail/ListingFacts';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { ScoreBreakdown } from '../../components/scoring/ScoreBreakdown';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectListing } from '../../store/listings/listingSelectors';
import type { RootScreenProps } from '../../types/navigation';

export function ListingDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ListingDetail'>): ReactElement {
  const { mode, listingId } = route.params;
  const { t } = useTranslation();
  const listing = useAppSelector(state => selectListing(state, mode, listingId));

  if (!listing) {
    return (
      <Screen mode={mode}>
        <StatusView
          icon={Trash}
          title={t('detail.notFound')}
          message={t('detail.notFoundMessage', { days: LIMITS.deletedRetentionDays })}
        >
          <Button
            label={t('settings.recentlyDeleted')}
            variant="secondary"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </StatusView>
      </Screen>
    );
  }

  return (
    <Screen mode={mode} backdrop="top" actions={<DetailActions listing={listing} />}>
      <PhotoPager listingId={listingId} />
      <DetailHeading listing={listing} />
      <CostStrip listing={listing} />
      <ScoreBreakdown listing={listing} />
      {listing.type === 'home' && <CommuteSection communityId={listing.fields.communityId} />}
      <ListingFacts listing={listing} />
      <ContactRows listing={listing} />
      {listing.type === 'home' && <CommunitySummary listing={listing} />}
      {!!listing.fields.notes && (
        <Card>
          <AppText role="heading" variant="strong">
            {t('fields.notes')}
          </AppText>
          <AppText selectable>{listing.fields.notes}</AppText>
        </Card>
      )}
      <CostSection listing={listing} />
    </Screen>
  );
}
