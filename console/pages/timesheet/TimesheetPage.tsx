import { useState, type ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import { formatMonth, plural } from '@/domain/common/format';
import { isIsoDate, monthOf } from '@/domain/common/time';
import { api } from '../../api/client';
import { useDebounced } from '../../hooks/useDebounced';
import { useMe, useToday } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { MonthSwitch, Notice, PagedTable, PageHeader, SearchBox } from '../../ui';
import { FileDownloads } from '../import/FileDownloads';
import { PersonDays } from './PersonDays';
import { totalColumns } from './totalColumns';

/** The month and the person are in the address, so that coming back from a day's review finds them again. */
export function TimesheetPage(): ReactElement {
  const { timezone } = useMe().company;
  const thisMonth = monthOf(useToday());
  const [address, setAddress] = useSearchParams();
  const [asked, employeeId] = [address.get('month') ?? '', address.get('employee')];
  const month = isIsoDate(`${asked}-01`) ? asked : thisMonth;
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const list = usePagedList(api.timesheet.get, { month, search });
  const awaiting = list.query.data?.daysAwaitingReview ?? 0;

  const monthSwitch = (
    <MonthSwitch
      value={month}
      max={thisMonth}
      onChange={(next) => setAddress({ month: next, ...(employeeId && { employee: employeeId }) }, { replace: true })}
    />
  );
  if (employeeId) return <PersonDays employeeId={employeeId} month={month} monthSwitch={monthSwitch} />;
  return (
    <>
      <PageHeader title="Timesheet" description={`Times are in ${timezone}. Downloads hold every employee and day.`}>
        <FileDownloads call={api.timesheet.get} input={{ month }} fileName={`timesheet-${month}`} label="Download" />
      </PageHeader>
      <div className="row spread">
        {monthSwitch}
        <SearchBox label="Search employees" value={typed} onChange={setTyped} />
      </div>
      {awaiting > 0 && (
        <Notice tone="warning">
          Awaiting review: {plural(awaiting, 'day')}, so these hours may still change.{' '}
          <Link to="/days">Review flagged days</Link>
        </Notice>
      )}
      <div className="stack" inert={list.query.isPlaceholderData}>
        <PagedTable
          list={list}
          label="Totals"
          columns={totalColumns(month)}
          rowKey={({ employee }) => employee.id}
          empty={
            search
              ? { icon: 'search-outline', title: 'Nobody matches', text: 'Try part of a name, number or department.' }
              : {
                  icon: 'calendar-outline',
                  title: `No employees in ${formatMonth(month)}`,
                  text: 'Choose a later month.',
                }
          }
        />
      </div>
    </>
  );
}
