import { useState, type ReactElement } from 'react';
import { MAX_LENGTH } from '@/domain/common/limits';
import { decisionProblem, STATUSES, type Decision, type ShownRequest } from '@/domain/requests/requests';
import {
  describeTeamLeave,
  describeWait,
  factsOf,
  formatFileSize,
  NO_TEAM_LEAVE,
  titleOf,
} from '@/domain/requests/requestText';
import { api } from '../../api/client';
import { useDownload } from '../../hooks/useDownload';
import { useForm } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import { Button, Dialog, Facts, Form, FormDialog, Loaded, Notice, TextArea } from '../../ui';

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
      <TextArea
        label="Reason"
        hint="The employee sees this."
        required
        maxLength={MAX_LENGTH.note}
        {...form.field('reason')}
      />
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

function RequestFacts({ request }: { request: ShownRequest }): ReactElement {
  const download = useDownload();
  const { employee, attachments, teamLeave } = request;
  const files = attachments.map(({ id, name, sizeBytes }) => (
    <Button
      key={id}
      icon="download-outline"
      busy={download.progress?.fileName === name}
      onClick={() => download.start(api.requests.attachment, { id }, name)}
    >
      {name} ({formatFileSize(sizeBytes)})
    </Button>
  ));
  const overlaps = teamLeave?.map((other) => <p key={other.id}>{describeTeamLeave(other)}</p>);
  return (
    <Facts
      facts={{
        Employee: `${employee.fullName} (${employee.employeeNo})`,
        Request: titleOf(request),
        ...factsOf(request),
        Attachments: files.length > 0 && <div className="row">{files}</div>,
        "Team's overlapping leave": overlaps?.length === 0 ? NO_TEAM_LEAVE : overlaps,
      }}
    />
  );
}

export function RequestDialog({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const query = useResource(api.requests.get, { id });
  return (
    <Dialog title="Review request" wide onClose={onClose}>
      <Loaded query={query}>
        {(request) => (
          <>
            <RequestFacts request={request} />
            {request.canDecide ? (
              <DecisionButtons id={id} onDone={onClose} />
            ) : (
              <Notice tone="info">{describeWait(request) ?? STATUSES[request.status].label}</Notice>
            )}
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
