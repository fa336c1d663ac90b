import { useState, type ReactElement } from 'react';
import type { AttendanceEvent } from '@/domain/clock/attendance';
import type { FlaggedDay } from '@/domain/team/team';
import { eventMarks } from '@/domain/history/dayMarks';
import { describeCorrection, describePlace, describeTiming, eventTime } from '@/domain/history/dayWording';
import { coordinatesOf, remedyFor, type EventRemedy } from '@/domain/team/review';
import { Button } from '../../ui';
import { CopyButton } from '../../ui/CopyButton';
import { Detail } from './Detail';
import { Marks } from './Marks';

interface Props {
  event: AttendanceEvent;
  day: FlaggedDay;
  onRemedy(remedy: EventRemedy): void;
}

function EventItem({ event, day, onRemedy }: Props): ReactElement {
  const coordinates = coordinatesOf(event);
  const remedy = remedyFor(event, day);
  const title = `Clock ${event.kind} ${eventTime(event, day)}`;
  return (
    <article className="event" aria-label={title}>
      <div className="row spread">
        <strong>{event.voided ? <s>{title}</s> : title}</strong>
        {remedy && (
          <Button variant="plain" aria-label={remedy.title} onClick={() => onRemedy(remedy)}>
            {remedy.verb}
          </Button>
        )}
      </div>
      <Marks marks={eventMarks(event)} />
      {!event.correctionId && <Detail icon="location-outline" value={describePlace(event)} />}
      {coordinates && (
        <div className="row spread">
          <Detail icon="navigate-outline" value={coordinates} />
          <CopyButton text={coordinates} label="Copy coordinates" variant="plain" />
        </div>
      )}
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
    </article>
  );
}

const SHOWN_AT_ONCE = 20;

export function EventList({ events, ...shared }: Omit<Props, 'event'> & { events: AttendanceEvent[] }): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  return (
    <>
      {events.slice(0, shown).map((event) => (
        <EventItem key={event.id} event={event} {...shared} />
      ))}
      {events.length > shown && (
        <Button onClick={() => setShown(shown + SHOWN_AT_ONCE)}>Show more ({events.length - shown})</Button>
      )}
    </>
  );
}
