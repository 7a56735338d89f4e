import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../../common/limits';
import { DeletedListingRow } from '../../components/settings/DeletedListingRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { PanelRowFrame } from '../../components/ui/PanelRowFrame';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { showToast } from '../../components/ui/ToastHost';
import { colors, spacing } from '../../constants/theme';
import { getDaysUntilPurge } from '../../domain/listings/deletion';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectDeletedListings } from '../../store/listings/deletedListingSelectors';
import { restoreListings } from '../../store/listings/listingThunks';
import { purgeListings } from '../../store/listings/purgeThunks';
import { getTimestamp } from '../../store/records/recordThunks';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const listings = useAppSelector(selectDeletedListings);
  const [now] = useState(() => dispatch(getTimestamp()));
  const [idsToPurge, setIdsToPurge] = useState<string[]>([]);
  const allIds = listings.map(({ id }) => id);
  const hint = t('settings.deleted.hint', { days: LIMITS.deletedRetentionDays });

  const restoreWithToast = (listingIds: string[]) =>
    runAction(async () => {
      await dispatch(restoreListings(listingIds));
      showToast({ message: t('settings.deleted.restored', { count: listingIds.length }) });
    });
  const confirmPurge = () =>
    runAction(() => dispatch(purgeListings(idsToPurge)).then(() => setIdsToPurge([])));

  const footer = listings.length > 0 && (
    <>
      <Button
        label={t('settings.deleted.purgeAll')}
        variant="danger"
        onPress={() => setIdsToPurge(allIds)}
        style={styles.footerButton}
      />
      <Button
        label={t('settings.deleted.restoreAll')}
        variant="secondary"
        onPress={() => restoreWithToast(allIds)}
        style={styles.footerButton}
      />
    </>
  );

  return (
    <Screen title={t('settings.recentlyDeleted')} isScrollable={false} footer={footer}>
      {listings.length === 0 ? (
        <StatusView icon={Trash} title={t('settings.deleted.empty')} message={hint} />
      ) : (
        <FlashList
          data={listings}
          keyExtractor={listing => listing.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
              {hint}
            </AppText>
          }
          renderItem={({ item, index }) => (
            <PanelRowFrame isFirst={index === 0} isLast={index === listings.length - 1}>
              <DeletedListingRow
                listing={item}
                daysLeft={Math.max(0, getDaysUntilPurge(item.fields.deletedAt ?? now, now))}
                onRestore={() => restoreWithToast([item.id])}
                onPurge={() => setIdsToPurge([item.id])}
              />
            </PanelRowFrame>
          )}
        />
      )}
      <ConfirmSheet
        isVisible={idsToPurge.length > 0}
        title={t('settings.deleted.purgeTitle', { count: Math.max(1, idsToPurge.length) })}
        message={t('settings.deleted.purgeMessage')}
        confirmLabel={t('settings.deleted.purge')}
        isDestructive
        isLoading={isRunning}
        onConfirm={confirmPurge}
        onCancel={() => setIdsToPurge([])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.page, paddingBottom: spacing.section },
  hint: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 12 },
  footerButton: { flex: 1 },
});
