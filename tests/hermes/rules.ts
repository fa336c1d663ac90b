// What the app works out on the phone, as a program for an engine that has neither Node nor Intl.
import type { ClockKind } from '@/domain/clock/attendance';
import { withQueuedTaps, type QueuedTap } from '@/domain/clock/queuedTaps';
import { formatDateTime, formatMonth } from '@/domain/common/format';
import { instantAt, isIsoDate, localTime, shiftMonth, toInstant, weekdayOf } from '@/domain/common/time';
import { learnZones, type ZoneTable } from '@/domain/common/zones';
import { planReminders } from '@/domain/notifications/reminders';
import type { Me } from '@/domain/people/people';
import { dateAt } from '@/domain/schedule/schedule';

const JAKARTA = 'Asia/Jakarta';
const inJakarta = (time: string) => instantAt(`2027-01-${time.slice(0, 2)}`, time.slice(3), JAKARTA);

/** The days that these waiting taps make. Each is a kind, a day of January with a time, and metres from the site. */
function daysOf(me: Me, ...taps: [ClockKind, string, number?][]) {
  const { lat, lng } = me.locations[0]!;
  const queue = taps.map(([kind, time, metres = 30]) => {
    const tappedAt = toInstant(inJakarta(time));
    const position = { lat: lat + metres / 111_195, lng, accuracyM: 10 };
    return {
      state: 'pending',
      tappedAt,
      tap: { clientId: time, kind, deviceTime: tappedAt, ...position },
    } as QueuedTap;
  });
  return withQueuedTaps([], queue, me, inJakarta('13 12:00')).map(({ date, workedMinutes, lateness, events }) => ({
    date,
    workedMinutes,
    lateness,
    within: events.map((event) => event.withinRadius),
  }));
}

export function answers(me: Me, zones: ZoneTable) {
  learnZones({ zones });
  const nights = { pattern: { id: 'p', name: 'Nights' }, days: [{ start: '22:00', end: '06:00' }] };
  const onNights: Me = { ...me, periods: [{ ...me.periods[0], ...nights }] };
  return {
    dates: [isIsoDate('2028-02-29'), isIsoDate('2027-02-29'), weekdayOf('2027-01-11'), shiftMonth('2027-01', -1)],
    words: [formatMonth('2027-01'), formatDateTime('2027-01-10T17:30:00.000Z', JAKARTA)],
    vancouver: localTime(Date.parse('2027-01-11T16:30:00.000Z'), 'America/Vancouver'),
    repeatedHour: toInstant(instantAt('2027-10-31', '01:30', 'Europe/London')),
    office: daysOf(me, ['in', '11 09:11'], ['in', '11 09:20'], ['out', '11 17:00', 2000]),
    night: daysOf(onNights, ['in', '11 21:55'], ['out', '12 02:00'], ['in', '12 02:30'], ['out', '12 06:00']),
    nightsToday: dateAt(onNights, inJakarta('12 09:59')),
    reminder: toInstant(planReminders({ calendar: onNights, days: [], timeOff: {} }, inJakarta('11 12:00'))[0]!.at),
  };
}
