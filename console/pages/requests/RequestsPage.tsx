import { useState, type ReactElement } from 'react';
import { formatDateTime } from '@/domain/common/format';
import type { EmployeeRequest } from '@/domain/requests/requests';
import { summaryOf, titleOf } from '@/domain/requests/requestText';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { Button, PagedTable, PageHeader, type Column } from '../../ui';
import { RequestDialog } from './RequestDialog';

export function RequestsPage(): ReactElement {
  const { timezone } = useMe().company;
  const list = usePagedList(api.requests.listForHr, {});
  const [openId, setOpenId] = useState<string | null>(null);

  const columns: Column<EmployeeRequest>[] = [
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
    { header: 'Submitted', cell: ({ submittedAt }) => submittedAt && formatDateTime(submittedAt, timezone) },
    {
      header: 'Who decides',
      cell: ({ canDecide, waitingFor }) =>
        canDecide ? 'You' : waitingFor === 'hr' ? 'Another administrator' : 'Nobody yet',
    },
    {
      header: 'Actions',
      kind: 'actions',
      cell: ({ id }) => (
        <Button variant="plain" onClick={() => setOpenId(id)}>
          Review
        </Button>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Requests"
        description="Pending requests of people who have no active manager with approver rights."
      />
      <PagedTable
        list={list}
        label="Requests"
        columns={columns}
        rowKey={(request) => request.id}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Nothing waits for HR',
          text: 'Managers decide all other requests in the app.',
        }}
      />
      {openId && <RequestDialog id={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
