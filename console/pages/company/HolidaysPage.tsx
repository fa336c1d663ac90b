import { useState, type ReactElement } from 'react';
import { formatDate } from '@/domain/common/format';
import type { HolidayRecord } from '@/domain/schedule/holidays';
import { api } from '../../api/client';
import { useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { ArchiveButton, Button, Chip, Loaded, PageHeader, Segmented, Table, type Column } from '../../ui';
import { patternName, usePatterns } from '../patterns/usePatterns';
import { HolidayDialog, TakeAwayDialog } from './HolidayDialogs';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'archived', label: 'Archived' },
];

export function HolidaysPage(): ReactElement {
  const [patterns, today] = [usePatterns(), useToday()];
  const query = useResource(api.schedule.holidays, undefined);
  const [view, setView] = useState('upcoming');
  const [editing, setEditing] = useState<{ holiday?: HolidayRecord }>();
  const [takingAway, setTakingAway] = useState<HolidayRecord>();
  const viewOf = ({ archived, date }: HolidayRecord): string =>
    archived ? 'archived' : date < today ? 'past' : 'upcoming';

  function actions(holiday: HolidayRecord): ReactElement {
    const past = holiday.date < today;
    const button = (label: string, onClick: () => void): ReactElement => (
      <Button variant="plain" aria-label={`${label} ${holiday.name}`} onClick={onClick}>
        {label}
      </Button>
    );
    return (
      <>
        {past && holiday.counts && button('Take away', () => setTakingAway(holiday))}
        {button(holiday.archived ? 'Restore' : 'Edit', () => setEditing({ holiday }))}
        {!holiday.archived && (
          <ArchiveButton
            update={api.schedule.updateHoliday}
            record={holiday}
            effect={
              past ? 'It leaves this list, and its date stays a holiday.' : 'The date becomes an ordinary day again.'
            }
          />
        )}
      </>
    );
  }

  const columns: Column<HolidayRecord>[] = [
    { header: 'Date', cell: ({ date }) => `${formatDate(date, 'weekday')} ${formatDate(date, 'full')}` },
    {
      header: 'Name',
      cell: ({ name, archived, counts, patternIds }) => (
        <>
          <strong>{name}</strong> {archived && counts && <Chip>Still a holiday</Chip>}
          {patternIds.length > 0 && (
            <small>Only for: {patternIds.map((id) => patternName(patterns, id)).join(', ')}</small>
          )}
        </>
      ),
    },
    { header: 'Actions', kind: 'actions', cell: actions },
  ];

  return (
    <>
      <PageHeader title="Holidays" description="On a holiday nobody is late, and leave over it costs no day.">
        <Button variant="primary" icon="add" onClick={() => setEditing({})}>
          Add holiday
        </Button>
      </PageHeader>
      <Segmented label="Holidays to show" options={VIEWS} value={view} onChange={setView} />
      <Loaded query={query}>
        {({ items }) => (
          <Table
            label="Holidays"
            rows={items.filter((holiday) => viewOf(holiday) === view)}
            columns={columns}
            rowKey={({ id }) => id}
            empty={{
              icon: 'calendar-outline',
              title: `No ${view} holidays`,
              text: 'Add the dates on which the company is closed.',
            }}
          />
        )}
      </Loaded>
      {editing && (
        <HolidayDialog {...editing} onSaved={(saved) => setView(viewOf(saved))} onClose={() => setEditing(undefined)} />
      )}
      {takingAway && <TakeAwayDialog holiday={takingAway} onClose={() => setTakingAway(undefined)} />}
    </>
  );
}
