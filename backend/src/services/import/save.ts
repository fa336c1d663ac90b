import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { employeeColumns } from '../people/employees';
import { endCodes } from '../auth/signInCodes';
import { movesSites, type Step } from './plan';
import type { Person } from './staff';

type Update = ReturnType<typeof employeeColumns> & { id: string };

const updatePerson = prepared<Update>()((db, { id, isAdmin, status, ...columns }) =>
  db.updateTable('employees').set(columns).where('id', '=', id),
);

/** A row may only name a manager who is already stored. */
function managersFirst(people: Person[]): Person[] {
  const waiting = new Map(people.map((person) => [person.id, person]));
  return people.flatMap(({ id }) => {
    const chain: Person[] = [];
    for (let next = waiting.get(id); next; next = waiting.get(next.managerId ?? '')) {
      waiting.delete(next.id);
      chain.push(next);
    }
    return chain.reverse();
  });
}

/** Frees the old emails first, since a unique key would stop two people from swapping theirs. */
async function releaseEmails(tx: Db, steps: Step[], now: number): Promise<void> {
  const ids = steps.filter(({ before, after }) => before && before.email !== after.email).map(({ after }) => after.id);
  for (const batch of inBatches(ids)) {
    await tx
      .updateTable('employees')
      .set((eb) => ({ email: eb.ref('id') }))
      .where('id', 'in', batch)
      .execute();
  }
  for (const id of ids) await endCodes(tx, id, now);
}

async function saveSites(tx: Db, companyId: string, steps: Step[]): Promise<void> {
  const inUse = tx
    .selectFrom('workLocations')
    .select('id')
    .where('companyId', '=', companyId)
    .where('archived', '=', 0);
  for (const ids of inBatches(steps.flatMap(({ before }) => before?.id ?? []))) {
    await tx.deleteFrom('employeeLocations').where('employeeId', 'in', ids).where('locationId', 'in', inUse).execute();
  }
  const links = steps.flatMap(({ after }) =>
    after.locationIds.map((locationId) => ({ employeeId: after.id, locationId })),
  );
  for (const batch of inBatches(links)) await tx.insertInto('employeeLocations').values(batch).execute();
}

export async function saveSteps(tx: Db, companyId: string, steps: Step[], now: number): Promise<void> {
  await releaseEmails(tx, steps, now);
  const added = managersFirst(steps.filter(({ before }) => !before).map(({ after }) => after));
  for (const batch of inBatches(added)) {
    const rows = batch.map((person) => ({ id: person.id, companyId, ...employeeColumns(person) }));
    await tx.insertInto('employees').values(rows).execute();
  }
  for (const { before, after } of steps)
    if (before) await updatePerson(tx, { id: after.id, ...employeeColumns(after) });
  await saveSites(tx, companyId, steps.filter(movesSites));
}
