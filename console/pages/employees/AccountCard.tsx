import { useState, type ReactElement } from 'react';
import type { EmployeeRecord, SignInCode } from '@/domain/people/people';
import { slipLink } from '@/domain/people/slipLink';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { Button, Card, ConfirmDialog, Dialog, Facts, Notice } from '../../ui';
import { CopyButton } from '../../ui/CopyButton';
import { MailNotice } from './MailNotices';
import { AddressWarning, Slip } from './Slip';

function SlipButton({ employee }: { employee: EmployeeRecord }): ReactElement {
  const [asking, setAsking] = useState(false);
  const [slip, setSlip] = useState<SignInCode | null>(null);
  return (
    <>
      <Button icon="qr-code-outline" onClick={() => setAsking(true)}>
        Sign-in code
      </Button>
      {asking && (
        <ConfirmDialog
          title="Sign-in code"
          confirmLabel="Create"
          onConfirm={() => api.people.issueCode({ id: employee.id }).then(setSlip)}
          onClose={() => setAsking(false)}
        >
          <p>
            Create a slip with which {employee.fullName} sets a new password? Slips and invitations that they were given
            before stop working.
          </p>
        </ConfirmDialog>
      )}
      {slip && !asking && (
        <Dialog title="Sign-in slip" onClose={() => setSlip(null)}>
          <p>It is shown only now, and works once.</p>
          <div className="slips">
            <Slip slip={slip} />
          </div>
          <AddressWarning />
          <div className="row end">
            <CopyButton label="Copy link" text={slipLink(window.location.origin, slip)} />
            <Button variant="primary" icon="print-outline" onClick={() => print()}>
              Print
            </Button>
          </div>
        </Dialog>
      )}
    </>
  );
}

export function AccountCard({ employee }: { employee: EmployeeRecord }): ReactElement {
  const { id, signInName, email, hasPassword, mail } = employee;
  const { canMail } = useMe();
  const invite = useAction(() => api.people.invite({ employeeId: id, origin: window.location.origin }));
  const actions = (
    <>
      {canMail && email && !hasPassword && (
        <Button icon="mail-outline" busy={invite.isPending} onClick={() => invite.mutate()}>
          Send invitation
        </Button>
      )}
      <SlipButton employee={employee} />
    </>
  );
  return (
    <Card title="Account" icon="key-outline" actions={actions}>
      <Facts facts={{ 'Signs in as': email && email !== signInName ? `${signInName} or ${email}` : signInName }} />
      {!hasPassword && <Notice>Not signed in yet. Give them a sign-in code so that they can choose a password.</Notice>}
      {mail && <MailNotice mail={mail} />}
    </Card>
  );
}
