import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, tones } from '@/constants/theme';
import type { TeamToday, TodayFilter } from '@/domain/today/today';
import { todayTiles } from '@/domain/today/todayWording';

/** What the longest label needs at the normal text size. */
const MIN_TILE_WIDTH = 62;

interface Props {
  today: TeamToday;
  value: TodayFilter | undefined;
  onChange(filter: TodayFilter | undefined): void;
}

/** Counts that also filter. Pressing the chosen one shows everyone again. */
export function StateTiles({ today, value, onChange }: Props): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.tiles}>
      {todayTiles(today).map(({ filter, label, tone, count }, index) => {
        const chosen = filter === value;
        const color = chosen ? colors.onBrand : undefined;
        return (
          <Touchable
            key={filter}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`${label}, ${count}`}
            style={[styles.tile, { flexBasis }, index < 3 && styles.wide, chosen && styles.chosen]}
            onPress={() => onChange(chosen ? undefined : filter)}
          >
            <View style={[styles.mark, { backgroundColor: tones[tone].mark }]} />
            <Text size="header" weight="bold" color={color}>
              {count}
            </Text>
            <Text size="smallest" muted color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  wide: { minWidth: '30%' },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  mark: { width: 24, height: 3, borderRadius: 2, marginBottom: 2 },
});
