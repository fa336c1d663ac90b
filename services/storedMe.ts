import { learnZones } from '@/domain/common/zones';
import type { Company } from '@/domain/company/company';
import type { Me } from '@/domain/people/people';
import { periodsOf } from '@/domain/schedule/periods';
import { dateAt, scheduleFor, startOf, type Period } from '@/domain/schedule/schedule';
import type { CallOptions } from '@/domain/contract/client';
import { api, UNREADABLE_REPLY } from './api';
import { cacheOwner } from './queryCache';

/** Fills in what an earlier release did not store. It knew no work patterns. */
function completed(me: Partial<Me> & Pick<Me, 'company'>): Me {
  const { company, pastHours = [], periods = periodsOf({ company, pastHours, patterns: [] }, []) } = me;
  return { ...me, pastHours, periods } as Me;
}

/** Enough to clock with until the server is heard from. */
function standInFor(employeeId: string): Me {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const company = { id: '', timezone, workdays: [] as number[], graceMinutes: 0 } as Company;
  const employee = { id: employeeId, fullName: '' } as Me['employee'];
  const zones: Me['zones'] = { [timezone]: [[0, -new Date().getTimezoneOffset()]] };
  return completed({ employee, company, zones, locations: [], holidays: [], leaveTypes: [], balances: [] });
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
      Object.values(zones).every((offsets) => offsets.every(([, minutes]) => Math.abs(minutes) < 24 * 60)) &&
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
