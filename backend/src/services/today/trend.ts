import { datesFromTo, localDate, shiftDate } from '@/domain/common/time';
import { TREND_DAYS, type DayTally } from '@/domain/today/today';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import type { Actor } from '../auth/sessions';
import { inTurns } from '../common/turns';
import { matcherOf, rosterOf, type RosterFilter } from './roster';

const selectCounts = prepared<{ ids: string[]; from: string; to: string }>()((db, { ids, from, to }) =>
  db
    .selectFrom('daySummaries')
    .select((eb) => [
      'date',
      eb.fn.count<number>('clockIn').as('present'),
      eb.fn.count<number>(eb.case().when('lateness', '=', 'late').then(1).end()).as('late'),
      eb.fn
        .count<number>(
          eb
            .case()
            .when(eb('leaveDays', '>', 0).and('clockIn', 'is', null))
            .then(1)
            .end(),
        )
        .as('leave'),
    ])
    .where('employeeId', 'in', ids)
    .where((eb) => eb.between('date', from, to))
    .groupBy('date'),
);

export async function tallyDays({ store, now }: Context, actor: Actor, filter: RosterFilter): Promise<DayTally[]> {
  const to = localDate(now(), actor.company.timezone);
  const from = shiftDate(to, 1 - TREND_DAYS);
  const days = datesFromTo(from, to).map((date) => ({ date, onTime: 0, late: 0, leave: 0 }));
  const { people } = await rosterOf(store.read, actor, filter);
  await inTurns(people.filter(matcherOf(actor, filter)), async (batch) => {
    const rows = await selectCounts(store.read, { ids: batch.map(({ employee }) => employee.id), from, to });
    for (const day of days) {
      const { present = 0, late = 0, leave = 0 } = rows.find(({ date }) => date === day.date) ?? {};
      day.onTime += present - late;
      day.late += late;
      day.leave += leave;
    }
  });
  return days;
}
