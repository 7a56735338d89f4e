import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { PageSheet } from '../ui/PageSheet';
import { SearchField } from '../ui/SearchField';
import { StatusView } from '../ui/StatusView';

interface Props<Item> {
  title: string;
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onSubmitQuery?: () => void;
  autoFocus?: boolean;
  /** The list returns to its top when this or the query changes. */
  listKey?: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Needed if the items render as more than one kind of row. */
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, above them. */
  header?: ReactNode;
  /** Scrolls with the items, below them. */
  listFooter?: ReactNode;
  /** Replaces "No matches" while there are no items. */
  emptyState?: ReactElement | null;
  actions?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  /** Sheets that open above this one. */
  children?: ReactNode;
}

function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A sheet with a search field above a long list. */
export function SearchPicker<Item>({
  searchLabel,
  query,
  onChangeQuery,
  onSubmitQuery,
  autoFocus,
  listKey,
  items,
  getKey,
  getItemType,
  renderItem,
  header,
  listFooter,
  emptyState,
  children,
  ...sheetProps
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey, query]);

  const noMatches = (
    <StatusView
      icon={SearchX}
      title={t('editor.picker.noMatches')}
      message={t('editor.picker.searchHint')}
    />
  );
  return (
    <PageSheet backdrop="top" isScrollable={false} {...sheetProps}>
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={onChangeQuery}
          onSubmit={onSubmitQuery}
          autoFocus={autoFocus}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.list}>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={getKey}
          getItemType={getItemType}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={
            listFooter ? <View style={styles.listFooter}>{listFooter}</View> : null
          }
          ListEmptyComponent={emptyState === undefined ? noMatches : emptyState}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: ROW_INSET,
            paddingBottom: insets.bottom + spacing.section,
          }}
        />
      </KeyboardAvoidingView>
      {children}
    </PageSheet>
  );
}

/** Aligns the text of a row, which has its own padding, with the page margin. */
const ROW_INSET = spacing.page - spacing.card;

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingTop: 4, paddingBottom: spacing.gap },
  list: { flex: 1 },
  header: { gap: spacing.gap, paddingHorizontal: spacing.card, paddingBottom: spacing.tightGap },
  listFooter: { padding: spacing.card },
  divider: { height: 1, marginHorizontal: spacing.card, backgroundColor: colors.border },
});
