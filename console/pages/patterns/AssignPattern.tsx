import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { formatDate, plural } from '@/domain/common/format';
import type { IsoDate } from '@/domain/common/time';
import type { PersonRef } from '@/domain/people/people';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { Button, Card, Chip, Loaded, Table } from '../../ui';
import { AssignDialog } from './AssignDialog';
import { COMPANY_HOURS, patternName, usePatterns } from './usePatterns';

interface ButtonProps {
  count: number | undefined;
  /** In place of the count. */
  whom?: string;
  loadIds(): Promise<string[]>;
}

/** Absent while the company has no pattern to assign. */
export function AssignPatternButton({ count = 0, whom, loadIds }: ButtonProps): ReactElement | null {
  const patterns = usePatterns();
  const [open, setOpen] = useState(false);
  if (patterns.every(({ archived }) => archived)) return null;
  return (
    <>
      <Button icon="repeat-outline" disabled={count === 0} onClick={() => setOpen(true)}>
        Assign pattern
      </Button>
      {open && (
        <AssignDialog
          whom={whom ?? plural(count, 'employee')}
          patterns={patterns}
          loadIds={loadIds}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function EmployeePattern({ employee }: { employee: PersonRef }): ReactElement | null {
  const patterns = usePatterns();
  const query = useResource(api.schedule.assignments, { employeeId: employee.id });
  const callOff = useAction((from: IsoDate) => {
    const before = query.data?.items.findLast((assignment) => assignment.from < from);
    return api.schedule.assign({ employeeIds: [employee.id], patternId: before?.patternId ?? null, from });
  }, 'Change called off');
  if (patterns.length === 0) return null;
  const assign = <AssignPatternButton count={1} whom={employee.fullName} loadIds={async () => [employee.id]} />;
  return (
    <Card title="Work pattern" icon="repeat-outline" actions={assign}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <p>{COMPANY_HOURS.label}</p>
          ) : (
            <Table
              label="Assigned patterns"
              rows={items.toReversed()}
              rowKey={({ from }) => from}
              columns={[
                { header: 'From', cell: ({ from }) => formatDate(from, 'full') },
                {
                  header: 'Pattern',
                  cell: ({ patternId, state }) => (
                    <>
                      <Link to={patternId ? `/patterns/${patternId}` : '/settings'}>
                        {patternName(patterns, patternId)}
                      </Link>{' '}
                      {state === 'current' && <Chip tone="good">Now</Chip>}
                    </>
                  ),
                },
                {
                  header: 'Actions',
                  kind: 'actions',
                  cell: ({ from, state }) =>
                    state === 'planned' && (
                      <Button
                        variant="plain"
                        aria-label={`Call off the change on ${formatDate(from, 'full')}`}
                        busy={callOff.isPending}
                        onClick={() => callOff.mutate(from)}
                      >
                        Call off
                      </Button>
                    ),
                },
              ]}
            />
          )
        }
      </Loaded>
    </Card>
  );
}
