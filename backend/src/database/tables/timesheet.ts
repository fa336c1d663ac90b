import type { Bit } from '../values';
import type { EmployeeRow } from './accounts';

export interface ClosingRow {
  id: string;
  companyId: string;
  /** Counts a company's closings and reopenings from 1. */
  serial: number;
  through: string | null;
  reason: string | null;
  authorId: string;
  createdAt: number;
  /** Its copy of the timesheet is whole. A reopening needs none. */
  copied: Bit;
}

/** A person as they were at a closing. */
export interface ClosedPersonRow extends Pick<
  EmployeeRow,
  'employeeNo' | 'fullName' | 'department' | 'status' | 'searchText'
> {
  closingId: string;
  employeeId: string;
  /** These two are separated by commas. */
  locationIds: string;
  awaitingDates: string;
  /** The `DateSpan`s, as JSON, in which they are on the timesheet. */
  listed: string;
}

export interface TimesheetTables {
  closings: ClosingRow;
  closedPeople: ClosedPersonRow;
  /** `days` holds a month of one person's timesheet rows, from `packDays`. */
  closedDays: { closingId: string; employeeId: string; month: string; days: string };
  /** `choice` is a `ColumnChoice` as JSON. */
  columnChoices: { id: string; companyId: string; signature: string; choice: string };
  /** `remaining` counts the batches that come after this one. */
  importBatches: { importId: string; remaining: number; plannedAt: number; batch: string };
  decidedImports: { id: string; companyId: string };
}
