import { isTimeOfDay, minutesOfDay } from '../common/time';
import type { PatternDay } from './patterns';

export const MAX_CYCLE_DAYS = 56;
export const MAX_PATTERNS = 500;
/** As many ids as fit in a request. The console sends a longer list in parts. */
export const MAX_ASSIGNED_AT_ONCE = 6000;

const DAY_MINUTES = 24 * 60;

export const endsNextDay = (day: PatternDay): boolean => !!day?.start && !!day.end && day.end <= day.start;

/** Null for a day that lacks one of its times. */
export function shiftMinutes(day: PatternDay): number | null {
  if (!day?.start || !day.end) return null;
  return minutesOfDay(day.end) - minutesOfDay(day.start) + (endsNextDay(day) ? DAY_MINUTES : 0);
}

/** What is wrong with each day of a cycle, whose first day follows its last. */
export function dayProblems(days: PatternDay[]): (string | undefined)[] {
  return days.map((day, index) => {
    if ([day?.start, day?.end].some((time) => time && !isTimeOfDay(time))) return 'Enter a time as HH:mm.';
    const before = days[(index + days.length - 1) % days.length] ?? null;
    const overlaps = endsNextDay(before) && day?.start && before?.end && day.start < before.end;
    return overlaps ? `This starts before the previous day’s shift ends, at ${before.end}.` : undefined;
  });
}

export function cycleProblem(days: PatternDay[]): string | undefined {
  if (!days.some(Boolean)) return 'Make at least one day a workday.';
  const problems = dayProblems(days);
  const first = problems.findIndex(Boolean);
  return first < 0 ? undefined : `Day ${first + 1}: ${problems[first]}`;
}
