import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Text } from '@/components/ui/Text';
import type { AttendanceDay, AttendanceEvent } from '@/domain/clock/attendance';
import { eventMarks } from '@/domain/history/dayMarks';
import { describeCorrection, describePlace, describeTiming, eventTime } from '@/domain/history/dayWording';
import { ChipRow } from './chips';

interface Props {
  event: AttendanceEvent;
  day: AttendanceDay;
  actions?: ReactNode;
}

export function EventCard({ event, day, actions }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <Text weight="bold" style={event.voided && styles.voided}>
          Clock {event.kind}
        </Text>
        <Text weight="bold" style={event.voided && styles.voided}>
          {eventTime(event, day)}
        </Text>
      </View>
      <ChipRow chips={eventMarks(event)} />
      {!event.correctionId && <IconRow icon="location-outline" value={describePlace(event)} />}
      {describeTiming(event, day).map((line) => (
        <IconRow key={line} icon="time-outline" value={line} />
      ))}
      {event.note && !event.correctionId ? <IconRow icon="chatbubble-outline" value={event.note} /> : null}
      {day.corrections
        .filter((correction) => correction.eventId === event.id)
        .map((correction) => (
          <IconRow
            key={correction.id}
            icon="create-outline"
            label={describeCorrection(correction, day.schedule.timezone)}
            value={correction.reason}
          />
        ))}
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  voided: { textDecorationLine: 'line-through' },
});
