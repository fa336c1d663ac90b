import type { ReactElement } from 'react';
import { Link, useParams, useSearchParams } from 'react-router';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeHours, describeTimes } from '@/domain/history/dayWording';
import { formatDate } from '@/domain/common/format';
import { isPresent } from '@/domain/team/presence';
import { everyDayOf } from '@/domain/team/review';
import { describeZones } from '@/domain/team/zone';
import { isIsoDate, monthOf } from '@/domain/common/time';
import { api } from '../../api/client';
import { useMe, useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Chip, Loaded, MonthSwitch, PageHeader, Table } from '../../ui';
import { Marks } from './Marks';

export function MonthPage(): ReactElement {
  const { employeeId = '' } = useParams();
  const today = useToday();
  const [address, setAddress] = useSearchParams();
  const asked = address.get('month');
  const month = asked && isIsoDate(`${asked}-01`) ? asked : monthOf(today);
  const query = useResource(api.team.month, { employeeId, month });
  const days = query.data ? everyDayOf(query.data) : [];
  const zones = describeZones(days, useMe(), today);

  return (
    <>
      <PageHeader
        title={query.data?.employee.fullName ?? 'Attendance'}
        description={`Open any day to review or correct it. ${zones ?? ''}`}
        back={{ to: '/days', label: 'Flagged days' }}
      >
        <MonthSwitch
          value={month}
          max={monthOf(query.data?.today ?? today)}
          onChange={(next) => setAddress({ month: next }, { replace: true })}
        />
      </PageHeader>
      <Loaded query={query}>
        {() => (
          <Table
            label="Days"
            rows={days}
            rowKey={({ date }) => date}
            columns={[
              {
                header: 'Day',
                cell: ({ date }) => (
                  <Link className="nowrap" to={date}>
                    {formatDate(date, 'short')}
                  </Link>
                ),
              },
              {
                header: 'Times',
                cell: (day) => <span className={isPresent(day) ? undefined : 'muted'}>{describeTimes(day)}</span>,
              },
              { header: 'Hours', cell: describeHours },
              { header: 'Flags', cell: (day) => <Marks marks={dayMarks(day)} /> },
              { header: 'Review', cell: (day) => day.awaitingReview.length > 0 && <Chip tone="warning">Waiting</Chip> },
            ]}
          />
        )}
      </Loaded>
    </>
  );
}
