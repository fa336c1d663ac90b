import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { plural } from '@/domain/common/format';
import type { ClosingPreview } from '@/domain/timesheet/closings';
import type { DateRange } from '@/domain/timesheet/timesheet';
import { Facts, Notice, Table, type Column } from '../../ui';
import { OpenItems } from './totalColumns';

export const isSettled = ({ peopleToCheck, pendingRequests, peopleMidDay }: ClosingPreview): boolean =>
  peopleToCheck + pendingRequests + peopleMidDay === 0;

/** What would be closed as it stands, each with the way to where it is settled. */
export function StillOpen({ preview, range }: { preview: ClosingPreview; range: DateRange }): ReactElement {
  if (isSettled(preview)) return <Notice tone="good">Every day is complete and reviewed.</Notice>;
  const { totals, pendingFixes, pendingRequests, peopleMidDay, peopleToCheck, people } = preview;
  const days = (count: number): string | false => count > 0 && plural(count, 'day');
  const columns: Column<ClosingPreview['people'][number]>[] = [
    {
      header: 'Employee',
      cell: ({ employee }) => (
        <Link to={`?${new URLSearchParams({ ...range, employee: employee.id })}`}>{employee.fullName}</Link>
      ),
    },
    { header: 'To check', cell: (person) => <OpenItems totals={person.totals} /> },
  ];
  return (
    <>
      {peopleMidDay > 0 && (
        <Notice tone="bad">
          For {plural(peopleMidDay, 'employee')} on a night shift or in another time zone, that day is not over. What
          they clock from now on would not count.
        </Notice>
      )}
      <Facts
        facts={{
          Incomplete: days(totals.incompleteDays),
          'Without record': days(totals.missingDays),
          'Still clocked in': totals.openDays > 0 && plural(totals.openDays, 'employee'),
          'Awaiting review': totals.daysAwaitingReview > 0 && <Link to="/days">{days(totals.daysAwaitingReview)}</Link>,
          'Of which a fix is asked for': days(pendingFixes),
          'Awaiting a decision': pendingRequests > 0 && (
            <Link to="/requests">{plural(pendingRequests, 'request')}</Link>
          ),
        }}
      />
      {people.length > 0 && (
        <Table label="Still open" columns={columns} rows={people} rowKey={({ employee }) => employee.id} />
      )}
      {peopleToCheck > people.length && (
        <p className="muted">And {plural(peopleToCheck - people.length, 'more employee')}.</p>
      )}
    </>
  );
}
