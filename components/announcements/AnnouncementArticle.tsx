import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import type { Announcement } from '@/domain/announcements/announcements';
import { formatDateTime } from '@/domain/common/format';
import { periodOn } from '@/domain/schedule/schedule';
import { useToday } from '@/hooks/useNow';
import { AttachmentCard } from '../requests/AttachmentCard';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { AnnouncementText } from './AnnouncementText';
import { Confirmation } from './Confirmation';

export function AnnouncementArticle({
  announcement,
  offline,
}: {
  announcement: Announcement;
  offline: boolean;
}): ReactElement {
  const { id, title, body, pinned, publishedAt, editedAt, attachments, mustConfirm, truncated } = announcement;
  const { timezone } = periodOn(useMe(), useToday());
  return (
    <>
      <Card contentStyle={styles.card}>
        <Text role="heading" aria-level={2} size="header" weight="bold" selectable>
          {title}
        </Text>
        <View style={styles.byline}>
          <Text size="secondary" muted>
            Published {formatDateTime(publishedAt, timezone)}
          </Text>
          {pinned && <Chip label="Pinned" tone="info" icon="pin" />}
          {editedAt && <Chip label={`Edited ${formatDateTime(editedAt, timezone)}`} icon="create-outline" />}
        </View>
        <AnnouncementText text={truncated ? `${body} …` : body} />
      </Card>
      {truncated && offline && <Banner message="This is only the beginning. Reconnect to read the rest." />}
      {attachments.map((file) => (
        <AttachmentCard key={file.id} attachment={file} path={`/announcements/${id}/attachments/${file.id}`} />
      ))}
      {mustConfirm && <Confirmation announcement={announcement} timezone={timezone} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, gap: spacing.gap },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingBottom: spacing.gap,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
