import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function AnnouncementsScreen(): ReactElement {
  return <Screen title="Announcements">{null}</Screen>;
}
