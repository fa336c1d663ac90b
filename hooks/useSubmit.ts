import { useRef, useState } from 'react';
import type { FieldErrors } from '@/domain/contract/api';
import { describeFailure } from '@/services/api';

export interface Submission {
  busy: boolean;
  fields: FieldErrors;
  /** Why it failed, when no field says so. */
  message: string | null;
  /** Shows the problems that are given, and runs the action only when there are none. */
  submit(problems: Record<string, string | false | null>, action: () => Promise<unknown>): Promise<void>;
}

/** The state of a small form's submit button. A second press while the first is running does nothing. */
export function useSubmit(): Submission {
  const [state, setState] = useState<Omit<Submission, 'submit'>>({ busy: false, fields: {}, message: null });
  const running = useRef(false);
  return {
    ...state,
    async submit(problems, action) {
      if (running.current) return;
      const found = Object.entries(problems).filter((entry): entry is [string, string] => Boolean(entry[1]));
      setState({ busy: found.length === 0, fields: Object.fromEntries(found), message: null });
      if (found.length > 0) return;
      running.current = true;
      try {
        await action();
        setState({ busy: false, fields: {}, message: null });
      } catch (error) {
        const { fields, message } = describeFailure(error);
        setState({
          busy: false,
          fields,
          message: Object.keys(fields).some((name) => name in problems) ? null : message,
        });
      }
      running.current = false;
    },
  };
}
