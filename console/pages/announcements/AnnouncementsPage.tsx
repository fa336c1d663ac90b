import type { ReactElement } from 'react';
import { PageHeader } from '../../ui';

export function AnnouncementsPage(): ReactElement {
  return <PageHeader title="Announcements" />;
}
