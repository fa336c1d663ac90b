import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones } from '@/constants/theme';
import { Icon, type IconName, type ToneName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text size="smallest" weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
