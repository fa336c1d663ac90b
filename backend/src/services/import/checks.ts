import { plural } from '@/domain/common/format';
import { managerLoop } from '@/domain/people/reporting';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import type { Plan, Step } from './plan';
import { quoted, type Problems } from './problems';
import type { Person } from './staff';

const MAX_NAMED = 6;

function firstFew(items: (string | number)[], separator = ', '): string {
  return [...items.slice(0, MAX_NAMED), ...(items.length > MAX_NAMED ? ['…'] : [])].join(separator);
}

function emailTaken({ before, after }: Step, owner: Person): string {
  const taken = `${after.email} already belongs to ${owner.fullName}, employee number ${quoted(owner.employeeNo)}.`;
  if (before) return taken;
  const lostZeros = owner.employeeNo.replace(/^0+/, '') === after.employeeNo;
  const advice = lostZeros
    ? 'The number has lost its leading zeros: format the column as text.'
    : 'Use their number to update them, or another email to add someone.';
  return `${taken} This row has the new number ${quoted(after.employeeNo)}. ${advice}`;
}

/** Judged on how the import leaves everyone, so two people may swap emails. */
export async function checkEmailsFree(db: Db, companyId: string, plan: Plan, problems: Problems): Promise<void> {
  const moves = plan.steps.filter(({ after, edits }) => edits.email !== undefined && after.email !== '');
  const moving = new Set(moves.map(({ after }) => after.id));
  const keepers = new Map([...plan.staff.people.values()].filter(({ id }) => !moving.has(id)).map((p) => [p.email, p]));
  const claimedIn = new Map<string, number>();
  for (const step of moves) {
    const { row, after } = step;
    const [keeper, earlier] = [keepers.get(after.email), claimedIn.get(after.email)];
    if (keeper) problems.add(row, 'email', emailTaken(step, keeper));
    else if (earlier)
      problems.add(row, 'email', `${after.email} is also in row ${earlier}. Each person needs their own.`);
    else claimedIn.set(after.email, row);
  }
  for (const emails of inBatches([...claimedIn.keys()])) {
    const holders = await db
      .selectFrom('employees')
      .select(['email', 'companyId'])
      .where('email', 'in', emails)
      .execute();
    for (const { email } of holders.filter((holder) => holder.companyId !== companyId)) {
      problems.add(claimedIn.get(email) ?? 0, 'email', `Another account on this server has the email ${email}.`);
    }
  }
}

export function checkManagers({ steps, staff }: Plan, problems: Problems): void {
  const loop = managerLoop(new Map([...staff.people].map(([id, person]) => [id, person.managerId])));
  if (!loop) return;
  const numbers = [...loop, loop[0] ?? ''].map((id) => staff.people.get(id)?.employeeNo ?? '');
  const message =
    loop.length === 1 ? 'Nobody can be their own manager.' : `These managers form a loop: ${firstFew(numbers, ' → ')}.`;
  const members = new Set(loop);
  for (const { row, after } of steps) if (members.has(after.id)) problems.add(row, 'manager', message);
}

export function warningsOf({ steps, staff }: Plan, ignoredHeadings: string[]): string[] {
  const warnings: string[] = [];
  const warn = (what: string, applies: (step: Step) => boolean): void => {
    const rows = steps.filter(applies).map(({ row }) => row);
    if (rows.length > 0) warnings.push(`${what}: ${plural(rows.length, 'row')} (${firstFew(rows)}).`);
  };
  if (ignoredHeadings.length > 0)
    warnings.push(`Columns that are not imported: ${firstFew(ignoredHeadings.map(quoted))}.`);
  warn('No work location, so every clock event will be flagged', ({ before, after }) => {
    return after.locationIds.length === 0 && before?.locationIds.length !== 0;
  });
  warn('The manager is inactive or no approver, so requests and flags will go to HR', ({ before, after }) => {
    const manager = after.managerId !== before?.managerId && staff.people.get(after.managerId ?? '');
    return !!manager && !(manager.isApprover && manager.status === 'active');
  });
  warn('Deactivated, and an import does not change that', ({ after }) => after.status === 'inactive');
  return warnings;
}
