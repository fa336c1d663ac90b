import type { TeamMember } from '../team/team';
import type { Tone } from '../clock/flags';
import type { PersonRef } from '../people/people';
import type { Instant } from '../common/time';
import type { z } from '../contract/fields';
import type { decisionInput, requestInput } from '../contract/requestInputs';
import type { YearCharge } from './leave';

export const REQUEST_KINDS = ['leave', 'permission', 'reimbursement'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const KIND_LABELS: Record<RequestKind, string> = {
  leave: 'Leave',
  permission: 'Permission',
  reimbursement: 'Reimbursement',
};

export const STATUSES = {
  draft: { label: 'Draft', tone: 'info' },
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const satisfies Record<string, { label: string; tone: Tone | 'neutral' }>;
export type RequestStatus = keyof typeof STATUSES;

export const SUBMITTED_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type SubmittedStatus = (typeof SUBMITTED_STATUSES)[number];

export const CATEGORIES = {
  travel: 'Travel',
  meals: 'Meals',
  transport: 'Transport',
  supplies: 'Supplies',
  other: 'Other',
} as const;
export type Category = keyof typeof CATEGORIES;

export type RequestInput = z.output<ReturnType<typeof requestInput>>;
export type LeaveInput = Extract<RequestInput, { kind: 'leave' }>;
export type PermissionInput = Extract<RequestInput, { kind: 'permission' }>;
export type ReimbursementInput = Extract<RequestInput, { kind: 'reimbursement' }>;

export type DateRange = Pick<LeaveInput, 'startDate' | 'endDate'>;
export type LeaveDates = DateRange & Pick<LeaveInput, 'startHalf' | 'endHalf'>;

export interface LeaveDetail extends LeaveInput {
  leaveTypeName: string;
  /** What it takes from the balance. Days given back, and changes of schedule, are counted in. */
  days: number;
  /** The dates that HR has given back. */
  returned: DateRange[];
}

export type RequestDetail = LeaveDetail | PermissionInput | Required<ReimbursementInput>;

export interface Attachment {
  id: string;
  requestId: string;
  /** The sender's own id for it, by which a repeated upload is known. */
  clientId: string;
  name: string;
  storagePath: string;
  mime: string;
  sizeBytes: number;
}

/** A file that was sent ahead of the request that it is for. */
export type WaitingFile = Omit<Attachment, 'id' | 'requestId'>;

export interface TimelineEntry {
  status: RequestStatus;
  at: Instant;
  /** Null where a change of schedule charged approved leave anew. */
  by: PersonRef | null;
  note: string | null;
  /** Set on each entry after an approval. */
  change?: { daysBefore: number; daysAfter: number; returned: DateRange | null };
}

export type EmployeeRequest = RequestDetail & {
  id: string;
  employeeId: string;
  employee: Pick<TeamMember, 'id' | 'fullName' | 'employeeNo' | 'department'>;
  /** The owner's, in which a permission's times are given. */
  timezone: string;
  status: RequestStatus;
  createdAt: Instant;
  submittedAt: Instant | null;
  decidedAt: Instant | null;
  /** Who decided it or, while it is pending, the manager who can. */
  approverId: string | null;
  approver: PersonRef | null;
  decisionNote: string | null;
  /** Null unless it is pending. */
  waitingFor: 'manager' | 'hr' | 'nobody' | null;
  /** Whether the person who is reading it may decide it now. */
  canDecide: boolean;
  attachments: Attachment[];
  timeline: TimelineEntry[];
};

export type LeaveRequest = Extract<EmployeeRequest, { kind: 'leave' }>;

/** How leave that is not yet approved stands against the balance. */
export interface LeaveOutlook {
  charges: YearCharge[];
  /** The person's other pending leave of the same type. */
  alsoPending: (DateRange & { days: number })[];
}

export interface TeamLeave extends DateRange, Pick<LeaveDetail, 'returned'> {
  id: string;
  fullName: string;
  status: RequestStatus;
}

/** `GET /requests/:id`. Only someone who can decide a leave request gets the outlook and `teamLeave`. */
export type ShownRequest = EmployeeRequest & Partial<LeaveOutlook> & { teamLeave?: TeamLeave[] };

/** `GET /requests/counts`: the person's own pending requests, and those that they can decide. */
export type RequestCounts = Record<'pending' | 'approvals', Record<RequestKind, number>>;

export type Decision = z.output<ReturnType<typeof decisionInput>>;

export function decisionProblem({ decision, reason }: Decision): string | null {
  return decision === 'rejected' && !reason?.trim() ? 'Give a reason for the rejection.' : null;
}
