import type { Attachment, Category, RequestKind, RequestStatus, WaitingFile } from '@/domain/requests/requests';
import type { Bit } from '../values';

export interface LeaveTypeRow {
  id: string;
  companyId: string;
  name: string;
  annualDays: number;
  requiresAttachment: Bit;
  archived: Bit;
}

/** Days come in halves, which a float holds exactly. */
export interface LeaveBalanceRow {
  employeeId: string;
  leaveTypeId: string;
  year: number;
  /** Null follows the type's `annualDays`. */
  entitled: number | null;
  used: number;
  /** What `used` was after the last approval. Null while it still is. */
  granted: number | null;
}

export interface RequestRow {
  id: string;
  companyId: string;
  employeeId: string;
  clientId: string;
  kind: RequestKind;
  status: RequestStatus;
  createdAt: number;
  submittedAt: number | null;
  /** When it was approved, rejected or cancelled. */
  closedAt: number | null;
  /** Who decided it. */
  approverId: string | null;
  decisionNote: string | null;
}

interface LeaveDetailRow {
  requestId: string;
  leaveTypeId: string;
  startDate: string;
  endDate: string;
  startHalf: Bit;
  endHalf: Bit;
  days: number;
  reason: string;
}

/** A change to what approved leave is charged. It has dates when HR gave those back, and none after a change of schedule. */
export interface LeaveChangeRow {
  id: string;
  requestId: string;
  createdAt: number;
  byId: string | null;
  returnedFrom: string | null;
  returnedTo: string | null;
  daysBefore: number;
  daysAfter: number;
  reason: string;
}

interface ReimbursementDetailRow {
  requestId: string;
  category: Category;
  expenseDate: string;
  cents: number;
  currency: string;
  description: string;
}

export interface RequestTables {
  leaveTypes: LeaveTypeRow;
  leaveBalances: LeaveBalanceRow;
  requests: RequestRow;
  leaveDetails: LeaveDetailRow;
  leaveChanges: LeaveChangeRow;
  permissionDetails: { requestId: string; date: string; fromTime: string; toTime: string; reason: string };
  reimbursementDetails: ReimbursementDetailRow;
  attachments: Attachment;
  waitingFiles: WaitingFile & { employeeId: string; createdAt: number };
}
