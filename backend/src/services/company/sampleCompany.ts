import { SAMPLE_ADMIN_EMAIL, type SampleAccount } from '@/domain/company/setup';
import type { Contract } from '@/domain/contract';
import type { ParsedOf } from '@/domain/contract/route';
import type { Context } from '../../context';
import { insertEmployee } from '../people/employees';
import { addSampleLeaveTypes } from '../requests/leaveTypes';
import { hashPassword, newToken } from '../auth/secrets';
import { checkSetupToken, insertCompany } from './setup';

async function sampleAccount(
  role: string,
  name: string,
  email: string,
): Promise<{ shown: SampleAccount; passwordHash: string }> {
  const password = newToken(9);
  const shown = { role, fullName: `Sample ${name}`, email, password };
  return { shown, passwordHash: await hashPassword(password) };
}

/** A company to try things in: an administrator, a manager and the manager's report. */
export async function setUpSample(
  { store, now }: Context,
  input: ParsedOf<Contract['setup']['sampleCompany']>,
): Promise<SampleAccount[]> {
  const { token, timezone, lat = -6.2, lng = 106.8 } = input;
  const [employee, manager, hr] = await Promise.all([
    sampleAccount('Employee', 'Employee', 'employee@sample.example'),
    sampleAccount('Manager', 'Manager', 'manager@sample.example'),
    sampleAccount('HR administrator', 'Administrator', SAMPLE_ADMIN_EMAIL),
  ]);
  await store.write(async (tx) => {
    await checkSetupToken(tx, token);
    const sample = {
      name: 'Sample Company',
      timezone,
      currency: 'USD',
      flagBrowser: false,
      adminName: hr.shown.fullName,
      adminEmail: hr.shown.email,
      location: { name: 'Sample office', lat, lng, radiusM: 100 },
    };
    const { company, admin, adminId } = await insertCompany(tx, sample, hr.passwordHash, now());
    await addSampleLeaveTypes(tx, company.id);
    let managerId = adminId;
    for (const [i, { shown, passwordHash }] of [manager, employee].entries()) {
      const { fullName, email, role: position } = shown;
      const job = { employeeNo: `S-00${i + 1}`, department: 'Operations', position, managerId };
      const fields = { ...admin, ...job, fullName, email, isAdmin: false, isApprover: shown === manager.shown };
      managerId = await insertEmployee(tx, company.id, fields, passwordHash);
    }
  });
  return [employee.shown, manager.shown, hr.shown];
}
