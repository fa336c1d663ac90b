import type { AttendanceDay } from '../clock/attendance';
import { FLAGS, inFlagOrder, type Flag } from '../clock/flags';
import { formatDate, plural } from '../common/format';
import { flagMark, type Mark } from '../history/dayMarks';
import { excusesToGive, excusesToWithdraw, wasTappedOnTime, type Excuse } from './excuses';
import { refOf, type AcceptedDays, type DayRef, type FlaggedDay } from './team';

export const MAX_DAYS_ACCEPTED_AT_ONCE = 500;

/** An incomplete day has one of the first two. */
const NEED_A_LOOK: Flag[] = [
  'missing_clock_out',
  'missing_clock_in',
  'long_day',
  'mock_location',
  'clock_changed',
  'shared_device',
  'fix_requested',
  'after_close',
];

/** The flags for which a day is left out when many are accepted at once. */
export const flagsNeedingALook = (day: AttendanceDay): Flag[] => day.flags.filter((flag) => NEED_A_LOOK.includes(flag));

const isRoutine = (day: AttendanceDay): boolean => flagsNeedingALook(day).length === 0;

/** The days that one acceptance of many takes. */
export const routineDays = (days: FlaggedDay[]): FlaggedDay[] =>
  days.filter(isRoutine).slice(0, MAX_DAYS_ACCEPTED_AT_ONCE);

/** While a day can be accepted, its excuses are offered in that dialog. */
export function excuseButtons(day: FlaggedDay): Excuse[] {
  if (day.closedThrough) return [];
  return [...(day.canAccept ? [] : excusesToGive(day)), ...excusesToWithdraw(day)];
}

/** What accepting does not put right. */
export function acceptanceWarning({ closedThrough, incomplete }: FlaggedDay): string | null {
  if (closedThrough)
    return 'This takes the day off the list. The late tap stays uncounted unless the period is reopened.';
  return incomplete
    ? 'This day will stay incomplete on the timesheet. To count the hours, add the missing In or Out instead.'
    : null;
}

/** Of the days that are left out. All of them stay on the list. */
const MAX_NAMED = 10;

/** The dialog that accepts many days. */
export interface BulkAcceptance {
  title: string;
  /** Each flag, with the number of days that have it. */
  marks: Mark[];
  days: (DayRef & { reviewKeys: string[] })[];
  /** The label of the offer to excuse, where there is anything to excuse. */
  excuse: string | null;
  leftOut: { title: string; message: string } | null;
}

export function bulkAcceptance(listed: FlaggedDay[]): BulkAcceptance {
  const routine = routineDays(listed);
  const flags = routine.flatMap((day) => day.awaitingReview);
  const onTime = routine.filter(wasTappedOnTime).length;
  const lines = listed
    .filter((day) => !isRoutine(day))
    .map((day) => {
      const reasons = flagsNeedingALook(day).map((flag) => FLAGS[flag].label);
      return `• ${day.employee.fullName}, ${formatDate(day.date, 'short')}: ${reasons.join(', ')}`;
    });
  const more = lines.length > MAX_NAMED ? [`and ${lines.length - MAX_NAMED} more`] : [];
  const message = [...lines.slice(0, MAX_NAMED), ...more].join('\n');
  return {
    title: `Accept ${plural(routine.length, 'day')}`,
    marks: inFlagOrder(flags).map((flag) => ({
      ...flagMark(flag),
      label: `${FLAGS[flag].label} (${flags.filter((other) => other === flag).length})`,
    })),
    days: routine.map((day) => ({ ...refOf(day), reviewKeys: day.reviewKeys })),
    excuse: onTime > 0 ? `Excuse ${plural(onTime, 'late day')} whose tap was on time` : null,
    leftOut: lines.length > 0 ? { title: `Left out for a closer look: ${plural(lines.length, 'day')}`, message } : null,
  };
}

export function describeAccepted({ accepted, skipped }: AcceptedDays): string {
  const done = `${plural(accepted, 'day')} accepted`;
  return skipped.length === 0
    ? done
    : `${done}. Not accepted: ${plural(skipped.length, 'day')} that changed meanwhile.`;
}
