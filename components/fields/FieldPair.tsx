import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';

/** What a date needs at the normal text size. */
const MIN_FIELD_WIDTH = 160;

/** Two fields side by side, which stack on a narrow phone or with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={[styles.half, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  half: { flexGrow: 1, flexShrink: 1 },
});
