import { foldText } from '@/domain/common/search';
import type { IsoDate } from '@/domain/common/time';
import { FILE_COLUMNS, type FileCells, type FileColumn } from '@/domain/import/employeeFile';
import { employmentAfter } from '@/domain/people/employment';
import { employeeProblems } from '@/domain/people/rules';
import { newId } from '../../database/values';
import { mapInTurns } from '../common/turns';
import { tidy } from './cells';
import { numberChecker } from './identity';
import { quoted, type Problems } from './problems';
import { siteMatcher } from './sites';
import { meansNothing, spellCell, withoutLeadingZeros } from './spelling';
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

export interface PlanInput {
  rows: TableRow[];
  /** For new employees, in the columns that the file lacks. */
  values: Partial<FileCells>;
  today: IsoDate;
  problems: Problems;
}

function blankPerson(): Person {
  return {
    id: newId(),
    employeeNo: '',
    fullName: '',
    department: '',
    position: '',
    joinDate: '',
    status: 'active',
    email: null,
    phone: null,
    managerId: null,
    leavingDate: null,
    patternId: null,
    locationIds: [],
    isApprover: false,
    isAdmin: false,
    offSite: false,
  };
}

/** A spreadsheet that opens a CSV file takes the zero or plus off a phone number. */
const readsAsStored = (text: string, stored: string, column: FileColumn): boolean =>
  text === stored ||
  text === tidy(stored, column) ||
  (column === 'phone' && !!text && text === withoutLeadingZeros(stored));

/** A cell that reads as it was exported is left alone, so an export always imports again with nothing changed. */
function editsIn({ row, cells }: TableRow, exported: FileCells | undefined, problems: Problems): Partial<FileCells> {
  const edits: Partial<FileCells> = {};
  for (const column of FILE_COLUMNS) {
    const typed = cells[column];
    if (typed === undefined || (exported && readsAsStored(typed, exported[column], column))) continue;
    const { text, problem } = spellCell(typed, column);
    if (problem) problems.add(row, column, problem);
    if (text !== exported?.[column]) edits[column] = text;
  }
  return edits;
}

/** A leaving date that has passed deactivates, unless the row gives a status. */
function setEmployment({ before, after, edits }: Step, hasStatus: boolean, today: IsoDate): void {
  if (edits.leavingDate !== undefined) after.leavingDate = edits.leavingDate || null;
  if (edits.status) after.status = edits.status === 'Active' ? 'active' : 'inactive';
  else if (!hasStatus && edits.leavingDate && edits.leavingDate < today) after.status = 'inactive';
  after.leavingDate = employmentAfter({ ...(before ?? after), gaps: [] }, after, today).leavingDate;
}

const patternKey = (name: string): string => foldText(tidy(name));

/** Sets what a row says of a person, but for the manager, whose own row may come later. */
function editor(stored: Staff, { today, problems }: PlanInput): (step: Step, cells: Partial<FileCells>) => void {
  const matchSites = siteMatcher(stored.sites);
  const patternIds = new Map(
    stored.workplace.patterns.flatMap(({ id, name, archived }) => (archived ? [] : [[patternKey(name), id]])),
  );
  return (step, cells) => {
    const { row, before, after } = step;
    const { manager, status, leavingDate, email, phone, approver, locations, workPattern, ...texts } = step.edits;
    Object.assign(after, texts);
    if (email !== undefined) after.email = email || null;
    if (phone !== undefined) after.phone = phone || null;
    if (approver !== undefined) after.isApprover = approver === 'Yes';
    if (locations !== undefined) {
      const match = matchSites(locations);
      if ('ids' in match) after.locationIds = match.ids;
      else if (meansNothing(locations)) after.locationIds = [];
      else problems.add(row, 'locations', match.problem);
    }
    if (workPattern !== undefined) {
      after.patternId = patternIds.get(patternKey(workPattern)) ?? null;
      const unknown = `No work pattern in use is named ${quoted(workPattern)}. Check the spelling, or add it first.`;
      if (!after.patternId && !meansNothing(workPattern)) problems.add(row, 'workPattern', unknown);
    }
    setEmployment(step, !meansNothing(cells.status ?? ''), today);
    for (const [column, message] of Object.entries(employeeProblems(after, before, today))) {
      problems.add(row, column as FileColumn, message);
    }
  };
}

export async function planImport(stored: Staff, input: PlanInput): Promise<Plan> {
  const { rows, values, problems } = input;
  const plan: Plan = { steps: [], staff: { ...stored, people: new Map(stored.people) } };
  const known = new Map(
    await mapInTurns(stored.people.values(), (person) => [tidy(person.employeeNo), person] as const),
  );
  const [exported, edit] = [cellSpeller(stored), editor(stored, input)];
  const numberProblem = await numberChecker(known);
  await mapInTurns(rows, ({ row, cells: own }) => {
    const problem = numberProblem({ row, cells: own });
    if (problem) return problems.add(row, 'employeeNo', problem);
    const before = known.get(own.employeeNo ?? '');
    const cells = before ? own : { ...values, ...own };
    const edits = editsIn({ row, cells }, before && exported(before), problems);
    const step = { row, before, after: before ? { ...before } : blankPerson(), edits };
    edit(step, cells);
    plan.steps.push(step);
    plan.staff.people.set(step.after.id, step.after);
  });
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
