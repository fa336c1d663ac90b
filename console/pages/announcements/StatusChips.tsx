import type { ReactElement } from 'react';
import type { ManagedAnnouncement } from '@/domain/announcements/managed';
import { Chip } from '../../ui';

const STATUSES = {
  published: { label: 'Published', tone: 'good' },
  scheduled: { label: 'Scheduled', tone: 'warning' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
} as const;

export function StatusChips({ announcement }: { announcement: ManagedAnnouncement }): ReactElement {
  const { label, tone } = STATUSES[announcement.status];
  return (
    <span className="chips">
      <Chip tone={tone}>{label}</Chip>
      {announcement.pinned && <Chip tone="info">Pinned</Chip>}
      {announcement.mustConfirm && <Chip tone="info">To confirm</Chip>}
      {announcement.editedAt && <Chip>Edited</Chip>}
    </span>
  );
}
