import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ShownRequest } from '@/domain/requests/requests';
import { factsOf } from '@/domain/requests/requestText';
import { useOwnZone } from '@/hooks/useRequester';
import { RequestHeading } from './RequestCard';

export function RequestFacts({
  request,
  more,
}: {
  request: ShownRequest;
  more?: Record<string, string>;
}): ReactElement {
  const zone = useOwnZone();
  return (
    <Card>
      <RequestHeading request={request} />
      {Object.entries({ ...factsOf(request, zone), ...more }).map(([label, value]) => (
        <View key={label}>
          <Text size="smallest" muted>
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}
