import type { Db } from '../../database/store';
import { inTurns, mapInTurns } from '../common/turns';
import { describePerson, LOST_ZEROS } from './identity';
import type { Plan, Step } from './plan';
import { quoted, type Problems } from './problems';
import { withoutLeadingZeros } from './spelling';
import type { Person } from './staff';

function emailTaken({ before, after }: Step, owner: Person): string {
  const taken = `${after.email} already belongs to ${describePerson(owner)}.`;
  if (before) return taken;
  const lostZeros = withoutLeadingZeros(owner.employeeNo) === after.employeeNo;
  const advice = lostZeros ? LOST_ZEROS : 'Use their number to update them, or another email to add someone.';
  return `${taken} This row has the new number ${quoted(after.employeeNo)}. ${advice}`;
}

/** Judged on how the import leaves everyone, so two people may swap emails. */
export async function checkEmailsFree(db: Db, companyId: string, plan: Plan, problems: Problems): Promise<void> {
  const moves = plan.steps.filter(({ edits }) => edits.email);
  const moving = new Set(moves.map(({ after }) => after));
  const [keepers, claimedIn] = [new Map<string | null, Person>(), new Map<string, number>()];
  await mapInTurns(plan.staff.people.values(), (person) => moving.has(person) || keepers.set(person.email, person));
  await mapInTurns(moves, (step) => {
    const [row, email] = [step.row, step.edits.email ?? ''];
    const [keeper, earlier] = [keepers.get(email), claimedIn.get(email)];
    if (keeper) problems.add(row, 'email', emailTaken(step, keeper));
    else if (earlier) problems.add(row, 'email', `${email} is also in row ${earlier}. Each person needs their own.`);
    else claimedIn.set(email, row);
  });
  await inTurns([...claimedIn.keys()], async (emails) => {
    const holders = await db
      .selectFrom('employees')
      .select(['email', 'companyId'])
      .where('email', 'in', emails)
      .execute();
    for (const { email } of holders.filter((holder) => holder.companyId !== companyId)) {
      problems.add(claimedIn.get(email ?? '') ?? 0, 'email', `Another account on this server has the email ${email}.`);
    }
  });
}

export function checkAdminRemains({ steps, staff }: Plan, problems: Problems): void {
  const hasHrRights = (person?: Person): boolean => !!person?.isAdmin && person.status === 'active';
  if ([...staff.people.values()].some(hasHrRights)) return;
  for (const { row } of steps.filter(({ before }) => hasHrRights(before))) {
    problems.add(row, 'status', 'This would leave no active HR administrator. Appoint another first.');
  }
}
