import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RequestForm } from '@/components/requests/RequestForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useRequest } from '@/hooks/useRequests';

export default function EditDraftScreen(): ReactElement {
  const query = useRequest(useLocalSearchParams<{ id: string }>().id);
  // The form stays, with what was typed, whatever becomes of the draft meanwhile.
  const [request, setRequest] = useState(query.data);
  if (!request && query.data) setRequest(query.data);
  return (
    <Screen title="Edit draft" back>
      <ScreenScroll>
        {!request ? (
          <QueryStatus query={query} skeletons={2} />
        ) : request.status === 'draft' ? (
          <RequestForm kind={request.kind} draft={request} />
        ) : (
          <EmptyState
            icon="checkmark-outline"
            title="This request has been submitted"
            message="Go back to see its status."
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
