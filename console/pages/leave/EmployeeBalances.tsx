import type { ReactElement } from 'react';

export function EmployeeBalances(_props: { employeeId: string }): ReactElement | null {
  return null;
}
