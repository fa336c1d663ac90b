import type { PersonTimesheet, TimesheetDay } from '@/domain/timesheet/timesheet';

export type SheetPerson = PersonTimesheet['employee'] & { searchText: string; locationIds: string[] };

export interface PeopleWanted {
  employeeId?: string;
  /** Without it, `locationIds` may be left empty. */
  withSites?: boolean;
}

/** Some dates of a timesheet. Open ones are worked out from the record, and closed ones read from their closing's copy. */
export interface Part {
  /** Those who were employed on any of the dates, or clocked on one. */
  people: SheetPerson[];
  /** The rows of a few people, oldest first. */
  daysOf(employeeIds: string[]): Promise<Map<string, TimesheetDay[]>>;
  countAwaitingReview(): Promise<number>;
}

/** About ten milliseconds of work, which is what a clock-in may have to wait. */
export const DAYS_PER_TURN = 500;
