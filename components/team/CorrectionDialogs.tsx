import { useState, type ReactElement } from 'react';
import { ChangePreview } from '@/components/fixes/ChangePreview';
import { EventTime } from '@/components/fixes/EventTime';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/common/format';
import type { EventRemedy } from '@/domain/team/review';
import { asSeen } from '@/domain/team/team';
import { blankEvent, CLOCK_KINDS, missingKinds, placeEvents } from '@/domain/team/typedEvents';
import { useCorrectionPreview } from '@/hooks/useDayPreview';
import { useCorrectDay } from '@/hooks/useTeam';
import type { DayDialogProps } from './AcceptDialogs';
import { ReviewDialog } from './ReviewDialog';

export function AddEventDialog({ day: opened, onClose }: DayDialogProps): ReactElement {
  const { day, mutation } = useCorrectDay(opened);
  const [typed, setTyped] = useState(blankEvent(missingKinds(day)[0] ?? 'in'));
  const { placed, change } = placeEvents(day, [typed]);
  const preview = useCorrectionPreview(day, change.add[0]);
  return (
    <ReviewDialog
      title={`Add to ${formatDate(day.date, 'long')}`}
      verb="Add"
      text="Reason"
      incomplete={!preview.result}
      mutation={mutation}
      input={(reason) => ({ ...asSeen(day), ...change.add[0], reason })}
      done="Event added"
      touched={typed.time !== ''}
      onClose={onClose}
    >
      <SegmentedControl options={CLOCK_KINDS} value={typed.kind} onChange={(kind) => setTyped({ ...typed, kind })} />
      {placed.map((event, index) => (
        <EventTime
          key={index}
          label="Time"
          day={day}
          event={event}
          error={preview.failure?.fields.at}
          onChange={(changes) => setTyped({ ...typed, ...changes })}
        />
      ))}
      {!preview.failure?.fields.at && <ChangePreview preview={preview} date={day.date} />}
    </ReviewDialog>
  );
}

export function RemedyDialog({ day: opened, remedy, onClose }: DayDialogProps & { remedy: EventRemedy }): ReactElement {
  const { day, mutation } = useCorrectDay(opened);
  const preview = useCorrectionPreview(day, remedy.correction);
  return (
    <ReviewDialog
      title={remedy.title}
      verb={`${remedy.verb} it`}
      text="Reason"
      incomplete={!preview.result}
      mutation={mutation}
      input={(reason) => ({ ...asSeen(day), ...remedy.correction, reason })}
      done={remedy.done}
      onClose={onClose}
    >
      <Text>{remedy.effect}</Text>
      <ChangePreview preview={preview} date={day.date} />
    </ReviewDialog>
  );
}
