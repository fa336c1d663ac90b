import type { AttendanceDay, AttendanceEvent } from '../clock/attendance';
import { FLAGS, inFlagOrder, type Flag } from '../clock/flags';
import { isIsoDate, type IsoDate } from '../common/time';
import { describePlace, describeTiming, timeOnDay } from '../history/dayWording';
import type { FlagFilter, FlaggedDay, FlaggedPage, TeamMember } from './team';

/** A week of a large team, so that one Accept covers it. */
export const FLAGGED_PER_PAGE = 100;

export const ABRIDGED_NOTE = 'Open the day to see the rest.';

export interface PersonDays {
  employee: TeamMember;
  days: FlaggedDay[];
}

/** Keeps the order, and a day only once: pages that are read at different moments can overlap. */
export function groupByPerson(days: FlaggedDay[]): PersonDays[] {
  const groups = new Map<string, PersonDays>();
  for (const day of days) {
    const group = groups.get(day.employeeId) ?? { employee: day.employee, days: [] };
    if (!group.days.some(({ date }) => date === day.date)) group.days.push(day);
    groups.set(day.employeeId, group);
  }
  return [...groups.values()];
}

/** The events to which a day owes the flags that await review, and those that carry a note. */
export function eventsToReview(day: AttendanceDay): AttendanceEvent[] {
  const causes = new Set(day.reviewKeys.map((key) => key.split(':')[1]));
  return [...day.events, ...day.refused].filter(({ id, note, voided }) => causes.has(id) || (note && !voided));
}

/** "In 08:50: 570 m from Head office · ±35 m" */
export function describeCause(event: AttendanceEvent, day: AttendanceDay): string {
  const refused = event.syncState === 'failed' ? ', refused' : '';
  const what = `${event.kind === 'in' ? 'In' : 'Out'} ${timeOnDay(event.occurredAt, day)}${refused}`;
  const where = event.correctionId ? 'added by a reviewer' : describePlace(event);
  return [`${what}: ${where}`, ...describeTiming(event, day)].join('. ');
}

/** The choices of the list's filter: the flags that await review, and the chosen one even once none does. */
export function flagOptions(byFlag: FlaggedPage['byFlag'], chosen?: Flag): { value: Flag | 'any'; label: string }[] {
  const flags = inFlagOrder([...(Object.keys(byFlag) as Flag[]), ...(chosen ? [chosen] : [])]);
  return [
    { value: 'any', label: 'Any flag' },
    ...flags.map((value) => ({ value, label: `${FLAGS[value].label} (${byFlag[value] ?? 0})` })),
  ];
}

/** Leaves out what an address or a half-typed date holds that the server would refuse. */
export function usableFilter({ flag, from, to }: Partial<Record<keyof FlagFilter, string>>): FlagFilter {
  const date = (text = ''): IsoDate | undefined => (isIsoDate(text) && text.startsWith('2') ? text : undefined);
  return { flag: inFlagOrder([flag as Flag])[0], from: date(from), to: date(to) };
}

export const isFiltered = (filter: FlagFilter): boolean => Object.values(filter).some(Boolean);
