import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, type ChipProps } from '@/components/ui/Chip';

export function ChipRow({ chips }: { chips: ChipProps[] }): ReactElement | null {
  if (chips.length === 0) return null;
  return (
    <View style={styles.row}>
      {chips.map((chip, index) => (
        <Chip key={index} {...chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
