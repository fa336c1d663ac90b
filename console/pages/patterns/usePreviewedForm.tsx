import { useState, type ReactNode } from 'react';
import { plural } from '@/domain/common/format';
import type { FieldErrors } from '@/domain/contract/api';
import { useForm, type FormState } from '../../hooks/useForm';
import { ConfirmDialog, toast } from '../../ui';

/** Judging the days of a large company again takes longer than other calls may. */
export const PATIENTLY = { timeout: 0 };

interface Options<Values, Result> {
  initial: Values;
  validate?(values: Values): Partial<FieldErrors>;
  save(values: Values, preview: boolean): Promise<Result>;
  success: string;
  onDone(result: Result): void;
}

/** A form whose change may reach recorded days. If it does, `question` says how many, before anything is saved. */
export function usePreviewedForm<Values extends object, Result extends { changedDays: number }>({
  save,
  success,
  onDone,
  ...options
}: Options<Values, Result>): { form: FormState<Values>; question: ReactNode } {
  const [asking, setAsking] = useState<{ values: Values; days: string }>();

  async function finish(values: Values): Promise<void> {
    const result = await save(values, false);
    toast(success);
    onDone(result);
  }

  const form = useForm({
    ...options,
    async submit(values) {
      const { changedDays } = await save(values, true);
      if (changedDays > 0) setAsking({ values, days: plural(changedDays, 'day') });
      else await finish(values);
    },
  });

  const question = asking && (
    <ConfirmDialog
      title={`${asking.days} will change`}
      confirmLabel={`Change ${asking.days}`}
      onConfirm={() => finish(asking.values)}
      onClose={() => setAsking(undefined)}
    >
      <p>
        That counts each person’s days. Their hours, lateness, flags and “No record” marks are judged again. Clock
        events, corrections and reviews are kept, and closed days never change.
      </p>
    </ConfirmDialog>
  );
  return { form, question };
}
