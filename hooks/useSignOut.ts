import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';

/** Asks, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const confirm = useConfirm();
  return async () => {
    const message = 'You will need your email and password to sign in again.';
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out', destructive: true }))
      await signOut();
  };
}
