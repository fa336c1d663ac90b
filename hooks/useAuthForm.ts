import type { FieldErrors } from '@/domain/contract/api';
import { describeFailure } from '@/services/api';
import { useSingleMutation } from './useSingleMutation';

class Incomplete extends Error {
  constructor(readonly fields: FieldErrors) {
    super('Check the marked fields.');
  }
}

/** Stops a form's action with the problems that are given, if any are. */
export function requireNone(problems: Record<string, string | false>): void {
  const found = Object.entries(problems).filter((entry): entry is [string, string] => Boolean(entry[1]));
  if (found.length > 0) throw new Incomplete(Object.fromEntries(found));
}

export interface AuthForm<Input = void> {
  /** Does nothing while an earlier press is under way. */
  send(input: Input): void;
  busy: boolean;
  fields: FieldErrors;
  /** Why it failed, when none of the form's fields says so. */
  message: string | null;
}

/** The mutation behind a form of the screens before sign-in, which shows the fields that are named. */
export function useAuthForm<Input = void>(
  shown: string[],
  mutationFn: (input: Input) => Promise<unknown>,
): AuthForm<Input> {
  const { mutate, isPending, error } = useSingleMutation({ mutationFn });
  const failure = error instanceof Incomplete ? error : error && describeFailure(error);
  const fields = failure?.fields ?? {};
  return {
    send: mutate,
    busy: isPending,
    fields,
    message: failure && !shown.some((name) => name in fields) ? (Object.values(fields)[0] ?? failure.message) : null,
  };
}
