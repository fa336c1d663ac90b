import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { useConfirm, type Question } from '@/contexts/FeedbackContext';

const DISCARD: Question = {
  title: 'Discard what you entered?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** One for each screen with unsaved input. */
const closers = new Set<() => Promise<boolean>>();

/** Call before opening a screen that the present one did not ask for. False if the person keeps editing. */
export async function leaveForms(): Promise<boolean> {
  for (const close of [...closers]) if (!(await close())) return false;
  return true;
}

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved, before leaving. */
export function useDiscardGuard(hasInput: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);
  usePreventRemove(hasInput, async ({ data }) => {
    if (mayLeave.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!hasInput) return undefined;
    async function close(): Promise<boolean> {
      if (mayLeave.current || !navigation.isFocused()) return true;
      mayLeave.current = await confirm(DISCARD);
      if (mayLeave.current) navigation.goBack();
      return mayLeave.current;
    }
    closers.add(close);
    return () => void closers.delete(close);
  }, [hasInput, navigation, confirm]);
  return useCallback(() => {
    mayLeave.current = true;
  }, []);
}
