import { useState, type ReactElement } from 'react';
import { FlaggedList } from '@/components/team/FlaggedList';
import { MemberList } from '@/components/team/MemberList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFlagCount } from '@/hooks/useTeam';

export default function TeamFlagsScreen(): ReactElement {
  const [view, setView] = useState('flags');
  const options = [
    { value: 'flags', label: `Flagged (${useFlagCount()})` },
    { value: 'people', label: 'People' },
  ];
  const List = view === 'flags' ? FlaggedList : MemberList;
  return (
    <Screen title="Team flags" back>
      <List header={<SegmentedControl options={options} value={view} onChange={setView} />} />
    </Screen>
  );
}
