import { localDate, type IsoDate } from '@/domain/common/time';
import { firstOpenFrom } from '@/domain/company/company';
import type { ChangedDays } from '@/domain/contract/schedule';
import { withAssignment, type AssignmentRecord } from '@/domain/schedule/assignments';
import type { Assignment } from '@/domain/schedule/periods';
import { dateAt, periodOn, type Period } from '@/domain/schedule/schedule';
import type { Context } from '../../context';
import { prepared, preparedInsert } from '../../database/prepared';
import type { Db, Schema } from '../../database/store';
import { inBatches } from '../../database/values';
import { invalid } from '../../errors';
import { todayOf, type Actor } from '../auth/sessions';
import type { Judging } from '../clock/judgingAgain';
import { changeSchedules, noteScheduleChange } from '../clock/scheduleChanges';
import { inTurns } from '../common/turns';
import { loadWorkplace, type Workplace } from '../company/companies';
import { findEmployee } from '../people/directory';
import { calendarOf } from './calendars';

type Wanted = Assignment & { employeeId: string };

const insertAssignments = preparedInsert('patternAssignments');
const deleteAssignments = prepared<{ companyId: string; from: string; ids: string[] }>()(
  (db, { companyId, from, ids }) =>
    db
      .deleteFrom('patternAssignments')
      .where('companyId', '=', companyId)
      .where('employeeId', 'in', ids)
      .where('fromDate', '>=', from),
);

/** Answers the days that the changes reach. Whoever has the wanted pattern already is left alone. */
async function writeAssignments(tx: Db, workplace: Workplace, wanted: Wanted[], now: number): Promise<Judging[]> {
  const companyId = workplace.company.id;
  const today = localDate(now, workplace.company.timezone);
  const usable = new Set(workplace.patterns.flatMap(({ id, archived }) => (archived ? [] : id)));
  const changed = new Map<IsoDate, string[]>();
  const rows: Schema['patternAssignments'][] = [];
  for (const { employeeId, patternId, from: asked } of wanted) {
    if (patternId && !usable.has(patternId))
      throw invalid({ patternId: 'Choose a work pattern that is not archived.' });
    const from = firstOpenFrom(asked, workplace.company);
    const former = workplace.assignments.get(employeeId) ?? [];
    const next = withAssignment(former, { from, patternId }, today);
    if (JSON.stringify(next) === JSON.stringify(former)) continue;
    if (!changed.has(from)) changed.set(from, []);
    changed.get(from)?.push(employeeId);
    for (const { from: fromDate, patternId } of next)
      if (fromDate >= from) rows.push({ companyId, employeeId, fromDate, patternId });
  }
  for (const [from, employeeIds] of changed) {
    for (const ids of inBatches(employeeIds)) await deleteAssignments(tx, { companyId, from, ids });
  }
  await insertAssignments(tx, rows);
  return [...changed].map(([from, employeeIds]) => ({
    employeeIds,
    from,
    mode: 'place',
    reason: 'The work pattern changed',
  }));
}

async function requireStaff(db: Db, companyId: string, employeeIds: string[]): Promise<void> {
  await inTurns(employeeIds, async (ids) => {
    const rows = await db.selectFrom('employees').select(['id', 'companyId']).where('id', 'in', ids).execute();
    const known = new Set(rows.flatMap((row) => (row.companyId === companyId ? row.id : [])));
    const stranger = ids.find((id) => !known.has(id));
    if (stranger) throw invalid({ employeeIds: `No employee has the id ${stranger}.` });
  });
}

export async function assignPattern(
  context: Context,
  companyId: string,
  { employeeIds, preview, from, patternId }: Assignment & { employeeIds: string[]; preview?: boolean },
): Promise<ChangedDays> {
  await requireStaff(context.store.read, companyId, employeeIds);
  const wanted = [...new Set(employeeIds)].map((employeeId) => ({ employeeId, from, patternId }));
  return changeSchedules(context, companyId, { preview }, (tx, workplace) =>
    writeAssignments(tx, workplace, wanted, context.now()),
  );
}

/** Assigns patterns to some hundreds of people inside a `changeCompany` job. Call `finishJudging` after it. */
export async function saveAssignments(tx: Db, companyId: string, wanted: Wanted[], now: number): Promise<void> {
  if (wanted.length === 0) return;
  const employeeIds = wanted.map(({ employeeId }) => employeeId);
  const before = await loadWorkplace(tx, companyId, employeeIds);
  const judgings = await writeAssignments(tx, before, wanted, now);
  const after = await loadWorkplace(tx, companyId, employeeIds);
  for (const judging of judgings) await noteScheduleChange(tx, { before, after, judging });
}

/** Null for the company's hours. */
export function patternOn(workplace: Workplace, employeeId: string, now: number): Period['pattern'] {
  const calendar = calendarOf(workplace, employeeId);
  return periodOn(calendar, dateAt(calendar, now)).pattern;
}

export async function listAssignments(context: Context, actor: Actor, employeeId: string): Promise<AssignmentRecord[]> {
  const { id } = await findEmployee(context.store.read, actor.company.id, employeeId);
  const today = todayOf(context, actor, id);
  const all = actor.workplace.assignments.get(id) ?? [];
  const current = all.findLast(({ from }) => from <= today);
  return all.map((one) => ({ ...one, state: one === current ? 'current' : one.from > today ? 'planned' : 'past' }));
}
