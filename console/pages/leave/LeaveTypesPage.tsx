import { useState, type ReactElement } from 'react';
import { isUnpaid, MAX_ANNUAL_DAYS, type LeaveType } from '@/domain/requests/leaveTypes';
import { MAX_LENGTH } from '@/domain/common/limits';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import {
  ArchiveButton,
  Button,
  Checkbox,
  Chip,
  FormDialog,
  Table,
  Loaded,
  PageHeader,
  TextField,
  type Column,
} from '../../ui';

function LeaveTypeDialog({ type, onClose }: { type?: LeaveType; onClose(): void }): ReactElement {
  const form = useForm({
    initial: {
      name: type?.name ?? '',
      annualDays: String(type?.annualDays ?? ''),
      requiresAttachment: type?.requiresAttachment ?? false,
    },
    submit(values) {
      const fields = { ...values, annualDays: Number(values.annualDays) };
      return type ? api.leave.updateType({ id: type.id, ...fields }) : api.leave.addType(fields);
    },
    success: 'Leave type saved',
    onDone: onClose,
  });
  return (
    <FormDialog title={type ? 'Edit leave type' : 'Add leave type'} form={form} submitLabel="Save" onClose={onClose}>
      <TextField label="Name" required maxLength={MAX_LENGTH.name} {...form.field('name')} />
      <TextField
        label="Days a year"
        hint="0 makes it unpaid leave, with no limit. Applies from this year on, to everyone without an entitlement of their own."
        type="number"
        required
        min={0}
        max={MAX_ANNUAL_DAYS}
        step={0.5}
        {...form.field('annualDays')}
      />
      <Checkbox label="Needs an attachment" hint="Such as a doctor's note." {...form.field('requiresAttachment')} />
    </FormDialog>
  );
}

export function LeaveTypesPage(): ReactElement {
  const query = useResource(api.leave.types, undefined);
  const [editing, setEditing] = useState<{ type?: LeaveType } | null>(null);

  const columns: Column<LeaveType>[] = [
    { header: 'Name', cell: (type) => type.name },
    { header: 'Days a year', cell: (type) => (isUnpaid(type) ? 'Unpaid, no limit' : type.annualDays) },
    { header: 'Attachment', cell: (type) => (type.requiresAttachment ? 'Needed' : 'Not needed') },
    { header: 'Status', cell: (type) => (type.archived ? <Chip>Archived</Chip> : <Chip tone="good">In use</Chip>) },
    {
      header: 'Actions',
      kind: 'actions',
      cell: (type) => (
        <>
          <Button variant="plain" aria-label={`Edit ${type.name}`} onClick={() => setEditing({ type })}>
            Edit
          </Button>
          <ArchiveButton
            update={api.leave.updateType}
            record={type}
            effect="Nobody can ask for this leave any more. Past requests stay."
          />
        </>
      ),
    },
  ];

  return (
    <>
      <PageHeader title="Leave types" description="What employees can ask for. Set one person's days on their page.">
        <Button variant="primary" icon="add" onClick={() => setEditing({})}>
          Add leave type
        </Button>
      </PageHeader>
      <Loaded query={query}>
        {({ items }) => (
          <Table
            rows={items}
            label="Leave types"
            columns={columns}
            rowKey={(type) => type.id}
            empty={{
              icon: 'airplane-outline',
              title: 'No leave types yet',
              text: 'Add one so that employees can ask for leave.',
            }}
          />
        )}
      </Loaded>
      {editing && <LeaveTypeDialog type={editing.type} onClose={() => setEditing(null)} />}
    </>
  );
}
