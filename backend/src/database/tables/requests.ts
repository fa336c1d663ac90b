import type { Attachment, Category, RequestKind, RequestStatus } from '@/domain/requests/requests';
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
  permissionDetails: { requestId: string; date: string; fromTime: string; toTime: string; reason: string };
  reimbursementDetails: ReimbursementDetailRow;
  attachments: Attachment;
}
