import type { ReactElement } from 'react';
import { PageHeader } from '../../ui';

export function RequestsPage(): ReactElement {
  return <PageHeader title="Requests" />;
}
