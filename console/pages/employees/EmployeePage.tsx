import { useState, type ReactElement } from 'react';
import { Navigate, useParams } from 'react-router';
import type { EmployeeRecord } from '@/domain/people/people';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { LinkButton, Loaded, Notice, PageHeader } from '../../ui';
import { EmployeeBalances } from '../leave/EmployeeBalances';
import { useLocations } from '../locations/useLocations';
import { EmployeePattern } from '../patterns/AssignPattern';
import { AccountCard } from './AccountCard';
import { EmployeeForm } from './EmployeeForm';
import { MAIL_CHECK_MS } from './MailNotices';
import { StatusButton } from './StatusButton';

export const BACK_TO_EMPLOYEES = { to: '/employees', label: 'Employees' };

export function NewEmployeePage(): ReactElement {
  const locations = useLocations();
  const [added, setAdded] = useState<EmployeeRecord>();
  if (added) return <Navigate to={`/employees/${added.id}`} replace />;
  return (
    <>
      <PageHeader title="Add employee" back={BACK_TO_EMPLOYEES} />
      <Loaded query={locations}>{({ items }) => <EmployeeForm locations={items} onSaved={setAdded} />}</Loaded>
    </>
  );
}

export function EmployeePage(): ReactElement {
  const { id = '' } = useParams();
  const isSelf = useMe().employee.id === id;
  const locations = useLocations();
  const query = useResource(
    api.people.get,
    { id },
    {
      refetchInterval: ({ state }) => ['waiting', 'retrying'].includes(state.data?.mail?.state ?? '') && MAIL_CHECK_MS,
    },
  );

  return (
    <Loaded query={query}>
      {(employee) => (
        <>
          <PageHeader title={employee.fullName} back={BACK_TO_EMPLOYEES}>
            {!isSelf && (
              <LinkButton to={`/days/${id}`} icon="time-outline">
                Attendance
              </LinkButton>
            )}
            <StatusButton employee={employee} />
          </PageHeader>
          {employee.status === 'inactive' && (
            <Notice tone="warning">This account is inactive and cannot sign in.</Notice>
          )}
          {employee.status === 'active' && <AccountCard employee={employee} />}
          <Loaded query={locations}>
            {({ items }) => <EmployeeForm key={id} employee={employee} locations={items} />}
          </Loaded>
          <EmployeePattern employee={employee} />
          <EmployeeBalances employeeId={employee.id} />
        </>
      )}
    </Loaded>
  );
}
