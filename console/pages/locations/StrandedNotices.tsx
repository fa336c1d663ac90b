import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { plural } from '@/domain/common/format';
import { NO_LOCATION } from '@/domain/people/people';
import { api } from '../../api/client';
import { useResource } from '../../hooks/useResource';
import { Notice } from '../../ui';

/** Whom archiving a site would leave with none. */
export function WouldStrand({ id }: { id: string }): ReactElement | null {
  const staff = useResource(api.locations.staff, { id }).data;
  if (!staff?.assigned) return null;
  return (
    <Notice tone={staff.withNoOther > 0 ? 'warning' : 'info'}>
      It is assigned to {plural(staff.assigned, 'employee')}, of whom {staff.withNoOther || 'none'} would be left with
      no work location. <Link to={`/employees?locationId=${id}`}>List and move them</Link>
    </Notice>
  );
}

export function Stranded(): ReactElement | null {
  const total = useResource(api.people.list, { status: 'active', locationId: NO_LOCATION, limit: 1 }).data?.total;
  if (!total) return null;
  return (
    <Notice tone="warning">
      No work location for {plural(total, 'employee')}, so all their clock events need a note and are flagged.{' '}
      <Link to={`/employees?locationId=${NO_LOCATION}`}>List and move them</Link>
    </Notice>
  );
}
