import type { Calendar } from '../schedule/schedule';
import type { DateSpan } from '../timesheet/employment';
import type { AttendanceDay, AttendanceDays } from './attendance';
import { emptyDay } from './day';

type Remarks = Pick<AttendanceDay, 'lateness' | 'leftEarly' | 'flags' | 'awaitingReview'>;

const NO_REMARKS: Remarks = { lateness: null, leftEarly: null, flags: [], awaitingReview: [] };

/** What a list shows of a day that is one In and one Out with nothing to explain. Empty remarks are left out. */
export type DayBrief = Pick<AttendanceDay, 'date' | 'clockIn' | 'clockOut' | 'workedMinutes'> & Partial<Remarks>;

export interface AttendanceMonth extends AttendanceDays {
  /** With `brief=true`: the ordinary days that are over, which `days` then leaves out. */
  briefs: DayBrief[];
  /** The dates on which an empty workday is "No record". */
  due: DateSpan[];
}

/** A brief as a day for a list. Its `events` are empty: `GET /attendance/:date` has them. */
export function dayFromBrief(brief: DayBrief, calendar: Calendar): AttendanceDay {
  return { ...emptyDay(brief.date, calendar), ...NO_REMARKS, ...brief, incomplete: false, reviewKeys: [] };
}
