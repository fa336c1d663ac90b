import { weekdayOf, type IsoDate, type TimeOfDay } from './time';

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

/** What decides whether a date is a workday. `Me` is one. */
export interface Calendar {
  company: Company;
  /** Archived holidays are left out. */
  holidays: Holiday[];
}

export function isWorkday(date: IsoDate, { company, holidays }: Calendar): boolean {
  return company.workdays.includes(weekdayOf(date)) && !holidays.some((holiday) => holiday.date === date);
}
