import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router';
import type { FlaggedDay } from '@/domain/team/team';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeHours, describeReview, describeTimes } from '@/domain/history/dayWording';
import { formatDate } from '@/domain/common/format';
import { sceneOfDay } from '@/domain/map/mapLayout';
import { monthOf } from '@/domain/common/time';
import { api } from '../../api/client';
import { useResource } from '../../hooks/useResource';
import { Button, Card, Facts, LinkButton, Loaded, PageHeader } from '../../ui';
import { PlanMap } from '../../ui/PlanMap';
import { AcceptDialog } from './AcceptDialogs';
import { AddEventDialog } from './CorrectionDialogs';
import { Detail, EventItem } from './EventItem';
import { Marks } from './Marks';

export function DayPage(): ReactElement {
  const { employeeId = '', date = '' } = useParams();
  const query = useResource(api.team.day, { employeeId, date });
  return <Loaded query={query}>{(day) => <DayReview key={`${employeeId} ${date}`} day={day} />}</Loaded>;
}

function NextFlaggedDay({ after }: { after: FlaggedDay }): ReactElement | null {
  const { data } = useResource(api.team.flagged, { scope: 'company', limit: 1 });
  const next = data?.items[0];
  if (!next || (next.employeeId === after.employeeId && next.date === after.date)) return null;
  return (
    <LinkButton to={`/days/${next.employeeId}/${next.date}`} variant="primary" icon="arrow-forward">
      Next flagged day
    </LinkButton>
  );
}

function DayReview({ day }: { day: FlaggedDay }): ReactElement {
  const { employee, date, schedule } = day;
  const [adding, setAdding] = useState(false);
  const [accepting, setAccepting] = useState<FlaggedDay>();
  const waiting = day.awaitingReview.length > 0;
  const scene = sceneOfDay(day);

  return (
    <>
      <PageHeader
        title={`${formatDate(date, 'long')} ${date.slice(0, 4)}`}
        description={`${employee.fullName} · ${employee.employeeNo} · ${employee.department}`}
        back={{ to: `/days/${employee.id}?month=${monthOf(date)}`, label: 'Their month' }}
      >
        <Button icon="add" onClick={() => setAdding(true)}>
          Add In or Out
        </Button>
        {!waiting && day.lateness === 'late' && <Button onClick={() => setAccepting(day)}>Excuse lateness</Button>}
        {waiting ? (
          <Button variant="primary" icon="checkmark" onClick={() => setAccepting(day)}>
            Accept day
          </Button>
        ) : (
          <NextFlaggedDay after={day} />
        )}
      </PageHeader>
      <Card>
        <Facts
          facts={{
            Times: describeTimes(day),
            Worked: describeHours(day),
            Expected: schedule.isWorkday
              ? `${schedule.workStart}, ${schedule.graceMinutes} min grace`
              : 'Not a workday',
            Review: waiting && 'Waiting',
          }}
        />
        <Marks marks={dayMarks(day)} />
      </Card>
      <div className="columns">
        <div className="stack">
          <Card title="Events" icon="time-outline">
            {day.events.length === 0 && <p className="muted">If they worked on this day, add its In and Out.</p>}
            {day.events.map((event) => (
              <EventItem key={event.id} event={event} day={day} />
            ))}
          </Card>
          {day.refused.length > 0 && (
            <Card title="Refused taps" icon="close-circle-outline">
              <small>These came out of order and count for nothing unless you use them.</small>
              {day.refused.map((event) => (
                <EventItem key={event.id} event={event} day={day} />
              ))}
            </Card>
          )}
        </div>
        <div className="stack">
          {scene.positions.length > 0 && (
            <PlanMap {...scene} description={`Map of ${scene.positions.map(({ label }) => label).join(', ')}`} />
          )}
          {day.reviews.length > 0 && (
            <Card title="Review" icon="checkmark-done-outline">
              {day.reviews.map((review) => (
                <Detail
                  key={review.id}
                  icon="person-outline"
                  label={describeReview(review, schedule.timezone)}
                  value={review.note}
                />
              ))}
            </Card>
          )}
        </div>
      </div>
      {adding && <AddEventDialog day={day} onClose={() => setAdding(false)} />}
      {accepting && <AcceptDialog day={accepting} onClose={() => setAccepting(undefined)} />}
    </>
  );
}
