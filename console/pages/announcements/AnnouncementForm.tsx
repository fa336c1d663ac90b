import type { KeyboardEvent, ReactElement } from 'react';
import type { ManagedAnnouncement } from '@/domain/announcements/managed';
import { formatDateTime } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import { useMe } from '../../hooks/useMe';
import { Checkbox, FormDialog, Notice, Segmented, TextArea, TextField } from '../../ui';
import { AudienceField } from './AudienceField';
import { FilesField } from './Files';
import { useAnnouncementForm, type Values } from './useAnnouncementForm';

/** A notification cannot be called back, so only the button sends. */
function ignoreEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.target instanceof HTMLInputElement) event.preventDefault();
}

interface AnnouncementFormProps {
  /** Left out for a new one. */
  announcement?: ManagedAnnouncement;
  onClose(): void;
}

export function AnnouncementForm({ announcement, onClose }: AnnouncementFormProps): ReactElement {
  const { timezone } = useMe().company;
  const form = useAnnouncementForm(announcement, { timezone, onClose });
  const { when, mustConfirm, askAgain } = form.values;
  const released = announcement?.released ?? false;
  const sendLabel = when === 'later' ? 'Schedule' : 'Publish';

  return (
    <FormDialog
      wide
      title={announcement ? 'Edit announcement' : 'Write announcement'}
      form={form}
      submitLabel={released || announcement?.archived ? 'Save' : sendLabel}
      onClose={onClose}
    >
      <div className="stack" onKeyDown={ignoreEnter}>
        <TextField
          label="Title"
          required
          hint={`Up to ${MAX_LENGTH.announcementTitle} characters.`}
          {...form.field('title')}
        />
        <TextArea
          label="Text"
          required
          rows={7}
          hint={`Plain text, up to ${MAX_LENGTH.announcementBody.toLocaleString('en')} characters. Line breaks are kept, and web addresses become links.`}
          {...form.field('body')}
        />
        <FilesField {...form.field('attachments')} />
        <AudienceField {...form.field('audience')} />
        <div>
          <Checkbox label="Pin it, so that it also shows under Pinned in the app" {...form.field('pinned')} />
          <Checkbox
            label="Ask people to confirm that they have read it"
            hint={mustConfirm && 'It stays on their Home until they do, also for those who join later.'}
            {...form.field('mustConfirm')}
          />
          {released && (
            <Checkbox
              label={`Make it ${mustConfirm ? 'unread and unconfirmed' : 'unread'} again, and notify people`}
              {...form.field('askAgain')}
            />
          )}
        </div>
        {!released && (
          <Segmented<Values['when']>
            label="When to publish"
            options={[
              { value: 'now', label: 'Now' },
              { value: 'later', label: 'At a set time' },
            ]}
            {...form.field('when')}
          />
        )}
        {!released && when === 'later' && (
          <TextField
            label="Publish time"
            type="datetime-local"
            required
            max="2999-12-31T23:59"
            hint={`In company time (${timezone}).`}
            {...form.field('publishedAt')}
          />
        )}
        <Notice tone="info">
          {announcement?.released && !askAgain
            ? `It went out on ${formatDateTime(announcement.publishedAt, timezone)}. Phones show new wording as “Edited”. Nobody is notified again, and it stays read for those who have read it.`
            : 'People with the app open hear within seconds. A closed app hears at the phone’s next background check, which can be 15 minutes to several hours away, so use another way too for anything urgent.'}
        </Notice>
      </div>
    </FormDialog>
  );
}
