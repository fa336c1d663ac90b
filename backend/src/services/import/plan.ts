import { FILE_COLUMNS, type FileCells } from '@/domain/import/employeeFile';
import { newId } from '../../database/values';
import { tidy } from './cells';
import { quoted, type Problems } from './problems';
import { damageTo, meansNothing } from './rows';
import { siteMatcher } from './sites';
import { cellSpeller, type Person, type Staff } from './staff';
import type { TableRow } from './table';

/** What one row does to one person. */
export interface Step {
  row: number;
  /** Undefined for a new employee. */
  before: Person | undefined;
  after: Person;
  /** The cells that differ from what the export would write. */
  edits: Partial<FileCells>;
}

export interface Plan {
  steps: Step[];
  /** The company as the import leaves it. */
  staff: Staff;
}

function blankPerson(): Person {
  return {
    ...{ id: newId(), employeeNo: '', fullName: '', email: '', department: '', position: '', joinDate: '' },
    ...{ phone: null, managerId: null, isApprover: false, isAdmin: false, status: 'active', locationIds: [] },
  };
}

/** A cell that reads as it was exported is left alone, so an export always imports again with nothing changed. */
function editsIn({ row, cells }: TableRow, exported: FileCells | undefined, problems: Problems): Partial<FileCells> {
  const edits: Partial<FileCells> = {};
  for (const column of FILE_COLUMNS) {
    const [text, stored] = [cells[column], exported?.[column]];
    if (text === undefined || text === stored || (stored && text === tidy(stored, column))) continue;
    const damage = damageTo(text, column);
    if (damage) problems.add(row, column, damage);
    edits[column] = text;
  }
  return edits;
}

function byNumber(people: Iterable<Person>): Map<string, Person> {
  return new Map([...people].map((person) => [tidy(person.employeeNo), person]));
}

/** Runs once everyone has their final number and email, so a manager's row may come anywhere. */
function linkManagers({ steps, staff }: Plan, problems: Problems): void {
  const numbers = byNumber(staff.people.values());
  const emails = new Map([...staff.people.values()].map((person) => [person.email, person]));
  for (const { row, after, edits } of steps) {
    if (edits.manager === undefined) continue;
    const manager = numbers.get(edits.manager) ?? emails.get(edits.manager.toLowerCase());
    after.managerId = manager?.id ?? null;
    if (manager || meansNothing(edits.manager)) continue;
    const message = `Nobody in the file or the company has the number or email ${quoted(edits.manager)}.`;
    problems.add(row, 'manager', /^\d+$/.test(edits.manager) ? `${message} Check for lost leading zeros.` : message);
  }
}

export function planImport(rows: TableRow[], stored: Staff, problems: Problems): Plan {
  const plan: Plan = { steps: [], staff: { people: new Map(stored.people), sites: stored.sites } };
  const [known, exported, matchSites] = [
    byNumber(stored.people.values()),
    cellSpeller(stored),
    siteMatcher(stored.sites),
  ];
  const rowOfNumber = new Map<string, number>();
  for (const tableRow of rows) {
    const { row, cells } = tableRow;
    const number = cells.employeeNo ?? '';
    const earlier = number && rowOfNumber.get(number);
    if (earlier) {
      problems.add(row, 'employeeNo', `${quoted(number)} is also in row ${earlier}. List each employee once.`);
      continue;
    }
    rowOfNumber.set(number, row);

    const before = known.get(number);
    const edits = editsIn(tableRow, before && exported(before), problems);
    const { manager, approver, locations, phone, ...fields } = edits;
    const after: Person = { ...(before ?? blankPerson()), ...fields };
    if (approver !== undefined) after.isApprover = approver === 'Yes';
    if (phone !== undefined) after.phone = meansNothing(phone) ? null : phone;
    if (locations !== undefined) {
      const match = matchSites(locations);
      if ('ids' in match) after.locationIds = match.ids;
      else if (meansNothing(locations)) after.locationIds = [];
      else problems.add(row, 'locations', match.problem);
    }
    plan.steps.push({ row, before, after, edits });
    plan.staff.people.set(after.id, after);
  }
  linkManagers(plan, problems);
  return plan;
}

export function movesSites({ before, after }: Step): boolean {
  return String(before?.locationIds.toSorted() ?? '') !== String(after.locationIds.toSorted());
}

export function changesAnything(step: Step): boolean {
  const { before, after } = step;
  if (!before || movesSites(step)) return true;
  return (Object.keys(after) as (keyof Person)[]).some((key) => key !== 'locationIds' && before[key] !== after[key]);
}
