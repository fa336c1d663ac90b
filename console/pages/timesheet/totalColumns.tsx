import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { formatDuration, plural } from '@/domain/common/format';
import { weekLabel } from '@/domain/timesheet/ranges';
import type { DateRange, PersonTimesheet, TimesheetTotals } from '@/domain/timesheet/timesheet';
import { Chip, type Column } from '../../ui';
import './timesheet.css';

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
      {missingDays > 0 && <Chip tone="bad">{plural(missingDays, 'day')} without record</Chip>}
      {openDays > 0 && <Chip tone="info">Still clocked in</Chip>}
      {totals.status === 'complete' && <Chip tone="good">Complete</Chip>}
    </div>
  );
}

export function totalHours({ workedMinutes, incompleteDays, openDays }: TimesheetTotals): string {
  if (incompleteDays + openDays === 0) return formatDuration(workedMinutes);
  return workedMinutes > 0 ? `at least ${formatDuration(workedMinutes)}` : 'Not known yet';
}

export const weekHours = (week: TimesheetTotals): string => (week.daysPresent > 0 ? totalHours(week) : '–');

/** Keeps the rest of the address, so that the way back finds the same page of the list. */
function EmployeeLink({ employee }: Pick<PersonTimesheet, 'employee'>): ReactElement {
  const address = new URLSearchParams(useLocation().search);
  address.set('employee', employee.id);
  return (
    <div className="timesheet-person">
      <Link to={`?${address}`}>{employee.fullName}</Link>
      <small>
        {employee.employeeNo} · {employee.department}
        {employee.status === 'inactive' && ' · Has left'}
      </small>
    </div>
  );
}

const EMPLOYEE: Column<PersonTimesheet> = {
  header: 'Employee',
  cell: ({ employee }) => <EmployeeLink employee={employee} />,
};

const HOURS: Column<PersonTimesheet> = {
  header: 'Hours',
  kind: 'number',
  cell: ({ totals }) => (
    <>
      <strong>{totalHours(totals)}</strong>
      {totals.holidayMinutes > 0 && <small>{formatDuration(totals.holidayMinutes)} on holidays</small>}
    </>
  ),
};

export const TOTAL_COLUMNS: Column<PersonTimesheet>[] = [
  EMPLOYEE,
  HOURS,
  { header: 'Days present', kind: 'number', cell: ({ totals }) => totals.daysPresent },
  { header: 'Late', kind: 'number', cell: ({ totals }) => totals.lateDays },
  { header: 'Left early', kind: 'number', cell: ({ totals }) => totals.leftEarlyDays },
  { header: 'Leave', kind: 'number', cell: ({ totals }) => totals.leaveDays },
  { header: 'To check', cell: ({ totals }) => <OpenItems totals={totals} /> },
];

export function weekColumns(weeks: DateRange[]): Column<PersonTimesheet>[] {
  const columns = weeks.map((week, index): Column<PersonTimesheet> => ({
    header: weekLabel(week),
    kind: 'number',
    cell: (person) => person.weeks[index] && weekHours(person.weeks[index]),
  }));
  return [EMPLOYEE, HOURS, ...columns];
}
