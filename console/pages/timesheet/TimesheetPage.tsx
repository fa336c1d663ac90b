import type { ReactElement } from 'react';
import { PageHeader } from '../../ui';

export function TimesheetPage(): ReactElement {
  return <PageHeader title="Timesheet" />;
}
