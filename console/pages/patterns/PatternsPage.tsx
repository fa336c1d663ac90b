import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { WorkPattern } from '@/domain/schedule/patterns';
import { api } from '../../api/client';
import { useResource } from '../../hooks/useResource';
import { ArchiveButton, Chip, LinkButton, Loaded, PageHeader, Table, type Column } from '../../ui';
import { CycleLines } from './CycleLines';

const COLUMNS: Column<WorkPattern>[] = [
  {
    header: 'Name',
    cell: ({ id, name, archived }) => (
      <>
        <Link to={`/patterns/${id}`}>{name}</Link> {archived && <Chip>Archived</Chip>}
      </>
    ),
  },
  { header: 'Days and times', cell: (pattern) => <CycleLines pattern={pattern} /> },
  { header: 'People', kind: 'number', cell: ({ peopleCount }) => peopleCount },
  {
    header: 'Actions',
    kind: 'actions',
    cell: (pattern) => (
      <ArchiveButton
        update={api.schedule.updatePattern}
        record={pattern}
        effect="It can no longer be assigned. The days that were worked on it stay as they are."
      />
    ),
  },
];

export function PatternsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Work patterns"
        description={
          <>
            Days and times for those who do not keep <Link to="/settings">the company’s hours</Link>. Assign one on a
            person’s page, or to a filtered list under <Link to="/employees">Employees</Link>.
          </>
        }
      >
        <LinkButton to="/patterns/new" variant="primary" icon="add">
          Add pattern
        </LinkButton>
      </PageHeader>
      <Loaded query={useResource(api.schedule.patterns, undefined)}>
        {({ items }) => (
          <Table
            label="Work patterns"
            rows={items}
            columns={COLUMNS}
            rowKey={({ id }) => id}
            empty={{
              icon: 'repeat-outline',
              title: 'Everyone keeps the company’s hours',
              text: 'Add a pattern for part-time work, evenings, nights, rotations or a branch in another time zone.',
            }}
          />
        )}
      </Loaded>
    </>
  );
}
