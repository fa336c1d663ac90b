import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FlaggedList } from '@/components/team/FlaggedList';
import { MemberList } from '@/components/team/MemberList';
import { TodayList } from '@/components/today/TodayList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFlagCount } from '@/hooks/useTeam';

export default function TeamScreen(): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  const flagged = { value: 'flags', label: `Flagged (${useFlagCount()})`, List: FlaggedList };
  const options = [
    { value: 'today', label: 'Today', List: TodayList },
    flagged,
    { value: 'people', label: 'People', List: MemberList },
  ];
  const { value, List } = options.find((option) => option.value === view) ?? flagged;
  return (
    <Screen title="Team" back>
      <List
        header={
          <SegmentedControl options={options} value={value} onChange={(next) => router.setParams({ view: next })} />
        }
      />
    </Screen>
  );
}
