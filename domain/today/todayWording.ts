import type { Tone } from '../clock/flags';
import { formatDate, formatTime } from '../common/format';
import { localDate, type Instant } from '../common/time';
import { zoneNote } from '../team/zone';
import type { PersonToday, TeamToday, TodayFilter } from './today';

interface StateLook {
  label: string;
  tone: Tone | 'neutral';
}

/** In the order in which the tiles stand. */
export const TODAY_LOOKS: Record<TodayFilter, StateLook> = {
  in: { label: 'In', tone: 'good' },
  late: { label: 'Late', tone: 'warning' },
  absent: { label: 'Not in', tone: 'bad' },
  expected: { label: 'Expected', tone: 'neutral' },
  out: { label: 'Out', tone: 'neutral' },
  leave: { label: 'On leave', tone: 'info' },
  off: { label: 'Day off', tone: 'neutral' },
};

export function todayTiles({ counts, lateCount }: TeamToday): (StateLook & { filter: TodayFilter; count: number })[] {
  return (Object.keys(TODAY_LOOKS) as TodayFilter[]).map((filter) => ({
    ...TODAY_LOOKS[filter],
    filter,
    count: filter === 'late' ? lateCount : counts[filter],
  }));
}

export function todayMarks({ state, late }: PersonToday): StateLook[] {
  return late ? [TODAY_LOOKS[state], TODAY_LOOKS.late] : [TODAY_LOOKS[state]];
}

/** "Since 08:54", "Mon 21:55 – 06:00" or "Due at 09:00", on the person's own clock. */
export function describeToday(person: PersonToday, asOf: Instant, viewerZone: string): string {
  const { state, timezone, dueAt, clockIn, clockOut } = person;
  const time = (instant: Instant): string => {
    const date = localDate(Date.parse(instant), timezone);
    const weekday = date === localDate(Date.parse(asOf), timezone) ? '' : `${formatDate(date, 'weekday')} `;
    return weekday + formatTime(instant, timezone);
  };
  const inZone = (text: string): string => [text, zoneNote(timezone, viewerZone)].filter(Boolean).join(' ');
  if (clockOut) return inZone(`${clockIn ? time(clockIn) : '?'} – ${time(clockOut)}`);
  if (clockIn) return inZone(`Since ${time(clockIn)}`);
  if (state === 'leave' || state === 'off') return person.holiday ?? '';
  return dueAt ? inZone(`Due at ${time(dueAt)}`) : 'No fixed start';
}

export function describeSite({ site }: PersonToday): string {
  return site ? `${site.withinRadius ? '' : 'Outside '}${site.name}` : '';
}
