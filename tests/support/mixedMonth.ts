// A month of a made-up company, with what its timesheet must say. Nothing here asks the product's own rules.
import { week } from './patterns';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

/** A Monday. Within five weeks New York and Berlin put their clocks forward, and Sydney puts them back. */
export const FIRST_DATE = '2027-03-08';
const DAYS = 31;
export const HOLIDAY = '2027-03-26';

/** Hours ahead of UTC, before and from a time on the zone's own clock. */
const ZONES = {
  'America/New_York': [-5, '2027-03-14T02:00', -4],
  'Europe/Berlin': [1, '2027-03-28T02:00', 2],
  'Australia/Sydney': [11, '2027-04-04T03:00', 10],
} as const;

interface Kind {
  name: string;
  days: ({ start?: string; end?: string } | null)[];
  timezone?: keyof typeof ZONES;
  graceMinutes?: number;
  daysVary?: boolean;
}

/** The office has no pattern. It and the shop keep the holiday. */
export const KINDS: Kind[] = [
  { name: 'Office', days: week({ start: '09:00' }) },
  { name: 'Shop', days: week({ start: '10:00', end: '18:00' }, '-xxxxx-'), graceMinutes: 0 },
  { name: 'Evenings', days: week({ start: '15:00', end: '23:00' }, '--xxxxx') },
  { name: 'Nights', days: week({ start: '22:00', end: '06:00' }, 'x--xxxx') },
  { name: 'From midnight', days: week({ start: '00:00', end: '08:00' }, 'xx--xxx') },
  {
    name: 'Four on, four off',
    days: [...week({ start: '07:00', end: '19:00' }, 'xx'), ...week({ start: '19:00', end: '07:00' }, 'xx----')],
  },
  { name: 'Round the clock', days: week({ start: '08:00', end: '08:00' }, '--x') },
  { name: 'No fixed start', days: week({}, 'x-x-x--') },
  { name: 'Casual', days: week({ start: '12:00', end: '16:00' }, 'xxxxxxx'), daysVary: true },
  { name: 'Berlin', days: week({ start: '08:00', end: '16:30' }, 'xxxx--x'), timezone: 'Europe/Berlin' },
  { name: 'Sydney nights', days: week({ start: '22:00', end: '06:00' }, '--xxxx-'), timezone: 'Australia/Sydney' },
];

export function seededRandom(seed: number) {
  return (min: number, max: number) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return min + (seed % (max - min + 1));
  };
}

const dateOf = (index: number) => new Date(Date.parse(FIRST_DATE) + index * DAY).toISOString().slice(0, 10);

/** One person's taps, which are In and Out in turn, their dates of leave, and the timesheet's rows. */
export function playMonth(kind: Kind, random: ReturnType<typeof seededRandom>) {
  const [before, change, after] = ZONES[kind.timezone ?? 'America/New_York'];
  const instant = (index: number, time: string) => {
    const wall = `${dateOf(index)}T${time}`;
    return Date.parse(`${wall}Z`) - (wall < change ? before : after) * 60 * MINUTE;
  };
  const grace = kind.graceMinutes ?? 10;
  const month = { taps: [] as number[], leave: [] as string[], truth: {} as Record<string, object> };

  for (let index = 0; index < DAYS; index++) {
    const [date, shift] = [dateOf(index), kind.days[index % kind.days.length]];
    if (!shift || (date === HOLIDAY && ['Office', 'Shop'].includes(kind.name))) continue;
    const start = instant(index, shift.start ?? `1${random(0, 4)}:00`);
    const end = shift.end ? instant(shift.end <= shift.start! ? index + 1 : index, shift.end) : start + 420 * MINUTE;
    // Nobody misses the first day, or the shift in which the clocks change.
    const luck = index === 0 || instant(index + 1, '12:00') - instant(index, '12:00') !== DAY ? 99 : random(0, 99);
    if (luck < 5) {
      month.leave.push(date);
      month.truth[date] = { status: 'leave', workedMinutes: null, flags: [] };
    } else if (luck < (kind.daysVary ? 50 : 12)) {
      if (!kind.daysVary) month.truth[date] = { status: 'missing', workedMinutes: null, flags: [] };
    } else {
      const [arrives, leaves] = [random(-40, grace + 15), random(-grace - 10, 70)];
      const pause = random(0, 1) * random(15, 60);
      const pauseAt = start + random(100, 140) * MINUTE;
      const [first, last] = [start + arrives * MINUTE, end + leaves * MINUTE];
      month.taps.push(first, ...(pause ? [pauseAt, pauseAt + pause * MINUTE] : []), last);
      const flags = [shift.start && arrives > grace && 'late', shift.end && leaves < -grace && 'left_early'];
      month.truth[date] = {
        status: 'worked',
        workedMinutes: (last - first) / MINUTE - pause,
        flags: flags.filter(Boolean),
      };
    }
  }
  return month;
}
