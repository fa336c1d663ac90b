import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { formatDate, plural } from '@/domain/common/format';
import { ACCOUNT_FILTERS, NO_LOCATION, type EmployeeRecord } from '@/domain/people/people';
import { api } from '../../api/client';
import { useFilters, useSearch } from '../../hooks/useFilters';
import { usePagedList } from '../../hooks/usePagedList';
import {
  Chip,
  DepartmentFilter,
  FilterSelect,
  LinkButton,
  PagedTable,
  PageHeader,
  SearchBox,
  Segmented,
  SiteFilter,
  type Column,
} from '../../ui';
import { AssignPatternButton } from '../patterns/AssignPattern';
import { AssignSiteButton } from './AssignSiteButton';
import { FailedMailNotice } from './MailNotices';

const ACCOUNT_LABELS = { not_signed_in: 'Not signed in yet', no_code: 'Needs a slip', mail_failed: 'Mail not sent' };
const ACCOUNTS = ACCOUNT_FILTERS.map((value) => ({ value, label: ACCOUNT_LABELS[value] }));
const NO_SITE = [{ value: NO_LOCATION, label: 'No work location' }];

const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
];

const COLUMNS: Column<EmployeeRecord>[] = [
  {
    header: 'Name',
    cell: ({ id, fullName, signInName, email }) => (
      <>
        <Link to={`/employees/${id}`}>{fullName}</Link>
        <small>{email ?? `Signs in as ${signInName}`}</small>
      </>
    ),
  },
  { header: 'Number', cell: ({ employeeNo }) => employeeNo },
  {
    header: 'Department',
    cell: ({ department, position }) => (
      <>
        {department}
        <small>{position}</small>
      </>
    ),
  },
  { header: 'Manager', cell: ({ manager }) => manager?.fullName ?? <span className="muted">None</span> },
  { header: 'Account', cell: (employee) => <AccountChips employee={employee} /> },
];

function AccountChips({ employee }: { employee: EmployeeRecord }): ReactElement {
  const { isAdmin, isApprover, offSite, hasPassword, hasLocation, mail, status, leavingDate } = employee;
  const active = status === 'active';
  return (
    <div className="chips">
      {isAdmin && <Chip tone="info">HR administrator</Chip>}
      {isApprover && <Chip tone="good">Approver</Chip>}
      {offSite && <Chip>Works off site</Chip>}
      {leavingDate && <Chip>{`${active ? 'Last day' : 'Left'} ${formatDate(leavingDate, 'full')}`}</Chip>}
      {active && !hasPassword && <Chip>Not signed in yet</Chip>}
      {active && !hasLocation && <Chip tone="warning">No work location</Chip>}
      {mail?.failure && <Chip tone="bad">Mail not sent</Chip>}
    </div>
  );
}

export function EmployeesPage(): ReactElement {
  const [chosen, choose] = useFilters({ status: 'active', locationId: '', department: '', account: '' });
  const { search, searchBox } = useSearch();
  const narrowing = {
    search,
    locationId: chosen.locationId || undefined,
    department: chosen.department || undefined,
    account: ACCOUNT_FILTERS.find((known) => known === chosen.account),
  };
  const narrowed = Object.values(narrowing).some(Boolean);
  const filter = { ...narrowing, status: chosen.status === 'inactive' ? 'inactive' : 'active' } as const;
  const list = usePagedList(api.people.list, filter);
  const total = list.query.data?.total;
  const site = chosen.locationId === NO_LOCATION ? '' : chosen.locationId;

  return (
    <>
      <PageHeader title="Employees">
        <LinkButton
          to={`/employees/slips?${new URLSearchParams({ locationId: site, department: chosen.department })}`}
          icon="qr-code-outline"
        >
          Sign-in slips
        </LinkButton>
        <LinkButton to="/employees/import" icon="swap-vertical-outline">
          Import and export
        </LinkButton>
        <LinkButton to="/employees/new" variant="primary" icon="add">
          Add employee
        </LinkButton>
      </PageHeader>
      <FailedMailNotice />
      <div className="row">
        <SearchBox label="Search by name, number or email" {...searchBox} />
        <SiteFilter more={NO_SITE} value={chosen.locationId} onChange={(locationId) => choose({ locationId })} />
        <DepartmentFilter value={chosen.department} onChange={(department) => choose({ department })} />
        <FilterSelect
          label="Account"
          all="All accounts"
          options={ACCOUNTS}
          value={chosen.account}
          onChange={(account) => choose({ account })}
        />
      </div>
      <div className="row spread">
        <div className="row">
          <Segmented
            label="Status"
            options={STATUSES}
            value={filter.status}
            onChange={(status) => choose({ status })}
          />
          <span className="muted" role="status">
            {total !== undefined && plural(total, 'employee')}
          </span>
        </div>
        <div className="row">
          <AssignSiteButton filter={filter} count={total ?? 0} />
          <AssignPatternButton count={total ?? 0} loadIds={async () => (await api.people.ids(filter)).items} />
        </div>
      </div>
      <PagedTable
        label="Employees"
        list={list}
        columns={COLUMNS}
        rowKey={({ id }) => id}
        empty={{
          icon: 'people-outline',
          title: narrowed ? 'Nobody matches' : 'Nobody is inactive',
          text: narrowed
            ? 'Check the spelling and the filters, or look under the other status.'
            : 'People you deactivate are listed here.',
        }}
      />
    </>
  );
}
