import type { ReactElement } from 'react';
import { formatDate } from '@/domain/common/format';
import type { WorkPattern } from '@/domain/schedule/patterns';
import { api } from '../../api/client';
import { useMe, useToday } from '../../hooks/useMe';
import { FormDialog, SelectField, TextField } from '../../ui';
import { CycleLines } from './CycleLines';
import { patternOptions, toPatternId } from './usePatterns';
import { PATIENTLY, usePreviewedForm } from './usePreviewedForm';

/** Keeps each write short. Assigning twice changes nothing, so a list that failed part-way can be sent again. */
const PEOPLE_PER_CALL = 2000;

interface Props {
  /** A name, or how many people. */
  whom: string;
  patterns: WorkPattern[];
  loadIds(): Promise<string[]>;
  onClose(): void;
}

export function AssignDialog({ whom, patterns, loadIds, onClose }: Props): ReactElement {
  const { closedThrough } = useMe().company;
  const options = [{ value: '', label: 'Choose…' }, ...patternOptions(patterns)];
  const { form, question } = usePreviewedForm({
    initial: { patternId: '', from: useToday() },
    async save({ patternId, from }, preview) {
      const ids = await loadIds();
      let changedDays = 0;
      for (let start = 0; start < ids.length; start += PEOPLE_PER_CALL) {
        const input = {
          employeeIds: ids.slice(start, start + PEOPLE_PER_CALL),
          patternId: toPatternId(patternId),
          from,
          preview,
        };
        changedDays += (await api.schedule.assign(input, PATIENTLY)).changedDays;
      }
      return { changedDays };
    },
    success: 'Work pattern assigned',
    onDone: onClose,
  });
  const chosen = patterns.find(({ id }) => id === form.values.patternId);
  return (
    <FormDialog title={`Work pattern for ${whom}`} form={form} submitLabel="Assign" onClose={onClose}>
      <SelectField
        label="Work pattern"
        required
        options={options}
        hint={chosen && <CycleLines pattern={chosen} />}
        {...form.field('patternId')}
      />
      <TextField
        label="From"
        type="date"
        required
        hint={
          closedThrough && form.values.from <= closedThrough
            ? `Days through ${formatDate(closedThrough, 'full')} are closed, so it takes effect after them.`
            : 'A past date repairs every day since then. If any change, you are told how many first.'
        }
        {...form.field('from')}
      />
      {question}
    </FormDialog>
  );
}
