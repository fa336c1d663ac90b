import { useState, type ReactElement } from 'react';
import { formatDateTime, plural } from '@/domain/common/format';
import {
  KIND_LABELS,
  REQUEST_KINDS,
  STATUSES,
  SUBMITTED_STATUSES,
  type EmployeeRequest,
  type SubmittedStatus,
} from '@/domain/requests/requests';
import { summaryOf, titleOf } from '@/domain/requests/requestText';
import { api } from '../../api/client';
import { useFilters, useSearch } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { Button, FilterSelect, PagedTable, PageHeader, SearchBox, Segmented, type Column } from '../../ui';
import { FileDownloads } from '../import/FileDownloads';
import { RequestDialog } from './RequestDialog';
import './requests.css';

const REFRESH_MS = 15_000;
const VIEWS = [
  { value: '', label: 'For HR' },
  ...SUBMITTED_STATUSES.map((value) => ({ value, label: STATUSES[value].label })),
];
const KINDS = REQUEST_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));
const NOTHING_WAITS = {
  icon: 'checkmark-done-outline',
  title: 'Nothing waits for HR',
  text: 'Managers decide all other requests in the app.',
} as const;
const NO_MATCH = {
  icon: 'search-outline',
  title: 'No requests match',
  text: 'Try another state, kind or date.',
} as const;

const dateLabel = (status?: SubmittedStatus): string =>
  !status || status === 'pending' ? 'Submitted' : STATUSES[status].label;

function deciderOf({ canDecide, approver, waitingFor }: EmployeeRequest): string | undefined {
  if (canDecide) return 'You';
  return waitingFor === 'hr' ? 'Another administrator' : waitingFor === 'nobody' ? 'Nobody yet' : approver?.fullName;
}

function columnsFor(
  status: SubmittedStatus | undefined,
  timezone: string,
  open: (id: string) => void,
): Column<EmployeeRequest>[] {
  const decider = {
    header: status === 'approved' || status === 'rejected' ? 'Decided by' : 'Who decides',
    cell: deciderOf,
  };
  return [
    {
      header: 'Employee',
      cell: ({ employee }) => (
        <>
          {employee.fullName}
          <small>{employee.department}</small>
        </>
      ),
    },
    {
      header: 'Request',
      cell: (request) => (
        <>
          {titleOf(request)}
          <small>{summaryOf(request)}</small>
        </>
      ),
    },
    {
      header: dateLabel(status),
      cell(request) {
        const step = request.timeline.find((entry) => entry.status === request.status);
        return step && formatDateTime(step.at, timezone);
      },
    },
    ...(status === 'cancelled' ? [] : [decider]),
    {
      header: 'Actions',
      kind: 'actions',
      cell: (request) => (
        <Button variant="plain" onClick={() => open(request.id)}>
          {request.status === 'pending' ? 'Review' : 'Open'}
        </Button>
      ),
    },
  ];
}

/** A year is typed digit by digit, and only a whole one filters. */
function DateFilter({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(date: string): void;
}): ReactElement {
  return (
    <label>
      {label}
      <input
        type="date"
        min="1900-01-01"
        max="8999-12-31"
        defaultValue={value}
        onChange={({ target }) => onChange(target.validity.valid ? target.value : '')}
      />
    </label>
  );
}

export function RequestsPage(): ReactElement {
  const { timezone } = useMe().company;
  const [chosen, choose] = useFilters({ status: '', kind: '', from: '', to: '' });
  const { search, searchBox } = useSearch();
  const [openId, setOpenId] = useState<string | null>(null);
  const status = SUBMITTED_STATUSES.find((value) => value === chosen.status);
  const kind = REQUEST_KINDS.find((value) => value === chosen.kind);
  const filter = status && { status, kind, search, from: chosen.from || undefined, to: chosen.to || undefined };
  const refetchInterval = !status || status === 'pending' ? REFRESH_MS : undefined;
  const list = usePagedList(api.requests.listForHr, filter ?? { kind }, { refetchInterval });
  const total = list.query.data?.total;

  return (
    <>
      <PageHeader
        title="Requests"
        description={
          status
            ? `Everyone’s ${status} requests, newest first.`
            : 'Pending requests of people who have no active manager with approver rights.'
        }
      >
        {filter && (
          <FileDownloads call={api.requests.export} input={filter} fileName={`${status}-requests`} label="Export" />
        )}
      </PageHeader>
      <div className="row">
        <Segmented label="State" options={VIEWS} value={status ?? ''} onChange={(value) => choose({ status: value })} />
        <FilterSelect
          label="Kind"
          all="All kinds"
          options={KINDS}
          value={kind ?? ''}
          onChange={(value) => choose({ kind: value })}
        />
        {!!total && (
          <span className="muted" role="status">
            {plural(total, 'request')}
          </span>
        )}
      </div>
      {status && (
        <div className="row request-dates">
          <SearchBox label="Search employees" {...searchBox} />
          <DateFilter label={`${dateLabel(status)} from`} value={chosen.from} onChange={(from) => choose({ from })} />
          <DateFilter label="Until" value={chosen.to} onChange={(to) => choose({ to })} />
        </div>
      )}
      <PagedTable
        list={list}
        label="Requests"
        columns={columnsFor(status, timezone, setOpenId)}
        rowKey={(request) => request.id}
        empty={status ? NO_MATCH : NOTHING_WAITS}
      />
      {openId && <RequestDialog id={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
