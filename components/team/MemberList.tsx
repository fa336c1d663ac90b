import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconRow } from '@/components/ui/IconRow';
import { QueryList } from '@/components/ui/QueryList';
import { SearchBox } from '@/components/ui/SearchBox';
import { describeLeaving } from '@/domain/team/review';
import type { ListedMember } from '@/domain/team/team';
import { useTeamMembers } from '@/hooks/useTeam';

function MemberCard({ member }: { member: ListedMember }): ReactElement {
  const left = describeLeaving(member);
  return (
    <Card>
      <IconRow
        icon="person-outline"
        label={`${member.employeeNo} · ${member.department}`}
        value={member.fullName}
        onPress={() => router.navigate(`/team/${member.id}`)}
      />
      {left ? <Chip label={left} icon="exit-outline" /> : null}
    </Card>
  );
}

export function MemberList({ header }: { header: ReactNode }): ReactElement {
  const [search, setSearch] = useState('');
  const query = useTeamMembers(search);
  return (
    <QueryList
      query={query}
      header={
        <>
          {header}
          <SearchBox label="Search your team" value={search} onChangeText={setSearch} />
        </>
      }
      items={query.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(member) => <MemberCard member={member} />}
      empty={
        search
          ? { icon: 'search-outline', title: 'Nobody matches', message: 'Try a name, number or email.' }
          : { icon: 'people-outline', title: 'Nobody reports to you', message: 'HR sets each employee’s manager.' }
      }
    />
  );
}
