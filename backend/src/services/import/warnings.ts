import { plural } from '@/domain/common/format';
import { foldText } from '@/domain/common/search';
import type { Plan, Step } from './plan';
import { firstFew, quoted } from './problems';
import type { Person } from './staff';
import type { EmployeeTable } from './table';

const approves = (person?: Person): boolean => !!person?.isApprover && person.status === 'active';
const leaves = ({ before, after }: Step): boolean => after.status === 'inactive' && before?.status !== 'inactive';

const lettersOf = (name: string): string => foldText(name).replace(/[^\p{L}\p{N}]/gu, '');

const aboutRows = (what: string, rows: { row: number }[]): string[] =>
  rows.length > 0 ? [`${what}: ${plural(rows.length, 'row')} (${firstFew(rows, ({ row }) => String(row))}).`] : [];

/** Departments are matched exactly, so "Sales" and "SALES" would be two. */
function lookAlikes(departments: Set<string>): Set<string> {
  const first = new Map([...departments].reverse().map((name) => [lettersOf(name), name]));
  return new Set([...departments].filter((name) => first.get(lettersOf(name)) !== name));
}

/** What does not stop an import, with what follows from it. */
export function warningsOf({ steps, staff: { people } }: Plan, { ignoredHeadings, rows }: EmployeeTable): string[] {
  const managerIds = new Set<string | null>();
  for (const { status, managerId } of people.values()) if (status === 'active') managerIds.add(managerId);
  const moved = new Set(steps.filter(({ edits }) => edits.department).map(({ after }) => after));
  const settledFirst = [...[...people.values()].filter((person) => !moved.has(person)), ...moved];
  const respelled = lookAlikes(new Set(settledFirst.map(({ department }) => department)));

  const rules: Record<string, (step: Step) => unknown> = {
    'No work location, so every clock event will be flagged': ({ before, after }) =>
      after.status === 'active' && after.locationIds.length === 0 && before?.locationIds.length !== 0,
    'The manager is inactive or no approver, so requests and flags will go to HR': ({ before, after: { managerId } }) =>
      managerId && managerId !== before?.managerId && !approves(people.get(managerId)),
    'No longer an approver, so the requests and flags of their reports will go to HR': ({ before, after }) =>
      approves(before) && !approves(after) && managerIds.has(after.id),
    'The department is spelled almost like another, and filters will keep the two apart': ({ edits }) =>
      respelled.has(edits.department ?? ''),
    'The email is emptied, so they will sign in with their employee number': ({ before, after }) =>
      before?.email && !after.email,
    'Deactivated, so they will be signed out': (step) => step.before && leaves(step),
    'Inactive with no leaving date, so they count as employed until today': (step) =>
      leaves(step) && !step.edits.leavingDate && !step.before?.leavingDate,
    'Reactivated, so they can sign in again with the rights that they had': ({ before, after }) =>
      before?.status === 'inactive' && after.status === 'active',
    'Deactivated earlier, which only "Active" under Status changes': ({ before, after, edits }) =>
      before?.status === 'inactive' && after.status === 'inactive' && Object.keys(edits).length > 0,
  };
  return [
    ...(ignoredHeadings.length > 0 ? [`Columns that are not imported: ${firstFew(ignoredHeadings, quoted)}.`] : []),
    ...aboutRows(
      'Hidden in the workbook, but imported like the others',
      rows.filter(({ hidden }) => hidden),
    ),
    ...Object.entries(rules).flatMap(([what, applies]) => aboutRows(what, steps.filter(applies))),
  ];
}
