import type { ReactElement } from 'react';
import { datesFromTo } from '@/domain/common/time';
import { holdsDate, returnErrors } from '@/domain/requests/leave';
import type { LeaveRequest } from '@/domain/requests/requests';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { FormDialog, TextField } from '../../ui';
import { ReasonField } from './ReasonField';

export function ReturnDaysDialog({ leave, onClose }: { leave: LeaveRequest; onClose(): void }): ReactElement {
  const held = datesFromTo(leave.startDate, leave.endDate).filter((date) => holdsDate(leave, date));
  const form = useForm({
    initial: { from: held[0] ?? '', to: held.at(-1) ?? '', reason: '' },
    validate: (values) => returnErrors(values, leave),
    submit: (values) => api.requests.returnDays({ id: leave.id, ...values }),
    success: 'Days given back',
    onDone: onClose,
  });
  return (
    <FormDialog title="Give days back" form={form} submitLabel="Give back" onClose={onClose}>
      <p>
        These dates stop being leave, and their days return to the balance of {leave.employee.fullName}. To undo this,
        the leave has to be asked for again.
      </p>
      <div className="columns">
        <TextField label="First date" type="date" required {...form.field('from')} />
        <TextField label="Last date" type="date" required {...form.field('to')} />
      </div>
      <ReasonField {...form.field('reason')} />
    </FormDialog>
  );
}
