import type { ReactElement } from 'react';
import { PageHeader } from '../../ui';

export function ImportPage(): ReactElement {
  return <PageHeader title="Import and export" />;
}
