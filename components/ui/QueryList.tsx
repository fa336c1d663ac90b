import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryStatus, type QueryState } from './QueryStatus';
import { Rows } from './Rows';
import type { RowsProps } from './Rows.types';

interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface Props<Item> extends Pick<RowsProps<Item>, 'items' | 'keyOf' | 'renderItem'> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: PagedQueryState;
  empty: EmptyStateProps;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
}

/** A list with its loading, failed, stale and empty states, pull to refresh, and further pages as it is scrolled. */
export function QueryList<Item>({ query, empty, header, ...rows }: Props<Item>): ReactElement {
  const loadMore = (): void => void query.fetchNextPage?.();
  const busy = query.isFetching || query.isFetchingNextPage;
  const emptyState = query.data !== undefined && rows.items.length === 0 ? <EmptyState {...empty} /> : null;
  return (
    <Rows
      {...rows}
      header={
        <View style={styles.header}>
          {header}
          <QueryStatus query={query} />
        </View>
      }
      footer={
        query.hasNextPage ? (
          <Button label="Show more" variant="plain" compact busy={query.isFetchingNextPage} onPress={loadMore} />
        ) : (
          emptyState
        )
      }
      onNearEnd={() => query.hasNextPage && !busy && !query.error && loadMore()}
      refetch={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
