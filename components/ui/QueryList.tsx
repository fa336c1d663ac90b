import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryStatus, type QueryState } from './QueryStatus';

interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface Props<Item> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: PagedQueryState;
  items: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
}

/** A list with its loading, failed, stale and empty states, pull to refresh, and further pages as it is scrolled. */
export function QueryList<Item>({ query, items, keyOf, renderItem, empty, header }: Props<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const loadMore = (): void => void query.fetchNextPage?.();
  const renderRow = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);
  const busy = query.isFetching || query.isFetchingNextPage;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <QueryStatus query={query} />
        </View>
      }
      ListEmptyComponent={query.data === undefined || query.hasNextPage ? null : <EmptyState {...empty} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button label="Show more" variant="plain" compact busy={query.isFetchingNextPage} onPress={loadMore} />
        ) : null
      }
      onEndReached={() => query.hasNextPage && !busy && !query.error && loadMore()}
      onEndReachedThreshold={1}
      windowSize={7}
      maxToRenderPerBatch={4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom: spacing.gutter + bottom }]}
      {...usePullToRefresh(query.refetch)}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.card, gap: spacing.gap },
  header: { gap: spacing.gap },
});
