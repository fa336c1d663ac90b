import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import type { Announcement } from '@/domain/announcements/announcements';
import { formatDateTime } from '@/domain/common/format';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { AnnouncementText } from './AnnouncementText';

export function AnnouncementArticle({ announcement }: { announcement: Announcement }): ReactElement {
  const { title, body, pinned, publishedAt, truncated } = announcement;
  return (
    <Card contentStyle={styles.card}>
      <Text role="heading" aria-level={2} size="header" weight="bold" selectable>
        {title}
      </Text>
      <View style={styles.byline}>
        <Text size="secondary" muted>
          Published {formatDateTime(publishedAt, useMe().company.timezone)}
        </Text>
        {pinned && <Chip label="Pinned" tone="info" icon="pin" />}
      </View>
      <AnnouncementText text={truncated ? `${body} …` : body} />
    </Card>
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
