import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestList } from '@/components/requests/RequestList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useKindParam, useRequestCounts } from '@/hooks/useRequests';

const LISTS = [
  { value: 'pending', label: 'To decide' },
  { value: 'approved', label: 'Approved' },
  { value: 'rejected', label: 'Rejected' },
] as const;

export default function ApprovalsScreen(): ReactElement {
  const [kind] = useKindParam();
  const { status } = useLocalSearchParams<{ status?: string }>();
  const list = LISTS.find(({ value }) => value === status)?.value ?? 'pending';
  const counts = useRequestCounts({ staleTime: 0 })?.approvals;
  const empty =
    list === 'pending'
      ? { title: `No ${kind} requests to decide`, message: 'You are notified when one is submitted.' }
      : { title: `No ${list} ${kind} requests`, message: 'What you decide is listed here, newest first.' };
  return (
    <Screen title="Approvals" back>
      <RequestList
        list={list}
        counts={list === 'pending' ? counts : undefined}
        empty={{ icon: 'checkmark-done-outline', ...empty }}
      >
        <SegmentedControl options={LISTS} value={list} onChange={(chosen) => router.setParams({ status: chosen })} />
      </RequestList>
    </Screen>
  );
}
