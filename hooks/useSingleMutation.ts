import { useMutation, useQueryClient, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';

/** `useMutation` whose `mutate` does nothing while it runs: a second press can come before its button is redrawn. */
export function useSingleMutation<Data, Input = void>(
  options: Omit<UseMutationOptions<Data, Error, Input>, 'mutationKey'>,
): UseMutationResult<Data, Error, Input> {
  const client = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate(...given) {
      if (!client.isMutating({ mutationKey })) mutation.mutate(...given);
    },
  };
}
