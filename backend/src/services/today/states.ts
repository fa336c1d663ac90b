import { sql, type RawBuilder } from 'kysely';
import { recordOf } from '@/domain/clock/facts';
import { shiftDate, type IsoDate } from '@/domain/common/time';
import { dateAt, scheduleFor, type Calendar } from '@/domain/schedule/schedule';
import { isWithin } from '@/domain/timesheet/employment';
import { runsOn, unclockedState } from '@/domain/today/states';
import type { PersonToday, TodayState } from '@/domain/today/today';
import type { Db } from '../../database/store';
import { giveWay } from '../../giveWay';
import { loadDaysOfPeople, type Source } from '../clock/days';
import { inTurns } from '../common/turns';
import type { Listed, Roster } from './roster';

export type PersonState = Pick<PersonToday, 'employee' | 'date' | 'state' | 'late'>;

/** Up to this many are looked up one by one. For more, it is quicker to read everyone's from the index by date. */
const FEW_PEOPLE = 500;

const STATE = sql`case when open = 1 then 'in' when clockOut is not null then 'out' when leaveDays >= 1 then 'leave' end`;

/** Handing a row over costs more than finding it, so all who stand alike come as one text. */
const idsWhere = (holds: RawBuilder<unknown>): RawBuilder<string | null> =>
  sql`group_concat(case when ${holds} then employeeId end)`;

const idsIn = (list: string | null): string[] => list?.split(',') ?? [];

/** People by what the summaries say of this date. They may include other companies'. */
async function listsOn(
  db: Db,
  people: PersonState[],
  today: IsoDate,
): Promise<Record<'in' | 'out' | 'leave' | 'late' | 'unclear', string[]>> {
  const summaries = db.selectFrom('daySummaries').$if(people.length <= FEW_PEOPLE, (all) =>
    all.where(
      'employeeId',
      'in',
      people.map(({ employee }) => employee.id),
    ),
  );
  const [own, before] = await Promise.all([
    summaries
      .select((['in', 'out', 'leave'] as const).map((state) => idsWhere(sql`${STATE} = ${state}`).as(state)))
      .select([idsWhere(sql`${STATE} is null`).as('unclear'), idsWhere(sql`lateness = 'late'`).as('late')])
      // The index begins with it.
      .where('open', 'in', [0, 1])
      .where('date', '=', today)
      .executeTakeFirstOrThrow(),
    summaries.select('employeeId').where('open', '=', 1).where('date', '=', shiftDate(today, -1)).execute(),
  ]);
  const unclear = [...new Set([...idsIn(own.unclear), ...before.map(({ employeeId }) => employeeId)])];
  return { in: idsIn(own.in), out: idsIn(own.out), leave: idsIn(own.leave), late: idsIn(own.late), unclear };
}

const hasClocked = ({ state }: PersonState): boolean => state === 'in' || state === 'out';

/** Brings people whose day is this date from how their empty day would stand to how it does. */
async function readRecords(
  { db, workplace, now }: Source,
  roster: Roster,
  states: (PersonState | undefined)[],
  today: IsoDate,
): Promise<void> {
  function personWith(id: string): PersonState | undefined {
    const person = states[roster.places.get(id) ?? states.length];
    return person?.date === today ? person : undefined;
  }
  const yesterday = shiftDate(today, -1);
  const lists = await listsOn(
    db,
    states.filter((person) => person !== undefined),
    today,
  );
  const peopleIn = (ids: string[]): PersonState[] => ids.map(personWith).filter((person) => person !== undefined);
  for (const state of ['in', 'out', 'leave'] as const)
    for (const person of peopleIn(lists[state])) person.state = state;
  for (const person of peopleIn(lists.late)) person.late = hasClocked(person);
  // A summary tells neither when a permission ends, nor whether yesterday's shift can still be closed.
  await inTurns(lists.unclear.filter(personWith), async (employeeIds) => {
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

  const states = roster.people.map((person) => (person.active && isWanted(person) ? withEmptyDay(person) : undefined));
  // Oldest first, since a shift that runs on moves its person to the date before.
  for (const date of new Set([...emptyDays.values()].map((day) => day.date).sort())) {
    await giveWay();
    await readRecords(source, roster, states, date);
  }
  return states.filter(
    (state, place): state is PersonState =>
      !!state && (hasClocked(state) || isWithin(roster.people[place]?.employed ?? [], state.date)),
  );
}
