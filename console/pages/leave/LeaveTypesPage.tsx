import type { ReactElement } from 'react';
import { PageHeader } from '../../ui';

export function LeaveTypesPage(): ReactElement {
  return <PageHeader title="Leave types" />;
}
