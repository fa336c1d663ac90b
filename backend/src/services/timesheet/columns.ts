import { FLAGS, type Flag } from '@/domain/clock/flags';
import { weeksOf } from '@/domain/timesheet/ranges';
import {
  DAY_STATUSES,
  type DateRange,
  type PersonTimesheet,
  type TimesheetDay,
  type TimesheetTotals,
} from '@/domain/timesheet/timesheet';
import type { Cell, SheetColumn } from '../spreadsheets/sheet';

export type Column<Source> = SheetColumn & { cell(source: Source): Cell };

const PUNCTUALITY = { late: 'Late', early: 'Left early', excused: 'Excused' };

const hours = (minutes: number): number => Math.round((minutes * 100) / 60) / 100;
const list = (items: string[]): Cell => (items.length > 0 ? items.join('; ') : null);
const flagList = (flags: Flag[]): Cell => list(flags.map((flag) => FLAGS[flag].label));

/** A spreadsheet reads an empty cell as zero, so unknown hours are written as words. */
function hoursCell({ workedMinutes, status }: TimesheetDay): Cell {
  if (workedMinutes !== null) return hours(workedMinutes);
  return status === 'incomplete' || status === 'open' ? DAY_STATUSES[status] : null;
}

function awaitingCell(day: TimesheetDay): Cell {
  return day.awaitingReview.length > 0 ? hoursCell(day) : null;
}

export const PERSON_COLUMNS: Column<PersonTimesheet['employee']>[] = [
  { header: 'Employee No', width: 15, kind: 'text', cell: (person) => person.employeeNo },
  { header: 'Full Name', width: 28, kind: 'text', cell: (person) => person.fullName },
  { header: 'Department', width: 18, kind: 'text', cell: (person) => person.department },
];

export const DAY_COLUMNS: Column<TimesheetDay>[] = [
  { header: 'Date', width: 12, kind: 'date', cell: (day) => day.date },
  { header: 'Status', width: 15, cell: (day) => DAY_STATUSES[day.status] },
  { header: 'In', width: 8, cell: (day) => day.clockIn },
  { header: 'Out', width: 16, cell: (day) => day.clockOut },
  { header: 'Hours', width: 14, kind: 'hours', cell: hoursCell },
  { header: 'Minutes', width: 11, cell: (day) => day.workedMinutes },
  { header: 'Workday', width: 11, cell: (day) => (day.isWorkday ? 'Yes' : 'No') },
  { header: 'Lateness', width: 11, cell: (day) => day.lateness && PUNCTUALITY[day.lateness] },
  { header: 'Flags', width: 26, cell: (day) => flagList(day.flags) },
  { header: 'Awaiting Review', width: 26, cell: (day) => flagList(day.awaitingReview) },
  { header: 'Hours Awaiting Review', width: 24, kind: 'hours', cell: awaitingCell },
  { header: 'Absences', width: 26, cell: (day) => list(day.absences) },
  { header: 'Corrections', width: 44, cell: (day) => list(day.corrections) },
  { header: 'Reviews', width: 32, cell: (day) => list(day.reviews) },
  { header: 'Notes', width: 44, cell: (day) => list(day.notes) },
  { header: 'All Times', width: 36, cell: (day) => list(day.allTimes) },
];

/** These come last in a file, since payroll sheets find the other columns by their position. */
export const SCHEDULE_COLUMNS: Column<TimesheetDay>[] = [
  { header: 'Left Early', width: 13, cell: (day) => day.leftEarly && PUNCTUALITY[day.leftEarly] },
  { header: 'Holiday', width: 22, cell: (day) => day.holiday },
  { header: 'Time Zone', width: 20, cell: (day) => day.timezone },
];

export const TOTAL_COLUMNS: Column<TimesheetTotals>[] = [
  { header: 'Total Hours', width: 14, kind: 'hours', cell: (sum) => hours(sum.workedMinutes) },
  { header: 'Total Minutes', width: 16, cell: (sum) => sum.workedMinutes },
  { header: 'Total Hours Awaiting Review', width: 29, kind: 'hours', cell: (sum) => hours(sum.minutesAwaitingReview) },
  { header: 'Days Present', width: 15, cell: (sum) => sum.daysPresent },
  { header: 'Days Incomplete', width: 18, cell: (sum) => sum.incompleteDays },
  { header: 'Days Without Record', width: 22, cell: (sum) => sum.missingDays },
  { header: 'Days Late', width: 12, cell: (sum) => sum.lateDays },
  { header: 'Leave Days', width: 13, cell: (sum) => sum.leaveDays },
  { header: 'Permission Hours', width: 19, kind: 'hours', cell: (sum) => hours(sum.permissionMinutes) },
  { header: 'Days Left Early', width: 17, cell: (sum) => sum.leftEarlyDays },
  { header: 'Holiday Hours', width: 16, kind: 'hours', cell: (sum) => hours(sum.holidayMinutes) },
];

export function weekColumns(range: DateRange): Column<PersonTimesheet['weeks']>[] {
  return weeksOf(range).map(({ from, to }, index) => ({
    header: `Week ${from} to ${to}`,
    width: 32,
    kind: 'hours',
    cell: (weeks) => hours(weeks[index]?.workedMinutes ?? 0),
  }));
}
