import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/theme';
import { SEARCH_SECONDS } from '@/services/positionSearch';

export function SearchProgress({ seconds, hasFix }: { seconds: number; hasFix: boolean }): ReactElement {
  const label = hasFix ? 'Improving accuracy' : 'Finding your position';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={SEARCH_SECONDS}
      aria-valuenow={seconds}
      style={styles.progress}
    >
      <Text size="secondary" muted>
        {label}, up to {SEARCH_SECONDS - seconds} s more
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * (seconds + 1)) / SEARCH_SECONDS}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  track: { height: 6, borderRadius: 3, backgroundColor: tones.info.tint, overflow: 'hidden' },
  fill: { height: 6, backgroundColor: tones.info.mark },
});
