import { useState, type ReactElement } from 'react';
import {
  READER_STATE_LABELS,
  READER_STATES,
  readersByState,
  stillToRemind,
  type Reader,
  type ReaderState,
  type TrackedAnnouncement,
} from '@/domain/announcements/managed';
import { formatDateTime } from '@/domain/common/format';
import { localDate, type Instant } from '@/domain/common/time';
import { api } from '../../api/client';
import { useFilters, useSearch } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { usePagedList } from '../../hooks/usePagedList';
import { Button, ConfirmDialog, PagedTable, SearchBox, Segmented, toast, type Column } from '../../ui';
import type { EmptyStateProps } from '../../ui/Feedback';
import { FileDownloads } from '../import/FileDownloads';
import { headcount } from './AudienceField';

const EMPTY: Record<ReaderState | 'search', EmptyStateProps> = {
  unread: {
    icon: 'checkmark-done-outline',
    title: 'It is unread for nobody',
    text: 'The other groups show how far each person has got.',
  },
  marked: {
    icon: 'checkmark-done-outline',
    title: 'Nobody is here',
    text: 'These people used “Mark all read” without opening it.',
  },
  opened: { icon: 'time-outline', title: 'Nobody is here', text: 'People appear here once they open it.' },
  confirmed: {
    icon: 'time-outline',
    title: 'Nobody has confirmed yet',
    text: 'People confirm with a button under the text.',
  },
  search: { icon: 'search-outline', title: 'Nobody here matches', text: 'Try another group, or another name.' },
};

function FollowUp({ announcement }: { announcement: TrackedAnnouncement }): ReactElement {
  const { id, status, mustConfirm, publishedAt } = announcement;
  const date = localDate(Date.parse(publishedAt), useMe().company.timezone);
  const [asking, setAsking] = useState(false);
  const owing = stillToRemind(announcement);
  return (
    <div className="row">
      {status === 'published' && owing > 0 && (
        <Button icon="notifications-outline" onClick={() => setAsking(true)}>
          Remind {headcount(owing)}
        </Button>
      )}
      <FileDownloads call={api.announcements.readers} input={{ id }} fileName={`readers-${date}`} label="Export" />
      {asking && (
        <ConfirmDialog
          title={`Remind ${headcount(owing)}?`}
          confirmLabel="Send reminder"
          onConfirm={async () => toast(`Reminded ${headcount((await api.announcements.remind({ id })).reminded)}`)}
          onClose={() => setAsking(false)}
        >
          Only those who have not {mustConfirm ? 'confirmed' : 'opened'} it are notified.
        </ConfirmDialog>
      )}
    </div>
  );
}

export function Readers({ announcement }: { announcement: TrackedAnnouncement }): ReactElement {
  const { timezone } = useMe().company;
  const counts = readersByState(announcement);
  const confirming = announcement.mustConfirm || counts.confirmed > 0;
  const states = READER_STATES.filter((value) => confirming || value !== 'confirmed');
  const [filters, filter] = useFilters({ state: 'unread' });
  const state = states.find((value) => value === filters.state) ?? 'unread';
  const { search, searchBox } = useSearch();
  const list = usePagedList(api.announcements.readers, { id: announcement.id, state, search });

  const when = (at: Instant | null, version: number | null = null): string =>
    at ? formatDateTime(at, timezone) + (version && announcement.version > 1 ? `, version ${version}` : '') : 'Not yet';
  const confirmation = ({ confirmedAt, confirmedVersion, earlierConfirmation: earlier }: Reader): string =>
    earlier && !confirmedAt ? `Only version ${earlier.version}` : when(confirmedAt, confirmedVersion);
  const columns: Column<Reader>[] = [
    { header: 'Name', cell: (row) => row.fullName },
    { header: 'Number', cell: (row) => row.employeeNo },
    { header: 'Department', cell: (row) => row.department },
    state === 'marked'
      ? { header: 'Marked read', cell: (row) => when(row.readAt) }
      : { header: 'Opened', cell: (row) => when(row.openedAt, row.openedVersion) },
    ...(confirming ? [{ header: 'Confirmed', cell: confirmation }] : []),
  ];

  return (
    <>
      <div className="row spread">
        <h2>Who has read it</h2>
        <FollowUp announcement={announcement} />
      </div>
      <div className="row spread">
        <Segmented<ReaderState>
          label="Who has read it"
          options={states.map((value) => ({ value, label: `${READER_STATE_LABELS[value]} (${counts[value]})` }))}
          value={state}
          onChange={(chosen) => filter({ state: chosen })}
        />
        <SearchBox label="Search people" {...searchBox} />
      </div>
      <PagedTable
        list={list}
        label="Readers"
        columns={columns}
        rowKey={(row) => row.id}
        empty={EMPTY[search ? 'search' : state]}
      />
    </>
  );
}
