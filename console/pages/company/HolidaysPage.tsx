import { useState, type ReactElement } from 'react';
import type { Holiday } from '@/domain/company/company';
import { formatDate } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import {
  ArchiveButton,
  Button,
  FormDialog,
  Loaded,
  PageHeader,
  Segmented,
  Table,
  TextField,
  type Column,
} from '../../ui';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'archived', label: 'Archived' },
];

export function HolidaysPage(): ReactElement {
  const today = useToday();
  const query = useResource(api.schedule.holidays, undefined);
  const [view, setView] = useState('upcoming');
  const [editing, setEditing] = useState<{ holiday?: Holiday }>();
  const viewOf = ({ archived, date }: Holiday): string => (archived ? 'archived' : date < today ? 'past' : 'upcoming');

  const columns: Column<Holiday>[] = [
    { header: 'Date', cell: ({ date }) => `${formatDate(date, 'weekday')} ${formatDate(date, 'full')}` },
    { header: 'Name', cell: ({ name }) => <strong>{name}</strong> },
    {
      header: 'Actions',
      kind: 'actions',
      cell: (holiday) => (
        <>
          <Button variant="plain" aria-label={`Edit ${holiday.name}`} onClick={() => setEditing({ holiday })}>
            Edit
          </Button>
          <ArchiveButton
            update={api.schedule.updateHoliday}
            record={holiday}
            effect="The date becomes an ordinary day again."
          />
        </>
      ),
    },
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
    </>
  );
}

function HolidayDialog({
  holiday,
  onSaved,
  onClose,
}: {
  holiday?: Holiday;
  onSaved(saved: Holiday): void;
  onClose(): void;
}): ReactElement {
  const form = useForm({
    initial: { date: holiday?.date ?? '', name: holiday?.name ?? '' },
    submit: (values) =>
      holiday ? api.schedule.updateHoliday({ id: holiday.id, ...values }) : api.schedule.addHoliday(values),
    success: 'Holiday saved',
    onDone(saved) {
      onSaved(saved);
      onClose();
    },
  });
  return (
    <FormDialog title={holiday ? 'Edit holiday' : 'Add holiday'} form={form} submitLabel="Save" onClose={onClose}>
      <TextField label="Date" type="date" required {...form.field('date')} />
      <TextField label="Name" required maxLength={MAX_LENGTH.name} {...form.field('name')} />
    </FormDialog>
  );
}
