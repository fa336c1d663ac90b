import type { AttendanceDay, ClockKind, DayFix } from '../clock/attendance';
import type { Flag } from '../clock/flags';
import type { Instant, IsoDate } from '../common/time';
import type { CountedPage } from '../contract/api';
import type { ShownDay } from '../history/month';
import type { Employee } from '../people/people';

export type TeamMember = Pick<Employee, 'id' | 'fullName' | 'employeeNo' | 'department'>;

/** An item of `GET /team/members`. */
export type ListedMember = TeamMember & Pick<Employee, 'status' | 'leavingDate'>;

export interface DayRef {
  employeeId: string;
  date: IsoDate;
}

export type FixRecord = DayFix & DayRef;

export interface NewEvent {
  kind: ClockKind;
  at: Instant;
}

/** A reviewer corrects one event at a time. */
export type CorrectionInput = NewEvent | { voidEventId: string };

/** What a correction or a fix does to a day. */
export interface DayChange {
  add: NewEvent[];
  voidEventIds: string[];
}

/** A change that has been checked and not saved. */
export interface DayPreview {
  before: AttendanceDay;
  after: AttendanceDay;
}

export type DayOutcome = Pick<AttendanceDay, 'clockIn' | 'clockOut' | 'workedMinutes' | 'incomplete' | 'flags'>;

/** A day as its reviewer gets it. */
export interface FlaggedDay extends ShownDay {
  employeeId: string;
  employee: TeamMember;
  /** Sent back with a decision, which is refused if the day has changed since. */
  revision: number;
  /** Set on a day of a closed pay period. */
  closedThrough: IsoDate | null;
  /** It has flags that this reviewer can accept, and no fix that has to be decided first. */
  canAccept: boolean;
  /** What the open fix would make of the day. */
  afterFix?: DayOutcome;
  /** Set in the flagged list on a day that is too long for it. Its figures and flags are whole. */
  abridged?: true;
}

export interface FlagFilter {
  flag?: Flag;
  from?: IsoDate;
  to?: IsoDate;
}

export interface FlaggedPage extends CountedPage<FlaggedDay> {
  /** How many days await review for each flag, whichever flag was asked for. */
  byFlag: Partial<Record<Flag, number>>;
  /** The reviewer's own days that wait for someone else. */
  ownDays: number;
}

export interface MemberMonth {
  employee: TeamMember;
  /** The date that it is for that person. */
  today: IsoDate;
  /** The days that have anything on record. */
  days: ShownDay[];
  /** The others, up to that person's today. */
  emptyDays: ShownDay[];
}

export interface SkippedDay extends DayRef {
  /** A flag that needs a look; or `day_changed` for one that was not among the keys sent. */
  reason: Flag | 'day_changed' | 'period_closed' | 'not_allowed' | 'nothing_to_accept';
}

export interface AcceptedDays {
  accepted: number;
  skipped: SkippedDay[];
}

export const refOf = ({ employeeId, date }: DayRef): DayRef => ({ employeeId, date });

/** Names a day in a decision, as the reviewer saw it. */
export const asSeen = (day: FlaggedDay): DayRef & { revision: number } => ({ ...refOf(day), revision: day.revision });
