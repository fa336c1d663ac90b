import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useOwnZoneNote } from '@/hooks/useOwnZoneNote';

export function OwnZoneNote({ timezone }: { timezone: string }): ReactElement | null {
  const note = useOwnZoneNote(timezone);
  if (!note) return null;
  return (
    <Text size="smallest" muted centered>
      In {note}
    </Text>
  );
}
