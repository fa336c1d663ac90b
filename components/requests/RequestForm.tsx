import type { ReactElement } from 'react';
import type { EmployeeRequest, RequestKind } from '@/domain/requests/requests';
import { LeaveForm } from './LeaveForm';
import { PermissionForm } from './PermissionForm';
import { ReimbursementForm } from './ReimbursementForm';

export function RequestForm({ kind, draft }: { kind: RequestKind; draft?: EmployeeRequest }): ReactElement {
  switch (kind) {
    case 'leave':
      return <LeaveForm draft={draft?.kind === kind ? draft : undefined} />;
    case 'permission':
      return <PermissionForm draft={draft?.kind === kind ? draft : undefined} />;
    case 'reimbursement':
      return <ReimbursementForm draft={draft?.kind === kind ? draft : undefined} />;
  }
}
