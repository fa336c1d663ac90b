import type { UseMutationResult } from '@tanstack/react-query';
import { problemOf } from '../api/client';
import { toast } from '../ui/Toasts';
import { useSingleMutation } from './useSingleMutation';

/** A save with no form, such as a button in a row. A toast tells its outcome. */
export function useAction<Input = void, Result = unknown>(
  run: (input: Input) => Promise<Result>,
  success?: string,
): UseMutationResult<Result, Error, Input> {
  return useSingleMutation({
    mutationFn: run,
    onSuccess: () => success && toast(success),
    onError: (error) => toast(problemOf(error).message, 'bad'),
  });
}
