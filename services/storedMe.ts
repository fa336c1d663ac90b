import { MINUTE_MS } from '@/domain/common/time';
import { learnZones } from '@/domain/common/zones';
import type { Company } from '@/domain/company/company';
import type { Me } from '@/domain/people/people';
import { periodsOf } from '@/domain/schedule/periods';
import { dateAt, scheduleFor, startOf, type Period } from '@/domain/schedule/schedule';
import type { CallOptions } from '@/domain/contract/client';
import { api, UNREADABLE_REPLY } from './api';
import { cacheOwner } from './queryCache';

const isOffset = (minutes: number): boolean => Math.abs(minutes) < 24 * 60;

/** A zone's present offset, by the phone's own rules. None is needed where the phone is in that zone. */
function guessZones(timeZone: string): Me['zones'] {
  const now = new Date(Date.now());
  try {
    const [there, here] = [timeZone, undefined].map((zone) =>
      now.toLocaleString('en-US', { timeZone: zone, hour12: false }),
    );
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = there?.match(/\d+/g)?.map(Number) ?? [];
    const minutes = (Date.UTC(year, month - 1, day, hour % 24, minute) - now.setSeconds(0, 0)) / MINUTE_MS;
    return there !== here && isOffset(minutes) ? { [timeZone]: [[0, minutes]] } : {};
  } catch {
    return {};
  }
}

/** Fills in what an earlier release did not store. It knew no work patterns, and had no table of zones. */
function completed(me: Partial<Me> & Pick<Me, 'company'>): Me {
  const { company, pastHours = [], periods = periodsOf({ company, pastHours, patterns: [] }, []) } = me;
  return { ...me, pastHours, periods, zones: me.zones ?? guessZones(company.timezone) } as Me;
}

/** Enough to clock with until the server is heard from. */
function standInFor(employeeId: string): Me {
  const company = { id: '', timezone: '', workdays: [] as number[], graceMinutes: 0 } as Company;
  const employee = { id: employeeId, fullName: '' } as Me['employee'];
  return completed({ employee, company, locations: [], holidays: [], leaveTypes: [], balances: [] });
}

export const isStandIn = (me: Me): boolean => me.company.id === '';

const textsOf = ({ timezone, days }: Period): unknown[] => [
  timezone,
  ...days.flatMap((shift) => [shift?.start ?? '', shift?.end ?? '']),
];

/** Checks the parts that clocking reads, and the calendar by using it. */
function canClockWith(me: Me): boolean {
  try {
    const { employee, company, locations, holidays, periods, zones = {} } = me;
    const names = [...locations, ...holidays].map(({ name }) => name);
    const texts = [employee.id, employee.fullName, company.timezone, ...names, ...periods.flatMap(textsOf)];
    return (
      texts.every((text) => typeof text === 'string') &&
      locations.flatMap(({ lat, lng, radiusM }) => [lat, lng, radiusM]).every(Number.isFinite) &&
      Object.values(zones).every((offsets) => offsets.every(([, minutes]) => isOffset(minutes))) &&
      !Number.isNaN(startOf(scheduleFor(me, dateAt(me, Date.now()))))
    );
  } catch {
    return false;
  }
}

let adopted = {};

/** Takes up the time zones of a `Me` that is fit to clock with. Otherwise those of the last good one stay. */
function adopt(me: Me): boolean {
  learnZones({ ...me });
  if (canClockWith(me)) adopted = me;
  learnZones(adopted);
  return adopted === me;
}

export function checkedMe(me: Me): Me {
  if (!adopt(me)) throw new Error(UNREADABLE_REPLY);
  return me;
}

export const fetchMe = async (options?: CallOptions): Promise<Me> =>
  checkedMe(await api.profile.get(undefined, options));

/** Needs the server only when the stored copy is bad, and nothing else on the phone says whose it was. */
export async function readMe(stored: string): Promise<Me> {
  let named: unknown;
  try {
    const me = JSON.parse(stored) as Me;
    named = me.employee.id;
    return checkedMe(completed(me));
  } catch {
    const employeeId = typeof named === 'string' ? named : await cacheOwner();
    return employeeId ? checkedMe(standInFor(employeeId)) : fetchMe();
  }
}
