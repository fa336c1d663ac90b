import type { ImportOptions, ImportResult } from '@/domain/import/employeeFile';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { changeCompany } from '../company/companies';
import { todayOf, type Actor } from '../auth/sessions';
import { checkEmailsFree, checkManagers, warningsOf } from './checks';
import { changesAnything, planImport } from './plan';
import { Problems } from './problems';
import { readEmployeeTable } from './reader';
import { spellRows, type FieldRules } from './rows';
import { saveSteps } from './save';
import { cellSpeller, loadStaff } from './staff';

const MAX_CHANGES_SHOWN = 200;

interface ImportJob extends ImportOptions {
  bytes: Buffer;
  rules: FieldRules;
  /** Stops the import, up to the moment at which it starts to store. */
  signal: AbortSignal;
}

/** Stores every row of a file or, if any is faulty, none. */
export async function importEmployees(context: Context, actor: Actor, job: ImportJob): Promise<ImportResult> {
  const { bytes, encoding, rules, dateOrder, preview = false, signal } = job;
  const companyId = actor.company.id;
  const table = await readEmployeeTable({ bytes, encoding }, signal);
  const problems = new Problems();
  const rows = await spellRows(table.rows, { rules, dateOrder, today: todayOf(context, actor), problems });

  async function run(db: Db): Promise<ImportResult> {
    signal.throwIfAborted();
    const stored = await loadStaff(db, companyId);
    const plan = planImport(rows, stored, problems);
    checkManagers(plan, problems);
    await checkEmailsFree(db, companyId, plan, problems);
    problems.refuseIfAny();
    const steps = plan.steps.filter(changesAnything);
    if (!preview) await saveSteps(db, companyId, steps, context.now());

    const [updates, additions] = [steps.filter((step) => step.before), steps.filter((step) => !step.before)];
    const [asStored, asPlanned] = [cellSpeller(stored), cellSpeller(plan.staff)];
    return {
      preview,
      created: additions.length,
      updated: updates.length,
      unchanged: rows.length - steps.length,
      changes: [...updates, ...additions]
        .slice(0, MAX_CHANGES_SHOWN)
        .map(({ row, before, after }) => ({ row, before: before ? asStored(before) : null, after: asPlanned(after) })),
      warnings: warningsOf(plan, table.ignoredHeadings),
      encodingGuessed: table.encodingGuessed,
    };
  }
  return preview ? run(context.store.read) : changeCompany(context, companyId, run);
}
