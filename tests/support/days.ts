import type { ClockKind, ClockTap } from '@/domain/clock/attendance';
import { dayOf, recordOf, type DayFact } from '@/domain/clock/facts';
import { judgeTap, occurredAtOf } from '@/domain/clock/judging';
import { daysAround, placeTap } from '@/domain/clock/order';
import { scheduleFor, type Calendar, type Period, type Shift } from '@/domain/schedule/schedule';

/** Epoch milliseconds from Jakarta's clock in January 2027, such as `jan('11 09:00')`. The 11th is a Monday. */
export const jan = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime.replace(' ', 'T')}+07:00`);

export const shift = (start?: string, end?: string): Shift => ({ start, end });
export const weekdays = (hours: Shift) => [hours, hours, hours, hours, hours, null, null];

export const period = (days: Period['days'], more: Partial<Period> = {}): Period => ({
  from: '1900-01-01',
  pattern: { id: 'pattern', name: 'Sample pattern' },
  days,
  firstDate: '2027-01-04',
  timezone: 'Asia/Jakarta',
  graceMinutes: 10,
  daysVary: false,
  ...more,
});

export const calendarWith = (days: Period['days'], more?: Partial<Period>): Calendar => ({
  periods: [period(days, more)],
  holidays: [],
});

export const OFFICE = calendarWith(weekdays(shift('09:00')), { pattern: null });
export const STANDING = { joinDate: '2020-01-01', leavingDate: null, gaps: [], offSite: false };
const SITE: any = { id: 'site', name: 'Head office', lat: 0, lng: 0, radiusM: 100 };

/** One person's days, kept by the rules alone. */
export class Diary {
  readonly facts = new Map<string, DayFact[]>();
  private taps = 0;

  constructor(public calendar: Calendar) {}

  record = (date: string) => recordOf(this.facts.get(date) ?? [], scheduleFor(this.calendar, date));
  day = (date: string, now = Infinity) => dayOf(this.facts.get(date) ?? [], scheduleFor(this.calendar, date), now);
  days = () => [...this.facts.keys()].sort().map((date) => this.day(date));
  add = (date: string, fact: DayFact) => void this.facts.set(date, [...(this.facts.get(date) ?? []), fact]);

  tap(kind: ClockKind, tappedAt: number, serverTime = tappedAt) {
    const id = `tap-${++this.taps}`;
    const tap: ClockTap = {
      clientId: id,
      kind,
      deviceTime: new Date(tappedAt).toISOString(),
      lat: 0,
      lng: 0,
      accuracyM: 5,
    };
    const at = occurredAtOf(tap, serverTime);
    const placement = placeTap(kind, at, daysAround(at, this.calendar, this.record));
    const company: any = { flagBrowser: false, closedThrough: null };
    const judged = judgeTap(tap, {
      id,
      employeeId: 'person',
      company,
      sites: [SITE],
      standing: STANDING,
      serverTime,
      placement,
    });
    const { event } = judged;
    const fact: DayFact = placement.refusal ? { type: 'refused', tap: event } : { type: 'event', event };
    this.add(event.date, fact);
    return { ...judged, fact, refusal: placement.refusal };
  }

  /** An In, an Out, an In and so on, at these times of `jan`. */
  work(...times: string[]) {
    return times.map((time, i) => this.tap(i % 2 ? 'out' : 'in', jan(time)));
  }
}
