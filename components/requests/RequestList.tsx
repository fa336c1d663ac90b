import type { ReactElement } from 'react';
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
}

export function RequestList({ list, counts, empty }: Props): ReactElement {
  const [kind, setKind] = useKindParam();
  const query = useRequestList(list, kind);
  const refetch = useRefreshRequests();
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
      header={<SegmentedControl options={tabs} value={kind} onChange={setKind} />}
      empty={empty}
    />
  );
}
