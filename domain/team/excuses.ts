import type { AttendanceDay, AttendanceEvent } from '../clock/attendance';
import { countedEvents } from '../clock/day';
import { reviewKey } from '../clock/flags';
import { earlinessOf, latenessOf } from '../clock/punctuality';
import { formatDate } from '../common/format';
import type { FlaggedDay } from './team';

const EXCUSABLE = [
  { flag: 'late', field: 'excuseLate', fault: 'lateness', done: 'Lateness excused' },
  { flag: 'left_early', field: 'excuseEarly', fault: 'leaving early', done: 'Leaving early excused' },
] as const;

type Excusable = (typeof EXCUSABLE)[number];
export type ExcusableFlag = Excusable['flag'];

/** The first In, or the last Out. */
function eventBehind(day: AttendanceDay, flag: ExcusableFlag): AttendanceEvent | undefined {
  const events = countedEvents(day);
  return flag === 'late' ? events.find(({ kind }) => kind === 'in') : events.filter(({ kind }) => kind === 'out').pop();
}

export const excuseKey = (day: AttendanceDay, flag: ExcusableFlag): string =>
  reviewKey(flag, eventBehind(day, flag)?.id ?? '');

/** False where a permission or leave excuses it anyway. */
export function isExcusedByReviewer(day: AttendanceDay, flag: ExcusableFlag): boolean {
  const [event, judge] = [eventBehind(day, flag), flag === 'late' ? latenessOf : earlinessOf];
  return event !== undefined && judge(day, event) !== judge({ ...day, reviews: [] }, event);
}

/** Late only because the tap reached the server late, from a phone whose clock raised no doubt. */
export function wasTappedOnTime(day: AttendanceDay): boolean {
  const tap = eventBehind(day, 'late');
  if (!tap || day.lateness !== 'late' || tap.flags.includes('clock_changed')) return false;
  return latenessOf(day, { id: tap.id, serverTime: tap.occurredAt }) !== 'late';
}

/** An excuse that a reviewer can give or withdraw, in the words of its button and dialog. */
export interface Excuse extends Pick<Excusable, 'flag' | 'field'> {
  withdraw: boolean;
  label: string;
  title: string;
  verb: string;
  effect: string;
  done: string;
}

export function excusesToGive(day: FlaggedDay): Excuse[] {
  if (day.closedThrough) return [];
  return EXCUSABLE.filter(({ flag }) => day.flags.includes(flag)).map(({ fault, ...excuse }) => ({
    ...excuse,
    withdraw: false,
    label: `Excuse ${fault}`,
    title: `Excuse ${formatDate(day.date, 'long')}`,
    verb: 'Excuse',
    effect: `The day stops counting for ${fault}.`,
  }));
}

export function excusesToWithdraw(day: AttendanceDay): Excuse[] {
  return EXCUSABLE.filter(({ flag }) => isExcusedByReviewer(day, flag)).map(({ fault, ...excuse }) => ({
    ...excuse,
    withdraw: true,
    label: `Withdraw excuse for ${fault}`,
    title: `Withdraw the excuse for ${formatDate(day.date, 'long')}`,
    verb: 'Withdraw',
    effect: `The day counts for ${fault} again.`,
    done: 'Excuse withdrawn',
  }));
}
