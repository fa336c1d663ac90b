import { useState, type ReactElement } from 'react';
import type { EmployeeRecord } from '@/domain/people/people';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useMe';
import { Button, FormDialog, TextField } from '../../ui';

const CHANGES = {
  active: {
    status: 'inactive',
    verb: 'Deactivate',
    effect:
      'They are signed out at once and can no longer sign in. Their records stay, and HR takes over reviews and requests from their reports.',
    field: 'leavingDate',
    label: 'Leaving date',
    hint: 'Their last day. Workdays up to it stay on the timesheet.',
  },
  inactive: {
    status: 'active',
    verb: 'Reactivate',
    effect: 'They can sign in and clock again.',
    field: 'returnDate',
    label: 'First day back',
    hint: 'The days between leaving and this one do not count as missed.',
  },
} as const;

type Change = (typeof CHANGES)[keyof typeof CHANGES];

function StatusDialog({
  employee,
  change,
  onClose,
}: {
  employee: EmployeeRecord;
  change: Change;
  onClose(): void;
}): ReactElement {
  const { status, verb, effect, field, label, hint } = change;
  const today = useToday();
  const form = useForm({
    initial: { leavingDate: employee.leavingDate ?? today, returnDate: today },
    submit: (dates) => api.people.update({ id: employee.id, status, [field]: dates[field] }),
    success: `${verb}d`,
    onDone: onClose,
  });
  return (
    <FormDialog
      title={`${verb} ${employee.fullName}?`}
      form={form}
      submitLabel={verb}
      danger={status === 'inactive'}
      onClose={onClose}
    >
      <p>{effect}</p>
      <TextField label={label} type="date" required hint={hint} {...form.field(field)} />
    </FormDialog>
  );
}

export function StatusButton({ employee }: { employee: EmployeeRecord }): ReactElement {
  // Held apart from the record, so that another administrator's change cannot turn an open dialog into its opposite.
  const [change, setChange] = useState<Change>();
  return (
    <>
      <Button icon="power-outline" onClick={() => setChange(CHANGES[employee.status])}>
        {CHANGES[employee.status].verb}
      </Button>
      {change && <StatusDialog employee={employee} change={change} onClose={() => setChange(undefined)} />}
    </>
  );
}
