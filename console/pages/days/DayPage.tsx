import { useState, type ReactElement } from 'react';
import { useLocation, useParams } from 'react-router';
import { formatDate } from '@/domain/common/format';
import { monthOf } from '@/domain/common/time';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeHours, describeReview, describeTimes } from '@/domain/history/dayWording';
import { sceneOfDay } from '@/domain/map/mapLayout';
import { excuseButtons } from '@/domain/team/accepting';
import { shownFixes } from '@/domain/team/fixes';
import { closedNote, describeExpected, type EventRemedy } from '@/domain/team/review';
import type { FlaggedDay } from '@/domain/team/team';
import { dayZoneNote } from '@/domain/team/zone';
import { api } from '../../api/client';
import { useMe, useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, Card, Facts, LinkButton, Loaded, Notice, PageHeader } from '../../ui';
import { PlanMap } from '../../ui/PlanMap';
import { AcceptDialog, ExcuseDialog } from './AcceptDialogs';
import { AddEventDialog, RemedyDialog } from './CorrectionDialogs';
import { Detail } from './Detail';
import { EventList } from './EventItem';
import { FixItem } from './FixItem';
import { Marks } from './Marks';
import { useFlagFilter } from './useFlagFilter';

export function DayPage(): ReactElement {
  const { employeeId = '', date = '' } = useParams();
  const query = useResource(api.team.day, { employeeId, date });
  return <Loaded query={query}>{(day) => <DayReview key={`${employeeId} ${date}`} day={day} />}</Loaded>;
}

/** Walks the list under the filter that led here. */
function NextFlaggedDay({ after }: { after: FlaggedDay }): ReactElement | null {
  const [{ filter }, { search }] = [useFlagFilter(), useLocation()];
  const input = { scope: 'company', ...filter, afterEmployeeId: after.employeeId, afterDate: after.date } as const;
  const next = useResource(api.team.nextFlagged, input, { gcTime: 0 }).data?.next;
  if (!next) return null;
  return (
    <LinkButton
      to={`/days/${next.employeeId}/${next.date}${search}`}
      variant={after.awaitingReview.length > 0 ? 'secondary' : 'primary'}
      icon="arrow-forward"
    >
      Next flagged day
    </LinkButton>
  );
}

function DayReview({ day }: { day: FlaggedDay }): ReactElement {
  const { employee, date, closedThrough } = day;
  const zone = dayZoneNote(day, useMe(), useToday());
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const shared = { day, onClose: () => setDialog(null) };
  const [scene, fixes] = [sceneOfDay(day), shownFixes(day)];
  const onRemedy = (remedy: EventRemedy): void => setDialog(<RemedyDialog {...shared} remedy={remedy} />);

  return (
    <>
      <PageHeader
        title={`${formatDate(date, 'long')} ${date.slice(0, 4)}`}
        description={`${employee.fullName} · ${employee.employeeNo} · ${employee.department}`}
        back={{ to: `/days/${employee.id}?month=${monthOf(date)}`, label: 'Their month' }}
      >
        {!closedThrough && (
          <Button icon="add" onClick={() => setDialog(<AddEventDialog {...shared} />)}>
            Add In or Out
          </Button>
        )}
        {excuseButtons(day).map((excuse) => (
          <Button key={excuse.flag} onClick={() => setDialog(<ExcuseDialog {...shared} excuse={excuse} />)}>
            {excuse.label}
          </Button>
        ))}
        {day.canAccept && (
          <Button variant="primary" icon="checkmark" onClick={() => setDialog(<AcceptDialog {...shared} />)}>
            Accept day
          </Button>
        )}
        <NextFlaggedDay after={day} />
      </PageHeader>
      {closedThrough && <Notice>{closedNote(closedThrough)}</Notice>}
      <Card>
        <Facts
          facts={{
            Times: describeTimes(day),
            Worked: describeHours(day),
            Schedule: describeExpected(day),
            'Time zone': zone,
            Review: day.awaitingReview.length > 0 && 'Waiting',
          }}
        />
        <Marks marks={dayMarks(day)} />
      </Card>
      <div className="columns">
        <div className="stack">
          {fixes.length > 0 && (
            <Card title="Fixes asked for" icon="create-outline">
              {fixes.map((fix) => (
                <FixItem key={fix.id} day={day} fix={fix} setDialog={setDialog} />
              ))}
            </Card>
          )}
          <Card title="Events" icon="time-outline">
            {day.events.length === 0 && <p className="muted">If they worked on this day, add its In and Out.</p>}
            <EventList events={day.events} day={day} onRemedy={onRemedy} />
          </Card>
          {day.refused.length > 0 && (
            <Card title="Refused taps" icon="close-circle-outline">
              <small>These came out of order and count for nothing unless you use them.</small>
              <EventList events={day.refused} day={day} onRemedy={onRemedy} />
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
                  label={describeReview(review, day.schedule.timezone)}
                  value={review.note}
                />
              ))}
            </Card>
          )}
        </div>
      </div>
      {dialog}
    </>
  );
}
