import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View, type CellRendererProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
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
  /** While it stays the same function, a row is drawn again only when its item changes. */
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
}

const RowRenderer = createContext<(item: never) => ReactNode>(() => null);
const drawnByRow = (): null => null;

/** FlatList draws all its cells again whenever one comes into reach. These draw their own item, so they can sit that out. */
const Row = memo(
  function Row({ item, onLayout, onFocusCapture }: CellRendererProps<unknown>): ReactElement {
    return (
      <View style={styles.row} {...{ onLayout, onFocusCapture }}>
        {use(RowRenderer)(item as never)}
      </View>
    );
  },
  (before, after) => before.item === after.item && before.onLayout === after.onLayout,
);

/** A list with its loading, failed, stale and empty states, pull to refresh, and further pages as it is scrolled. */
export function QueryList<Item>({ query, items, keyOf, renderItem, empty, header }: Props<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const loadMore = (): void => void query.fetchNextPage?.();
  const busy = query.isFetching || query.isFetchingNextPage;
  return (
    <RowRenderer value={renderItem}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={drawnByRow}
        CellRendererComponent={Row}
        ListHeaderComponent={
          <View style={[styles.row, styles.header]}>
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
        windowSize={5}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={30}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: spacing.gutter - spacing.gap + bottom }]}
        {...usePullToRefresh(query.refetch)}
      />
    </RowRenderer>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    // With a ground of its own, the list scrolls as one layer, and not as one for each row.
    backgroundColor: colors.page,
    // A browser lays out and paints every row of a flex column again when one is added.
    ...(Platform.select<object>({ web: { display: 'block' } }) as ViewStyle),
  },
  row: { paddingBottom: spacing.gap },
  header: { gap: spacing.gap },
});
