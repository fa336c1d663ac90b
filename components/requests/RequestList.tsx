import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { KIND_LABELS, REQUEST_KINDS, type RequestKind } from '@/domain/requests/requests';
import { itemsOf, useKindParam, useRefreshRequests, useRequestList, type RequestListName } from '@/hooks/useRequests';
import { RequestCard } from './RequestCard';

interface Props {
  list: RequestListName;
  counts?: Record<RequestKind, number>;
  empty: EmptyStateProps;
  /** A further filter, above the kinds. */
  children?: ReactNode;
}

export function RequestList({ list, counts, empty, children }: Props): ReactElement {
  const [kind, setKind] = useKindParam();
  const query = useRequestList(list, kind);
  const refetch = useRefreshRequests();
  // A tab stays mounted, so coming back to it would otherwise show the list as it was left.
  const readAgain = query.refetch;
  useFocusEffect(useCallback(() => void readAgain({ cancelRefetch: false }), [readAgain]));
  const tabs = REQUEST_KINDS.map((value) => ({
    value,
    label: KIND_LABELS[value] + (counts?.[value] ? ` (${counts[value]})` : ''),
  }));
  return (
    <QueryList
      query={{ ...query, refetch }}
      items={itemsOf(query.data)}
      keyOf={(request) => request.id}
      renderItem={(request) => <RequestCard request={request} />}
      header={
        <>
          {children}
          <SegmentedControl options={tabs} value={kind} onChange={setKind} />
        </>
      }
      empty={empty}
    />
  );
}
