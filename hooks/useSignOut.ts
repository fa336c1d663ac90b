import { useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { plural } from '@/domain/common/format';

/** Asks, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const confirm = useConfirm();
  const unsent = useQueuedTaps().filter((entry) => entry.state !== 'synced').length;
  return async () => {
    const message =
      unsent > 0
        ? `This phone holds ${plural(unsent, 'clock event')} that the server does not have yet. Sending resumes when you sign in here again.`
        : 'You will need your password to sign in again.';
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out', destructive: true }))
      await signOut();
  };
}
