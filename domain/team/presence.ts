import type { AttendanceDay } from '../clock/attendance';

/** What "days present" counts. A day with only an Out was worked too. */
export function isPresent({ clockIn, clockOut }: Pick<AttendanceDay, 'clockIn' | 'clockOut'>): boolean {
  return clockIn !== null || clockOut !== null;
}
