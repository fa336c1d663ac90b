import { useState, type ReactElement } from 'react';
import type { AttendanceEvent } from '@/domain/clock/attendance';
import type { FlaggedDay } from '@/domain/team/team';
import { eventMarks } from '@/domain/history/dayMarks';
import { describeCorrection, describePlace, describeTiming, timeOnDay } from '@/domain/history/dayWording';
import { remedyFor, type EventRemedy } from '@/domain/team/review';
import { Button } from '../../ui';
import { Icon, type IconName } from '../../ui/Icon';
import { RemedyDialog } from './CorrectionDialogs';
import { Marks } from './Marks';

export function Detail({ icon, label, value }: { icon: IconName; label?: string; value: string | null }): ReactElement {
  return (
    <div className="detail">
      <Icon name={icon} />
      <div className="prose">
        {label && <small>{label}</small>}
        {value}
      </div>
    </div>
  );
}

export function EventItem({ event, day }: { event: AttendanceEvent; day: FlaggedDay }): ReactElement {
  const [chosen, setChosen] = useState<EventRemedy>();
  const remedy = remedyFor(event, day);
  const title = `Clock ${event.kind} ${timeOnDay(event.occurredAt, day)}`;
  return (
    <article className="event" aria-label={title}>
      <div className="row spread">
        <strong>{event.voided ? <s>{title}</s> : title}</strong>
        {remedy && (
          <Button variant="plain" aria-label={remedy.title} onClick={() => setChosen(remedy)}>
            {remedy.verb}
          </Button>
        )}
      </div>
      <Marks marks={eventMarks(event)} />
      {!event.correctionId && <Detail icon="location-outline" value={describePlace(event)} />}
      {describeTiming(event, day).map((line) => (
        <Detail key={line} icon="cloud-done-outline" value={line} />
      ))}
      {event.note && <Detail icon="chatbubble-outline" value={event.note} />}
      {day.corrections
        .filter(({ eventId }) => eventId === event.id)
        .map((correction) => (
          <Detail
            key={correction.id}
            icon="create-outline"
            label={describeCorrection(correction, day.schedule.timezone)}
            value={correction.reason}
          />
        ))}
      {chosen && <RemedyDialog day={day} remedy={chosen} onClose={() => setChosen(undefined)} />}
    </article>
  );
}
