import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useConfirm } from '@/contexts/FeedbackContext';

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved, before leaving. */
export function useDiscardGuard(hasInput: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);
  usePreventRemove(hasInput, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: 'Discard what you entered?',
        message: 'It has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    saved.current = true;
  }, []);
}
