import type { IsoDate } from '@/domain/common/time';
import type { people } from '@/domain/contract/people';
import type { ParsedOf } from '@/domain/contract/route';
import type { EmployeeDetails, EmployeeRecord } from '@/domain/people/people';
import { managerLoops } from '@/domain/people/reporting';
import { employeeProblems, numberKey } from '@/domain/people/rules';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { invalid } from '../../errors';
import { todayOf, type Actor } from '../auth/sessions';
import { finishJudging } from '../clock/judgingAgain';
import { changeCompany, listLocations } from '../company/companies';
import { refuseIfImporting } from '../import/journal';
import { employeeRecord, findEmployee, toEmployee } from './directory';
import { insertPeople, savePeople } from './saving';

export type NewEmployee = Omit<EmployeeDetails, 'offSite' | 'leavingDate'> &
  Partial<EmployeeDetails> & { locationIds: string[] };

/** Stored numbers may differ only in case, so a number is checked only when it changes. */
async function checkUnique(
  tx: Db,
  companyId: string,
  { id, email, employeeNo }: EmployeeDetails & { id: string },
  before?: EmployeeDetails,
): Promise<void> {
  await refuseIfImporting(tx, [id, email, employeeNo]);
  const others = tx.selectFrom('employees').select('id').where('id', '!=', id);
  if (email && (await others.where('email', '=', email).executeTakeFirst())) {
    throw invalid({ email: 'Another account has this email.' });
  }
  const namesakes = others.where('companyId', '=', companyId).where('numberKey', '=', numberKey(employeeNo));
  if (employeeNo !== before?.employeeNo && (await namesakes.executeTakeFirst())) {
    throw invalid({ employeeNo: 'Another employee has this number.' });
  }
}

function checkRules(after: EmployeeDetails, before: EmployeeDetails | undefined, today: IsoDate): void {
  const problems = employeeProblems(after, before, today);
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/** Reads only the chain of managers above the person. */
async function checkManager(tx: Db, companyId: string, id: string, managerId: string | null): Promise<void> {
  const managerOf = new Map([[id, managerId]]);
  for (let next = managerId; next && !managerOf.has(next); next = managerOf.get(next) ?? null) {
    const manager = await tx
      .selectFrom('employees')
      .select('managerId')
      .where('id', '=', next)
      .where('companyId', '=', companyId)
      .executeTakeFirst();
    if (!manager) throw invalid({ managerId: 'This manager is not an employee of the company.' });
    managerOf.set(next, manager.managerId);
  }
  if (managerLoops(managerOf).length > 0)
    throw invalid({ managerId: 'This would make the employee their own manager.' });
}

async function assignSites(tx: Db, companyId: string, employeeId: string, locationIds: string[]): Promise<void> {
  const known = new Set((await listLocations(tx, companyId)).map((site) => site.id));
  if (locationIds.some((id) => !known.has(id))) {
    throw invalid({ locationIds: 'One of these is not a work location of the company.' });
  }
  await tx.deleteFrom('employeeLocations').where('employeeId', '=', employeeId).execute();
  const rows = [...new Set(locationIds)].map((locationId) => ({ employeeId, locationId }));
  if (rows.length > 0) await tx.insertInto('employeeLocations').values(rows).execute();
}

export async function insertEmployee(
  tx: Db,
  companyId: string,
  fields: NewEmployee,
  passwordHash: string | null,
): Promise<string> {
  const person = { offSite: false, leavingDate: null, ...fields, id: newId(), passwordHash };
  await checkUnique(tx, companyId, person);
  await checkManager(tx, companyId, person.id, person.managerId);
  await insertPeople(tx, companyId, [person]);
  await assignSites(tx, companyId, person.id, person.locationIds);
  return person.id;
}

export function addEmployee(context: Context, actor: Actor, fields: NewEmployee): Promise<EmployeeRecord> {
  const [companyId, today] = [actor.company.id, todayOf(context, actor)];
  const leavingDate = fields.leavingDate ?? (fields.status === 'inactive' ? today : null);
  const person = { offSite: false, ...fields, leavingDate };
  checkRules(person, undefined, today);
  return changeCompany(context, companyId, async (tx) =>
    employeeRecord(tx, companyId, await insertEmployee(tx, companyId, person, null)),
  );
}

export async function updateEmployee(
  context: Context,
  actor: Actor,
  { id, locationIds, ...changes }: ParsedOf<typeof people.update>,
): Promise<EmployeeRecord> {
  const [companyId, today] = [actor.company.id, todayOf(context, actor, id)];
  const record = await changeCompany(context, companyId, async (tx) => {
    const before = toEmployee(await findEmployee(tx, companyId, id));
    const after = { ...before, ...changes };
    checkRules(after, before, today);
    await checkUnique(tx, companyId, after, before);
    await checkManager(tx, companyId, id, after.managerId);
    await savePeople(tx, companyId, [after], { now: context.now(), today });
    if (locationIds) await assignSites(tx, companyId, id, locationIds);
    return employeeRecord(tx, companyId, id);
  });
  await finishJudging(context);
  return record;
}
