import type { Bit } from '../values';

export interface CompanyRow {
  id: string;
  name: string;
  timezone: string;
  currency: string;
  /** One digit a day, such as `12345`. */
  workdays: string;
  workStart: string;
  graceMinutes: number;
  flagBrowser: Bit;
  /** Rises with each change to the company, its sites or its holidays, so that every process drops its copy. */
  revision: number;
}

export interface HolidayRow {
  id: string;
  companyId: string;
  date: string;
  name: string;
  archived: Bit;
}

export interface CompanyTables {
  companies: CompanyRow;
  holidays: HolidayRow;
  pastHours: Pick<CompanyRow, 'workdays' | 'workStart' | 'graceMinutes'> & { companyId: string; lastDate: string };
}
