import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { FLAGS } from '@/domain/clock/flags';
import { formatDate, formatDuration } from '@/domain/common/format';
import { formatRange, weekLabel } from '@/domain/timesheet/ranges';
import { DAY_STATUSES, type DateRange, type PersonTimesheet, type TimesheetDay } from '@/domain/timesheet/timesheet';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Card, Chip, Facts, Loaded, Notice, PageHeader, Table, type Column } from '../../ui';
import { OpenItems, totalHours, weekHours } from './totalColumns';

function Hours({ day: { status, workedMinutes, awaitingReview } }: { day: TimesheetDay }): ReactElement {
  const known = workedMinutes === null ? null : formatDuration(workedMinutes);
  return (
    <>
      {status === 'missing' ? (
        <Chip tone="bad">{DAY_STATUSES.missing}</Chip>
      ) : (
        <strong>{status === 'worked' ? known : DAY_STATUSES[status]}</strong>
      )}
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
      {day.leftEarly === 'excused' && <Chip tone="good">Left early, excused</Chip>}
      {day.holiday ? <Chip tone="info">Holiday: {day.holiday}</Chip> : !day.isWorkday && <Chip>Not a workday</Chip>}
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

function Totals({ totals, weeks }: PersonTimesheet): ReactElement {
  const facts = {
    Hours: totalHours(totals),
    'Of which on holidays': totals.holidayMinutes > 0 && formatDuration(totals.holidayMinutes),
    'Days present': totals.daysPresent,
    'Days late': totals.lateDays,
    'Days left early': totals.leftEarlyDays > 0 && totals.leftEarlyDays,
    'Leave days': totals.leaveDays,
    Permissions: totals.permissionMinutes > 0 && formatDuration(totals.permissionMinutes),
  };
  return (
    <>
      <Card>
        <div className="row spread">
          <Facts facts={facts} />
          <OpenItems totals={totals} />
        </div>
      </Card>
      <Card title="Hours by week">
        <Facts facts={Object.fromEntries(weeks.map((week) => [weekLabel(week), weekHours(week)]))} />
      </Card>
    </>
  );
}

function describe({ employee, days }: PersonTimesheet): string {
  const zones = [...new Set(days.map(({ timezone }) => timezone))];
  const times = zones.length > 0 ? ` Times are in ${zones.join(', then ')}.` : '';
  return `${employee.employeeNo} · ${employee.department}.${times} Open a date to review or correct it.`;
}

interface PersonDaysProps {
  employeeId: string;
  range: DateRange;
  periodSwitch: ReactElement;
}

export function PersonDays({ employeeId, range, periodSwitch }: PersonDaysProps): ReactElement {
  const query = useResource(api.timesheet.get, { ...range, employeeId });
  const person = query.data?.items[0];
  const { closedThrough } = useMe().company;
  const list = new URLSearchParams(useLocation().search);
  // Without any query, the link would lead to this page as it was left, which is here.
  list.set('employee', '');
  return (
    <>
      <PageHeader
        title={person?.employee.fullName ?? 'Timesheet'}
        description={person && describe(person)}
        back={{ to: `/timesheet?${list}`, label: 'All employees' }}
      >
        {periodSwitch}
      </PageHeader>
      {closedThrough && closedThrough >= range.from && (
        <Notice>
          The days through {formatDate(closedThrough, 'full')} are closed, and show as they were at the closing.
        </Notice>
      )}
      <Loaded query={query}>
        {() => (
          <>
            {person && <Totals {...person} />}
            <Table
              label="Days"
              columns={dayColumns(employeeId)}
              rows={person?.days ?? []}
              rowKey={({ date }) => date}
              empty={{
                icon: 'calendar-outline',
                title: `No days in ${formatRange(range)}`,
                text: 'Choose another period.',
              }}
            />
          </>
        )}
      </Loaded>
    </>
  );
}
