// How a closing stores rows. Most of a row repeats the one before it, so each holds only the fields that differ.
import type { TimesheetDay } from '@/domain/timesheet/timesheet';

const same = (a: unknown, b: unknown): boolean =>
  Array.isArray(a) && Array.isArray(b) ? a.length === b.length && a.every((item, index) => item === b[index]) : a === b;

function changesIn(day: TimesheetDay, previous: TimesheetDay | undefined): object {
  const changes: Record<string, unknown> = {};
  for (const field of Object.keys(day) as (keyof TimesheetDay)[]) {
    if (!same(day[field], previous?.[field])) changes[field] = day[field];
  }
  return changes;
}

export const packDays = (days: TimesheetDay[]): string =>
  JSON.stringify(days.map((day, index) => changesIn(day, days[index - 1])));

export function unpackDays(packed: string): TimesheetDay[] {
  let day = {} as TimesheetDay;
  return (JSON.parse(packed) as Partial<TimesheetDay>[]).map((changes) => (day = { ...day, ...changes }));
}
