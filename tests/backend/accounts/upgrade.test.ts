import { signInNames } from '@/backend/src/database/migrations/008-sign-in-names';
import { openStore } from '@/backend/src/database/open';
import { SchemaBuilder } from '@/backend/src/database/schemaBuilder';
import { digest, hashPassword } from '@/backend/src/services/auth/secrets';
import { readSettings } from '@/backend/src/settings';
import { client, PASSWORD, signIn } from '../../support/company';
import { emptyStore, onMariaDb, startServer } from '../../support/server';
import { hrDesk } from '../../support/staff';

test('accounts and codes of the released schema open, also when the migration runs twice', async () => {
  const env = await emptyStore();
  const store = await openStore(readSettings(env as NodeJS.ProcessEnv).database, { upTo: '007-review-index' });
  const passwordHash = await hashPassword(PASSWORD);
  const person = (id: string, more: object = {}) => ({
    ...{ id, companyId: 'c', employeeNo: id, fullName: `Sample ${id}`, email: `${id}@sample.example`, passwordHash },
    ...{ department: 'Sales', position: 'Associate', isApprover: 0, isAdmin: 0, joinDate: '2026-01-05' },
    ...{ status: 'active', searchText: `sample ${id}`, ...more },
  });
  const code = (id: string, issuedBy: string, wrongTries = 0) => ({
    ...{ id, employeeId: 'søren', codeHash: digest(`søren ${id}`), issuedBy, wrongTries },
    ...{ createdAt: Date.now(), expiresAt: Date.now() + 3_600_000 },
  });
  await store.write(async (tx: any) => {
    const hours = { workdays: '12345', workStart: '09:00', graceMinutes: 10, flagBrowser: 0, revision: 0 };
    await tx
      .insertInto('companies')
      .values({ id: 'c', name: 'Sample Company', timezone: 'UTC', currency: 'USD', ...hours })
      .execute();
    const people = [
      person('hr', { isAdmin: 1, employeeNo: 'Ö2' }),
      person('søren', { employeeNo: 'ö2', phone: 'abc' }),
      person('leaver', { status: 'inactive', isAdmin: 1 }),
    ];
    await tx.insertInto('employees').values(people).execute();
    await tx
      .insertInto('signInCodes')
      .values([code('1', 'leaver'), code('2', 'hr', 5), code('3', 'hr')])
      .execute();
    // As after a kill. SQLite would have rolled all of it back.
    if (onMariaDb) await signInNames(new SchemaBuilder(tx, 'mysql'));
  });
  await store.close();

  const server = await startServer({ env });
  const hr = hrDesk(await signIn(server, 'hr@sample.example'));
  expect(await hr.names({ search: 'soren' })).toEqual(['Sample søren']);
  expect(await hr.record({ id: 'leaver' })).toMatchObject({
    email: 'leaver@sample.example',
    offSite: false,
    leavingDate: '2026-01-04',
  });
  expect((await hr.change({ id: 'søren' }, { position: 'Lead' })).status).toBe(200);
  const redeem = async (typed: string) =>
    (await client(server).post('/auth/reset', { email: 'søren@sample.example', code: typed, password: PASSWORD }))
      .status;
  expect([await redeem('1'), await redeem('2'), await redeem('3')]).toEqual([422, 422, 204]);
});
