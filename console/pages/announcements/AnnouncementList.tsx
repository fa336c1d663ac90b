import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import type { TrackedAnnouncement } from '@/domain/announcements/managed';
import { formatDateTime } from '@/domain/common/format';
import { api } from '../../api/client';
import { useSearch } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { Button, PagedTable, PageHeader, SearchBox, type Column } from '../../ui';
import { AnnouncementForm } from './AnnouncementForm';
import { AudienceName } from './AudienceField';
import { StatusChips } from './StatusChips';

export function AnnouncementList(): ReactElement {
  const { timezone } = useMe().company;
  const [writing, setWriting] = useState(false);
  const { search, searchBox } = useSearch();
  const list = usePagedList(api.announcements.listManaged, { search, limit: 20 });

  const columns: Column<TrackedAnnouncement>[] = [
    { header: 'Title', cell: (row) => <Link to={`/announcements/${row.id}`}>{row.title}</Link> },
    { header: 'Status', cell: (row) => <StatusChips announcement={row} /> },
    { header: 'For', cell: (row) => <AudienceName audience={row.audience} /> },
    {
      header: 'Publish time',
      cell: (row) => <span className="nowrap">{formatDateTime(row.publishedAt, timezone)}</span>,
    },
    {
      header: 'Opened by',
      kind: 'number',
      cell: (row) => (row.released ? `${row.openedCount} of ${row.audienceCount}` : '–'),
    },
  ];
  if (list.query.data?.items.some((row) => row.mustConfirm)) {
    columns.push({
      header: 'Confirmed',
      kind: 'number',
      cell: (row) => (row.released && row.mustConfirm ? row.confirmedCount : '–'),
    });
  }

  return (
    <>
      <PageHeader title="Announcements" description="Open one to edit, pin or withdraw it, or to see who has read it.">
        <Button variant="primary" icon="add" onClick={() => setWriting(true)}>
          Write announcement
        </Button>
      </PageHeader>
      <SearchBox label="Search announcements" {...searchBox} />
      <PagedTable
        list={list}
        label="Announcements"
        columns={columns}
        rowKey={(row) => row.id}
        empty={
          search
            ? { icon: 'search-outline', title: 'No announcement matches', text: 'Try fewer or other words.' }
            : {
                icon: 'megaphone-outline',
                title: 'No announcements yet',
                text: 'Write one for everyone, or for some locations or departments.',
              }
        }
      />
      {writing && <AnnouncementForm onClose={() => setWriting(false)} />}
    </>
  );
}
