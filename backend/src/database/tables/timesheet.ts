export type TimesheetTables = object;
