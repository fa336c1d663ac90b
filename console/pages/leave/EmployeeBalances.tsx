import { useState, type ReactElement } from 'react';
import { yearOf } from '@/domain/requests/leave';
import { balanceIn, isUnpaid, MAX_ANNUAL_DAYS, type LeaveType } from '@/domain/requests/leaveTypes';
import { api } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { Button, Card, FormDialog, LinkButton, Loaded, Segmented, Table, TextField, type Column } from '../../ui';

interface Row {
  type: LeaveType;
  year: number;
  entitled: number;
  used: number;
}

function EntitlementDialog({
  employeeId,
  row,
  onClose,
}: {
  employeeId: string;
  row: Row;
  onClose(): void;
}): ReactElement {
  const { type, year } = row;
  const form = useForm({
    initial: { entitled: String(row.entitled) },
    submit: ({ entitled }) =>
      api.leave.setEntitlement({ id: employeeId, leaveTypeId: type.id, year, entitled: Number(entitled) }),
    success: 'Entitlement saved',
    onDone: onClose,
  });
  return (
    <FormDialog title={`${type.name} in ${year}`} form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        label="Days entitled"
        type="number"
        required
        min={0}
        max={MAX_ANNUAL_DAYS}
        step={0.5}
        {...form.field('entitled')}
      />
    </FormDialog>
  );
}

export function EmployeeBalances({ employeeId }: { employeeId: string }): ReactElement {
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const [editing, setEditing] = useState<Row | null>(null);
  const query = useResource(api.leave.balances, { id: employeeId, year });
  const years = [thisYear - 1, thisYear, thisYear + 1].map((option) => ({
    value: String(option),
    label: String(option),
  }));

  const columns: Column<Row>[] = [
    { header: 'Leave type', cell: ({ type }) => type.name },
    { header: 'Entitled', kind: 'number', cell: ({ type, entitled }) => (isUnpaid(type) ? 'No limit' : entitled) },
    { header: 'Used', kind: 'number', cell: ({ used }) => used },
    { header: 'Left', kind: 'number', cell: ({ type, entitled, used }) => (isUnpaid(type) ? '–' : entitled - used) },
    {
      header: 'Actions',
      kind: 'actions',
      cell: (row) =>
        !isUnpaid(row.type) && (
          <Button variant="plain" aria-label={`Change ${row.type.name}`} onClick={() => setEditing(row)}>
            Change
          </Button>
        ),
    },
  ];

  return (
    <Card
      title="Leave balances"
      icon="airplane-outline"
      actions={
        <Segmented label="Year" options={years} value={String(year)} onChange={(value) => setYear(Number(value))} />
      }
    >
      <Loaded query={query}>
        {({ leaveTypes, balances }) => (
          <Table
            label="Leave balances"
            columns={columns}
            rows={leaveTypes.map((type) => ({ type, year, ...balanceIn(year, type, balances) }))}
            rowKey={({ type }) => type.id}
            empty={{
              icon: 'airplane-outline',
              title: 'No leave types yet',
              text: 'Each leave type gives everyone a balance.',
              action: <LinkButton to="/leave-types">Set up leave types</LinkButton>,
            }}
          />
        )}
      </Loaded>
      {editing && <EntitlementDialog employeeId={employeeId} row={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}
