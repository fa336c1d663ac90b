import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { RequestList } from '@/components/requests/RequestList';
import { Screen } from '@/components/ui/Screen';
import { useKindParam } from '@/hooks/useRequests';

export default memo(function RequestsScreen(): ReactElement {
  const [kind] = useKindParam();
  const add = (): void => router.navigate(`/requests/new?kind=${kind}`);
  return (
    <Screen title="Requests" action={{ icon: 'add', label: `New ${kind} request`, onPress: add }}>
      <RequestList
        list="own"
        empty={{ icon: 'document-text-outline', title: `No ${kind} requests yet`, message: 'Tap + to make one.' }}
      />
    </Screen>
  );
});
