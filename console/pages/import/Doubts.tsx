import type { ReactElement } from 'react';
import { formatDate, plural } from '@/domain/common/format';
import type { FileCells, ImportChange } from '@/domain/import/employeeFile';
import { Checkbox, Notice, Table, type Column } from '../../ui';

/** Up to here, each row has to be looked at. */
const MAX_ONE_BY_ONE = 10;

interface DoubtsProps {
  doubts: ImportChange[];
  /** The numbers that HR has confirmed. */
  confirmed: string[];
  onChange(confirmed: string[]): void;
}

function Identity({ fullName, email, joinDate }: FileCells): ReactElement {
  return (
    <>
      <strong>{fullName}</strong>
      <small>{email || 'No email'}</small>
      <small>Joined {formatDate(joinDate, 'full')}</small>
    </>
  );
}

export function Doubts({ doubts, confirmed, onChange }: DoubtsProps): ReactElement {
  const columns: Column<ImportChange>[] = [
    { header: 'Row', cell: ({ row }) => row },
    { header: 'Has the number now', cell: ({ before }) => before && <Identity {...before} /> },
    { header: 'Would become', cell: ({ after }) => <Identity {...after} /> },
    {
      header: 'Your answer',
      cell: ({ after: { employeeNo } }) => (
        <Checkbox
          label={`${employeeNo} is the same person`}
          value={confirmed.includes(employeeNo)}
          onChange={(same) =>
            onChange(same ? [...confirmed, employeeNo] : confirmed.filter((each) => each !== employeeNo))
          }
        />
      ),
    },
  ];
  return (
    <>
      <Notice tone="bad">
        In {plural(doubts.length, 'row')}, a number in use seems to stand for someone else, who would take over that
        account with its rights, hours and requests. Give a new hire a number of their own, or confirm that it is the
        same person.
      </Notice>
      <Table label="Rows to confirm" columns={columns} rows={doubts} rowKey={({ row }) => row} />
      {doubts.length > MAX_ONE_BY_ONE && (
        <Checkbox
          label={`I have checked that all ${doubts.length} are the same people`}
          value={confirmed.length === doubts.length}
          onChange={(all) => onChange(all ? doubts.map(({ after }) => after.employeeNo) : [])}
        />
      )}
    </>
  );
}
