import type { ReactElement } from 'react';
import type { Announcement } from '@/domain/announcements/announcements';
import { formatDateTime } from '@/domain/common/format';
import { useMark } from '@/hooks/useAnnouncements';
import { useOnline } from '@/hooks/useOnline';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function Confirmation({
  announcement,
  timezone,
}: {
  announcement: Announcement;
  timezone: string;
}): ReactElement {
  const { id, position, version, confirmedAt, truncated } = announcement;
  const mark = useMark();
  const online = useOnline();
  if (confirmedAt) {
    const unsent = mark.isSuccess && !online ? ' HR sees it once you reconnect.' : '';
    return <Banner tone="good" message={`You confirmed this on ${formatDateTime(confirmedAt, timezone)}.${unsent}`} />;
  }
  return (
    <>
      <Text size="secondary" muted centered>
        {truncated ? 'You can confirm once the whole text is here.' : 'HR asks you to confirm, and sees when you did.'}
      </Text>
      <Button
        label="Confirm I have read this"
        icon="checkmark-circle-outline"
        disabled={truncated}
        busy={mark.isPending}
        onPress={() => mark.mutate({ id, position, version, confirmed: true })}
      />
    </>
  );
}
