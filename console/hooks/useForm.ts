import { useState } from 'react';
import type { FieldErrors } from '@/domain/contract/api';
import { endedSession, problemOf, type Problem } from '../api/client';
import { toast } from '../ui/Toasts';
import { useSingleMutation } from './useSingleMutation';

export interface FieldBinding<Value> {
  name?: string;
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

interface FormOptions<Values, Result> {
  /** Named like the API's fields, so that the server's errors find their place. */
  initial: Values;
  /** `initial` is a stored record: when it is read anew, the fields that were not edited follow it. */
  live?: boolean;
  /** Checks beyond the fields' own `required`, `min`, `max` and `type`. */
  validate?(values: Values): Partial<FieldErrors>;
  /** `changes` holds what differs from the last save, for a PATCH that leaves others' edits alone. */
  submit(values: Values, changes: Partial<Values>): Promise<Result>;
  /** The toast after saving. */
  success?: string;
  onDone?(result: Result): void;
}

export interface FormControl {
  /** Something was typed since the form opened or was last saved. */
  dirty: boolean;
  busy: boolean;
  /** The last refusal. Its identity changes with each one. */
  problem: Problem | null;
  /** What was refused and belongs to no field. */
  summary: string[];
  submit(element: HTMLFormElement): void;
}

export interface FormState<Values> extends FormControl {
  values: Values;
  set(changes: Partial<Values>): void;
  field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
}

const differ = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

function constraintErrors(element: HTMLFormElement): FieldErrors {
  const errors: FieldErrors = {};
  for (const input of element.querySelectorAll<HTMLInputElement>('[name]:invalid')) {
    const empty = input.validity.valueMissing && !input.validity.badInput;
    errors[input.name] = empty ? 'This is required.' : input.validationMessage;
  }
  return errors;
}

/** A form's values, errors and saving. A refused save keeps all that was typed. */
export function useForm<Values extends object, Result = unknown>(
  options: FormOptions<Values, Result>,
): FormState<Values> {
  const [values, setValues] = useState(options.initial);
  const [saved, setSaved] = useState(options.initial);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [edited, setEdited] = useState<string[]>([]);
  const [lastRead, setLastRead] = useState(options.initial);
  const changed = Object.entries(values).filter(([name, value]) => differ(value, saved[name as keyof Values]));
  if (options.live && differ(options.initial, lastRead)) {
    setLastRead(options.initial);
    setSaved(options.initial);
    setValues({ ...options.initial, ...Object.fromEntries(changed) });
  }
  const mutation = useSingleMutation({
    mutationFn: (sent: Values) => options.submit(sent, Object.fromEntries(changed) as Partial<Values>),
    // The sign-in page tells of an ended session, which is past by the time the form shows again.
    onError: (error) => setProblem(endedSession(error) ? null : problemOf(error)),
    onSuccess(result, sent) {
      setSaved(sent);
      if (options.success) toast(options.success);
      options.onDone?.(result);
    },
  });

  function set(changes: Partial<Values>): void {
    setValues((current) => ({ ...current, ...changes }));
    setEdited((names) => [...new Set([...names, ...Object.keys(changes)])]);
  }

  function submit(element: HTMLFormElement): void {
    const own = Object.entries(options.validate?.(values) ?? {}).filter(([, message]) => message);
    const fields = { ...(Object.fromEntries(own) as FieldErrors), ...constraintErrors(element) };
    const valid = Object.keys(fields).length === 0;
    setEdited([]);
    setProblem(valid ? null : { message: 'Check the marked fields.', fields });
    if (valid) mutation.mutate(values);
  }

  const fieldErrors = Object.entries(problem?.fields ?? {});
  const unplaced = fieldErrors.filter(([name]) => !(name in values)).map(([, message]) => message);
  return {
    values,
    set,
    submit,
    problem,
    summary: problem && fieldErrors.length === 0 ? [problem.message] : unplaced,
    dirty: changed.length > 0,
    busy: mutation.isPending,
    field: (name) => ({
      name,
      value: values[name],
      onChange: (value) => set({ [name]: value } as object),
      error: edited.includes(name) ? undefined : problem?.fields?.[name],
    }),
  };
}
