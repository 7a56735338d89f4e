import { FlashList } from '@shopify/flash-list';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommunityRow } from '../../components/communities/CommunityRow';
import { MergeCard } from '../../components/communities/MergeCard';
import { MissingLocationsNotice } from '../../components/commute/MissingLocationsNotice';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StatusView } from '../../components/ui/StatusView';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCommunitySearch } from '../../hooks/communities/useCommunitySearch';
import { useOpenEditor } from '../../hooks/listings/useOpenEditor';
import {
  selectCommunityMerges,
  selectListedCommunities,
} from '../../store/communities/communitySelectors';

export function CommunitiesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openEditor = useOpenEditor();
  const [query, setQuery] = useState('');
  const communities = useCommunitySearch(query);
  const totalCount = useAppSelector(state => selectListedCommunities(state).length);
  const merges = useAppSelector(selectCommunityMerges);

  if (totalCount === 0) {
    return (
      <Screen title={t('community.title')} backdrop="top">
        <StatusView icon={Building} title={t('community.empty')} message={t('community.emptyHint')}>
          <Button label={t('community.addHome')} icon={Plus} onPress={() => openEditor('buy')} />
        </StatusView>
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      {merges.length > 0 && <MergeCard merge={merges[0]} remainingCount={merges.length - 1} />}
      <MissingLocationsNotice />
      <SectionTitle title={t('community.count', { count: totalCount })} />
    </View>
  );

  return (
    <Screen title={t('community.title')} backdrop="top" isScrollable={false}>
      <View style={styles.search}>
        <SearchField label={t('community.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={communities}
        keyExtractor={community => community.id}
        renderItem={({ item }) => <CommunityRow community={item} />}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={
          <StatusView
            icon={SearchX}
            title={t('editor.picker.noMatches')}
            message={t('editor.picker.searchHint')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.page,
          paddingBottom: insets.bottom + spacing.section,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingTop: 4, paddingBottom: 12 },
  header: { gap: 12, paddingBottom: 8 },
});
