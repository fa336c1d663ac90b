import type { Company, PastHours, WorkLocation } from '../company/company';
import type { Calendar } from '../schedule/schedule';
import type { LeaveBalance, LeaveType } from '../requests/leaveTypes';
import type { Instant, IsoDate } from '../common/time';
import type { ZoneTable } from '../common/zones';
import type { Employment } from '../timesheet/employment';

export type EmployeeStatus = 'active' | 'inactive';

export interface Employee {
  id: string;
  companyId: string;
  /** Who a session speaks for. Accounts are the backend's own, so it equals `id`. */
  authSubject: string;
  employeeNo: string;
  fullName: string;
  email: string | null;
  /** What `/auth/…` takes as `email`: the email, or the employee number of someone who came without one. */
  signInName: string;
  phone: string | null;
  photoUrl: string | null;
  department: string;
  position: string;
  managerId: string | null;
  isApprover: boolean;
  isAdmin: boolean;
  /** Clocking outside a site's radius awaits no review. */
  offSite: boolean;
  joinDate: IsoDate;
  /** The last day of employment. Everyone who is inactive has one. */
  leavingDate: IsoDate | null;
  status: EmployeeStatus;
}

/** What HR says of a person, on the form or in a staff file. */
export type EmployeeDetails = Omit<Employee, 'id' | 'companyId' | 'authSubject' | 'photoUrl' | 'signInName'>;

export interface PersonRef {
  id: string;
  fullName: string;
}

export type MailFailure = 'unreachable' | 'sign_in_refused' | 'address_refused' | 'refused';

/** How the latest invitation or mailed code to a person fared. */
export interface MailState {
  invitation: boolean;
  requestedAt: Instant;
  state: 'waiting' | 'sent' | 'retrying' | 'failed';
  failure: MailFailure | null;
}

/** As the `locationId` of a filter: those who have no work location in use. */
export const NO_LOCATION = 'none';

/** `no_code` is those of `not_signed_in` who hold no slip or invitation that still works. */
export const ACCOUNT_FILTERS = ['not_signed_in', 'no_code', 'mail_failed'] as const;

/** An employee as HR sees them. */
export interface EmployeeRecord extends Employee {
  manager: PersonRef | null;
  locationIds: string[];
  /** Whether any of those is in use. */
  hasLocation: boolean;
  hasPassword: boolean;
  mail: MailState | null;
  gaps: Employment['gaps'];
}

/** `GET /me` */
export interface Me extends Calendar {
  company: Company;
  /** The company's earlier hours, oldest first. */
  pastHours: PastHours[];
  employee: Employee;
  manager: PersonRef | null;
  locations: WorkLocation[];
  leaveTypes: LeaveType[];
  balances: LeaveBalance[];
  /** Every zone that the company uses or has used. A copy that an earlier release stored has none. */
  zones?: ZoneTable;
  /** Changes when the server is restored from a backup. */
  storeId: string;
  /** Whether the server has a mail server. */
  canMail: boolean;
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
  department: string;
  email: string | null;
  signInName: string;
  code: string;
  /** Goes with the code in a link, which then needs no limit on attempts. */
  linkKey: string;
  expiresAt: Instant;
}

/** `GET /admin/onboarding`: whom slips or invitations would be made for. */
export interface Onboarding {
  notSignedIn: number;
  /** The same, or with `onlyNew` those of them who hold no slip or invitation. */
  chosen: number;
  chosenWithEmail: number;
}
