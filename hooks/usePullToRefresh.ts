import { useState } from 'react';

/** The spinner belongs to the person's own pull, and not to refreshes in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): { refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}
