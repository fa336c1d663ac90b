import { managerLoops } from '@/domain/people/reporting';
import { numberKey } from '@/domain/people/rules';
import { mapInTurns } from '../common/turns';
import { tidy } from './cells';
import { describePerson, nameKey } from './identity';
import type { Plan } from './plan';
import { firstFew, quoted, type Problems } from './problems';
import { meansNothing } from './spelling';
import type { Person, Staff } from './staff';

/** Finds who a Manager cell may mean: by number, else by email, else by name. */
async function managerFinder({ people }: Staff): Promise<(cell: string) => Person[]> {
  const [exact, loose, named] = [new Map<string, Person>(), new Map<string, Person>(), new Map<string, Person[]>()];
  await mapInTurns(people.values(), (person) => {
    const [number, name] = [tidy(person.employeeNo), nameKey(person.fullName)];
    if (number) exact.set(number, person);
    for (const key of [numberKey(number), person.email]) if (key) loose.set(key, person);
    if (name && !named.get(name)?.push(person)) named.set(name, [person]);
  });
  return (cell) => {
    const person = exact.get(cell) ?? loose.get(cell.toLowerCase());
    return person ? [person] : (named.get(nameKey(cell)) ?? []);
  };
}

function managerProblem(cell: string, candidates: Person[]): string {
  if (candidates.length > 1) {
    return `Several people have this name: ${firstFew(candidates, describePerson, '; ')}. Write the manager's number.`;
  }
  const message = `Nobody in the file or the company has the number, email or name ${quoted(cell)}.`;
  return /^\d+$/.test(cell) ? `${message} Check for lost leading zeros.` : message;
}

async function checkLoops({ steps, staff: { people } }: Plan, problems: Problems): Promise<void> {
  const managerOf = new Map(await mapInTurns(people.values(), ({ id, managerId }) => [id, managerId] as const));
  const messages = new Map<string, string>();
  await mapInTurns(managerLoops(managerOf), (loop) => {
    const ring = firstFew([...loop, ...loop.slice(0, 1)], (id) => people.get(id)?.employeeNo ?? '', ' → ');
    const message = loop.length === 1 ? 'Nobody can be their own manager.' : `These managers form a loop: ${ring}.`;
    for (const id of loop) messages.set(id, message);
  });
  await mapInTurns(steps, ({ row, after }) => {
    const message = messages.get(after.id);
    if (message) problems.add(row, 'manager', message);
  });
}

/** Runs once everyone has their final number, name and email, so a manager's row may come anywhere. */
export async function linkManagers(plan: Plan, problems: Problems): Promise<void> {
  const find = await managerFinder(plan.staff);
  await mapInTurns(plan.steps, ({ row, after, edits: { manager: cell } }) => {
    if (cell === undefined) return;
    const candidates = find(cell);
    after.managerId = (candidates.length === 1 && candidates[0]?.id) || null;
    if (!after.managerId && !meansNothing(cell)) problems.add(row, 'manager', managerProblem(cell, candidates));
  });
  await checkLoops(plan, problems);
}
