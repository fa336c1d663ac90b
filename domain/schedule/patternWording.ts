import { formatDate } from '../common/format';
import { shiftDate } from '../common/time';
import { endsNextDay } from './patternRules';
import type { Cycle, PatternDay } from './patterns';

/** "09:00 – 17:00", "22:00 – 06:00 next day", "From 09:00" */
export function describeShift(day: PatternDay): string {
  if (!day) return 'Day off';
  const { start, end } = day;
  if (start && end) return `${start} – ${end}${endsNextDay(day) ? ' next day' : ''}`;
  if (start) return `From ${start}`;
  return end ? `Until ${end}` : 'Any time';
}

interface Line {
  days: string;
  hours: string;
}

/** A line for each workday, or for each run of them with the same hours. */
export function describeRuns(days: PatternDay[], nameOf: (index: number) => string): Line[] {
  const runs: { first: number; last: number; hours: string }[] = [];
  days.forEach((day, index) => {
    const [run, hours] = [runs[runs.length - 1], describeShift(day)];
    if (run?.hours === hours && run.last === index - 1) run.last = index;
    else if (day) runs.push({ first: index, last: index, hours });
  });
  return runs.map(({ first, last, hours }) => ({
    days: first === last ? nameOf(first) : `${nameOf(first)} – ${nameOf(last)}`,
    hours,
  }));
}

/** "Mon", or "Day 1" of a rotation. */
export function dayName({ days, firstDate }: Cycle, index: number): string {
  return days.length === 7 ? formatDate(shiftDate(firstDate, index), 'weekday') : `Day ${index + 1}`;
}

export const describeCycle = (cycle: Cycle): Line[] => describeRuns(cycle.days, (index) => dayName(cycle, index));
