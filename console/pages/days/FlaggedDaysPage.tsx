import { useState, type ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import type { FlaggedDay } from '@/domain/team/team';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeHours, describeTimes } from '@/domain/history/dayWording';
import { formatDate, plural } from '@/domain/common/format';
import { describeCause, eventsToReview, groupByPerson, type PersonDays } from '@/domain/team/review';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { Button, EmployeePicker, EmptyState, Loaded, PageHeader, Pager, Table, type Column } from '../../ui';
import { AcceptAllDialog, AcceptDialog } from './AcceptDialogs';
import { Marks } from './Marks';

export function FlaggedDaysPage(): ReactElement {
  const navigate = useNavigate();
  const { employee } = useMe();
  const list = usePagedList(api.team.flagged, { scope: 'company' });
  const total = list.query.data?.total;

  return (
    <>
      <PageHeader
        title="Flagged days"
        description={total ? `${plural(total, 'day')} to review. Managers see their own team's in the app.` : undefined}
      >
        <EmployeePicker
          label="Open anyone's days"
          includeInactive
          excludeId={employee.id}
          value={null}
          onChange={(person) => navigate(`/days/${person?.id}`)}
        />
      </PageHeader>
      <Loaded query={list.query}>
        {({ items }) =>
          items.length > 0 ? (
            groupByPerson(items).map((group) => <PersonFlags key={group.employee.id} {...group} />)
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing to review"
              text="To correct a day that has no flag, look up the person above."
            />
          )
        }
      </Loaded>
      <Pager list={list} />
    </>
  );
}

function Causes({ day }: { day: FlaggedDay }): ReactElement[] {
  return eventsToReview(day).map((event) => (
    <div key={event.id} className="prose">
      {event.note}
      <small>{describeCause(event, day)}</small>
    </div>
  ));
}

function PersonFlags({ employee, days }: PersonDays): ReactElement {
  // A dialog keeps the days as they stood when it opened: only flags that the reviewer saw are accepted.
  const [acceptingOne, setAcceptingOne] = useState<FlaggedDay>();
  const [acceptingAll, setAcceptingAll] = useState<FlaggedDay[]>();
  const columns: Column<FlaggedDay>[] = [
    { header: 'Day', cell: ({ date }) => <Link to={`/days/${employee.id}/${date}`}>{formatDate(date, 'short')}</Link> },
    {
      header: 'Times',
      cell: (day) => (
        <>
          {describeTimes(day)}
          <small>{describeHours(day)}</small>
        </>
      ),
    },
    { header: 'Flags', cell: (day) => <Marks marks={dayMarks(day)} /> },
    { header: 'Note and place', cell: (day) => <Causes day={day} /> },
    {
      header: 'Actions',
      kind: 'actions',
      cell: (day) => (
        <Button
          variant="plain"
          aria-label={`Accept ${formatDate(day.date, 'short')}`}
          onClick={() => setAcceptingOne(day)}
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
        {days.length > 1 && (
          <Button icon="checkmark-done" onClick={() => setAcceptingAll(days)}>
            Accept all {days.length}
          </Button>
        )}
      </div>
      <Table label={`Flagged days of ${employee.fullName}`} rows={days} columns={columns} rowKey={({ date }) => date} />
      {acceptingOne && <AcceptDialog day={acceptingOne} onClose={() => setAcceptingOne(undefined)} />}
      {acceptingAll && (
        <AcceptAllDialog employee={employee} days={acceptingAll} onClose={() => setAcceptingAll(undefined)} />
      )}
    </section>
  );
}
