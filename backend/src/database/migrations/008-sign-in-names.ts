import { sql } from 'kysely';
import { foldText } from '@/domain/common/search';
import { shiftDate } from '@/domain/common/time';
import { codeOf } from '../failures';
import type { SchemaBuilder } from '../schemaBuilder';
import type { Db } from '../store';

async function hasColumn(db: Db, table: string, column: string): Promise<boolean> {
  const columns = (await db.introspection.getTables()).find(({ name }) => name === table)?.columns ?? [];
  return columns.some(({ name }) => name === column);
}

/** SQLite cannot make a column optional, so the required and unique one takes the part that still is both. */
async function makeEmailOptional(schema: SchemaBuilder): Promise<void> {
  const { db } = schema;
  if (!(await hasColumn(db, 'employees', 'signInKey'))) {
    await db.schema.alterTable('employees').renameColumn('email', 'signInKey').execute();
  }
  await schema.column('employees', 'email', 'line');
  await db.schema
    .createIndex('employees_one_email')
    .unique()
    .on('employees')
    .column('email')
    .execute()
    .catch((error: unknown) => {
      if (codeOf(error) !== 'ER_DUP_KEYNAME') throw error;
    });
}

/** Searching now folds more letters, and SQLite's `lower` knows only ASCII. */
async function foldAgain(db: Db): Promise<void> {
  const rows = await db.selectFrom('employees').select(['id', 'employeeNo', 'numberKey', 'searchText']).execute();
  for (const row of rows) {
    const [numberKey, searchText] = [row.employeeNo.toLowerCase(), foldText(row.searchText)];
    if (numberKey === row.numberKey && searchText === row.searchText) continue;
    await db.updateTable('employees').set({ numberKey, searchText }).where('id', '=', row.id).execute();
  }
}

/** Until now, someone inactive was due up to their last day on record, and never if they had none. */
async function dateLeavers(db: Db): Promise<void> {
  const leavers = await db
    .withTables<{ attendanceDays: { employeeId: string; date: string } }>()
    .selectFrom('employees')
    .select((eb) => [
      'id',
      'joinDate',
      eb
        .selectFrom('attendanceDays')
        .select(({ fn }) => fn.max('date').as('date'))
        .whereRef('employeeId', '=', 'employees.id')
        .as('lastDate'),
    ])
    .where('status', '=', 'inactive')
    .where('leavingDate', 'is', null)
    .execute();
  for (const { id, joinDate, lastDate } of leavers) {
    const leavingDate = lastDate ?? shiftDate(joinDate, -1);
    await db.updateTable('employees').set({ leavingDate }).where('id', '=', id).execute();
  }
}

async function endCodesOfFormerIssuers(db: Db): Promise<void> {
  const withoutHrRights = db
    .selectFrom('employees')
    .select('id')
    .where((eb) => eb.or([eb('isAdmin', '=', 0), eb('status', '=', 'inactive')]));
  await db
    .updateTable('signInCodes')
    .set((eb) => ({ endedAt: eb.ref('createdAt') }))
    .where('endedAt', 'is', null)
    .where('issuedBy', 'in', withoutHrRights)
    .execute();
}

/** Wrong guesses are now counted against whoever makes them, and no longer against the code. */
async function reshapeCodes(schema: SchemaBuilder): Promise<void> {
  const { db } = schema;
  await schema.column('signInCodes', 'linkKeyHash', 'hash');
  await schema.column('signInCodes', 'kind', 'word');
  const unsorted = db.updateTable('signInCodes').where('kind', 'is', null);
  await unsorted.set({ kind: 'mailed' }).where('issuedBy', 'is', null).execute();
  await unsorted.set({ kind: 'slip' }).execute();
  if (await hasColumn(db, 'signInCodes', 'wrongTries')) {
    await db
      .updateTable('signInCodes')
      .set((eb) => ({ endedAt: eb.ref('createdAt') }))
      .where('endedAt', 'is', null)
      .where(sql.ref('wrongTries'), '>=', 5)
      .execute();
    await db.schema.alterTable('signInCodes').dropColumn('wrongTries').execute();
  }
  await schema.column('attempts', 'accountHash', 'hash');
  await schema.index('attempts', ['accountHash']);
  await schema.table('trustedSources', {
    columns: { keyHash: 'hash', employeeId: 'id', expiresAt: 'instant' },
    key: ['keyHash'],
    references: { employeeId: 'employees' },
    indexes: [['employeeId']],
    clustered: true,
  });
}

export async function signInNames(schema: SchemaBuilder): Promise<void> {
  await makeEmailOptional(schema);
  await schema.column('employees', 'numberKey', 'line');
  await schema.column('employees', 'offSite', 'flag');
  await schema.column('employees', 'leavingDate', 'date');
  await schema.column('employees', 'employmentGaps', 'text');
  await schema.db
    .updateTable('employees')
    .set((eb) => ({ email: eb.ref('signInKey'), numberKey: eb.fn<string>('lower', ['employeeNo']), offSite: 0 }))
    .where('offSite', 'is', null)
    .execute();
  await schema.index('employees', ['companyId', 'numberKey']);
  await foldAgain(schema.db);
  await dateLeavers(schema.db);
  await endCodesOfFormerIssuers(schema.db);
  await reshapeCodes(schema);
  await schema.table('mails', {
    columns: {
      employeeId: 'id',
      kind: 'word',
      requestedBy: 'id?',
      origin: 'line?',
      requestedAt: 'instant',
      dueAt: 'instant?',
      tries: 'integer',
      failure: 'word?',
    },
    key: ['employeeId', 'kind'],
    references: { employeeId: 'employees', requestedBy: 'employees' },
    indexes: [['kind', 'dueAt']],
    clustered: true,
  });
}
