import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  value: string;
  /** A small caption above the value. */
  label?: string;
  numberOfLines?: number;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function IconRow({ icon, value, label, numberOfLines, trailing, onPress }: Props): ReactElement {
  const content = (
    <>
      <View style={styles.tile}>
        <Icon name={icon} size={16} />
      </View>
      <View style={styles.words}>
        {label ? (
          <Text size="smallest" muted>
            {label}
          </Text>
        ) : null}
        <Text numberOfLines={numberOfLines}>{value}</Text>
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.target]}>
      {content}
      <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  target: { minHeight: spacing.target },
  tile: {
    width: 28,
    height: 28,
    borderRadius: radii.chip,
    backgroundColor: colors.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
