import type { ReactElement } from 'react';
import { formatDate } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { HolidayRecord } from '@/domain/schedule/holidays';
import { api } from '../../api/client';
import { useToday } from '../../hooks/useMe';
import { Checkbox, CheckboxGroup, FormDialog, TextField } from '../../ui';
import { COMPANY_HOURS, patternOptions, toPatternId, usePatterns } from '../patterns/usePatterns';
import { PATIENTLY, usePreviewedForm } from '../patterns/usePreviewedForm';

interface Props {
  holiday?: HolidayRecord;
  onSaved(saved: HolidayRecord): void;
  onClose(): void;
}

export function HolidayDialog({ holiday, onSaved, onClose }: Props): ReactElement {
  const [patterns, today] = [usePatterns(), useToday()];
  const { form, question } = usePreviewedForm({
    initial: {
      date: holiday?.date ?? '',
      name: holiday?.name ?? '',
      everyone: !holiday?.patternIds.length,
      patternIds: holiday?.patternIds.map((id) => id ?? COMPANY_HOURS.value) ?? [],
    },
    validate: ({ everyone, patternIds }) => ({
      patternIds: everyone || patternIds.length > 0 ? undefined : 'Choose at least one.',
    }),
    save({ everyone, patternIds, ...fields }, preview) {
      const input = { ...fields, patternIds: everyone ? [] : patternIds.map(toPatternId), preview };
      return holiday
        ? api.schedule.updateHoliday({ id: holiday.id, archived: false, ...input }, PATIENTLY)
        : api.schedule.addHoliday(input, PATIENTLY);
    },
    success: 'Holiday saved',
    onDone(saved) {
      onSaved(saved);
      onClose();
    },
  });
  const leavesPastDate = holiday?.counts && holiday.date < today && holiday.date !== form.values.date;
  return (
    <FormDialog
      title={`${holiday ? (holiday.archived ? 'Restore' : 'Edit') : 'Add'} holiday`}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        label="Date"
        type="date"
        required
        hint={
          leavesPastDate &&
          `${formatDate(holiday.date, 'full')} stays a holiday. If it was not one, take it away under Archived.`
        }
        {...form.field('date')}
      />
      <TextField label="Name" required maxLength={MAX_LENGTH.name} {...form.field('name')} />
      {patterns.length > 0 && <Checkbox label="For everyone" {...form.field('everyone')} />}
      {!form.values.everyone && (
        <CheckboxGroup label="Only for people on" options={patternOptions(patterns)} {...form.field('patternIds')} />
      )}
      {question}
    </FormDialog>
  );
}

export function TakeAwayDialog({ holiday, onClose }: { holiday: HolidayRecord; onClose(): void }): ReactElement {
  const { form, question } = usePreviewedForm({
    initial: {},
    save: (_, preview) => api.schedule.updateHoliday({ id: holiday.id, takeAway: true, preview }, PATIENTLY),
    success: 'Holiday taken away',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Take away ${holiday.name}?`} form={form} submitLabel="Take away" danger onClose={onClose}>
      <p>
        {formatDate(holiday.date, 'full')} becomes an ordinary day after all, on which people can be late or have no
        record. If any days change, you are told how many first.
      </p>
      {question}
    </FormDialog>
  );
}
