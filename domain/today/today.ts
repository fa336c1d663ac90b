import type { Instant, IsoDate } from '../common/time';
import type { CountedPage } from '../contract/api';
import type { TeamMember } from '../team/team';

/** In the order of the list, with those who need attention first. Those who came late are also in or out. */
export const TODAY_FILTERS = ['absent', 'late', 'in', 'out', 'expected', 'leave', 'off'] as const;
export type TodayFilter = (typeof TODAY_FILTERS)[number];

/** `absent` is due and not in, and `expected` is not due yet. */
export type TodayState = Exclude<TodayFilter, 'late'>;

export interface PersonToday {
  employee: TeamMember;
  state: TodayState;
  /** Late, and not excused. */
  late: boolean;
  /** The person's own day, which during a night shift is the date on which it began. */
  date: IsoDate;
  timezone: string;
  /** When they are due, after any permission or half day of leave. Null with no fixed start. */
  dueAt: Instant | null;
  clockIn: Instant | null;
  /** Null while they are in. */
  clockOut: Instant | null;
  /** What their last clock event was checked against. */
  site: { name: string; withinRadius: boolean } | null;
  holiday: string | null;
}

/** `GET /team/today`. The counts leave the `state` filter aside. */
export interface TeamToday extends CountedPage<PersonToday> {
  counts: Record<TodayState, number>;
  lateCount: number;
  /** What this team can be filtered by. */
  departments: string[];
  locations: { id: string; name: string }[];
  asOf: Instant;
}

/** How many people did what on one date. */
export interface DayTally {
  date: IsoDate;
  onTime: number;
  late: number;
  leave: number;
}

export const TREND_DAYS = 30;
export const REFRESH_TODAY_MS = 15_000;
