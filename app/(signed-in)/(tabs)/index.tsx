import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LatestAnnouncements } from '@/components/announcements/LatestAnnouncements';
import { RequestTiles } from '@/components/requests/RequestTiles';
import { TeamFlagsTile } from '@/components/team/TeamFlagsTile';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useMe } from '@/contexts/MeContext';
import { useTodayAttendance } from '@/hooks/useAttendance';

export default function HomeScreen(): ReactElement {
  useTodayAttendance();
  return (
    <Screen title={useMe().employee.fullName}>
      <ScreenScroll>
        <View style={{ flexDirection: 'row' }}>
          <RequestTiles />
          <TeamFlagsTile />
        </View>
        <LatestAnnouncements />
      </ScreenScroll>
    </Screen>
  );
}
