import type { ReactElement } from 'react';
import { RequestList } from '@/components/requests/RequestList';
import { Screen } from '@/components/ui/Screen';
import { useKindParam, useRequestCounts } from '@/hooks/useRequests';

export default function ApprovalsScreen(): ReactElement {
  const [kind] = useKindParam();
  return (
    <Screen title="Approvals" back>
      <RequestList
        list="approvals"
        counts={useRequestCounts()?.approvals}
        empty={{
          icon: 'checkmark-done-outline',
          title: `No ${kind} requests to decide`,
          message: 'You are notified when one is submitted.',
        }}
      />
    </Screen>
  );
}
