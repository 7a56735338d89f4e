import { FlashList } from '@shopify/flash-list';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommunityOverview } from '../../components/communities/CommunityOverview';
import { ListingRow } from '../../components/listings/ListingRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StatusView } from '../../components/ui/StatusView';
import { colors, radii, spacing } from '../../constants/theme';
import type { HomeListing, Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCommunityDeletion } from '../../hooks/communities/useCommunityDeletion';
import {
  selectHomesByCommunity,
  selectListedCommunities,
} from '../../store/communities/communitySelectors';
import type { RootScreenProps } from '../../types/navigation';

const NO_HOMES: readonly HomeListing[] = [];

export function CommunityDetailScreen({
  route,
  navigation,
}: RootScreenProps<'CommunityDetail'>): ReactElement {
  const { communityId, mode } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const deleteCommunity = useCommunityDeletion();
  const community = useAppSelector(selectListedCommunities).find(({ id }) => id === communityId);
  const homes = useAppSelector(selectHomesByCommunity)[communityId] ?? NO_HOMES;

  if (!community) {
    return (
      <Screen mode={mode}>
        <StatusView
          icon={Building}
          title={t('community.missing')}
          message={t('community.missingHint')}
        />
      </Screen>
    );
  }

  const openListing = (listing: Listing) =>
    navigation.push('ListingDetail', { mode: listing.mode, listingId: listing.id });
  const editButton = (
    <IconButton
      label={t('common.edit')}
      icon={Pencil}
      onPress={() => navigation.navigate('CommunityEditor', { communityId, mode })}
    />
  );
  const header = (
    <View style={styles.header}>
      <CommunityOverview community={community} homes={homes} />
      {homes.length > 0 && <SectionTitle title={t('community.homesLabel')} />}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <AppText variant="caption" color={colors.secondaryText} isCentered>
        {t(homes.length > 0 ? 'community.inUse' : 'community.unused')}
      </AppText>
      {homes.length === 0 && (
        <Button
          label={t('community.delete')}
          variant="danger"
          icon={Trash}
          onPress={() => deleteCommunity(communityId, navigation.goBack)}
        />
      )}
    </View>
  );

  return (
    <Screen mode={mode} backdrop="top" actions={editButton} isScrollable={false}>
      <FlashList
        data={homes}
        keyExtractor={home => home.id}
        renderItem={({ item }) => (
          <View style={styles.home}>
            <ListingRow listing={item} onPress={openListing} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.page,
          paddingBottom: insets.bottom + spacing.section,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4, paddingBottom: 8 },
  home: {
    marginBottom: 8,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: { gap: 12, paddingTop: 8 },
});
