import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckField } from '@/components/fields/CheckField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { useMe } from '@/contexts/MeContext';
import type { AttendanceDay } from '@/domain/clock/attendance';
import { scheduledTime, type PlacedEvent, type TypedEvent } from '@/domain/team/typedEvents';
import { dayZoneNote } from '@/domain/team/zone';
import { useToday } from '@/hooks/useNow';

interface Props {
  label: string;
  day: AttendanceDay;
  event: PlacedEvent;
  error?: string;
  onChange(changes: Partial<TypedEvent>): void;
}

/** The time of an event that is added to a day, and the date that it falls on. */
export function EventTime({ label, day, event, error, onChange }: Props): ReactElement {
  return (
    <View>
      <DateTimeField
        mode="time"
        label={label}
        required
        hint={dayZoneNote(day, useMe(), useToday()) ?? undefined}
        error={error}
        startAt={scheduledTime(day, event.kind)}
        value={event.time}
        onChange={(time) => onChange({ time })}
      />
      {event.otherDates.map((other) => (
        <CheckField
          key={other.date}
          label={other.label}
          value={event.date === other.date}
          onChange={(ticked) => onChange({ date: ticked ? other.date : day.date })}
        />
      ))}
    </View>
  );
}
