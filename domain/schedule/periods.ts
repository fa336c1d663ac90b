import { shiftDate, type IsoDate } from '../common/time';
import type { Company, PastHours } from '../company/company';
import type { Calendar, Period } from './schedule';

/** Before any date that can be stored. */
export const EARLIEST_DATE = '1900-01-01';
const A_SUNDAY = '2023-01-01';

/** A pattern's hours from one date on. A null zone or grace follows the company's. */
export interface PatternVersion extends Pick<Period, 'from' | 'days' | 'firstDate' | 'daysVary'> {
  timezone: string | null;
  graceMinutes: number | null;
}

export interface DatedPattern {
  id: string;
  name: string;
  archived: boolean;
  /** Oldest first. The first is from `EARLIEST_DATE`. */
  versions: PatternVersion[];
}

export interface Assignment {
  from: IsoDate;
  /** Null for the company's hours. */
  patternId: string | null;
}

/** All that a company has said about when people work, each list oldest first. */
export interface WorkingRules {
  company: Company;
  pastHours: PastHours[];
  patterns: DatedPattern[];
}

function inForce<Dated extends { from: IsoDate }>(list: Dated[], date: IsoDate): Dated | undefined {
  return list.filter(({ from }) => from <= date).pop();
}

function periodFrom(from: IsoDate, { company, pastHours, patterns }: WorkingRules, assignments: Assignment[]): Period {
  const hours = pastHours.find(({ lastDate }) => from <= lastDate) ?? company;
  const pattern = patterns.find(({ id }) => id === inForce(assignments, from)?.patternId);
  const version = pattern && inForce(pattern.versions, from);
  return {
    from,
    pattern: pattern ? { id: pattern.id, name: pattern.name } : null,
    days:
      version?.days ??
      [0, 1, 2, 3, 4, 5, 6].map((day) => (hours.workdays.includes(day) ? { start: hours.workStart } : null)),
    firstDate: version?.firstDate ?? A_SUNDAY,
    timezone: version?.timezone ?? hours.timezone ?? company.timezone,
    graceMinutes: version?.graceMinutes ?? hours.graceMinutes,
    daysVary: version?.daysVary ?? false,
  };
}

/** Lays one person's assignments, their patterns' edits and the company's hours on one line of dates. */
export function periodsOf(rules: WorkingRules, assignments: Assignment[]): Calendar['periods'] {
  const used = rules.patterns.filter(({ id }) => assignments.some(({ patternId }) => patternId === id));
  const changes = [...assignments, ...used.flatMap(({ versions }) => versions)].map(({ from }) => from);
  let latest = periodFrom(EARLIEST_DATE, rules, assignments);
  const periods: Calendar['periods'] = [latest];
  for (const from of [...changes, ...rules.pastHours.map(({ lastDate }) => shiftDate(lastDate, 1))].sort()) {
    const period = periodFrom(from, rules, assignments);
    if (JSON.stringify(period) !== JSON.stringify({ ...latest, from })) periods.push((latest = period));
  }
  return periods;
}
