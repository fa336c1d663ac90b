import type { ReactElement } from 'react';
import type { CorrectionInput, FlaggedDay } from '@/domain/team/team';
import { formatDate } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import { additionOf, afterMidnightLabel, blankEvent, CLOCK_KINDS, type EventRemedy } from '@/domain/team/review';
import { api } from '../../api/client';
import { useForm, type FieldBinding } from '../../hooks/useForm';
import { Checkbox, FormDialog, SelectField, TextArea, TextField } from '../../ui';

interface Props {
  day: FlaggedDay;
  onClose(): void;
}

const correct = (day: FlaggedDay, correction: CorrectionInput): Promise<unknown> =>
  api.team.correct({ employeeId: day.employeeId, date: day.date, ...correction });

function ReasonField(field: FieldBinding<string>): ReactElement {
  return (
    <TextArea
      label="Reason"
      required
      hint="The employee sees it, with your name."
      maxLength={MAX_LENGTH.note}
      {...field}
    />
  );
}

export function AddEventDialog({ day, onClose }: Props): ReactElement {
  const form = useForm({
    initial: blankEvent(day),
    submit: (typed) => correct(day, additionOf(day, typed)),
    success: 'Event added',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Add to ${formatDate(day.date, 'long')}`} form={form} submitLabel="Add" onClose={onClose}>
      <div className="columns">
        <SelectField label="Event" options={CLOCK_KINDS} {...form.field('kind')} />
        <TextField label="Time" type="time" required hint={`${day.schedule.timezone} time`} {...form.field('time')} />
      </div>
      {form.values.kind === 'out' && <Checkbox label={afterMidnightLabel(day)} {...form.field('afterMidnight')} />}
      <ReasonField {...form.field('reason')} />
    </FormDialog>
  );
}

export function RemedyDialog({ day, remedy, onClose }: Props & { remedy: EventRemedy }): ReactElement {
  const form = useForm({
    initial: { reason: '' },
    submit: ({ reason }) => correct(day, remedy.correction(reason)),
    success: remedy.done,
    onDone: onClose,
  });
  return (
    <FormDialog
      title={remedy.title}
      form={form}
      submitLabel={remedy.verb}
      danger={remedy.verb === 'Void'}
      onClose={onClose}
    >
      <p>{remedy.effect}</p>
      <ReasonField {...form.field('reason')} />
    </FormDialog>
  );
}
