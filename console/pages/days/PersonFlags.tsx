import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { formatDate } from '@/domain/common/format';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeHours, describeTimes } from '@/domain/history/dayWording';
import { routineDays } from '@/domain/team/accepting';
import { openFix } from '@/domain/team/fixes';
import { ABRIDGED_NOTE, describeCause, eventsToReview, type PersonDays } from '@/domain/team/flaggedList';
import type { FlaggedDay } from '@/domain/team/team';
import { dayZoneNote } from '@/domain/team/zone';
import { useMe, useToday } from '../../hooks/useMe';
import { Button, Table, type Column } from '../../ui';
import { AcceptDaysDialog, AcceptDialog } from './AcceptDialogs';
import { FixItem } from './FixItem';
import { Marks } from './Marks';

interface Props extends PersonDays {
  setDialog(dialog: ReactElement | null): void;
}

function Causes({ day, setDialog }: Pick<Props, 'setDialog'> & { day: FlaggedDay }): ReactElement {
  const fix = openFix(day);
  return (
    <>
      {eventsToReview(day).map((event) => (
        <div key={event.id} className="prose">
          {event.note}
          <small>{describeCause(event, day)}</small>
        </div>
      ))}
      {day.abridged ? <small>{ABRIDGED_NOTE}</small> : fix && <FixItem day={day} fix={fix} setDialog={setDialog} />}
    </>
  );
}

export function PersonFlags({ employee, days, setDialog }: Props): ReactElement {
  const [me, today, { search }] = [useMe(), useToday(), useLocation()];
  const onClose = (): void => setDialog(null);
  const routine = routineDays(days).length;
  const columns: Column<FlaggedDay>[] = [
    {
      header: 'Day',
      cell: ({ date }) => <Link to={`/days/${employee.id}/${date}${search}`}>{formatDate(date, 'short')}</Link>,
    },
    {
      header: 'Times',
      cell: (day) => (
        <>
          {describeTimes(day)}
          <small>{describeHours(day)}</small>
          <small>{dayZoneNote(day, me, today)}</small>
        </>
      ),
    },
    { header: 'Flags', cell: (day) => <Marks marks={dayMarks(day)} /> },
    { header: 'Note and place', cell: (day) => <Causes day={day} setDialog={setDialog} /> },
    {
      header: 'Actions',
      kind: 'actions',
      cell: (day) =>
        day.canAccept && (
          <Button
            variant="plain"
            aria-label={`Accept ${formatDate(day.date, 'short')}`}
            onClick={() => setDialog(<AcceptDialog day={day} onClose={onClose} />)}
          >
            Accept
          </Button>
        ),
    },
  ];

  return (
    <section className="stack person-flags" aria-label={employee.fullName}>
      <div className="row spread">
        <div>
          <h2>
            <Link to={`/days/${employee.id}`}>{employee.fullName}</Link>
          </h2>
          <small>
            {employee.employeeNo} · {employee.department}
          </small>
        </div>
        {routine > 1 && (
          <Button
            icon="checkmark-done"
            aria-label={`Accept ${routine} of ${employee.fullName}`}
            onClick={() => setDialog(<AcceptDaysDialog days={days} onClose={onClose} />)}
          >
            Accept {routine}
          </Button>
        )}
      </div>
      <Table label={`Flagged days of ${employee.fullName}`} rows={days} columns={columns} rowKey={({ date }) => date} />
    </section>
  );
}
