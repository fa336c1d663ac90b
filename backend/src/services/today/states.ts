import { recordOf } from '@/domain/clock/facts';
import { shiftDate, type IsoDate } from '@/domain/common/time';
import { dateAt, scheduleFor, type Calendar } from '@/domain/schedule/schedule';
import { isWithin } from '@/domain/timesheet/employment';
import { runsOn, unclockedState } from '@/domain/today/states';
import type { PersonToday, TodayState } from '@/domain/today/today';
import type { Db } from '../../database/store';
import { giveWay } from '../../giveWay';
import { loadDaysOfPeople } from '../clock/days';
import { inTurns } from '../common/turns';
import type { Workplace } from '../company/companies';
import { calendarOf } from '../schedule/calendars';
import type { Listed } from './roster';

export type PersonState = Pick<PersonToday, 'employee' | 'date' | 'state' | 'late'>;

/** Up to this many are looked up one by one. For more, it is quicker to read everyone's from the index by date. */
const FEW_PEOPLE = 500;

interface Figures {
  employeeId: string;
  /** Null where only the day's facts can tell. */
  state: 'in' | 'out' | 'leave' | null;
  lateness: string | null;
}

/** The summaries of this date, and those of the day before that are still open. They may include other people's. */
async function figuresOn(db: Db, ids: string[], today: IsoDate): Promise<Figures[]> {
  const summaries = db
    .selectFrom('daySummaries')
    .$if(ids.length <= FEW_PEOPLE, (all) => all.where('employeeId', 'in', ids));
  const [own, stillOpen] = await Promise.all([
    summaries
      .select(({ eb }) => [
        'employeeId',
        // Handing a row over costs more than finding it, and by the column.
        eb
          .case()
          .when('open', '=', 1)
          .then('in' as const)
          .when('clockOut', 'is not', null)
          .then('out' as const)
          .when('leaveDays', '>=', 1)
          .then('leave' as const)
          .end()
          .as('state'),
        'lateness',
      ])
      .where('date', '=', today)
      .execute(),
    summaries.select('employeeId').where('date', '=', shiftDate(today, -1)).where('open', '=', 1).execute(),
  ]);
  return [...own, ...stillOpen.map(({ employeeId }) => ({ employeeId, state: null, lateness: null }))];
}

const hasClocked = ({ state }: PersonState): boolean => state === 'in' || state === 'out';

/** Brings people whose day is this date from how their empty day would stand to how it does. */
async function readRecords(
  db: Db,
  workplace: Workplace,
  people: Map<string, PersonState>,
  today: IsoDate,
  now: number,
): Promise<void> {
  const yesterday = shiftDate(today, -1);
  const unclear = new Set<string>();
  for (const { employeeId, state, lateness } of await figuresOn(db, [...people.keys()], today)) {
    const person = people.get(employeeId);
    if (person && state) [person.state, person.late] = [state, lateness === 'late'];
    else if (person) unclear.add(employeeId);
  }
  // A summary tells neither when a permission ends, nor whether yesterday's shift can still be closed.
  await inTurns([...unclear], async (employeeIds) => {
    const span = { employeeIds, from: yesterday, to: today };
    for (const [employeeId, days] of await loadDaysOfPeople(db, workplace, span, now)) {
      const person = people.get(employeeId);
      for (const day of days) {
        if (!person || hasClocked(person)) break;
        if (day.date === today) person.state = unclockedState(day, now);
        else if (runsOn(day, now))
          Object.assign(person, { date: yesterday, state: 'in', late: day.lateness === 'late' });
      }
    }
  });
}

/** How each person stands, in the order given. Whoever is not employed today is left out, unless they have clocked. */
export async function statesOf(db: Db, workplace: Workplace, people: Listed[], now: number): Promise<PersonState[]> {
  const emptyDays = new Map<Calendar, { date: IsoDate; state: TodayState }>();
  function withEmptyDay({ employee }: Listed): PersonState {
    const calendar = calendarOf(workplace, employee.id);
    let day = emptyDays.get(calendar);
    if (!day) {
      const date = dateAt(calendar, now);
      emptyDays.set(calendar, (day = { date, state: unclockedState(recordOf([], scheduleFor(calendar, date)), now) }));
    }
    return { employee, date: day.date, state: day.state, late: false };
  }

  const byDate = new Map<IsoDate, Map<string, PersonState>>();
  const states = people.map(withEmptyDay);
  for (const person of states)
    byDate.set(person.date, (byDate.get(person.date) ?? new Map()).set(person.employee.id, person));
  for (const [date, group] of byDate) {
    await giveWay();
    await readRecords(db, workplace, group, date, now);
  }
  return states.filter((person, index) => hasClocked(person) || isWithin(people[index]?.employed ?? [], person.date));
}
