import { useIsMutating } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as randomId } from 'uuid';
import type { ManagedAnnouncement } from '@/domain/announcements/managed';
import { instantAt, localDate, localTime, toInstant, type Instant } from '@/domain/common/time';
import type { Contract } from '@/domain/contract';
import type { InputOf } from '@/domain/contract/route';
import { api, problemOf } from '../../api/client';
import { useForm, type FormState } from '../../hooks/useForm';
import { toast } from '../../ui';
import { isEmptyChoice } from './AudienceField';
import { UPLOADING_KEY } from './Files';

export interface Values extends Pick<
  ManagedAnnouncement,
  'title' | 'body' | 'pinned' | 'mustConfirm' | 'audience' | 'attachments'
> {
  askAgain: boolean;
  when: 'now' | 'later';
  /** `YYYY-MM-DDTHH:mm` on the company's clock, whatever the browser's zone. */
  publishedAt: string;
}

const BLANK: Values = {
  title: '',
  body: '',
  pinned: false,
  mustConfirm: false,
  audience: null,
  attachments: [],
  askAgain: false,
  when: 'now',
  publishedAt: '',
};

function valuesOf(announcement: ManagedAnnouncement, timezone: string): Values {
  const { title, body, pinned, mustConfirm, audience, attachments } = announcement;
  const time = Date.parse(announcement.publishedAt);
  const publishedAt = `${localDate(time, timezone)}T${localTime(time, timezone)}`;
  return { title, body, pinned, mustConfirm, audience, attachments, askAgain: false, when: 'later', publishedAt };
}

function chosenTime({ when, publishedAt }: Values, timezone: string): Instant | null {
  if (when === 'now' || !publishedAt) return null;
  const [date = '', time = ''] = publishedAt.split('T');
  return toInstant(instantAt(date, time, timezone));
}

type Changes = InputOf<Contract['announcements']['revise']>;

/** It may have gone out since the form was opened. All but its time can then still be saved. */
function revise(changes: Changes): Promise<ManagedAnnouncement> {
  return api.announcements.revise(changes).catch((error: unknown) => {
    if (problemOf(error).code !== 'already_published') throw error;
    return api.announcements.revise({ ...changes, publishedAt: undefined });
  });
}

export function useAnnouncementForm(
  announcement: ManagedAnnouncement | undefined,
  { timezone, onClose }: { timezone: string; onClose(): void },
): FormState<Values> {
  const initial = announcement ? valuesOf(announcement, timezone) : BLANK;
  const [{ clientId, wasOut }] = useState(() => ({ clientId: randomId(), wasOut: announcement?.released }));
  const tries = useRef(0);
  const uploading = useIsMutating({ mutationKey: UPLOADING_KEY }) > 0;
  const isRetimed = ({ when, publishedAt }: Values): boolean =>
    !announcement?.released && (when !== initial.when || publishedAt !== initial.publishedAt);

  async function publish(
    { when: _, askAgain: __, attachments, ...rest }: Values,
    publishedAt: Instant | null,
  ): Promise<ManagedAnnouncement> {
    const fields = { ...rest, publishedAt, attachmentIds: attachments.map((file) => file.id) };
    const isRepeat = tries.current++ > 0;
    const saved = await api.announcements.publish({ ...fields, clientId });
    // An earlier try whose reply was lost has stored what the form held then.
    return isRepeat ? revise({ ...fields, id: saved.id }) : saved;
  }

  const form = useForm<Values, ManagedAnnouncement>({
    initial,
    validate(values) {
      const time = isRetimed(values) && chosenTime(values, timezone);
      return {
        publishedAt:
          time && time <= toInstant(Date.now())
            ? 'This time has passed. Choose a later one, or publish now.'
            : undefined,
        audience: isEmptyChoice(values.audience) ? 'Choose at least one work location or department.' : undefined,
        attachments: uploading ? 'A file is still being sent. Try again when it is listed.' : undefined,
      };
    },
    submit(values, { when: _, attachments, ...edits }) {
      const time = chosenTime(values, timezone);
      if (!announcement) return publish(values, time);
      const publishedAt = isRetimed(values) ? time : undefined;
      return revise({ ...edits, id: announcement.id, publishedAt, attachmentIds: attachments?.map((file) => file.id) });
    },
    onDone(saved): void {
      if (wasOut || saved.archived) toast('Announcement saved');
      else if (announcement && saved.released && form.values.when === 'later')
        toast('Saved. It had already gone out, so its time stays.');
      else toast(`Announcement ${saved.status}`);
      onClose();
    },
  });
  return form;
}
