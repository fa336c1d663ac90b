import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, spacing, tones } from '@/constants/theme';
import { formatDateTime } from '@/domain/common/format';
import { STATUSES, type EmployeeRequest } from '@/domain/requests/requests';
import { describeStep, describeWait } from '@/domain/requests/requestText';
import { useOwnZone } from '@/hooks/useRequester';

export function Timeline({ request }: { request: EmployeeRequest }): ReactElement {
  const timezone = useOwnZone();
  const wait = describeWait(request);
  const done = request.timeline.map((step) => ({
    title: describeStep(step),
    when: formatDateTime(step.at, timezone),
    note: step.note,
    mark: tones[step.change ? 'info' : STATUSES[step.status].tone].mark,
  }));
  const steps = wait ? [...done, { title: wait, when: null, note: null, mark: tones.neutral.mark }] : done;
  return (
    <Card contentStyle={styles.steps}>
      {steps.map(({ title, when, note, mark }, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.rail}>
            <View style={[styles.dot, { backgroundColor: mark }]} />
            {index < steps.length - 1 && <View style={styles.line} />}
          </View>
          <View style={[styles.words, index < steps.length - 1 && styles.spaced]}>
            <Text weight="semibold">{title}</Text>
            {when && (
              <Text size="secondary" muted>
                {when}
              </Text>
            )}
            {note && <Text>{note}</Text>}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.gap },
  rail: { alignItems: 'center', gap: 4, paddingTop: 4 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  line: { flex: 1, width: 2, backgroundColor: colors.skeleton },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: spacing.gap },
});
