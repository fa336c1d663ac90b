import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Card } from './Card';

export function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

/** Grey cards in the shape of a list's rows. */
export function SkeletonCards({ count = 4 }: { count?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} contentStyle={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="85%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton, borderRadius: radii.chip },
  list: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  lines: { flex: 1, gap: 8 },
});
