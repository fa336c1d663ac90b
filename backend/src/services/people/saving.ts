import type { IsoDate } from '@/domain/common/time';
import { employmentAfter, type EmploymentChange } from '@/domain/people/employment';
import type { EmployeeDetails } from '@/domain/people/people';
import { isEmailKey } from '@/domain/people/signInName';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import { together } from '../../database/together';
import { inBatches } from '../../database/values';
import { followAccessChanges } from './access';
import { detailColumns, EMPLOYMENT_COLUMNS, employmentColumns, employmentOf, type DetailColumns } from './columns';
import { withSignInKeys } from '../auth/signInNames';
import { queueJudging } from '../clock/judgingAgain';
import { tellDeciders } from '../requests/notices';
import { tellFixApprovers } from '../team/fixNotices';

export type PersonToSave = EmployeeDetails & EmploymentChange & { id: string };

type SavedColumns = DetailColumns & Pick<EmployeeRow, 'id' | 'signInKey' | 'employmentGaps'>;

interface PersonChange {
  before: EmployeeRow;
  after: SavedColumns;
}

/** A row may only name a manager who is already stored. */
function managersFirst<Person extends PersonToSave>(people: Person[]): Person[] {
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

export async function insertPeople(
  tx: Db,
  companyId: string,
  people: (PersonToSave & { passwordHash?: string | null })[],
): Promise<void> {
  for (const batch of inBatches(managersFirst(await withSignInKeys(tx, people)))) {
    const rows = batch.map(({ id, signInKey, passwordHash = null, ...details }) => ({
      ...{ id, companyId, signInKey, passwordHash },
      ...detailColumns(details),
    }));
    await tx.insertInto('employees').values(rows).execute();
  }
}

/** Someone who signs in by their number goes on doing so when they get an email, which then works too. */
function losesName({ before, after }: PersonChange): boolean {
  return isEmailKey(before.signInKey) ? before.email !== after.email : before.numberKey !== after.numberKey;
}

const changesAnyOf =
  (...columns: (keyof SavedColumns)[]) =>
  ({ before, after }: PersonChange): boolean =>
    columns.some((column) => before[column] !== after[column]);

const changesDays = changesAnyOf(...EMPLOYMENT_COLUMNS, 'offSite');
const changesDeciders = changesAnyOf('managerId', 'isApprover', 'isAdmin', 'status');

/** Frees the old emails and names first, since a unique key would stop two people from swapping theirs. */
async function release(tx: Db, column: 'email' | 'signInKey', changes: PersonChange[]): Promise<void> {
  for (const ids of inBatches(changes.map(({ after }) => after.id))) {
    await tx
      .updateTable('employees')
      .set(column, (eb) => eb.ref('id'))
      .where('id', 'in', ids)
      .execute();
  }
}

const updatePerson = prepared<SavedColumns>()((db, { id, ...columns }) =>
  db.updateTable('employees').set(columns).where('id', '=', id),
);

async function changesTo(tx: Db, people: PersonToSave[], today: IsoDate): Promise<PersonChange[]> {
  const stored = new Map<string, EmployeeRow>();
  for (const ids of inBatches(people.map(({ id }) => id))) {
    const rows = await tx.selectFrom('employees').selectAll().where('id', 'in', ids).forUpdate().execute();
    for (const row of rows) stored.set(row.id, row);
  }
  return people.flatMap((person) => {
    const before = stored.get(person.id);
    if (!before) return [];
    const { id, signInKey, status } = before;
    const employment = employmentAfter({ ...employmentOf(before), status }, person, today);
    return { before, after: { id, signInKey, ...detailColumns(person), ...employmentColumns(employment) } };
  });
}

/**
 * Adds or changes people whose details have been checked, with all that follows for their sign-in names, employment,
 * codes and sessions. Call `finishJudging` after the transaction, to bring their days up to date.
 */
export async function savePeople(
  tx: Db,
  companyId: string,
  people: PersonToSave[],
  { now, today }: { now: number; today: IsoDate },
): Promise<void> {
  const changes = await changesTo(tx, people, today);
  const renamed = changes.filter(losesName);
  const readdressed = changes.filter(({ before, after }) => before.email !== after.email);
  await release(tx, 'email', readdressed);
  await release(tx, 'signInKey', renamed);

  const known = new Set(changes.map(({ after }) => after.id));
  const added = people
    .filter(({ id }) => !known.has(id))
    .map((person) => ({ ...person, ...employmentAfter({ ...person, gaps: [] }, person, today) }));
  await insertPeople(tx, companyId, added);

  const named = await withSignInKeys(
    tx,
    renamed.map(({ after }) => after),
  );
  const newKeys = new Map(named.map(({ id, signInKey }) => [id, signInKey]));
  for (const { after } of changes) after.signInKey = newKeys.get(after.id) ?? after.signInKey;
  const update =
    ({ after }: PersonChange) =>
    () =>
      updatePerson(tx, after);
  for (const batch of inBatches(changes)) await together(tx, ...batch.map(update));
  await followAccessChanges(tx, companyId, changes, now);
  if (changes.some(changesDeciders) || added.some(({ isAdmin }) => isAdmin)) {
    await tellDeciders(tx, companyId);
    await tellFixApprovers(tx, companyId);
  }
  const employeeIds = changes.filter(changesDays).map(({ after }) => after.id);
  await queueJudging(tx, companyId, { employeeIds, mode: 'judge', reason: 'The dates of employment changed' });
}
