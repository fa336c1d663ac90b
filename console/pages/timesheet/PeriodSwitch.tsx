import { useState, type ReactElement } from 'react';
import { formatRange, rangeProblem, shiftRange } from '@/domain/timesheet/ranges';
import { MAX_TIMESHEET_DAYS, type DateRange } from '@/domain/timesheet/timesheet';
import { useForm, type FieldBinding } from '../../hooks/useForm';
import { useToday } from '../../hooks/useMe';
import { Button, FormDialog, TextField } from '../../ui';

function DatesDialog({ value, onChange, onClose }: FieldBinding<DateRange> & { onClose(): void }): ReactElement {
  const form = useForm({
    initial: value,
    validate: (range) => ({ to: rangeProblem(range) }),
    submit: async (range) => onChange(range),
    onDone: onClose,
  });
  return (
    <FormDialog title="Pay period" form={form} submitLabel="Show" onClose={onClose}>
      <p className="muted">
        Up to {MAX_TIMESHEET_DAYS} days, such as the 26th to the 25th. The arrows then step by that period.
      </p>
      <TextField label="From" type="date" required {...form.field('from')} />
      <TextField label="To" type="date" required {...form.field('to')} />
    </FormDialog>
  );
}

export function PeriodSwitch({ value, onChange }: FieldBinding<DateRange>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const today = useToday();
  return (
    <div className="row month-switch">
      <Button icon="chevron-back" aria-label="Previous period" onClick={() => onChange(shiftRange(value, -1))} />
      <Button icon="calendar-outline" onClick={() => setChoosing(true)}>
        <span aria-live="polite">{formatRange(value)}</span>
        <span className="unseen">, choose other dates</span>
      </Button>
      <Button
        icon="chevron-forward"
        aria-label="Next period"
        disabled={value.to >= today}
        onClick={() => onChange(shiftRange(value, 1))}
      />
      {choosing && <DatesDialog value={value} onChange={onChange} onClose={() => setChoosing(false)} />}
    </div>
  );
}
