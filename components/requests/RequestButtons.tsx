import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { goBack } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import { decisionProblem, type EmployeeRequest } from '@/domain/requests/requests';
import { useOnline } from '@/hooks/useOnline';
import { useRequestAction, type RequestAction, type RequestMutation } from '@/hooks/useRequests';
import { describeFailure } from '@/services/api';
import { ReasonField } from './formParts';
import { OfflineNotice } from './OfflineNotice';

interface ButtonsProps {
  id: string;
  run: RequestMutation<RequestAction>['mutate'];
  running: RequestAction['outcome'] | null;
  failure: string | null;
  disabled: boolean;
}

function DecisionButtons({ run, running, failure, disabled }: ButtonsProps): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const [reason, setReason] = useState('');
  const problem = decisionProblem({ decision: 'rejected', reason });
  return (
    <>
      <ButtonRow>
        <Button label="Reject" variant="dangerTint" disabled={disabled} onPress={() => setRejecting(true)} />
        <Button
          label="Approve"
          variant="good"
          busy={running === 'approved'}
          disabled={disabled}
          onPress={() => run({ outcome: 'approved' })}
        />
      </ButtonRow>
      {rejecting && (
        <Dialog title="Reject this request?" onClose={() => setRejecting(false)}>
          <ReasonField
            autoFocus
            hint={problem ?? 'The employee sees this.'}
            error={failure}
            value={reason}
            onChangeText={setReason}
          />
          <OfflineNotice />
          <ButtonRow>
            <Button label="Go back" variant="secondary" compact onPress={() => setRejecting(false)} />
            <Button
              label="Reject request"
              variant="danger"
              compact
              busy={running === 'rejected'}
              disabled={disabled || problem !== null}
              onPress={() => run({ outcome: 'rejected', reason })}
            />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}

function DraftButtons({ id, run, running, disabled }: ButtonsProps): ReactElement {
  const confirm = useConfirm();
  async function remove(): Promise<void> {
    const question = {
      title: 'Delete this draft?',
      message: 'Its attachments are deleted too.',
      confirmLabel: 'Yes, delete',
    };
    if (await confirm({ ...question, destructive: true })) run({ outcome: 'deleted' }, { onSuccess: goBack });
  }
  return (
    <ButtonRow>
      <Button label="Delete" variant="dangerTint" busy={running === 'deleted'} disabled={disabled} onPress={remove} />
      <Button label="Edit or submit" disabled={disabled} onPress={() => router.navigate(`/requests/${id}/edit`)} />
    </ButtonRow>
  );
}

function CancelButton({ run, running, disabled }: ButtonsProps): ReactElement {
  const confirm = useConfirm();
  async function cancel(): Promise<void> {
    const question = {
      title: 'Cancel this request?',
      message: 'It cannot be reopened.',
      confirmLabel: 'Yes, cancel it',
    };
    if (await confirm({ ...question, cancelLabel: 'Keep it', destructive: true })) run({ outcome: 'cancelled' });
  }
  return (
    <Button
      label="Cancel request"
      variant="dangerTint"
      busy={running === 'cancelled'}
      disabled={disabled}
      onPress={cancel}
    />
  );
}

/** What the reader can do with the request as it stands. */
export function RequestButtons({ request }: { request: EmployeeRequest }): ReactElement {
  const { id, status, canDecide } = request;
  const { mutate: run, isPending, variables, error } = useRequestAction(id);
  const failure = error && describeFailure(error).message;
  const disabled = !useOnline() || isPending;
  const isOwn = useMe().employee.id === request.employeeId;
  const ownButtons = status === 'draft' ? DraftButtons : status === 'pending' ? CancelButton : null;
  const Buttons = isOwn ? ownButtons : canDecide ? DecisionButtons : null;
  return (
    <>
      {failure && <Banner tone="bad" message={failure} />}
      {Buttons && <OfflineNotice />}
      {Buttons && <Buttons {...{ id, run, failure, disabled }} running={isPending ? variables.outcome : null} />}
    </>
  );
}
