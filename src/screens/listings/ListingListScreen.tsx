import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import SearchX from 'lucide-react-native/icons/search-x';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Mode } from '../../../common/records/enums';
import { EmptyList } from '../../components/list/EmptyList';
import { ListControls } from '../../components/list/ListControls';
import { ListHeader } from '../../components/list/ListHeader';
import { ListingList } from '../../components/list/ListingList';
import { ListNotices } from '../../components/list/ListNotices';
import { SelectionFooter } from '../../components/list/SelectionFooter';
import { SelectionHeader } from '../../components/list/SelectionHeader';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';
import { spacing } from '../../constants/theme';
import { NO_FILTERS } from '../../domain/listings/filters';
import { ModeContext } from '../../hooks/useAccent';
import { useListingQuery } from '../../hooks/listings/useListingQuery';
import { useListingSelection } from '../../hooks/listings/useListingSelection';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import type { TabRoutes } from '../../types/navigation';

/** The Buy, Rent and Car tabs. The route's name is the mode. */
export function ListingListScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, Mode>): ReactElement {
  const mode = route.name;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { contentInset } = useTabBarLayout();
  const query = useListingQuery(mode);
  const selection = useListingSelection(query.matchingListings);
  const hasListings = query.allListings.length > 0;
  const isSelecting = selection.selectedIds !== null;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: 'none' } : undefined });
  }, [navigation, isSelecting]);

  const clearQuery = () => {
    query.setSearchText('');
    query.setFilters(NO_FILTERS);
  };

  return (
    <ModeContext value={mode}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        {isSelecting ? (
          <SelectionHeader
            mode={mode}
            selection={selection}
            visibleListings={query.matchingListings}
          />
        ) : (
          <ListHeader mode={mode} />
        )}
        {hasListings && <ListControls mode={mode} query={query} />}
        {query.matchingListings.length > 0 ? (
          <ListingList
            mode={mode}
            listings={query.matchingListings}
            queryKey={query.key}
            selectedIds={selection.selectedIds}
            onToggleListing={selection.toggleListing}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.status,
              { paddingBottom: contentInset - spacing.section },
            ]}
          >
            <ListNotices />
            {hasListings ? (
              <StatusView
                icon={SearchX}
                title={t('list.noMatches')}
                message={t('list.noMatchesMessage')}
              >
                <Button label={t('list.clearQuery')} variant="secondary" onPress={clearQuery} />
              </StatusView>
            ) : (
              <EmptyList mode={mode} />
            )}
          </ScrollView>
        )}
        {isSelecting && <SelectionFooter mode={mode} selection={selection} />}
      </View>
    </ModeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  status: { flexGrow: 1, paddingHorizontal: spacing.page },
});
