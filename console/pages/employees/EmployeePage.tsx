import { useState, type ReactElement } from 'react';
import { Navigate, useParams } from 'react-router';
import type { EmployeeRecord } from '@/domain/people/people';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, ConfirmDialog, LinkButton, Loaded, Notice, PageHeader } from '../../ui';
import { EmployeeBalances } from '../leave/EmployeeBalances';
import { useLocations } from '../locations/useLocations';
import { EmployeeForm } from './EmployeeForm';
import { IssueOneCode } from './SignInCodes';

const BACK = { to: '/employees', label: 'Employees' };

export function NewEmployeePage(): ReactElement {
  const locations = useLocations();
  const [added, setAdded] = useState<EmployeeRecord>();
  if (added) return <Navigate to={`/employees/${added.id}`} replace />;
  return (
    <>
      <PageHeader title="Add employee" back={BACK} />
      <Loaded query={locations}>{({ items }) => <EmployeeForm locations={items} onSaved={setAdded} />}</Loaded>
    </>
  );
}

export function EmployeePage(): ReactElement {
  const { id = '' } = useParams();
  const isSelf = useMe().employee.id === id;
  const locations = useLocations();
  // The form starts from the first answer, which must not be a remembered one.
  const query = useResource(api.people.get, { id }, { gcTime: 0 });

  return (
    <Loaded query={query}>
      {(employee) => (
        <>
          <PageHeader title={employee.fullName} back={BACK}>
            {!isSelf && (
              <LinkButton to={`/days/${id}`} icon="time-outline">
                Attendance
              </LinkButton>
            )}
            {employee.status === 'active' && <IssueOneCode employee={employee} />}
            <StatusButton employee={employee} />
          </PageHeader>
          {employee.status === 'inactive' && (
            <Notice tone="warning">This account is inactive and cannot sign in.</Notice>
          )}
          {employee.status === 'active' && !employee.hasPassword && (
            <Notice>No password yet. Give them a sign-in code so that they can set one.</Notice>
          )}
          <Loaded query={locations}>
            {({ items }) => <EmployeeForm key={id} employee={employee} locations={items} />}
          </Loaded>
          <EmployeeBalances employeeId={employee.id} />
        </>
      )}
    </Loaded>
  );
}

const STATUS_CHANGES = {
  active: {
    status: 'inactive',
    verb: 'Deactivate',
    effect:
      'They are signed out and can no longer sign in. Their records stay, and HR takes over reviews and requests from their reports.',
  },
  inactive: { status: 'active', verb: 'Reactivate', effect: 'They can sign in and clock again.' },
} as const;

function StatusButton({ employee }: { employee: EmployeeRecord }): ReactElement {
  const [asking, setAsking] = useState(false);
  const { status, verb, effect } = STATUS_CHANGES[employee.status];
  return (
    <>
      <Button icon="power-outline" onClick={() => setAsking(true)}>
        {verb}
      </Button>
      {asking && (
        <ConfirmDialog
          title={`${verb} ${employee.fullName}?`}
          confirmLabel={verb}
          danger={status === 'inactive'}
          success={`${verb}d`}
          onConfirm={() => api.people.update({ id: employee.id, status })}
          onClose={() => setAsking(false)}
        >
          <p>{effect}</p>
        </ConfirmDialog>
      )}
    </>
  );
}
