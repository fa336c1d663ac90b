import type { AttendanceDay, ClockKind } from '../clock/attendance';
import type { Instant } from '../common/time';
import type { Employee } from '../people/people';

/** `POST /team/:employeeId/days/:date/corrections` */
export type CorrectionInput = { reason: string } & ({ kind: ClockKind; at: Instant } | { voidEventId: string });

/** `POST /team/:employeeId/days/:date/accept` */
export interface AcceptInput {
  note?: string | null;
  excuseLate?: boolean;
  /** The day's `reviewKeys` as the reviewer saw them. If the day has gained a flag since, the answer is 409. */
  reviewKeys?: string[];
}

export type TeamMember = Pick<Employee, 'id' | 'fullName' | 'employeeNo' | 'department'>;

/** An item of `GET /team/flags`. */
export interface FlaggedDay extends AttendanceDay {
  employeeId: string;
  employee: TeamMember;
}
