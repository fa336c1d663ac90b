import type { ReactElement } from 'react';
import type { AnnouncementChanges, ManagedAnnouncement } from '@/domain/announcements/announcements';
import { MAX_LENGTH } from '@/domain/common/limits';
import { instantAt, localDate, localTime, toInstant, type Instant } from '@/domain/common/time';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { Checkbox, FormDialog, Notice, Segmented, TextArea, TextField, toast } from '../../ui';

interface Values {
  title: string;
  body: string;
  pinned: boolean;
  when: 'now' | 'later';
  /** `YYYY-MM-DDTHH:mm` on the company's clock, whatever the browser's zone. */
  publishedAt: string;
}

function valuesOf(announcement: ManagedAnnouncement | undefined, timezone: string): Values {
  if (!announcement) return { title: '', body: '', pinned: false, when: 'now', publishedAt: '' };
  const { title, body, pinned } = announcement;
  const time = Date.parse(announcement.publishedAt);
  return {
    title,
    body,
    pinned,
    when: 'later',
    publishedAt: `${localDate(time, timezone)}T${localTime(time, timezone)}`,
  };
}

function chosenTime({ when, publishedAt }: Values, timezone: string): Instant | null {
  if (when === 'now' || !publishedAt) return null;
  const [date = '', time = ''] = publishedAt.split('T');
  return toInstant(instantAt(date, time, timezone));
}

interface AnnouncementFormProps {
  /** Left out for a new one. */
  announcement?: ManagedAnnouncement;
  onClose(): void;
}

export function AnnouncementForm({ announcement, onClose }: AnnouncementFormProps): ReactElement {
  const { timezone } = useMe().company;
  const released = announcement?.released ?? false;
  const form = useForm({
    initial: valuesOf(announcement, timezone),
    validate(values) {
      const time = released ? null : chosenTime(values, timezone);
      return {
        publishedAt:
          time && time <= toInstant(Date.now())
            ? 'This time has passed. Choose a later one, or publish now.'
            : undefined,
      };
    },
    submit(values, { when, publishedAt, ...edits }) {
      const retimed = !announcement || when !== undefined || publishedAt !== undefined;
      const changes: AnnouncementChanges = retimed ? { ...edits, publishedAt: chosenTime(values, timezone) } : edits;
      return announcement
        ? api.announcements.revise({ id: announcement.id, ...changes })
        : api.announcements.publish({ title: values.title, body: values.body, ...changes });
    },
    onDone(saved) {
      toast(released || saved.archived ? 'Announcement saved' : `Announcement ${saved.status}`);
      onClose();
    },
  });
  const later = form.values.when === 'later';
  const sendLabel = later ? 'Schedule' : 'Publish';

  return (
    <FormDialog
      wide
      title={announcement ? 'Edit announcement' : 'Write announcement'}
      form={form}
      submitLabel={released || announcement?.archived ? 'Save' : sendLabel}
      onClose={onClose}
    >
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
      <Checkbox label="Pin it, so that it also shows under Pinned in the app" {...form.field('pinned')} />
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
      {!released && later && (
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
        {released
          ? 'Phones show the new wording. Nobody is notified again, and it stays read for those who have read it.'
          : 'People with the app open hear within seconds. A closed app hears at the phone’s next background check, which can be 15 minutes to several hours away, so use another way too for anything urgent.'}
      </Notice>
    </FormDialog>
  );
}
