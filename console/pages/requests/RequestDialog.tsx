import { useState, type ReactElement } from 'react';
import { decisionProblem, type Decision, type ShownRequest } from '@/domain/requests/requests';
import { describeWait } from '@/domain/requests/requestText';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, Dialog, Form, FormDialog, Loaded, Notice } from '../../ui';
import { ReasonField } from './ReasonField';
import { RequestFacts } from './RequestFacts';
import { ReturnDaysDialog } from './ReturnDaysDialog';

interface DecisionProps {
  id: string;
  onDone(): void;
}

const decide = (id: string, decision: Decision): Promise<unknown> => api.requests.decide({ id, ...decision });

function RejectDialog({ id, onDone, onClose }: DecisionProps & { onClose(): void }): ReactElement {
  const form = useForm<Decision & { reason: string }>({
    initial: { decision: 'rejected', reason: '' },
    validate: (values) => ({ reason: decisionProblem(values) ?? undefined }),
    submit: (values) => decide(id, values),
    success: 'Request rejected',
    onDone,
  });
  return (
    <FormDialog title="Reject request" form={form} submitLabel="Reject" danger onClose={onClose}>
      <ReasonField {...form.field('reason')} />
    </FormDialog>
  );
}

function DecisionButtons({ id, onDone }: DecisionProps): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const form = useForm({
    initial: {},
    submit: () => decide(id, { decision: 'approved' }),
    success: 'Request approved',
    onDone,
  });
  return (
    <>
      <Form
        form={form}
        submitLabel="Approve"
        actions={
          <Button variant="danger" onClick={() => setRejecting(true)}>
            Reject
          </Button>
        }
      />
      {rejecting && <RejectDialog id={id} onDone={onDone} onClose={() => setRejecting(false)} />}
    </>
  );
}

function RequestActions({ request, onDecided }: { request: ShownRequest; onDecided(): void }): ReactElement | null {
  const [returning, setReturning] = useState(false);
  const isOwn = useMe().employee.id === request.employeeId;
  const wait = describeWait(request);
  if (request.canDecide) return <DecisionButtons id={request.id} onDone={onDecided} />;
  if (wait) return <Notice>{wait}</Notice>;
  if (request.kind !== 'leave' || request.status !== 'approved' || request.days === 0) return null;
  if (isOwn) return <Notice>Another administrator can give days of your own leave back.</Notice>;
  return (
    <div className="row end">
      <Button icon="arrow-undo-outline" onClick={() => setReturning(true)}>
        Give days back
      </Button>
      {returning && <ReturnDaysDialog leave={request} onClose={() => setReturning(false)} />}
    </div>
  );
}

export function RequestDialog({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const query = useResource(api.requests.get, { id });
  return (
    <Dialog title="Request" wide onClose={onClose}>
      <Loaded query={query}>
        {(request) => (
          <>
            <RequestFacts request={request} />
            <RequestActions request={request} onDecided={onClose} />
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
