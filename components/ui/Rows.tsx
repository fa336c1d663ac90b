import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { RowsProps } from './Rows.types';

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

/** A scrolling list of any length. */
export function Rows<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  onNearEnd,
  refetch,
}: RowsProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <RowRenderer value={renderItem}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={drawnByRow}
        CellRendererComponent={Row}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.row}
        ListFooterComponent={footer}
        onEndReached={onNearEnd}
        onEndReachedThreshold={1}
        windowSize={5}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={30}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: spacing.gutter - spacing.gap + bottom }]}
        {...usePullToRefresh(refetch)}
      />
    </RowRenderer>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.card },
  row: { paddingBottom: spacing.gap },
});
