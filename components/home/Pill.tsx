import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii, tones } from '@/constants/theme';

export interface PillProps {
  label: string;
  icon: IconName;
  lit?: boolean;
}

export function Pill({ label, icon, lit }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, lit && styles.lit]}>
      <Icon name={icon} size={14} color={colors.onBrand} />
      <Text size="smallest" weight="semibold" color={colors.onBrand} style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.glassBorder,
  },
  lit: { backgroundColor: tones.good.text, borderColor: tones.good.mark },
  words: { flexShrink: 1 },
});
