import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/history/chips';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import type { IsoDate } from '@/domain/common/time';
import { flagMark } from '@/domain/history/dayMarks';
import { describeOutcome, previewWarning } from '@/domain/team/review';
import type { DayPreview } from '@/domain/team/team';

export function BeforeAndAfter({ date, ...preview }: DayPreview & { date?: IsoDate }): ReactElement {
  const warning = previewWarning(preview, date);
  return (
    <>
      <View aria-live="polite" style={styles.box}>
        <View style={styles.line}>
          <Text size="secondary" muted style={styles.label}>
            Before
          </Text>
          <Text size="secondary" muted style={styles.value}>
            {describeOutcome(preview.before)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text size="secondary" weight="semibold" color={colors.brand} style={styles.label}>
            After
          </Text>
          <Text weight="bold" color={colors.brand} style={styles.value}>
            {describeOutcome(preview.after)}
          </Text>
        </View>
        <ChipRow chips={preview.after.flags.map(flagMark)} />
      </View>
      {warning ? <Banner tone="warning" message={warning} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  box: { padding: 10, gap: 4, borderRadius: radii.input, backgroundColor: colors.tile },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  label: { minWidth: 46 },
  value: { flexShrink: 1 },
});
