import { useMutation, useQueryClient, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';

/** A mutation whose `mutate` does nothing while it runs. `isPending` comes a moment too late for a double press. */
export function useSingleMutation<Input, Result>(
  options: UseMutationOptions<Result, Error, Input>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate(...call) {
      if (!client.isMutating({ mutationKey })) mutation.mutate(...call);
    },
  };
}
