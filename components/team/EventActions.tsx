import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useToast } from '@/contexts/FeedbackContext';
import type { AttendanceEvent } from '@/domain/clock/attendance';
import { coordinatesOf, type EventRemedy } from '@/domain/team/review';
import { copyText } from '@/services/clipboard';

interface Props {
  event: AttendanceEvent;
  remedy: EventRemedy | null;
  onRemedy(remedy: EventRemedy): void;
}

export function EventActions({ event, remedy, onRemedy }: Props): ReactElement | null {
  const toast = useToast();
  const coordinates = coordinatesOf(event);
  if (!coordinates && !remedy) return null;
  const copy = (text: string): Promise<void> =>
    copyText(text).then(
      () => toast(`Copied ${text}`),
      () => toast(`Copying is not allowed here. The position is ${text}.`, { tone: 'info' }),
    );
  return (
    <ButtonRow>
      {coordinates ? (
        <Button label="Copy coordinates" variant="secondary" compact onPress={() => copy(coordinates)} />
      ) : null}
      {remedy && (
        <Button
          label={remedy.verb}
          aria-label={remedy.title}
          variant={remedy.verb === 'Void' ? 'dangerTint' : 'secondary'}
          compact
          onPress={() => onRemedy(remedy)}
        />
      )}
    </ButtonRow>
  );
}
