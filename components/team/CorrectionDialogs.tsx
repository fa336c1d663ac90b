import { useState, type ReactElement } from 'react';
import { CheckField } from '@/components/fields/CheckField';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { FlaggedDay } from '@/domain/team/team';
import { formatDate } from '@/domain/common/format';
import {
  additionOf,
  afterMidnightLabel,
  blankEvent,
  CLOCK_KINDS,
  type EventRemedy,
  type TypedEvent,
} from '@/domain/team/review';
import { useReviewActions } from '@/hooks/useTeam';
import { ReviewDialog } from './ReviewDialog';

interface Props {
  day: FlaggedDay;
  onClose(): void;
}

export function AddEventDialog({ day, onClose }: Props): ReactElement {
  const { correct } = useReviewActions();
  const [typed, setTyped] = useState(blankEvent(day));
  const change = (changes: Partial<TypedEvent>): void => setTyped({ ...typed, ...changes });
  const save = (reason: string): Promise<string> =>
    correct(day, additionOf(day, { ...typed, reason })).then(() => 'Event added');
  return (
    <ReviewDialog
      title={`Add to ${formatDate(day.date, 'long')}`}
      verb="Add"
      text="Reason"
      incomplete={!typed.time}
      save={save}
      onClose={onClose}
    >
      <SegmentedControl options={CLOCK_KINDS} value={typed.kind} onChange={(kind) => change({ kind })} />
      <DateTimeField
        mode="time"
        label="Time"
        required
        hint={`${day.schedule.timezone} time`}
        startAt={day.schedule.workStart ?? undefined}
        value={typed.time}
        onChange={(time) => change({ time })}
      />
      {typed.kind === 'out' && (
        <CheckField
          label={afterMidnightLabel(day)}
          value={typed.afterMidnight}
          onChange={(afterMidnight) => change({ afterMidnight })}
        />
      )}
    </ReviewDialog>
  );
}

export function RemedyDialog({ day, remedy, onClose }: Props & { remedy: EventRemedy }): ReactElement {
  const { correct } = useReviewActions();
  const save = (reason: string): Promise<string> => correct(day, remedy.correction(reason)).then(() => remedy.done);
  return (
    <ReviewDialog title={remedy.title} verb={`${remedy.verb} it`} text="Reason" save={save} onClose={onClose}>
      <Text>{remedy.effect}</Text>
    </ReviewDialog>
  );
}
