import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestView } from '@/components/requests/RequestView';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useRequest } from '@/hooks/useRequests';

export default function RequestScreen(): ReactElement {
  const query = useRequest(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title="Request" back>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryStatus query={query} skeletons={2} />
        {query.data && <RequestView key={query.data.id} request={query.data} />}
      </ScreenScroll>
    </Screen>
  );
}
