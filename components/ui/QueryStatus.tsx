import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import { formatDateTime } from '@/domain/common/format';
import { localDate, localTime, toInstant } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import { useToday } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { describeFailure } from '@/services/api';
import { clockOffset } from '@/services/serverClock';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { SkeletonCards } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The part of a TanStack Query result that says how it stands. */
export interface QueryState {
  data: unknown;
  error: unknown;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/**
 * Goes above a query's content: a skeleton on first load, a retry when that failed, "Last updated" over data that
 * could not be refreshed, and nothing over fresh data.
 */
export function QueryStatus({ query, skeletons }: { query: QueryState; skeletons?: number }): ReactElement {
  if (query.data !== undefined) return <LastUpdated query={query} />;
  if (!query.error) return <SkeletonCards count={skeletons} />;
  const { message, offline } = describeFailure(query.error);
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title="This could not be loaded"
      message={message}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

export function LastUpdated({ query }: { query: QueryState }): ReactElement | null {
  const today = useToday();
  const { timezone } = scheduleFor(useMe(), today);
  const online = useOnline();
  if (query.data === undefined || (online && !query.error)) return null;
  const at = query.dataUpdatedAt + clockOffset.get();
  const when = localDate(at, timezone) === today ? localTime(at, timezone) : formatDateTime(toInstant(at), timezone);
  return (
    <View style={styles.row}>
      <Icon name="cloud-offline-outline" size={14} color={colors.secondaryText} />
      <Text size="smallest" muted style={styles.words}>
        Last updated {when}
      </Text>
      <Touchable onPress={() => void query.refetch()} style={styles.retry}>
        <Text size="smallest" weight="semibold" color={colors.brand}>
          Try again
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: -10 },
  words: { flex: 1 },
  retry: { minHeight: spacing.target, justifyContent: 'center', paddingLeft: spacing.gap },
});
