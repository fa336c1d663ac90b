import { weekdayOf, type IsoDate, type TimeOfDay } from '../common/time';

export interface Company {
  id: string;
  name: string;
  timezone: string;
  currency: string;
  /** 0 is Sunday. */
  workdays: number[];
  workStart: TimeOfDay;
  graceMinutes: number;
  /** Whether clocking from a browser, where a position is easy to fake, goes to the manager. */
  flagBrowser: boolean;
}

export interface WorkLocation {
  id: string;
  companyId: string;
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  archived: boolean;
}

export interface Holiday {
  id: string;
  date: IsoDate;
  name: string;
  archived: boolean;
}

export type WorkingHours = Pick<Company, 'workdays' | 'workStart' | 'graceMinutes'>;

/** Settings that HR has since changed, and the last date on which they held. */
export type PastHours = WorkingHours & { lastDate: IsoDate };

/** What decides whether a date is a workday. `Me` is one. */
export interface Calendar {
  company: Company;
  /** Archived holidays are left out. */
  holidays: Holiday[];
  /** Oldest first. A copy of `Me` that an earlier release stored has none. */
  pastHours?: PastHours[];
}

export function hoursOn(date: IsoDate, { company, pastHours }: Calendar): WorkingHours {
  return pastHours?.find(({ lastDate }) => date <= lastDate) ?? company;
}

export function isWorkday(date: IsoDate, calendar: Calendar): boolean {
  const { workdays } = hoursOn(date, calendar);
  return workdays.includes(weekdayOf(date)) && !calendar.holidays.some((holiday) => holiday.date === date);
}
