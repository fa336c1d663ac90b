import { useState, type ReactElement } from 'react';
import { DATE_COLUMNS, type FileColumn, type ImportChange, type ImportResult } from '@/domain/import/employeeFile';
import { formatDate, plural } from '@/domain/common/format';
import { Button, Chip, Facts, LinkButton, Notice, Table, type Column } from '../../ui';
import { Doubts } from './Doubts';

/** Dates are spelled out, so that a swapped day and month shows. */
const shown = (column: FileColumn, text: string): string =>
  text && DATE_COLUMNS.includes(column) ? formatDate(text, 'full').replaceAll(' ', '\u00A0') : text;

function Value({ change: { before, after }, column }: { change: ImportChange; column: FileColumn }): ReactElement {
  const text = shown(column, after[column]);
  if (!before || before[column] === after[column]) return <div className={before ? 'muted' : undefined}>{text}</div>;
  return (
    <div>
      <strong>{text || 'None'}</strong>
      <small>was {shown(column, before[column]) || 'empty'}</small>
    </div>
  );
}

/** Stacked, so that no change hides beyond the edge of the page. */
const STACKED_COLUMNS: Record<string, FileColumn[]> = {
  Employee: ['employeeNo', 'fullName', 'email', 'phone'],
  Job: ['department', 'position'],
  Employment: ['status', 'joinDate', 'leavingDate'],
  Manager: ['manager'],
  Approver: ['approver'],
  Work: ['locations', 'workPattern'],
};

const COLUMNS: Column<ImportChange>[] = [
  {
    header: 'Row',
    cell: ({ row, before }) => (
      <>
        <div>{row}</div>
        <Chip tone={before ? 'info' : 'good'}>{before ? 'Changed' : 'New'}</Chip>
      </>
    ),
  },
  ...Object.entries(STACKED_COLUMNS).map(([header, columns]) => ({
    header,
    cell: (change: ImportChange) => columns.map((column) => <Value key={column} change={change} column={column} />),
  })),
];

function Imported({ created, updated, unchanged }: ImportResult): ReactElement {
  return (
    <>
      <Notice tone="good">
        Import finished: {created} added, {updated} changed, {unchanged} unchanged.
        {created > 0 && ' New employees need a sign-in slip to set their password.'}
      </Notice>
      <div className="row">
        {created > 0 && (
          <LinkButton to="/employees/slips" variant="primary">
            Make sign-in slips
          </LinkButton>
        )}
        <LinkButton to="/employees">Go to employees</LinkButton>
      </div>
    </>
  );
}

interface ImportPreviewProps {
  result: ImportResult;
  onConfirm(samePeople: string[]): void;
}

export function ImportPreview({ result, onConfirm }: ImportPreviewProps): ReactElement {
  const { created, updated, unchanged, changes, doubts, warnings } = result;
  const [samePeople, setSamePeople] = useState<string[]>([]);
  if (!result.preview) return <Imported {...result} />;
  const count = created + updated;
  return (
    <>
      <div className="row spread">
        <Facts facts={{ New: created, Changed: updated, Unchanged: unchanged }} />
        {count > 0 && (
          <Button
            variant="primary"
            icon="checkmark"
            busy={false}
            disabled={samePeople.length < doubts.length}
            onClick={() => onConfirm(samePeople)}
          >
            Import {plural(count, 'employee')}
          </Button>
        )}
      </div>
      {count === 0 && <Notice>Everyone in this file is already up to date. There is nothing to import.</Notice>}
      {doubts.length > 0 && <Doubts doubts={doubts} confirmed={samePeople} onChange={setSamePeople} />}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
      {count > 0 && <Table label="Preview" columns={COLUMNS} rows={changes} rowKey={({ row }) => row} />}
      {count > changes.length && <p className="muted">And {count - changes.length} more. Every row was checked.</p>}
    </>
  );
}
