import { useState, type ReactElement } from 'react';
import { formatDateTime } from '@/domain/common/format';
import type { EmployeeRecord, SignInCode } from '@/domain/people/people';
import { api } from '../../api/client';
import { useMe } from '../../hooks/useMe';
import { Button, ConfirmDialog, Dialog, Notice, Table } from '../../ui';
import { CopyButton } from '../../ui/CopyButton';

function CodesDialog({ codes, onClose }: { codes: SignInCode[]; onClose(): void }): ReactElement {
  const { timezone } = useMe().company;
  const [first] = codes;
  if (!first) {
    return (
      <Dialog title="Sign-in codes" onClose={onClose}>
        <Notice tone="good">Every active employee already has a password.</Notice>
      </Dialog>
    );
  }
  // Each line starts with fixed text, so that no name can become a formula when pasted into a spreadsheet.
  const lines = codes.map(({ code, fullName, email }) => `Sign-in code for ${fullName} (${email}): ${code}`);
  return (
    <Dialog title="Sign-in codes" wide onClose={onClose}>
      <Notice>
        Codes are shown only now. Each works once, until {formatDateTime(first.expiresAt, timezone)}. People enter
        theirs in the app under “Forgot password, or new here?” and choose a password.
      </Notice>
      <div className="row">
        <CopyButton text={lines.join('\n')} />
        <Button icon="print-outline" onClick={() => print()}>
          Print
        </Button>
      </div>
      <Table
        label="Sign-in codes"
        rows={codes}
        rowKey={({ employeeId }) => employeeId}
        columns={[
          { header: 'Name', cell: ({ fullName }) => fullName },
          { header: 'Number', cell: ({ employeeNo }) => employeeNo },
          { header: 'Email', cell: ({ email }) => email },
          { header: 'Code', cell: ({ code }) => <code>{code}</code> },
        ]}
      />
    </Dialog>
  );
}

function IssueCodes({
  label,
  question,
  issue,
}: {
  label: string;
  question: string;
  issue(): Promise<SignInCode[]>;
}): ReactElement {
  const [asking, setAsking] = useState(false);
  const [codes, setCodes] = useState<SignInCode[] | null>(null);
  return (
    <>
      <Button icon="key-outline" onClick={() => setAsking(true)}>
        {label}
      </Button>
      {asking && (
        <ConfirmDialog
          title={label}
          confirmLabel="Create"
          onConfirm={() => issue().then(setCodes)}
          onClose={() => setAsking(false)}
        >
          <p>{question}</p>
        </ConfirmDialog>
      )}
      {codes && !asking && <CodesDialog codes={codes} onClose={() => setCodes(null)} />}
    </>
  );
}

export function IssueAllCodes(): ReactElement {
  return (
    <IssueCodes
      label="Sign-in codes"
      question="Create a code for every active employee who has no password yet? Codes that they were given before stop working."
      issue={async () => (await api.people.issueFirstCodes({})).items}
    />
  );
}

export function IssueOneCode({ employee }: { employee: EmployeeRecord }): ReactElement {
  return (
    <IssueCodes
      label="Sign-in code"
      question={`Create a code with which ${employee.fullName} sets a new password? A code that they were given before stops working.`}
      issue={async () => [await api.people.issueCode({ id: employee.id })]}
    />
  );
}
