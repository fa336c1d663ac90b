import type { ReactElement } from 'react';
import { Outlet, useParams } from 'react-router';
import { useMe } from '../../hooks/useMe';
import { EmptyState, PageHeader } from '../../ui';

export const OWN_DAYS_ADVICE =
  'Your manager or another HR administrator reviews your days. If you have neither, appoint one.';

/** Explains what the server would only refuse. */
export function NotOwnDays(): ReactElement {
  const { employee } = useMe();
  if (useParams().employeeId !== employee.id) return <Outlet />;
  return (
    <>
      <PageHeader title={employee.fullName} back={{ to: '/days', label: 'Flagged days' }} />
      <EmptyState
        icon="eye-off-outline"
        title="Nobody reviews their own days"
        text={`Yours are in the app’s history. ${OWN_DAYS_ADVICE}`}
      />
    </>
  );
}
