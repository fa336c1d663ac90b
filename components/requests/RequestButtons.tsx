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
import { useRequestActions, type RequestActions } from '@/hooks/useRequestActions';
import { ReasonField } from './formParts';
import { OfflineNotice } from './OfflineNotice';

interface ButtonsProps {
  id: string;
  actions: RequestActions;
  disabled: boolean;
}

function DecisionButtons({ actions: { run, running, failure }, disabled }: ButtonsProps): ReactElement {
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
          onPress={() => run('approved')}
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
              onPress={async () => setRejecting(!(await run('rejected', reason)))}
            />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}

function DraftButtons({ id, actions, disabled }: ButtonsProps): ReactElement {
  const confirm = useConfirm();
  async function remove(): Promise<void> {
    const question = {
      title: 'Delete this draft?',
      message: 'Its attachments are deleted too.',
      confirmLabel: 'Yes, delete',
    };
    if ((await confirm({ ...question, destructive: true })) && (await actions.run('deleted'))) goBack();
  }
  return (
    <ButtonRow>
      <Button
        label="Delete"
        variant="dangerTint"
        busy={actions.running === 'deleted'}
        disabled={disabled}
        onPress={remove}
      />
      <Button label="Edit or submit" disabled={disabled} onPress={() => router.navigate(`/requests/${id}/edit`)} />
    </ButtonRow>
  );
}

function CancelButton({ actions, disabled }: ButtonsProps): ReactElement {
  const confirm = useConfirm();
  async function cancel(): Promise<void> {
    const question = {
      title: 'Cancel this request?',
      message: 'It cannot be reopened.',
      confirmLabel: 'Yes, cancel it',
    };
    if (await confirm({ ...question, cancelLabel: 'Keep it', destructive: true })) await actions.run('cancelled');
  }
  return (
    <Button
      label="Cancel request"
      variant="dangerTint"
      busy={actions.running === 'cancelled'}
      disabled={disabled}
      onPress={cancel}
    />
  );
}

/** What the reader can do with the request as it stands. */
export function RequestButtons({ request }: { request: EmployeeRequest }): ReactElement {
  const { id, status, canDecide } = request;
  const actions = useRequestActions(id);
  const disabled = !useOnline() || actions.running !== null;
  const isOwn = useMe().employee.id === request.employeeId;
  const ownButtons = status === 'draft' ? DraftButtons : status === 'pending' ? CancelButton : null;
  const Buttons = isOwn ? ownButtons : canDecide ? DecisionButtons : null;
  return (
    <>
      {actions.failure && <Banner tone="bad" message={actions.failure} />}
      {Buttons && <OfflineNotice />}
      {Buttons && <Buttons id={id} actions={actions} disabled={disabled} />}
    </>
  );
}
