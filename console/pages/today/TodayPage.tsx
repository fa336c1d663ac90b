import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { formatDate, formatTime } from '@/domain/common/format';
import { localDate, MINUTE_MS } from '@/domain/common/time';
import { REFRESH_TODAY_MS, TODAY_FILTERS, TREND_DAYS, type PersonToday } from '@/domain/today/today';
import { describeSite, describeToday, todayMarks, todayTiles } from '@/domain/today/todayWording';
import { api } from '../../api/client';
import { useFilters, useSearch } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { useResource } from '../../hooks/useResource';
import {
  Card,
  Chip,
  DepartmentFilter,
  LinkButton,
  Loaded,
  PagedTable,
  PageHeader,
  SearchBox,
  SiteFilter,
  type Column,
} from '../../ui';
import { TrendChart, TrendLegend } from './TrendChart';
import './today.css';

const NOBODY_YET = {
  icon: 'people-outline',
  title: 'Nobody else works here yet',
  text: 'Add your staff one by one, or import them from a spreadsheet.',
  action: <LinkButton to="/employees">Add people</LinkButton>,
} as const;

export function TodayPage(): ReactElement {
  const { timezone } = useMe().company;
  const [filters, filter] = useFilters({ state: '', locationId: '', department: '' });
  const { search, searchBox } = useSearch();
  const state = TODAY_FILTERS.find((known) => known === filters.state);
  const whose = {
    scope: 'company',
    locationId: filters.locationId || undefined,
    department: filters.department || undefined,
  } as const;
  const list = usePagedList(api.today.list, { ...whose, state, search }, { refetchInterval: REFRESH_TODAY_MS });
  const trend = useResource(api.today.trend, whose, { refetchInterval: MINUTE_MS, placeholderData: keepPreviousData });
  const today = list.query.data;

  const columns: Column<PersonToday>[] = [
    {
      header: 'Name',
      cell: ({ employee, date }) => (
        <>
          <Link to={`/days/${employee.id}/${date}`}>{employee.fullName}</Link>
          <small>{[employee.employeeNo, employee.department].filter(Boolean).join(' · ')}</small>
        </>
      ),
    },
    {
      header: 'State',
      cell: (person) => (
        <div className="chips">
          {todayMarks(person).map(({ label, tone }) => (
            <Chip key={label} tone={tone}>
              {label}
            </Chip>
          ))}
        </div>
      ),
    },
    { header: 'Time', cell: (person) => today && describeToday(person, today.asOf, timezone) },
    { header: 'Where', cell: describeSite },
  ];

  return (
    <>
      <PageHeader
        title="Today"
        description={
          today &&
          `${formatDate(localDate(Date.parse(today.asOf), timezone), 'long')}, ${formatTime(today.asOf, timezone)}. From clock events and each person’s own schedule.`
        }
      >
        <SiteFilter value={filters.locationId} onChange={(locationId) => filter({ locationId })} />
        <DepartmentFilter value={filters.department} onChange={(department) => filter({ department })} />
      </PageHeader>
      {today && (
        <div className="today-tiles" role="group" aria-label="Show only">
          {todayTiles(today).map((tile) => (
            <button
              key={tile.filter}
              type="button"
              aria-pressed={tile.filter === state}
              onClick={() => filter({ state: tile.filter === state ? '' : tile.filter })}
            >
              <i style={{ background: `var(--${tile.tone}-mark)` }} />
              <strong>{tile.count}</strong>
              {tile.label}
            </button>
          ))}
        </div>
      )}
      <Card title={`Last ${TREND_DAYS} days`} icon="bar-chart-outline" actions={<TrendLegend />}>
        <Loaded query={trend}>{({ days }) => <TrendChart days={days} />}</Loaded>
      </Card>
      <SearchBox label="Search by name or number" {...searchBox} />
      <PagedTable
        label="People today"
        list={list}
        columns={columns}
        rowKey={({ employee }) => employee.id}
        empty={
          search || Object.values(filters).some(Boolean)
            ? {
                icon: 'funnel-outline',
                title: 'Nobody matches',
                text: 'Try another filter. Pressing the chosen count again clears it.',
              }
            : NOBODY_YET
        }
      />
    </>
  );
}
