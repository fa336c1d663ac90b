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
  /** Null for the default. */
  maxClaimAmount: number | null;
  closedThrough: string | null;
  firstClockDate: string | null;
  /** JSON: the zones of days that were clocked before past hours had one. */
  formerZones?: string | null;
  /** Rises with each change to the company, its sites or its holidays, so that every process drops its copy. */
  revision: number;
}

export interface HolidayRow {
  id: string;
  companyId: string;
  date: string;
  name: string;
  /** JSON; null or empty for everyone. */
  patternIds: string | null;
  archived: Bit;
  /** It was archived after its date, which stays a holiday. */
  kept: Bit | null;
}

export interface PatternVersionRow {
  patternId: string;
  fromDate: string;
  /** JSON */
  days: string;
  firstDate: string;
  timezone: string | null;
  graceMinutes: number | null;
  daysVary: Bit;
}

export interface CompanyTables {
  companies: CompanyRow;
  holidays: HolidayRow;
  workPatterns: { id: string; companyId: string; name: string; archived: Bit };
  patternVersions: PatternVersionRow;
  patternAssignments: { companyId: string; employeeId: string; fromDate: string; patternId: string | null };
  pastHours: Pick<CompanyRow, 'timezone' | 'workdays' | 'workStart' | 'graceMinutes'> & {
    companyId: string;
    lastDate: string;
  };
}
