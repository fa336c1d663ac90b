import type { Calendar, WorkLocation } from '../company/company';
import type { LeaveBalance, LeaveType } from '../requests/leaveTypes';
import type { Instant, IsoDate } from '../common/time';

export type EmployeeStatus = 'active' | 'inactive';

export interface Employee {
  id: string;
  companyId: string;
  /** Who a session speaks for. Accounts are the backend's own, so it equals `id`. */
  authSubject: string;
  employeeNo: string;
  fullName: string;
  email: string;
  phone: string | null;
  photoUrl: string | null;
  department: string;
  position: string;
  managerId: string | null;
  isApprover: boolean;
  isAdmin: boolean;
  joinDate: IsoDate;
  status: EmployeeStatus;
}

export interface PersonRef {
  id: string;
  fullName: string;
}

/** An employee as HR sees them. */
export interface EmployeeRecord extends Employee {
  manager: PersonRef | null;
  locationIds: string[];
  hasPassword: boolean;
}

/** `GET /me` */
export interface Me extends Calendar {
  employee: Employee;
  manager: PersonRef | null;
  locations: WorkLocation[];
  leaveTypes: LeaveType[];
  balances: LeaveBalance[];
}

/** `POST /auth/reset-code` answers the same for every email. */
export interface CodeDelivery {
  /** `hr` when the server has no mail server, so HR hands the code over. */
  delivery: 'email' | 'hr';
}

/** `POST /admin/employees/:id/reset-code` */
export interface SignInCode {
  employeeId: string;
  employeeNo: string;
  fullName: string;
  email: string;
  code: string;
  expiresAt: Instant;
}
