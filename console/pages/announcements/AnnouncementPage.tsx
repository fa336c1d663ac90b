import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router';
import type { AnnouncementChanges, ManagedAnnouncement } from '@/domain/announcements/announcements';
import { formatDateTime } from '@/domain/common/format';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, Card, ConfirmDialog, Loaded, PageHeader } from '../../ui';
import { AnnouncementForm } from './AnnouncementForm';
import { Readers } from './Readers';
import { StatusChips } from './StatusChips';

export function AnnouncementPage(): ReactElement {
  const query = useResource(api.announcements.getManaged, { id: useParams().id ?? '' });
  return <Loaded query={query}>{(announcement) => <Details announcement={announcement} />}</Loaded>;
}

function Details({ announcement }: { announcement: ManagedAnnouncement }): ReactElement {
  const { id, title, body, pinned, archived, released, publishedAt } = announcement;
  const { timezone } = useMe().company;
  const [dialog, setDialog] = useState<'edit' | 'withdraw' | 'restore' | null>(null);
  const close = (): void => setDialog(null);
  const change = (changes: AnnouncementChanges): Promise<unknown> => api.announcements.revise({ id, ...changes });
  const pin = useAction(change, 'Announcement saved');

  return (
    <>
      <PageHeader title={title} back={{ to: '/announcements', label: 'Announcements' }}>
        <Button icon="create-outline" onClick={() => setDialog('edit')}>
          Edit
        </Button>
        <Button icon="pin-outline" busy={pin.isPending} onClick={() => pin.mutate({ pinned: !pinned })}>
          {pinned ? 'Unpin' : 'Pin'}
        </Button>
        <Button
          variant={archived ? 'secondary' : 'danger'}
          onClick={() => setDialog(archived ? 'restore' : 'withdraw')}
        >
          {archived ? 'Restore' : 'Withdraw'}
        </Button>
      </PageHeader>
      <Card>
        <div className="row">
          <StatusChips announcement={announcement} />
          <span className="muted">{formatDateTime(publishedAt, timezone)}</span>
        </div>
        <p className="prose">{body}</p>
      </Card>
      {released && <Readers announcementId={id} />}

      {dialog === 'edit' && <AnnouncementForm announcement={announcement} onClose={close} />}
      {dialog === 'withdraw' && (
        <ConfirmDialog
          danger
          title="Withdraw this announcement?"
          confirmLabel="Withdraw"
          success="Announcement withdrawn"
          onConfirm={() => change({ archived: true })}
          onClose={close}
        >
          {released ? 'It leaves everyone’s list.' : 'It will not be published.'} It stays on record here, and you can
          restore it.
        </ConfirmDialog>
      )}
      {dialog === 'restore' && (
        <ConfirmDialog
          title="Restore this announcement?"
          confirmLabel="Restore"
          success="Announcement restored"
          onConfirm={() => change({ archived: false })}
          onClose={close}
        >
          {released
            ? 'It returns to everyone’s list. Nobody is notified a second time.'
            : 'It is published at its set time, or at once if that has passed.'}
        </ConfirmDialog>
      )}
    </>
  );
}
