import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { QueryList } from '@/components/ui/QueryList';
import { SearchBox } from '@/components/ui/SearchBox';
import { useTeamMembers } from '@/hooks/useTeam';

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
      renderItem={({ id, fullName, employeeNo, department }) => (
        <Card>
          <IconRow
            icon="person-outline"
            label={`${employeeNo} · ${department}`}
            value={fullName}
            onPress={() => router.navigate(`/team/${id}`)}
          />
        </Card>
      )}
      empty={
        search
          ? { icon: 'search-outline', title: 'Nobody matches', message: 'Try a name, number or email.' }
          : { icon: 'people-outline', title: 'Nobody reports to you', message: 'HR sets each employee’s manager.' }
      }
    />
  );
}
