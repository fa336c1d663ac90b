import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useRecentNotes } from '@/hooks/useAttendance';

export const RecentNotes = memo(function RecentNotes({ onPick }: { onPick(note: string): void }): ReactElement | null {
  const notes = useRecentNotes();
  if (notes.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {notes.map((note) => (
        <Touchable key={note} aria-label={`${note}, use as note`} onPress={() => onPick(note)} style={styles.note}>
          <Text size="secondary" weight="semibold" color={colors.brand} numberOfLines={1}>
            {note}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { gap: 8 },
  note: {
    minHeight: spacing.target,
    minWidth: spacing.target,
    maxWidth: 220,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.selected,
  },
});
