import type { ReactElement } from 'react';
import { type Problem } from '../../api/client';
import { Button, Notice, Table, type Column } from '../../ui';

const COLUMNS: Column<[string, string]>[] = [
  { header: 'Where', cell: ([place]) => <strong className="nowrap">{place}</strong> },
  { header: 'What to mend', cell: ([, message]) => <span className="prose">{message}</span> },
];

export function ImportProblems({ problem, onRetry }: { problem: Problem; onRetry(): void }): ReactElement {
  const cells = Object.entries(problem.fields ?? {}).filter(([place]) => place.startsWith('Row '));
  // The message's further lines repeat the first cells.
  const [summary] = problem.message.split('\n');
  return (
    <>
      <Notice tone="bad">
        {summary} {cells.length > 0 && 'Mend the file and choose it again.'}
      </Notice>
      {cells.length > 0 && <Table label="Problems" columns={COLUMNS} rows={cells} rowKey={([place]) => place} />}
      {(!problem.fields || problem.code === 'unconfirmed_people') && (
        <div className="row">
          <Button icon="refresh" onClick={onRetry}>
            Try again
          </Button>
        </div>
      )}
    </>
  );
}
