interface DayKey {
  employeeId: string;
  date: string;
}

export interface TeamTables {
  /** Where to find a fix. The fix itself is among its day's facts. */
  fixDays: DayKey & { id: string; clientId: string };
  /** The days that Home no longer asks about. */
  answeredGaps: DayKey;
}
