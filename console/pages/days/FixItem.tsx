import type { ReactElement } from 'react';
import type { DayFix } from '@/domain/clock/attendance';
import { describeChange, describeDecision, nameFix } from '@/domain/team/fixes';
import type { FlaggedDay } from '@/domain/team/team';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { Button, FormDialog } from '../../ui';
import { BeforeAndAfter } from './BeforeAndAfter';
import { Detail } from './Detail';
import { ReviewText } from './ReviewText';
import type { DayDialogProps } from './useSeenDay';

function RejectDialog({ day, fix, onClose }: DayDialogProps & { fix: DayFix }): ReactElement {
  const form = useForm({
    initial: { reason: '' },
    submit: ({ reason }) => api.team.decideFix({ id: fix.id, decision: 'rejected', reason }),
    success: 'Fix rejected',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Reject ${nameFix(day)}`} form={form} submitLabel="Reject fix" danger onClose={onClose}>
      <ReviewText label="Reason" {...form.field('reason')} />
    </FormDialog>
  );
}

interface Props {
  day: FlaggedDay;
  fix: DayFix;
  /** The page shows the dialog, since this may leave the list while the reason is being typed. */
  setDialog(dialog: ReactElement | null): void;
}

/** What was asked for and why; for an open fix, also the day before and after it, and the decision. */
export function FixItem({ day, fix, setDialog }: Props): ReactElement {
  const approve = useAction(api.team.decideFix, 'Fix approved');
  const decision = describeDecision(fix, day);
  return (
    <div className="stack fix">
      <Detail icon="create-outline" value={describeChange(fix, day).join('\n')} />
      <Detail icon="chatbubble-outline" value={fix.reason} />
      {decision && <Detail icon="person-outline" label={decision} value={fix.decisionNote} />}
      {fix.status === 'pending' && (
        <>
          <BeforeAndAfter before={day} after={{ ...day, ...day.afterFix }} />
          <div className="row end">
            <Button
              aria-label={`Reject ${nameFix(day)}`}
              onClick={() => setDialog(<RejectDialog day={day} fix={fix} onClose={() => setDialog(null)} />)}
            >
              Reject
            </Button>
            <Button
              variant="primary"
              icon="checkmark"
              aria-label={`Approve ${nameFix(day)}`}
              disabled={day.closedThrough !== null}
              busy={approve.isPending || approve.data?.id === fix.id}
              onClick={() => approve.mutate({ id: fix.id, decision: 'approved', revision: day.revision })}
            >
              Approve
            </Button>
          </div>
        </>
      )}
    </div>
  );
}
