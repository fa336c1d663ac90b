import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import { previewOf, type Announcement } from '@/domain/announcements/announcements';
import { formatRecent } from '@/domain/common/format';
import { useToday } from '@/hooks/useNow';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const AnnouncementCard = memo(function AnnouncementCard({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { id, title, body, pinned, publishedAt, readAt } = announcement;
  const when = formatRecent(publishedAt, useMe().company.timezone, useToday());
  const footnote = pinned ? `Pinned · ${when}` : when;
  const preview = previewOf(body);
  const unread = readAt === null;
  return (
    <Card
      aria-label={`${unread ? 'Unread: ' : ''}${title}, ${preview}, ${footnote}`}
      onPress={() => router.navigate(`/announcements/${id}`)}
      contentStyle={styles.row}
    >
      <View style={[styles.circle, unread && styles.unreadCircle]}>
        <Icon name={pinned ? 'pin' : 'megaphone'} color={unread ? colors.onBrand : colors.brandLight} />
      </View>
      <View style={styles.words}>
        <Text weight={unread ? 'bold' : 'regular'} numberOfLines={2}>
          {title}
        </Text>
        <Text size="secondary" muted numberOfLines={1}>
          {preview}
        </Text>
        <Text size="smallest" muted>
          {footnote}
        </Text>
      </View>
      {unread && <View style={styles.dot} />}
      <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap - 2 },
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
  unreadCircle: { backgroundColor: colors.brand },
  words: { flex: 1, gap: 2 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.brand },
});
