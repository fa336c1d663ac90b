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
import type { Source } from '../timesheet/openRows';
import type { Listed, Roster } from './roster';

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
async function figuresOn(db: Db, people: Listed[], today: IsoDate): Promise<Figures[]> {
  const summaries = db.selectFrom('daySummaries').$if(people.length <= FEW_PEOPLE, (all) =>
    all.where(
      'employeeId',
      'in',
      people.map(({ employee }) => employee.id),
    ),
  );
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
      // The index begins with it.
      .where('open', 'in', [0, 1])
      .where('date', '=', today)
      .execute(),
    summaries.select('employeeId').where('date', '=', shiftDate(today, -1)).where('open', '=', 1).execute(),
  ]);
  return [...own, ...stillOpen.map(({ employeeId }) => ({ employeeId, state: null, lateness: null }))];
}

const hasClocked = ({ state }: PersonState): boolean => state === 'in' || state === 'out';

/** Brings people whose day is this date from how their empty day would stand to how it does. */
async function readRecords(
  { db, workplace, now }: Source,
  roster: Roster,
  states: PersonState[],
  today: IsoDate,
): Promise<void> {
  function personWith(id: string): PersonState | undefined {
    const person = states[roster.places.get(id) ?? states.length];
    return person?.date === today ? person : undefined;
  }
  const yesterday = shiftDate(today, -1);
  const unclear = new Set<string>();
  for (const { employeeId, state, lateness } of await figuresOn(db, roster.people, today)) {
    const person = personWith(employeeId);
    if (person && state) [person.state, person.late] = [state, lateness === 'late'];
    else if (person) unclear.add(employeeId);
  }
  // A summary tells neither when a permission ends, nor whether yesterday's shift can still be closed.
  await inTurns([...unclear], async (employeeIds) => {
    const span = { employeeIds, from: yesterday, to: today };
    for (const [employeeId, days] of await loadDaysOfPeople(db, workplace, span, now)) {
      const person = personWith(employeeId);
      for (const day of days) {
        if (!person || hasClocked(person)) break;
        if (day.date === today) person.state = unclockedState(day, now);
        else if (runsOn(day, now))
          Object.assign(person, { date: yesterday, state: 'in', late: day.lateness === 'late' });
      }
    }
  });
}

/** How each wanted person stands, by name. Whoever is not employed today is left out, unless they have clocked. */
export async function statesOf(
  source: Source,
  roster: Roster,
  isWanted: (person: Listed) => boolean,
): Promise<PersonState[]> {
  const { now } = source;
  const emptyDays = new Map<Calendar, { date: IsoDate; state: TodayState }>();
  function withEmptyDay({ employee, calendar }: Listed): PersonState {
    let day = emptyDays.get(calendar);
    if (!day) {
      const date = dateAt(calendar, now);
      emptyDays.set(calendar, (day = { date, state: unclockedState(recordOf([], scheduleFor(calendar, date)), now) }));
    }
    return { employee, date: day.date, state: day.state, late: false };
  }

  const states = roster.people.map(withEmptyDay);
  // Oldest first, since a shift that runs on moves its person to the date before.
  for (const date of new Set([...emptyDays.values()].map((day) => day.date).sort())) {
    await giveWay();
    await readRecords(source, roster, states, date);
  }
  return states.filter((state, place) => {
    const person = roster.people[place];
    return person?.active && isWanted(person) && (hasClocked(state) || isWithin(person.employed, state.date));
  });
}
