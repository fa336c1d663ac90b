import { periodsOf, type Assignment, type DatedPattern, type PatternVersion } from '@/domain/schedule/periods';
import type { Calendar } from '@/domain/schedule/schedule';
import type { Db } from '../../database/store';
import type { Workplace } from '../company/companies';

export async function loadPatterns(db: Db, companyId: string): Promise<DatedPattern[]> {
  const rows = await db
    .selectFrom('workPatterns')
    .innerJoin('patternVersions', 'patternId', 'id')
    .select(['id', 'name', 'archived', 'fromDate as from', 'days', 'firstDate', 'timezone', 'graceMinutes', 'daysVary'])
    .where('companyId', '=', companyId)
    .orderBy('name')
    .orderBy('fromDate')
    .execute();
  const patterns = new Map<string, DatedPattern>();
  for (const { id, name, archived, days, daysVary, ...version } of rows) {
    const pattern = patterns.get(id) ?? { id, name, archived: !!archived, versions: [] };
    pattern.versions.push({ ...version, days: JSON.parse(days) as PatternVersion['days'], daysVary: !!daysVary });
    patterns.set(id, pattern);
  }
  return [...patterns.values()];
}

/** By person, oldest first. People with the same assignments share one list, and so one calendar. */
export async function loadAssignments(db: Db, companyId: string, only?: string[]): Promise<Map<string, Assignment[]>> {
  const rows = await db
    .selectFrom('patternAssignments')
    .select(['employeeId', 'fromDate', 'patternId'])
    .where('companyId', '=', companyId)
    .$if(!!only, (query) => query.where('employeeId', 'in', only ?? []))
    .orderBy('employeeId')
    .orderBy('fromDate')
    .execute();
  const [people, lists] = [new Map<string, Assignment[]>(), new Map<string, Assignment[]>()];
  let key = '';
  for (const { employeeId, fromDate: from, patternId } of rows) {
    const earlier = people.get(employeeId);
    key = `${earlier ? key : ''}${from}${patternId}`;
    const list = lists.get(key) ?? [...(earlier ?? []), { from, patternId }];
    lists.set(key, list);
    people.set(employeeId, list);
  }
  return people;
}

const calendars = new WeakMap<object, Calendar>();

/** The calendar that applies to a person's days, whoever is asking. */
export function calendarOf(workplace: Workplace, employeeId: string): Calendar {
  const assignments = workplace.assignments.get(employeeId);
  const key = assignments ?? workplace.assignments;
  let calendar = calendars.get(key);
  if (!calendar)
    calendars.set(key, (calendar = { periods: periodsOf(workplace, assignments ?? []), holidays: workplace.holidays }));
  return calendar;
}
