import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '@/constants/theme';
import { Text } from './Text';

/** Sits on its parent's top right corner. The parent's label says the count to screen readers. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text size="smallest" weight="bold" color={colors.onBrand} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -10,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.bad.text,
  },
});
