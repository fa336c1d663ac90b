import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { formatDateTime, plural } from '@/domain/common/format';
import type { MailFailure, MailState } from '@/domain/people/people';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Notice } from '../../ui';

export const MAIL_CHECK_MS = 5000;

const CAUSES: Record<MailFailure, string> = {
  unreachable: 'The mail server could not be reached, or its certificate is not trusted.',
  sign_in_refused: 'The mail server refused the user name or password in SMTP_URL.',
  address_refused: 'The mail server refused this address.',
  refused: 'The mail server refused the mail.',
};

const OUTCOMES: Record<MailState['state'], string> = {
  waiting: 'is being sent.',
  sent: 'was sent.',
  retrying: 'has not gone out yet, and will be tried again.',
  failed: 'could not be sent.',
};

export function MailNotice({ mail: { invitation, requestedAt, state, failure } }: { mail: MailState }): ReactElement {
  const time = formatDateTime(requestedAt, useMe().company.timezone);
  const what = invitation ? `The invitation of ${time}` : `The code that they asked for on ${time}`;
  return (
    <Notice tone={failure ? 'warning' : 'info'}>
      {what} {OUTCOMES[state]} {failure && CAUSES[failure]}
    </Notice>
  );
}

export function FailedMailNotice(): ReactElement | null {
  const failed = { status: 'active', account: 'mail_failed', limit: 1 } as const;
  const total = useResource(api.people.list, failed, { refetchInterval: useMe().canMail && MAIL_CHECK_MS }).data?.total;
  if (!total) return null;
  return (
    <Notice tone="warning">
      Mail to {plural(total, 'employee')} has not gone out. <Link to="/employees?account=mail_failed">List them</Link>
    </Notice>
  );
}
