import type { DayRecord } from '@/domain/clock/attendance';
import { isBlank, leaveDaysOn, openIn } from '@/domain/clock/day';
import type { DayFact } from '@/domain/clock/facts';
import { summariseDay } from '@/domain/clock/summary';
import { preparedInsert } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { SummaryRow } from '../../database/tables/attendance';
import { bit } from '../../database/values';

/** Raise this when `summaryRow`, or a rule behind it, gives other values: the next start rebuilds every summary. */
export const SUMMARY_VERSION = 1;

const TURNS = ['in', 'out'];

const isPlain = (facts: DayFact[]): boolean =>
  facts.every((fact, turn) => {
    if (fact.type !== 'event') return false;
    const { kind, note, flags } = fact.event;
    return kind === TURNS[turn] && !note && flags.every((flag) => flag === 'late' || flag === 'browser');
  });

/** The cached figures of a day. They never depend on the present time, so the end of a day needs no timed job. */
export function summaryRow(employeeId: string, record: DayRecord, facts: DayFact[]): SummaryRow | null {
  if (isBlank(record)) return null;
  const day = summariseDay(record, Infinity);
  const dayEnds = Date.parse(day.schedule.dayEnds);
  const isFlagged = day.reviewKeys.length > 0;
  const awaitsAlready = (): boolean => summariseDay(record, -Infinity).reviewKeys.length > 0;
  return {
    employeeId,
    date: day.date,
    factCount: facts.length,
    plain: bit(isPlain(facts)),
    flaggedFor: isFlagged ? employeeId : null,
    reviewFrom: !isFlagged ? null : awaitsAlready() ? 0 : dayEnds,
    dayEnds,
    clockIn: day.clockIn === null ? null : Date.parse(day.clockIn),
    clockOut: day.clockOut === null ? null : Date.parse(day.clockOut),
    open: bit(openIn(day) !== undefined),
    workedMinutes: day.workedMinutes,
    incomplete: bit(day.incomplete),
    lateness: day.lateness,
    leftEarly: day.leftEarly,
    flags: day.flags.join(),
    awaitingReview: day.awaitingReview.join(),
    leaveDays: leaveDaysOn(day),
  };
}

export const saveSummaries = preparedInsert('daySummaries', { replace: true });

export async function dropSummary(tx: Db, employeeId: string, date: string): Promise<void> {
  await tx.deleteFrom('daySummaries').where('employeeId', '=', employeeId).where('date', '=', date).execute();
}
