import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProposalRow } from '../../components/commute/ProposalRow';
import { ProposalStatus } from '../../components/commute/ProposalStatus';
import { SavedCommunityLocationPicker } from '../../components/commute/SavedCommunityLocationPicker';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { showToast } from '../../components/ui/ToastHost';
import { spacing } from '../../constants/theme';
import type { StoredRecord } from '../../domain/records/types';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationProposals } from '../../hooks/commute/useLocationProposals';
import { selectUnlocatedCommunities } from '../../store/commute/commuteSelectors';
import { saveProposedLocations } from '../../store/commute/commuteThunks';
import type { RootScreenProps } from '../../types/navigation';

export function LocationProposalsScreen({
  navigation,
  route,
}: RootScreenProps<'LocationProposals'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const communities = useAppSelector(selectUnlocatedCommunities);
  const { proposals, error, retry } = useLocationProposals(communities);
  const [userChoices, setUserChoices] = useState<Record<string, boolean | undefined>>({});
  const [pickerCommunity, setPickerCommunity] = useState<StoredRecord<'community'> | null>(null);

  const foundLocations = communities.flatMap(({ id }) => {
    const proposal = proposals.get(id);
    return proposal ? [[id, proposal] as const] : [];
  });
  const selectedLocations = new Map(
    foundLocations.filter(([id, proposal]) => userChoices[id] ?? proposal.isCertain),
  );
  const count = selectedLocations.size;

  const handleSave = () =>
    runAction(async () => {
      await dispatch(saveProposedLocations(selectedLocations));
      showToast({ message: t('commute.proposals.saved', { count }) });
    });

  const footer =
    communities.length > 0 ? (
      <Button
        label={t('commute.proposals.save', { count })}
        isDisabled={count === 0}
        isLoading={isRunning}
        onPress={handleSave}
        style={styles.button}
      />
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} style={styles.button} />
    );

  return (
    <Screen
      mode={route.params?.mode}
      title={t('commute.proposals.title')}
      isScrollable={false}
      footer={footer}
    >
      {communities.length === 0 ? (
        <StatusView
          icon={CircleCheck}
          title={t('commute.proposals.emptyTitle')}
          message={t('commute.proposals.emptyMessage')}
        />
      ) : (
        <FlashList
          data={communities}
          keyExtractor={community => community.id}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View style={styles.status}>
              <ProposalStatus
                communityCount={communities.length}
                searchedCount={communities.filter(community => proposals.has(community.id)).length}
                foundCount={foundLocations.length}
                error={error}
                onRetry={retry}
              />
            </View>
          }
          renderItem={({ item: community }) => (
            <ProposalRow
              community={community.fields}
              proposal={proposals.get(community.id)}
              isSelected={selectedLocations.has(community.id)}
              onToggle={() =>
                setUserChoices({
                  ...userChoices,
                  [community.id]: !selectedLocations.has(community.id),
                })
              }
              onOpenPicker={() => setPickerCommunity(community)}
            />
          )}
        />
      )}
      {pickerCommunity && (
        <SavedCommunityLocationPicker
          community={pickerCommunity}
          proposal={proposals.get(pickerCommunity.id)}
          onClose={() => setPickerCommunity(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
  status: { marginBottom: spacing.card },
  button: { flex: 1 },
});
