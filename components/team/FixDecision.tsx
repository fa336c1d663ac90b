import type { ReactElement } from 'react';
import { BeforeAndAfter } from '@/components/fixes/BeforeAndAfter';
import { FixSummary } from '@/components/fixes/FixSummary';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useToast } from '@/contexts/FeedbackContext';
import type { DayFix } from '@/domain/clock/attendance';
import { nameFix, openFix } from '@/domain/team/fixes';
import type { FlaggedDay } from '@/domain/team/team';
import { useDecideFix, useIsDecidingFix } from '@/hooks/useTeam';
import { describeFailure } from '@/services/api';
import type { DayDialogProps } from './AcceptDialogs';
import { ReviewDialog } from './ReviewDialog';

function RejectDialog({ day, fix, onClose }: DayDialogProps & { fix: DayFix }): ReactElement {
  return (
    <ReviewDialog
      title={`Reject ${nameFix(day)}`}
      verb="Reject fix"
      text="Reason"
      mutation={useDecideFix()}
      input={(reason) => ({ id: fix.id, decision: 'rejected' as const, reason })}
      done="Fix rejected"
      onClose={onClose}
    />
  );
}

interface Props {
  day: FlaggedDay;
  /** The screen shows the dialog, since this may leave the list while the reason is being typed. */
  setDialog(dialog: ReactElement | null): void;
}

/** A day's open fix with the day before and after it, as rows for a card. */
export function FixDecision({ day, setDialog }: Props): ReactElement | null {
  const [toast, fix] = [useToast(), openFix(day)];
  const decision = useDecideFix({
    onSuccess: () => toast('Fix approved'),
    onError: (error) => toast(describeFailure(error).message, { tone: 'bad' }),
  });
  const isDeciding = useIsDecidingFix();
  if (!fix) return null;
  const approve = (): void => decision.mutate({ id: fix.id, decision: 'approved', revision: day.revision });
  return (
    <>
      <FixSummary fix={fix} day={day} />
      <BeforeAndAfter before={day} after={{ ...day, ...day.afterFix }} />
      <ButtonRow>
        <Button
          label="Reject"
          aria-label={`Reject ${nameFix(day)}`}
          variant="dangerTint"
          compact
          onPress={() => setDialog(<RejectDialog day={day} fix={fix} onClose={() => setDialog(null)} />)}
        />
        <Button
          label="Approve"
          aria-label={`Approve ${nameFix(day)}`}
          variant="good"
          compact
          disabled={isDeciding || day.closedThrough !== null}
          // It stays busy until the day has been read again.
          busy={decision.isPending || decision.data?.id === fix.id}
          onPress={approve}
        />
      </ButtonRow>
    </>
  );
}
