import type { ReactElement } from 'react';
import { parseCoordinates } from '@/domain/company/coordinates';
import type { SampleAccount } from '@/domain/company/setup';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { Form, Notice, Table } from '../../ui';
import { CopyButton } from '../../ui/CopyButton';
import { coordinatesError, CoordinatesField } from '../locations/LocationFields';

export function SampleCompanyForm({
  token,
  onDone,
}: {
  token: string;
  onDone(accounts: SampleAccount[]): void;
}): ReactElement {
  const form = useForm({
    initial: { coordinates: '' },
    validate: ({ coordinates }) => ({ coordinates: coordinates.trim() && coordinatesError(coordinates) }),
    submit({ coordinates }) {
      const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
      return api.setup.sampleCompany({ token, timezone, ...parseCoordinates(coordinates) });
    },
    onDone: ({ accounts }) => onDone(accounts),
  });
  return (
    <Form form={form} submitLabel="Create sample company">
      <p>
        A made-up company with sample people, to try the app and the console. To try clocking on site, put its office
        where you are.
      </p>
      <CoordinatesField {...form.field('coordinates')} />
    </Form>
  );
}

export function SampleAccounts({ accounts }: { accounts: SampleAccount[] }): ReactElement {
  return (
    <>
      <Notice tone="warning">These passwords are shown only now. Copy them before you close this page.</Notice>
      <Table
        label="Sample accounts"
        rows={accounts}
        rowKey={({ email }) => email}
        columns={[
          { header: 'Role', cell: ({ role }) => role },
          { header: 'Email', cell: ({ email }) => email },
          { header: 'Password', cell: ({ password }) => <code>{password}</code> },
        ]}
      />
      <div className="row">
        <CopyButton text={accounts.map(({ role, email, password }) => `${role}: ${email} ${password}`).join('\n')} />
      </div>
    </>
  );
}
