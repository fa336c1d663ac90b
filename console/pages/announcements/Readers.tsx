import { useState, type ReactElement } from 'react';
import type { Reader } from '@/domain/announcements/announcements';
import { formatDateTime } from '@/domain/common/format';
import { api } from '../../api/client';
import { useDebounced } from '../../hooks/useDebounced';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { useResource } from '../../hooks/useResource';
import { PagedTable, SearchBox, Segmented, type Column } from '../../ui';

const GROUPS = {
  unread: {
    label: 'Not read',
    empty: { icon: 'checkmark-done-outline', title: 'Everyone has read it', text: 'There is nobody to remind.' },
  },
  read: {
    label: 'Read',
    empty: {
      icon: 'time-outline',
      title: 'Nobody has read it yet',
      text: 'People appear here once they open it or mark all as read.',
    },
  },
} as const;
const NO_MATCH = {
  icon: 'search-outline',
  title: 'Nobody here matches',
  text: 'Try the other group, or another name.',
} as const;

type Group = keyof typeof GROUPS;

export function Readers({ announcementId }: { announcementId: string }): ReactElement {
  const { timezone } = useMe().company;
  const [group, setGroup] = useState<Group>('unread');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const list = usePagedList(api.announcements.readers, { id: announcementId, read: group === 'read', search });
  const totals = {
    unread: useResource(api.announcements.readers, { id: announcementId, read: false, limit: 1 }).data?.total,
    read: useResource(api.announcements.readers, { id: announcementId, read: true, limit: 1 }).data?.total,
  };
  const options = (['unread', 'read'] as const).map((value) => ({
    value,
    label: `${GROUPS[value].label} (${totals[value] ?? '…'})`,
  }));

  const columns: Column<Reader>[] = [
    { header: 'Name', cell: (row) => row.fullName },
    { header: 'Number', cell: (row) => row.employeeNo },
    { header: 'Department', cell: (row) => row.department },
    { header: 'Read', cell: (row) => (row.readAt ? formatDateTime(row.readAt, timezone) : 'Not yet') },
  ];

  return (
    <>
      <div className="row spread">
        <Segmented<Group> label="Who has read it" options={options} value={group} onChange={setGroup} />
        <SearchBox label="Search people" value={typed} onChange={setTyped} />
      </div>
      <PagedTable
        list={list}
        label="Readers"
        columns={columns}
        rowKey={(row) => row.id}
        empty={search ? NO_MATCH : GROUPS[group].empty}
      />
    </>
  );
}
