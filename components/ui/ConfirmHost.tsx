import type { ReactElement } from 'react';
import { useShownFeedback } from '@/contexts/FeedbackContext';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Draws the question asked through `useConfirm`. */
export function ConfirmHost(): ReactElement | null {
  const { question } = useShownFeedback();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text>{message}</Text>
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" compact onPress={() => answer(false)} />
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          compact
          onPress={() => answer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
