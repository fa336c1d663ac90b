import type { AttendanceDay } from '@/domain/clock/attendance';
import { standingEvents } from '@/domain/clock/day';
import { dayOf } from '@/domain/clock/facts';
import { toInstant } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import { expectedAt } from '@/domain/today/states';
import { TODAY_FILTERS, type PersonToday, type TeamToday, type TodayFilter } from '@/domain/today/today';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { Actor } from '../auth/sessions';
import { loadDaysOfPeople } from '../clock/days';
import { pageOf, type Paging } from '../common/paging';
import type { Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';
import { filtersOf, matcherOf, rosterOf, type RosterFilter } from './roster';
import { statesOf, type PersonState } from './states';

function describe(person: PersonState, day: AttendanceDay): PersonToday {
  const { clockIn, clockOut, schedule } = day;
  const [due, last] = [expectedAt(day), standingEvents(day).pop()];
  return {
    timezone: schedule.timezone,
    holiday: schedule.holiday,
    dueAt: due === null ? null : toInstant(due),
    clockIn,
    clockOut,
    site: last?.site ? { name: last.site.name, withinRadius: last.withinRadius } : null,
    ...person,
  };
}

async function describeAll(db: Db, workplace: Workplace, people: PersonState[], now: number): Promise<PersonToday[]> {
  const days = new Map<string, AttendanceDay | undefined>();
  for (const date of new Set(people.map((person) => person.date))) {
    const employeeIds = people.flatMap((person) => (person.date === date ? person.employee.id : []));
    for (const [id, [day]] of await loadDaysOfPeople(db, workplace, { employeeIds, from: date, to: date }, now))
      days.set(id, day);
  }
  return people.map((person) => {
    const { id } = person.employee;
    return describe(person, days.get(id) ?? dayOf([], scheduleFor(calendarOf(workplace, id), person.date), now));
  });
}

export async function listToday(
  context: Context,
  actor: Actor,
  query: Paging & RosterFilter & { state?: TodayFilter },
): Promise<TeamToday> {
  const [db, now, { workplace }] = [context.store.read, context.now(), actor];
  const roster = await rosterOf(db, actor, query);
  const everyone = await statesOf({ db, workplace, now }, roster, matcherOf(actor, query));

  const counts = { in: 0, out: 0, absent: 0, expected: 0, leave: 0, off: 0 };
  const groups = new Map<TodayFilter, PersonState[]>(TODAY_FILTERS.map((name) => [name, []]));
  for (const person of everyone) {
    counts[person.state]++;
    const group = person.late ? 'late' : person.state;
    if (!query.state || query.state === group || query.state === person.state) groups.get(group)?.push(person);
  }
  const chosen = ([] as PersonState[]).concat(...groups.values());
  const items = await describeAll(db, workplace, chosen.slice(query.cursor, query.cursor + query.limit), now);
  return {
    ...pageOf(items, query, chosen.length),
    counts,
    lateCount: everyone.filter(({ late }) => late).length,
    ...filtersOf(roster, actor),
    asOf: toInstant(now),
  };
}
