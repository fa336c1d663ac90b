import { Mutex } from 'async-mutex';
import type { Encoding, FileLayout, ImportChange, ImportOptions, ImportResult } from '@/domain/import/employeeFile';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { todayOf, type Actor } from '../auth/sessions';
import { finishJudging } from '../clock/judgingAgain';
import { mapInTurns } from '../common/turns';
import { tidy } from './cells';
import { checkAdminRemains, checkEmailsFree } from './checks';
import { rememberChoice, rememberedChoices } from './choices';
import { settleDates } from './dates';
import { doubtfulSteps, requireConfirmed } from './identity';
import { finishImports, staffRevision, decideImport } from './journal';
import { linkManagers } from './managers';
import { changesAnything, planImport, type PlanInput, type Step } from './plan';
import { Problems, quoted } from './problems';
import { readStaffFile } from './reader';
import { batchesOf } from './save';
import { cellSpeller, loadStaff } from './staff';
import { requireColumns, type EmployeeTable } from './table';
import { warningsOf } from './warnings';

const MAX_CHANGES_SHOWN = 200;
const MAX_TRIES = 5;

interface StaffFile {
  path: string;
  encoding?: Encoding;
  /** Stops the import, up to the moment at which it starts to store. */
  signal: AbortSignal;
}

type Checked = Omit<ImportResult, 'preview'>;

export async function layoutOf(
  { store }: Context,
  companyId: string,
  { signal, ...file }: StaffFile,
): Promise<FileLayout> {
  const hints = { remembered: await rememberedChoices(store.read, companyId) };
  return readStaffFile({ ...file, want: 'layout', hints }, signal);
}

/** Works out what a file does to the staff as it stands, or refuses it. */
async function check(
  context: Context,
  companyId: string,
  table: EmployeeTable,
  given: Pick<PlanInput, 'values' | 'today'>,
): Promise<{ result: Checked; steps: Step[]; doubts: Step[] }> {
  const [db, problems] = [context.store.read, new Problems()];
  for (const { row, stray } of table.rows) {
    if (stray) problems.add(row, null, `${quoted(stray)} is under no heading. Check that no cell has shifted.`);
  }
  const stored = await loadStaff(db, companyId, context.now());
  const plan = await planImport(stored, { ...given, rows: table.rows, problems });
  const additions = plan.steps.filter(({ before }) => !before);
  if (additions.length > 0)
    requireColumns(table.header.row, [...table.columns, ...Object.keys(given.values)], additions);
  await linkManagers(plan, problems);
  await checkEmailsFree(db, companyId, plan, problems);
  checkAdminRemains(plan, problems);
  problems.refuseIfAny();

  const updates = (await mapInTurns(plan.steps, (step) => (step.before && changesAnything(step) ? step : []))).flat();
  const [steps, doubts] = [[...updates, ...additions], await doubtfulSteps(updates, stored, table.columns)];
  const [asStored, asPlanned] = [cellSpeller(stored), cellSpeller(plan.staff)];
  const toChange = ({ row, before, after }: Step): ImportChange => ({
    row,
    before: before ? asStored(before) : null,
    after: asPlanned(after),
  });
  const result = {
    created: additions.length,
    updated: updates.length,
    unchanged: table.rows.length - steps.length,
    changes: steps.slice(0, MAX_CHANGES_SHOWN).map(toChange),
    doubts: doubts.map(toChange),
    warnings: warningsOf(plan, table),
    encodingGuessed: table.encodingGuessed,
  };
  return { result, steps, doubts };
}

/** Imports that planned side by side would only outdate each other's plans. */
const oneAtATime = new Mutex();

async function decide(context: Context, actor: Actor, job: StaffFile & ImportOptions): Promise<ImportResult> {
  const { path, encoding, columns, dateOrder, samePeople = [], preview = false, signal } = job;
  const [{ store }, companyId, today] = [context, actor.company.id, todayOf(context, actor)];
  const values = Object.fromEntries(Object.entries(job.values ?? {}).map(([column, text]) => [column, tidy(text)]));
  const hints = { columns, remembered: await rememberedChoices(store.read, companyId) };
  const table = await readStaffFile({ want: 'table', path, encoding, hints }, signal);
  await settleDates(table.rows, dateOrder, today);

  return oneAtATime.runExclusive(async () => {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      await finishImports(context);
      signal.throwIfAborted();
      const plannedAt = await staffRevision(store.read);
      const { result, steps, doubts } = await check(context, companyId, table, { values, today });
      if (preview) return { preview, ...result };
      requireConfirmed(doubts, samePeople);
      if (columns)
        await store.write((tx) => rememberChoice(tx, companyId, table.header.signature, { columns, values }));
      const batches = await batchesOf(steps, { now: context.now(), today });
      if (await decideImport(context, { companyId, batches, plannedAt })) return { preview, ...result };
    }
    throw new Refusal(
      'busy',
      'Others kept changing the staff while the file was checked, so nothing was imported. Try again.',
    );
  });
}

/** Stores every row of a file or, if any is faulty, none. */
export async function importEmployees(
  context: Context,
  actor: Actor,
  job: StaffFile & ImportOptions,
): Promise<ImportResult> {
  // The file and its plan take much memory, and the long part needs neither.
  const result = await decide(context, actor, job);
  if (result.preview) return result;
  await oneAtATime.runExclusive(() => finishImports(context));
  await finishJudging(context);
  return result;
}
