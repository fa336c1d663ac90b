import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.bar}>
      <Text role="heading" aria-level={2} size="section" weight="bold" color={colors.brand}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderLeftWidth: 4, borderLeftColor: colors.brand, paddingLeft: spacing.gap },
});
