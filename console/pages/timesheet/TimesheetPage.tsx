import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { plural } from '@/domain/common/format';
import { isIsoDate, monthOf } from '@/domain/common/time';
import { isClosed } from '@/domain/company/company';
import { formatRange, monthRange, rangeProblem, timesheetFileName, weeksOf } from '@/domain/timesheet/ranges';
import type { DateRange } from '@/domain/timesheet/timesheet';
import { api } from '../../api/client';
import { useFilters, useSearch } from '../../hooks/useFilters';
import { useMe, useToday } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { FilterSelect, Notice, PagedTable, PageHeader, SearchBox, Segmented, SiteFilter } from '../../ui';
import { FileDownloads } from '../import/FileDownloads';
import { ClosingBar } from './ClosingBar';
import { PeriodSwitch } from './PeriodSwitch';
import { PersonDays } from './PersonDays';
import { TOTAL_COLUMNS, weekColumns } from './totalColumns';

const VIEWS = [
  { value: '', label: 'Totals' },
  { value: 'weeks', label: 'Weeks' },
];

function Everyone({ range, periodSwitch }: { range: DateRange; periodSwitch: ReactElement }): ReactElement {
  const [{ department, site, view }, filter] = useFilters({ department: '', site: '', view: '' });
  const { search, searchBox } = useSearch();
  const wanted = { ...range, department: department || undefined, locationId: site || undefined };
  const list = usePagedList(api.timesheet.get, { ...wanted, search });
  const { data, isPlaceholderData } = list.query;
  const awaiting = isClosed(range.to, useMe().company) ? 0 : (data?.daysAwaitingReview ?? 0);
  const departments = [...new Set([...(data?.departments ?? []), department])].filter(Boolean);
  return (
    <>
      <PageHeader
        title="Timesheet"
        description="Downloads follow the period, department and location. Times are each person’s own."
      >
        <FileDownloads call={api.timesheet.get} input={wanted} fileName={timesheetFileName(range)} label="Download" />
      </PageHeader>
      <div className="row spread">
        {periodSwitch}
        <ClosingBar range={range} />
      </div>
      {awaiting > 0 && (
        <Notice tone="warning">
          Awaiting review: {plural(awaiting, 'day')}, so these hours may still change.{' '}
          <Link to="/days">Review flagged days</Link>
        </Notice>
      )}
      <div className="row">
        <SearchBox label="Search employees" {...searchBox} />
        <FilterSelect
          label="Department"
          all="All departments"
          options={departments.map((name) => ({ value: name, label: name }))}
          value={department}
          onChange={(next) => filter({ department: next })}
        />
        <SiteFilter value={site} onChange={(next) => filter({ site: next })} />
        <Segmented label="Figures" options={VIEWS} value={view} onChange={(next) => filter({ view: next })} />
      </div>
      <div className="stack" inert={isPlaceholderData}>
        <PagedTable
          list={list}
          label="Totals"
          columns={view ? weekColumns(weeksOf(data ?? range)) : TOTAL_COLUMNS}
          rowKey={({ employee }) => employee.id}
          empty={
            search || department || site
              ? { icon: 'search-outline', title: 'Nobody matches', text: 'Try another search, department or location.' }
              : {
                  icon: 'calendar-outline',
                  title: `No employees in ${formatRange(range)}`,
                  text: 'Choose a later period.',
                }
          }
        />
      </div>
    </>
  );
}

/** The period and the person are in the address, so that coming back from a day's review finds them again. */
export function TimesheetPage(): ReactElement {
  const today = useToday();
  const [{ month, from, to, employee }, filter] = useFilters({ month: '', from: '', to: '', employee: '' });
  const isRange = isIsoDate(from) && isIsoDate(to) && !rangeProblem({ from, to });
  const range = isRange ? { from, to } : monthRange(isIsoDate(`${month}-01`) ? month : monthOf(today));
  const periodSwitch = <PeriodSwitch value={range} onChange={(next) => filter({ ...next, month: '' })} />;
  if (employee) return <PersonDays employeeId={employee} range={range} periodSwitch={periodSwitch} />;
  return <Everyone range={range} periodSwitch={periodSwitch} />;
}
