import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  badge?: number;
  /** Give one when the label does not say the badge's count. */
  'aria-label'?: string;
}

export function HomeTile({ icon, label, badge = 0, ...rest }: Props): ReactElement {
  return (
    <Touchable style={styles.tile} {...rest}>
      <View style={styles.square}>
        <Icon name={icon} size={24} />
      </View>
      <Text size="smallest" weight="semibold" centered>
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 64, alignItems: 'center', gap: 8 },
  square: {
    width: 52,
    height: 52,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Over the icon, but after the label, so that the tile's words are in the order of its spoken name.
  badge: { position: 'absolute', top: 0, width: 52 },
});
