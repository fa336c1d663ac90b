import type { ReactElement } from 'react';
import type { FlaggedDay } from '@/domain/team/team';
import { formatDate, plural } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import { acceptanceWarning, awaitingMarks, type PersonDays } from '@/domain/team/review';
import { api } from '../../api/client';
import { useForm, type FieldBinding } from '../../hooks/useForm';
import { Checkbox, FormDialog, Notice, TextArea, toast } from '../../ui';
import { Marks } from './Marks';

function Acceptance({ days, note }: { days: FlaggedDay[]; note: FieldBinding<string> }): ReactElement {
  const warning = acceptanceWarning(days);
  return (
    <>
      <Marks marks={awaitingMarks(days)} />
      {warning && <Notice tone="warning">{warning}</Notice>}
      <TextArea label="Note" hint="Optional. The employee sees it." maxLength={MAX_LENGTH.note} {...note} />
    </>
  );
}

/** With no flag to accept, it only excuses lateness. */
export function AcceptDialog({ day, onClose }: { day: FlaggedDay; onClose(): void }): ReactElement {
  const excuseOnly = day.reviewKeys.length === 0;
  const form = useForm({
    initial: { note: '', excuseLate: excuseOnly },
    submit: (values) =>
      api.team.accept({
        employeeId: day.employeeId,
        date: day.date,
        ...values,
        reviewKeys: day.reviewKeys,
      }),
    success: excuseOnly ? 'Lateness excused' : 'Day accepted',
    onDone: onClose,
  });
  const verb = excuseOnly ? 'Excuse' : 'Accept';
  return (
    <FormDialog title={`${verb} ${formatDate(day.date, 'long')}`} form={form} submitLabel={verb} onClose={onClose}>
      <Acceptance days={[day]} note={form.field('note')} />
      {day.lateness === 'late' && !excuseOnly && (
        <Checkbox label="Excuse lateness" hint="Otherwise the day stays late." {...form.field('excuseLate')} />
      )}
    </FormDialog>
  );
}

export function AcceptAllDialog({ employee, days, onClose }: PersonDays & { onClose(): void }): ReactElement {
  const form = useForm({
    initial: { note: '' },
    submit: ({ note }) =>
      api.team.acceptAll({
        employeeId: employee.id,
        note,
        reviewKeys: days.flatMap((day) => day.reviewKeys),
      }),
    onDone({ accepted }) {
      toast(`${plural(accepted, 'day')} accepted`);
      onClose();
    },
  });
  return (
    <FormDialog
      title={`Accept ${plural(days.length, 'day')} of ${employee.fullName}`}
      form={form}
      submitLabel="Accept all"
      onClose={onClose}
    >
      <Acceptance days={days} note={form.field('note')} />
      {days.some((day) => day.lateness === 'late') && <small>Late days stay late. Excuse them one by one.</small>}
    </FormDialog>
  );
}
