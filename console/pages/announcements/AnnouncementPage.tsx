import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router';
import type { AnnouncementRecord } from '@/domain/announcements/managed';
import { formatDateTime } from '@/domain/common/format';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, Card, ConfirmDialog, Loaded, PageHeader } from '../../ui';
import { AnnouncementForm } from './AnnouncementForm';
import { AudienceName, headcount } from './AudienceField';
import { FileList } from './Files';
import { Readers } from './Readers';
import { StatusChips } from './StatusChips';

/** A scheduled one goes out by the server's clock, with nobody doing anything. */
const WATCH_SCHEDULED_MS = 3000;

export function AnnouncementPage(): ReactElement {
  const query = useResource(
    api.announcements.getManaged,
    { id: useParams().id ?? '' },
    { refetchInterval: ({ state }) => state.data?.status === 'scheduled' && WATCH_SCHEDULED_MS },
  );
  return <Loaded query={query}>{(announcement) => <Details announcement={announcement} />}</Loaded>;
}

function Details({ announcement }: { announcement: AnnouncementRecord }): ReactElement {
  const { id, title, body, pinned, archived, released, publishedAt, audience, audienceCount, earlierVersions } =
    announcement;
  const { timezone } = useMe().company;
  const [dialog, setDialog] = useState<'edit' | 'withdraw' | 'restore' | null>(null);
  const close = (): void => setDialog(null);
  const pin = useAction(api.announcements.revise, 'Announcement saved');

  return (
    <>
      <PageHeader title={title} back={{ to: '/announcements', label: 'Announcements' }}>
        <Button icon="create-outline" onClick={() => setDialog('edit')}>
          Edit
        </Button>
        <Button icon="pin-outline" busy={pin.isPending} onClick={() => pin.mutate({ id, pinned: !pinned })}>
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
          <span className="muted">
            {formatDateTime(publishedAt, timezone)} · <AudienceName audience={audience} /> ({headcount(audienceCount)})
            {earlierVersions.length > 0 && ` · Version ${announcement.version}`}
          </span>
        </div>
        <p className="prose">{body}</p>
        <FileList files={announcement.attachments} />
      </Card>
      {released && <Readers announcement={announcement} />}
      {earlierVersions.length > 0 && (
        <Card title="Earlier versions">
          {earlierVersions.map((earlier) => (
            <details key={earlier.version} className="announcement-version">
              <summary>
                Version {earlier.version}, from {formatDateTime(earlier.shownAt, timezone)}
              </summary>
              <strong className="prose">{earlier.title}</strong>
              <p className="prose">{earlier.body}</p>
              <FileList files={earlier.attachments} />
            </details>
          ))}
        </Card>
      )}

      {dialog === 'edit' && <AnnouncementForm announcement={announcement} onClose={close} />}
      {dialog === 'withdraw' && (
        <ConfirmDialog
          danger
          title="Withdraw this announcement?"
          confirmLabel="Withdraw"
          success="Announcement withdrawn"
          onConfirm={() => api.announcements.revise({ id, archived: true })}
          onClose={close}
        >
          {released ? 'It has gone out, and leaves everyone’s list.' : 'It will not be published.'} It stays on record
          here, and you can restore it.
        </ConfirmDialog>
      )}
      {dialog === 'restore' && (
        <ConfirmDialog
          title="Restore this announcement?"
          confirmLabel="Restore"
          success="Announcement restored"
          onConfirm={() => api.announcements.revise({ id, archived: false })}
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
