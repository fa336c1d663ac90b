import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LatestAnnouncements } from '@/components/announcements/LatestAnnouncements';
import { LocationBanner } from '@/components/clock/LocationBanner';
import { SyncNotices } from '@/components/clock/SyncNotices';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeNotices } from '@/components/home/HomeNotices';
import { TodayCard } from '@/components/home/TodayCard';
import { RequestTiles } from '@/components/requests/RequestTiles';
import { TeamFlagsTile } from '@/components/team/TeamFlagsTile';
import { Guard, sectionFallback } from '@/components/ui/Guard';
import { HomeTile } from '@/components/ui/HomeTile';
import { Later } from '@/components/ui/Later';
import { colors, radii, spacing } from '@/constants/theme';
import { useClockQueue } from '@/contexts/ClockQueueContext';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { blocksClocking } from '@/services/position';

export default memo(function HomeScreen(): ReactElement {
  const access = useLocationAccess();
  const client = useQueryClient();
  const { send } = useClockQueue();
  const pull = usePullToRefresh(() => {
    void send();
    return client.refetchQueries({ type: 'active' });
  });
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...pull} tintColor={colors.onBrand} />}
      >
        <HomeHeader>
          <TodayCard disabled={blocksClocking(access)} />
        </HomeHeader>
        <View style={styles.panel}>
          <LocationBanner access={access} />
          <Guard fallback={sectionFallback}>
            <SyncNotices />
          </Guard>
          <Guard>
            <HomeNotices />
          </Guard>
          <View style={styles.tiles}>
            <HomeTile icon="calendar-outline" label="History" onPress={() => router.navigate('/history')} />
            <Guard>
              <RequestTiles />
            </Guard>
            <Guard>
              <TeamFlagsTile />
            </Guard>
          </View>
          <Guard fallback={sectionFallback}>
            <Later>
              <LatestAnnouncements />
            </Later>
          </Guard>
        </View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    marginTop: -radii.panel,
    padding: spacing.gutter,
    paddingTop: 24,
    gap: spacing.gap,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.card,
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.gap,
    marginHorizontal: -10,
    marginBottom: spacing.gap,
  },
});
