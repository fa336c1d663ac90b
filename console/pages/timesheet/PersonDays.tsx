import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { FLAGS } from '@/domain/clock/flags';
import { formatDate, formatDuration, formatMonth } from '@/domain/common/format';
import type { IsoMonth } from '@/domain/common/time';
import { DAY_STATUSES, type PersonTimesheet, type TimesheetDay } from '@/domain/timesheet/timesheet';
import { api } from '../../api/client';
import { useResource } from '../../hooks/useResource';
import { Card, Chip, Facts, Loaded, PageHeader, Table, type Column } from '../../ui';
import { OpenItems, totalHours } from './totalColumns';

function Hours({ day: { status, workedMinutes, awaitingReview } }: { day: TimesheetDay }): ReactElement {
  const known = workedMinutes === null ? null : formatDuration(workedMinutes);
  return (
    <>
      <strong className={status === 'missing' ? 'muted' : undefined}>
        {status === 'worked' ? known : DAY_STATUSES[status]}
      </strong>
      {status !== 'worked' && known && <small>at least {known}</small>}
      {awaitingReview.length > 0 && <small>awaits review</small>}
    </>
  );
}

function Flags({ day }: { day: TimesheetDay }): ReactElement {
  return (
    <div className="chips">
      {day.flags.map((flag) => (
        <Chip key={flag} tone={FLAGS[flag].tone}>
          {FLAGS[flag].label}
        </Chip>
      ))}
      {day.lateness === 'excused' && <Chip tone="good">Late, excused</Chip>}
      {!day.isWorkday && <Chip>Not a workday</Chip>}
    </div>
  );
}

function dayColumns(employeeId: string): Column<TimesheetDay>[] {
  return [
    {
      header: 'Date',
      cell: ({ date }) => (
        <Link className="nowrap" to={`/days/${employeeId}/${date}`}>
          {formatDate(date, 'short')}
        </Link>
      ),
    },
    { header: 'In', cell: (day) => day.clockIn ?? '–' },
    { header: 'Out', cell: (day) => <span className="nowrap">{day.clockOut ?? '–'}</span> },
    { header: 'Hours', kind: 'number', cell: (day) => <Hours day={day} /> },
    { header: 'Flags', cell: (day) => <Flags day={day} /> },
    {
      header: 'Details',
      cell: ({ absences, allTimes, notes, corrections, reviews }) => (
        <small className="prose">
          {[...absences, allTimes.join(', '), ...notes, ...corrections, ...reviews].filter(Boolean).join('\n')}
        </small>
      ),
    },
  ];
}

function Totals({ totals }: PersonTimesheet): ReactElement {
  const facts = {
    Hours: totalHours(totals),
    'Days present': totals.daysPresent,
    'Days late': totals.lateDays,
    'Leave days': totals.leaveDays,
    Permissions: totals.permissionMinutes > 0 && formatDuration(totals.permissionMinutes),
  };
  return (
    <Card>
      <div className="row spread">
        <Facts facts={facts} />
        <OpenItems totals={totals} />
      </div>
    </Card>
  );
}

interface PersonDaysProps {
  employeeId: string;
  month: IsoMonth;
  monthSwitch: ReactElement;
}

export function PersonDays({ employeeId, month, monthSwitch }: PersonDaysProps): ReactElement {
  const query = useResource(api.timesheet.get, { month, employeeId });
  const employee = query.data?.items[0]?.employee;
  return (
    <>
      <PageHeader
        title={employee?.fullName ?? 'Timesheet'}
        description={
          employee && `${employee.employeeNo} · ${employee.department}. Open a date to review or correct it.`
        }
        back={{ to: `/timesheet?month=${month}`, label: 'All employees' }}
      >
        {monthSwitch}
      </PageHeader>
      <Loaded query={query}>
        {({ items: [person] }) => (
          <>
            {person && <Totals {...person} />}
            <Table
              label="Days"
              columns={dayColumns(employeeId)}
              rows={person?.days ?? []}
              rowKey={({ date }) => date}
              empty={{
                icon: 'calendar-outline',
                title: `No days in ${formatMonth(month)}`,
                text: 'Choose another month.',
              }}
            />
          </>
        )}
      </Loaded>
    </>
  );
}
