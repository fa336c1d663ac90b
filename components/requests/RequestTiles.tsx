import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HomeTile } from '@/components/ui/HomeTile';
import { useMe } from '@/contexts/MeContext';
import { REQUEST_KINDS, type RequestKind } from '@/domain/requests/requests';
import { useRequestCounts } from '@/hooks/useRequests';

/** A tile's label with its count, once that is known, and the first kind that has anything waiting. */
function tally(
  name: string,
  counts?: Record<RequestKind, number>,
): { label: string; total: number; kind: RequestKind } {
  const total = REQUEST_KINDS.reduce((sum, kind) => sum + (counts?.[kind] ?? 0), 0);
  return {
    label: counts ? `${name} (${total})` : name,
    total,
    kind: REQUEST_KINDS.find((kind) => counts?.[kind]) ?? 'leave',
  };
}

export function RequestTiles(): ReactElement {
  const { isApprover } = useMe().employee;
  const counts = useRequestCounts();
  const pending = tally('Pending', counts?.pending);
  const approvals = tally('Approvals', counts?.approvals);
  return (
    <>
      <HomeTile
        icon="document-text-outline"
        label={pending.label}
        onPress={() => router.navigate(`/requests?kind=${pending.kind}`)}
      />
      {(isApprover || approvals.total > 0) && (
        <HomeTile
          icon="checkmark-done-outline"
          label={approvals.label}
          badge={approvals.total}
          onPress={() => router.navigate(`/approvals?kind=${approvals.kind}`)}
        />
      )}
    </>
  );
}
