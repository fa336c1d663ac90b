import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import { awaitsConfirmation, previewOf, type Announcement } from '@/domain/announcements/announcements';
import { formatRecent, plural } from '@/domain/common/format';
import type { IsoDate } from '@/domain/common/time';
import { periodOn } from '@/domain/schedule/schedule';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TO_CONFIRM = 'Please confirm';

interface Props {
  announcement: Announcement;
  today: IsoDate;
}

export const AnnouncementCard = memo(function AnnouncementCard({ announcement, today }: Props): ReactElement {
  const { id, title, body, pinned, publishedAt, editedAt, attachments, readAt } = announcement;
  const when = formatRecent(publishedAt, periodOn(useMe(), today).timezone, today);
  const files = attachments.length > 0 && plural(attachments.length, 'file');
  const footnote = [pinned && 'Pinned', editedAt && 'Edited', files, when].filter(Boolean).join(' · ');
  const toConfirm = awaitsConfirmation(announcement);
  const preview = previewOf(body);
  const unread = readAt === null;
  return (
    <Card
      aria-label={`${unread ? 'Unread: ' : ''}${title}, ${preview}, ${footnote}${toConfirm ? `, ${TO_CONFIRM}` : ''}`}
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
        {toConfirm && <Chip label={TO_CONFIRM} tone="warning" icon="hand-left-outline" />}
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
