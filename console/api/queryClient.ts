import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { getAccount, getToken, onSessionChange } from './session';

export const queryClient: QueryClient = new QueryClient({
  // Any save may change any list or count, and a refusal often means that the page is out of date.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  defaultOptions: {
    // A server on the office network answers even where the browser believes itself offline.
    queries: {
      networkMode: 'always',
      enabled: () => getToken() !== null,
      retry: (failures, error) => failures < 1 && isAxiosError(error) && !error.response,
    },
    mutations: { networkMode: 'always' },
  },
});

let cachedFor = getAccount();
onSessionChange(() => {
  const account = getAccount();
  if (!account || account !== cachedFor) queryClient.removeQueries();
  else if (getToken()) void queryClient.invalidateQueries();
  cachedFor = account;
});
