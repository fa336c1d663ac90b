import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { ANSWER_AWAITED_MS, useClockQueue, useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import { plural } from '@/domain/common/format';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { FailedTap } from '@/domain/clock/queuedTaps';
import { describeTap } from '@/domain/history/tapWording';
import { useOnline } from '@/hooks/useOnline';

/** The taps that have not reached the record: how many are waiting, and each one that failed, with its reason. */
export function SyncNotices(): ReactElement {
  const { queue } = useClockQueue();
  const damaged = useSyncExternalStore(queue.damaged.subscribe, queue.damaged.get);
  const taps = useQueuedTaps();
  const pending = taps.filter((entry) => entry.state === 'pending').length;
  const failed = taps.filter((entry) => entry.state === 'failed');
  return (
    <>
      {damaged && (
        <Banner
          tone="bad"
          message="Clock events saved on this phone could not be read. Check your history, and ask your manager to add any that are missing."
          actions={[{ label: 'Got it', onPress: () => queue.damaged.set(false) }]}
        />
      )}
      {failed.length > 0 && <FailedTaps failed={failed} />}
      {pending > 0 && <PendingTaps count={pending} />}
    </>
  );
}

function PendingTaps({ count }: { count: number }): ReactElement | null {
  const { send } = useClockQueue();
  const online = useOnline();
  // Most taps are answered at once, and a notice that came and went would only shake the screen.
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), ANSWER_AWAITED_MS);
    return () => clearTimeout(timer);
  }, []);
  if (online && !isSlow) return null;
  return (
    <Banner
      icon="cloud-upload-outline"
      title={`${plural(count, 'clock event')} pending`}
      message={`Saved on your phone, and ${online ? 'on the way to the server' : 'sent when you reconnect'}.`}
      actions={online ? [{ label: 'Send now', onPress: send }] : []}
    />
  );
}

function FailedTaps({ failed }: { failed: FailedTap[] }): ReactElement {
  const me = useMe();
  const { queue, send } = useClockQueue();
  const [confirm, toast] = [useConfirm(), useToast()];
  const [askingNote, setAskingNote] = useState(false);
  const [note, setNote] = useState('');
  const noteReason = failed.find((entry) => entry.needsNote)?.reason;

  const sayNotSaved = (): void =>
    toast('Your phone could not store this. Free some space and try again.', { tone: 'bad' });
  const retry = (): void => {
    setAskingNote(false);
    queue.retryFailed(note.trim()).then(send, sayNotSaved);
  };
  const dismiss = async ({ tap }: FailedTap): Promise<void> => {
    const message =
      'It will not be sent again and will not count towards your hours. Your manager can still correct the day.';
    if (
      await confirm({
        title: `Dismiss this clock-${tap.kind}?`,
        message,
        confirmLabel: 'Yes, dismiss',
        destructive: true,
      })
    ) {
      await queue.dismiss(tap.clientId).catch(sayNotSaved);
    }
  };
  return (
    <>
      {failed.map((entry) => (
        <Banner
          key={entry.tap.clientId}
          tone="bad"
          title={`${describeTap(entry, me)} was not recorded`}
          message={entry.reason}
          actions={[
            {
              label: failed.length > 1 ? 'Retry all' : 'Retry',
              onPress: noteReason ? () => setAskingNote(true) : retry,
            },
            { label: 'Dismiss', onPress: () => void dismiss(entry) },
          ]}
        />
      ))}
      {askingNote && (
        <Dialog title="Add a note" onClose={() => setAskingNote(false)}>
          <TextField
            label="Note"
            required
            multiline
            autoFocus
            hint={noteReason}
            value={note}
            onChangeText={setNote}
            maxLength={MAX_LENGTH.note}
          />
          <ButtonRow>
            <Button label="Cancel" variant="secondary" compact onPress={() => setAskingNote(false)} />
            <Button label="Send again" compact disabled={!note.trim()} onPress={retry} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
