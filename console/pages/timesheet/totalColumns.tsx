import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { formatDuration, plural } from '@/domain/common/format';
import type { IsoMonth } from '@/domain/common/time';
import type { PersonTimesheet, TimesheetTotals } from '@/domain/timesheet/timesheet';
import { Chip, type Column } from '../../ui';

/** What stands between a total and payroll. */
export function OpenItems({ totals }: { totals: TimesheetTotals }): ReactElement {
  const { incompleteDays, openDays, daysAwaitingReview, minutesAwaitingReview, missingDays } = totals;
  return (
    <div className="chips">
      {incompleteDays > 0 && <Chip tone="bad">{plural(incompleteDays, 'incomplete day')}</Chip>}
      {daysAwaitingReview > 0 && (
        <Chip tone="warning">
          {plural(daysAwaitingReview, 'day')} to review
          {minutesAwaitingReview > 0 && `, ${formatDuration(minutesAwaitingReview)}`}
        </Chip>
      )}
      {missingDays > 0 && <Chip>{plural(missingDays, 'day')} without record</Chip>}
      {openDays > 0 && <Chip tone="info">Still clocked in</Chip>}
    </div>
  );
}

export function totalHours({ workedMinutes, incompleteDays, openDays }: TimesheetTotals): string {
  if (incompleteDays + openDays === 0) return formatDuration(workedMinutes);
  return workedMinutes > 0 ? `at least ${formatDuration(workedMinutes)}` : 'Not known yet';
}

export function totalColumns(month: IsoMonth): Column<PersonTimesheet>[] {
  return [
    {
      header: 'Employee',
      cell: ({ employee }) => (
        <>
          <Link to={`?month=${month}&employee=${employee.id}`}>{employee.fullName}</Link>
          <small>
            {employee.employeeNo} · {employee.department}
            {employee.status === 'inactive' && ' · Inactive'}
          </small>
        </>
      ),
    },
    { header: 'Hours', kind: 'number', cell: ({ totals }) => <strong>{totalHours(totals)}</strong> },
    { header: 'Days present', kind: 'number', cell: ({ totals }) => totals.daysPresent },
    { header: 'Days late', kind: 'number', cell: ({ totals }) => totals.lateDays },
    { header: 'Leave days', kind: 'number', cell: ({ totals }) => totals.leaveDays },
    { header: 'To check', cell: ({ totals }) => <OpenItems totals={totals} /> },
  ];
}
