import { shiftDate, type IsoDate, type TimeOfDay } from '../common/time';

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
  /** The most that one claim can be for, in whole units of the currency. */
  maxClaimAmount: number;
  /** The last date of the closed pay periods. */
  closedThrough: IsoDate | null;
  /** The earliest day on which anyone has a clock event. */
  firstClockDate: IsoDate | null;
}

export const DEFAULT_MAX_CLAIM_AMOUNT = 100_000;
/** Amounts have ten digits before the decimal point. */
export const HIGHEST_CLAIM_AMOUNT = 9_999_999_999;

export const isClosed = (date: IsoDate, { closedThrough }: Pick<Company, 'closedThrough'>): boolean =>
  !!closedThrough && date <= closedThrough;

/** The date itself, or the first one after the closed pay periods. */
export const firstOpenFrom = (date: IsoDate, company: Company): IsoDate =>
  company.closedThrough && isClosed(date, company) ? shiftDate(company.closedThrough, 1) : date;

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
  /** The patterns that it is limited to, with null for the company's hours. Empty for everyone. */
  patternIds: (string | null)[];
  archived: boolean;
}

export type WorkingHours = Pick<Company, 'timezone' | 'workdays' | 'workStart' | 'graceMinutes'>;

/** Settings that HR has since changed, and the last date on which they held. */
export type PastHours = WorkingHours & { lastDate: IsoDate };
