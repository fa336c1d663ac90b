import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconRow } from '@/components/ui/IconRow';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/MeContext';
import { formatRecent } from '@/domain/common/format';
import { localDate } from '@/domain/common/time';
import { STATUSES, type EmployeeRequest } from '@/domain/requests/requests';
import { summaryOf, titleOf } from '@/domain/requests/requestText';
import { useMinute } from '@/hooks/useNow';
import { useOwnZone } from '@/hooks/useRequester';

/** Its title and status, and whose it is when that is someone else. */
export function RequestHeading({ request }: { request: EmployeeRequest }): ReactElement {
  const isOwn = useMe().employee.id === request.employeeId;
  return (
    <>
      <View style={styles.heading}>
        <Text size="section" weight="bold" style={styles.title}>
          {titleOf(request)}
        </Text>
        <Chip {...STATUSES[request.status]} />
      </View>
      {!isOwn && <IconRow icon="person-outline" value={request.employee.fullName} />}
    </>
  );
}

export function RequestCard({ request }: { request: EmployeeRequest }): ReactElement {
  const timezone = useOwnZone();
  const today = localDate(useMinute(), timezone);
  const when = formatRecent(request.decidedAt ?? request.submittedAt ?? request.createdAt, timezone, today).replace(
    'Today',
    'today',
  );
  const footer = (
    <Text size="smallest" muted>
      {request.decidedAt ? 'Decided' : request.submittedAt ? 'Submitted' : 'Drafted'} {when}
    </Text>
  );
  return (
    <Card footer={footer} onPress={() => router.navigate(`/requests/${request.id}`)}>
      <RequestHeading request={request} />
      <IconRow icon="calendar-outline" value={summaryOf(request)} />
      <IconRow
        icon="chatbubble-outline"
        value={request.kind === 'reimbursement' ? request.description : request.reason}
        numberOfLines={2}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
});
