import { plural } from '@/domain/common/format';
import { foldText } from '@/domain/common/search';
import { latestOf, localDate, type IsoDate } from '@/domain/common/time';
import { firstOpenFrom } from '@/domain/company/company';
import { cycleProblem, MAX_PATTERNS } from '@/domain/schedule/patternRules';
import type { PatternFields, WorkPattern } from '@/domain/schedule/patterns';
import { EARLIEST_DATE, periodsOf } from '@/domain/schedule/periods';
import { dateAt, scheduleFor } from '@/domain/schedule/schedule';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { PatternVersionRow } from '../../database/tables/company';
import { bit, newId } from '../../database/values';
import { conflict, found, invalid, Refusal } from '../../errors';
import { changeSchedules } from '../clock/scheduleChanges';
import { changeCompany, type Workplace } from '../company/companies';
import { loadPatterns } from './calendars';

async function countPeople(
  db: Db,
  { company, assignments }: Workplace,
  now: number,
): Promise<Map<string | null, number>> {
  const inactive = await db
    .selectFrom('employees')
    .select('id')
    .where('companyId', '=', company.id)
    .where('status', '=', 'inactive')
    .execute();
  const gone = new Set(inactive.map(({ id }) => id));
  const today = localDate(now, company.timezone);
  const counts = new Map<string | null, number>();
  for (const [employeeId, list] of assignments) {
    if (gone.has(employeeId)) continue;
    const unfinished = list.filter((_, index) => !list.slice(index + 1).some(({ from }) => from <= today));
    for (const id of new Set(unfinished.map(({ patternId }) => patternId))) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

/** By name, with the archived ones last. */
export async function listPatterns(db: Db, workplace: Workplace, now: number): Promise<WorkPattern[]> {
  const counts = await countPeople(db, workplace, now);
  return workplace.patterns
    .flatMap(({ versions, ...pattern }) =>
      versions
        .slice(-1)
        .map(({ from, ...hours }) => ({ ...pattern, ...hours, peopleCount: counts.get(pattern.id) ?? 0 })),
    )
    .sort((a, b) => Number(a.archived) - Number(b.archived));
}

function check({ id, name, days, archived }: WorkPattern, all: Workplace['patterns']): void {
  const taken =
    !archived && all.some((other) => other.id !== id && !other.archived && foldText(other.name) === foldText(name));
  const problem = cycleProblem(days);
  if (taken || problem)
    throw invalid({ ...(taken && { name: 'Another pattern has this name.' }), ...(problem && { days: problem }) });
}

function versionRow(
  { id, days, firstDate, timezone, graceMinutes, daysVary }: WorkPattern,
  fromDate: IsoDate,
): PatternVersionRow {
  return {
    patternId: id,
    fromDate,
    days: JSON.stringify(days),
    firstDate,
    timezone,
    graceMinutes,
    daysVary: bit(daysVary),
  };
}

export function addPattern(
  context: Context,
  companyId: string,
  fields: Partial<PatternFields> & Pick<PatternFields, 'name' | 'days' | 'firstDate'>,
): Promise<WorkPattern> {
  const id = newId();
  const pattern = {
    id,
    timezone: null,
    graceMinutes: null,
    daysVary: false,
    ...fields,
    archived: false,
    peopleCount: 0,
  };
  return changeCompany(context, companyId, async (tx) => {
    const all = await loadPatterns(tx, companyId);
    if (all.filter(({ archived }) => !archived).length >= MAX_PATTERNS) {
      throw conflict(`A company can have ${MAX_PATTERNS} work patterns. Archive one that is no longer used.`);
    }
    check(pattern, all);
    await tx.insertInto('workPatterns').values({ id, companyId, name: pattern.name, archived: 0 }).execute();
    await tx.insertInto('patternVersions').values(versionRow(pattern, EARLIEST_DATE)).execute();
    return pattern;
  });
}

/** Today, but not last night's shift while that still runs. */
function editsHoldFrom(patternId: string, workplace: Workplace, now: number): IsoDate {
  const calendar = { periods: periodsOf(workplace, [{ from: EARLIEST_DATE, patternId }]), holidays: [] };
  const today = dateAt(calendar, now);
  const versions = workplace.patterns.flatMap((pattern) => (pattern.id === patternId ? pattern.versions : []));
  const dates = [localDate(now, scheduleFor(calendar, today).timezone), ...versions.map(({ from }) => from)];
  return firstOpenFrom(latestOf(today, ...dates), workplace.company);
}

export async function updatePattern(
  context: Context,
  companyId: string,
  id: string,
  changes: Partial<PatternFields> & { archived?: boolean },
): Promise<WorkPattern> {
  let pattern: WorkPattern | undefined;
  await changeSchedules(context, companyId, {}, async (tx, workplace) => {
    const all = await listPatterns(tx, workplace, context.now());
    const former = found(
      all.find((other) => other.id === id),
      'Work pattern',
    );
    pattern = { ...former, ...changes };
    const { name, archived, peopleCount } = pattern;
    if (changes.archived && peopleCount > 0) {
      throw new Refusal(
        'pattern_in_use',
        `${name} is assigned to ${plural(peopleCount, 'employee')}. Give them other hours first.`,
      );
    }
    check(pattern, workplace.patterns);
    await tx
      .updateTable('workPatterns')
      .set({ name, archived: bit(archived) })
      .where('id', '=', id)
      .execute();

    const employeeIds = [...workplace.assignments].flatMap(([employeeId, list]) =>
      list.some(({ patternId }) => patternId === id) ? employeeId : [],
    );
    // A pattern that nobody has had has no past to keep.
    const from = employeeIds.length > 0 ? editsHoldFrom(id, workplace, context.now()) : EARLIEST_DATE;
    if (JSON.stringify(versionRow(pattern, from)) === JSON.stringify(versionRow(former, from))) return [];
    await tx.deleteFrom('patternVersions').where('patternId', '=', id).where('fromDate', '>=', from).execute();
    await tx.insertInto('patternVersions').values(versionRow(pattern, from)).execute();
    return [{ employeeIds, from, mode: 'keep', reason: `The work pattern ${name} changed` }];
  });
  return found(pattern, 'Work pattern');
}
