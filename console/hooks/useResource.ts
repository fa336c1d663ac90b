import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Call } from '@/domain/contract/client';

/** One GET of the API. It is read again after every save. */
export function useResource<Input, Data>(
  call: Call<Input, Data>,
  input: NoInfer<Input>,
  options: Omit<UseQueryOptions<NoInfer<Data>>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<Data> {
  return useQuery({ queryKey: [call.route.path, input], queryFn: ({ signal }) => call(input, { signal }), ...options });
}
