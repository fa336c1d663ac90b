import { SAMPLE_ADMIN_EMAIL, type SetupInput } from '@/domain/company/setup';
import { DEFAULT_MAX_CLAIM_AMOUNT, type Company } from '@/domain/company/company';
import { localDate } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { conflict, invalid, Refusal } from '../../errors';
import { companyColumns } from './companies';
import { insertEmployee, type NewEmployee } from '../people/employees';
import { insertLocation, type LocationFields } from './locations';
import { digest, hashPassword, newToken } from '../auth/secrets';
import { startSession } from '../auth/sessions';

export type NewCompany = Omit<SetupInput, 'token' | 'location'> & { location?: LocationFields; flagBrowser?: boolean };

interface Founded {
  company: Company;
  adminId: string;
  admin: NewEmployee & { email: string };
}

export async function insertCompany(
  tx: Db,
  input: Omit<NewCompany, 'password'>,
  passwordHash: string,
  now: number,
): Promise<Founded> {
  const { name, timezone, currency, flagBrowser = true } = input;
  if (await tx.selectFrom('employees').select('id').where('email', '=', input.adminEmail).executeTakeFirst()) {
    throw invalid({ adminEmail: 'Another account has this email.' });
  }
  const hours = { workdays: [1, 2, 3, 4, 5], workStart: '09:00', graceMinutes: 10 };
  const company: Company = {
    id: newId(),
    name,
    timezone,
    currency,
    flagBrowser,
    ...hours,
    maxClaimAmount: DEFAULT_MAX_CLAIM_AMOUNT,
    closedThrough: null,
    firstClockDate: null,
  };
  await tx
    .insertInto('companies')
    .values({ ...companyColumns(company), revision: 0 })
    .execute();
  const admin: Founded['admin'] = {
    // No staff list uses this number, so a first import cannot overwrite the administrator by accident.
    employeeNo: 'ADMIN',
    fullName: input.adminName,
    email: input.adminEmail,
    phone: null,
    department: 'HR',
    position: 'HR administrator',
    managerId: null,
    isApprover: true,
    isAdmin: true,
    joinDate: localDate(now, timezone),
    status: 'active',
    locationIds: input.location ? [(await insertLocation(tx, company.id, input.location)).id] : [],
  };
  await tx.deleteFrom('setupLinks').execute();
  return { company, admin, adminId: await insertEmployee(tx, company.id, admin, passwordHash) };
}

export async function createCompany({ store, now }: Context, input: NewCompany): Promise<Company> {
  const passwordHash = await hashPassword(input.password);
  return (await store.write((tx) => insertCompany(tx, input, passwordHash, now()))).company;
}

async function addSetupLink(tx: Db): Promise<string> {
  const token = newToken();
  await tx
    .insertInto('setupLinks')
    .values({ tokenHash: digest(token) })
    .execute();
  return token;
}

const firstCompany = (db: Db): Promise<{ id: string } | undefined> =>
  db.selectFrom('companies').select('id').orderBy('id').limit(1).executeTakeFirst();

/** The token of a link that sets up the first company; null once there is one. */
export function issueSetupToken({ store }: Context): Promise<string | null> {
  return store.write(async (tx) => ((await firstCompany(tx)) ? null : addSetupLink(tx)));
}

/** The sample is a server's first company. It stops being one when its administrator gets a real email. */
async function findSample(db: Db): Promise<string | undefined> {
  const admin = await db
    .selectFrom('employees')
    .select('companyId')
    .where('email', '=', SAMPLE_ADMIN_EMAIL)
    .executeTakeFirst();
  return admin?.companyId === (await firstCompany(db))?.id ? admin?.companyId : undefined;
}

/** The token of a link that sets up a company in place of the sample. */
export function leaveSample({ store }: Context, companyId: string): Promise<string> {
  return store.write(async (tx) => {
    if ((await findSample(tx)) !== companyId) throw conflict('Only the sample company can be replaced.');
    return addSetupLink(tx);
  });
}

/** Also frees their emails and sign-in names, since people add themselves to the sample while they try it. */
async function endAccountsOf(tx: Db, companyId: string): Promise<void> {
  const people = tx.selectFrom('employees').select('id').where('companyId', '=', companyId);
  await tx.deleteFrom('sessions').where('employeeId', 'in', people).execute();
  await tx
    .updateTable('employees')
    .set((eb) => ({
      status: 'inactive',
      passwordHash: null,
      email: null,
      signInKey: eb.ref('id'),
      leavingDate: eb.ref('joinDate'),
    }))
    .where('companyId', '=', companyId)
    .execute();
}

/** Inside a transaction this holds every link, so that two people setting up at once make one company. */
export async function checkSetupToken(db: Db, token: string): Promise<void> {
  const links = await db.selectFrom('setupLinks').select('tokenHash').forUpdate().execute();
  if (!links.some((link) => link.tokenHash === digest(token))) {
    throw new Refusal('setup_link_dead', 'This set-up link is not valid or has been used. Sign in instead.');
  }
}

/** Answers with a session of the new administrator. */
export async function setUp({ store, now }: Context, input: SetupInput): Promise<string> {
  const passwordHash = await hashPassword(input.password);
  return store.write(async (tx) => {
    await checkSetupToken(tx, input.token);
    const sampleId = await findSample(tx);
    if (sampleId) await endAccountsOf(tx, sampleId);
    const { adminId } = await insertCompany(tx, input, passwordHash, now());
    return startSession(tx, adminId, now());
  });
}
