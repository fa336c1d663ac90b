import type { Company } from '@/domain/company/company';
import type { SetupInput } from '@/domain/company/setup';
import { localDate } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { invalid, Refusal } from '../../errors';
import { companyColumns } from './companies';
import { insertEmployee, type EmployeeFields } from '../people/employees';
import { insertLocation, type LocationFields } from './locations';
import { digest, hashPassword, newToken } from '../auth/secrets';
import { startSession } from '../auth/sessions';

export type NewCompany = Omit<SetupInput, 'token' | 'location'> & { location?: LocationFields; flagBrowser?: boolean };

interface Founded {
  company: Company;
  adminId: string;
  admin: EmployeeFields;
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
  const company: Company = { id: newId(), name, timezone, currency, flagBrowser, ...hours };
  await tx
    .insertInto('companies')
    .values({ ...companyColumns(company), revision: 0 })
    .execute();
  const admin: EmployeeFields = {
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

/** The token of a link that sets up the first company; null once there is one. */
export function issueSetupToken({ store }: Context): Promise<string | null> {
  return store.write(async (tx) => {
    if (await tx.selectFrom('companies').select('id').limit(1).executeTakeFirst()) return null;
    const token = newToken();
    await tx
      .insertInto('setupLinks')
      .values({ tokenHash: digest(token) })
      .execute();
    return token;
  });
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
    const { adminId } = await insertCompany(tx, input, passwordHash, now());
    return startSession(tx, adminId, now());
  });
}
