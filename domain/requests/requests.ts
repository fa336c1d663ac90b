import type { TeamMember } from '../team/team';
import type { Tone } from '../clock/flags';
import type { PersonRef } from '../people/people';
import type { Instant, IsoDate, TimeOfDay } from '../common/time';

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

export const CATEGORIES = {
  travel: 'Travel',
  meals: 'Meals',
  transport: 'Transport',
  supplies: 'Supplies',
  other: 'Other',
} as const;
export type Category = keyof typeof CATEGORIES;

export interface LeaveDates {
  startDate: IsoDate;
  endDate: IsoDate;
  startHalf: boolean;
  endHalf: boolean;
}

export interface LeaveInput extends LeaveDates {
  kind: 'leave';
  leaveTypeId: string;
  reason: string;
}

export interface PermissionInput {
  kind: 'permission';
  date: IsoDate;
  fromTime: TimeOfDay;
  toTime: TimeOfDay;
  reason: string;
}

export interface ReimbursementInput {
  kind: 'reimbursement';
  category: Category;
  expenseDate: IsoDate;
  amount: string;
  /** The company's, when left out. */
  currency?: string;
  description: string;
}

/** `POST /requests` and `PUT /requests/:id` */
export type RequestInput = LeaveInput | PermissionInput | ReimbursementInput;

export type RequestDetail =
  (LeaveInput & { leaveTypeName: string; days: number }) | PermissionInput | Required<ReimbursementInput>;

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

export interface TimelineEntry {
  status: RequestStatus;
  at: Instant;
  by: PersonRef;
  note: string | null;
}

export type EmployeeRequest = RequestDetail & {
  id: string;
  employeeId: string;
  employee: TeamMember;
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

export interface TeamLeave extends Pick<LeaveDates, 'startDate' | 'endDate'> {
  id: string;
  fullName: string;
  status: RequestStatus;
}

/** `GET /requests/:id`. Only someone who can decide a leave request gets `teamLeave`. */
export type ShownRequest = EmployeeRequest & { teamLeave?: TeamLeave[] };

/** `GET /requests/counts`: the person's own pending requests, and those that they can decide. */
export type RequestCounts = Record<'pending' | 'approvals', Record<RequestKind, number>>;

/** `POST /requests/:id/decide` */
export interface Decision {
  decision: 'approved' | 'rejected';
  reason?: string | null;
}

export function decisionProblem({ decision, reason }: Decision): string | null {
  return decision === 'rejected' && !reason?.trim() ? 'Give a reason for the rejection.' : null;
}
