import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../api/client';

export type Params = Record<string, string | number | boolean | undefined>;

/** One GET of the API. It is read again after every save. */
export function useResource<Data>(
  path: string,
  params: Params = {},
  options: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [path, params],
    queryFn: async ({ signal }) => (await api.get<Data>(path, { params, signal })).data,
    ...options,
  });
}
