import { useState, type ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import { plural } from '@/domain/common/format';
import type { EmployeeRecord } from '@/domain/people/people';
import { api } from '../../api/client';
import { useDebounced } from '../../hooks/useDebounced';
import { usePagedList } from '../../hooks/usePagedList';
import { Chip, LinkButton, PagedTable, PageHeader, SearchBox, Segmented, type Column } from '../../ui';
import { IssueAllCodes } from './SignInCodes';

const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
];

const COLUMNS: Column<EmployeeRecord>[] = [
  {
    header: 'Name',
    cell: ({ id, fullName, email }) => (
      <>
        <Link to={`/employees/${id}`}>{fullName}</Link>
        <small>{email}</small>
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
  {
    header: 'Account',
    cell: ({ isAdmin, isApprover, hasPassword, locationIds }) => (
      <div className="chips">
        {isAdmin && <Chip tone="info">HR administrator</Chip>}
        {isApprover && <Chip tone="good">Approver</Chip>}
        {!hasPassword && <Chip>No password yet</Chip>}
        {locationIds.length === 0 && <Chip tone="warning">No work location</Chip>}
      </div>
    ),
  },
];

export function EmployeesPage(): ReactElement {
  // The filters are in the address, so that going back from an employee finds the list as it was.
  const [address, setAddress] = useSearchParams();
  const status = address.get('status') === 'inactive' ? 'inactive' : 'active';
  const [text, setText] = useState(address.get('search') ?? '');
  const search = useDebounced(text);
  const list = usePagedList(api.people.list, { search, status });
  const total = list.query.data?.total;

  function filter(next: { search: string; status: string }): void {
    setText(next.search);
    setAddress(next, { replace: true });
  }

  return (
    <>
      <PageHeader title="Employees">
        <IssueAllCodes />
        <LinkButton to="/employees/import" icon="swap-vertical-outline">
          Import and export
        </LinkButton>
        <LinkButton to="/employees/new" variant="primary" icon="add">
          Add employee
        </LinkButton>
      </PageHeader>
      <div className="row">
        <SearchBox
          label="Search by name, number or email"
          value={text}
          onChange={(typed) => filter({ search: typed, status })}
        />
        <Segmented
          label="Status"
          options={STATUSES}
          value={status}
          onChange={(chosen) => filter({ search: text, status: chosen })}
        />
        <span className="muted" role="status">
          {total !== undefined && plural(total, 'employee')}
        </span>
      </div>
      <PagedTable
        label="Employees"
        list={list}
        columns={COLUMNS}
        rowKey={({ id }) => id}
        empty={{
          icon: 'people-outline',
          title: search ? 'Nobody matches' : 'Nobody is inactive',
          text: search
            ? 'Check the spelling, or look under the other status.'
            : 'People you deactivate are listed here.',
        }}
      />
    </>
  );
}
