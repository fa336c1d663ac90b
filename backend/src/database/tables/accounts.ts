import type { EmployeeStatus, MailFailure } from '@/domain/people/people';
import type { Bit } from '../values';

export interface EmployeeRow {
  id: string;
  companyId: string;
  employeeNo: string;
  fullName: string;
  /** The number as it is compared with others. */
  numberKey: string;
  /** In lower case. */
  email: string | null;
  /** The sign-in name in lower case, which no other account on the server has. */
  signInKey: string;
  phone: string | null;
  /** The photo's name in the uploads folder. */
  photoFile: string | null;
  department: string;
  position: string;
  managerId: string | null;
  isApprover: Bit;
  isAdmin: Bit;
  offSite: Bit;
  joinDate: string;
  leavingDate: string | null;
  /** The times between leaving and returning, as JSON. `employmentOf` reads it. */
  employmentGaps: string | null;
  status: EmployeeStatus;
  passwordHash: string | null;
  /** Folded text that starts with the name, so it also sorts people. */
  searchText: string;
}

export interface WorkLocationRow {
  id: string;
  companyId: string;
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  archived: Bit;
}

/** `mailed` is one that the person asked for, and `operator` one from the command line. */
export type CodeKind = 'slip' | 'invitation' | 'mailed' | 'operator';

interface SignInCodeRow {
  id: string;
  employeeId: string;
  codeHash: string;
  /** Null for a code that an earlier release made. */
  linkKeyHash: string | null;
  kind: CodeKind;
  /** The administrator who made a slip or an invitation. */
  issuedBy: string | null;
  createdAt: number;
  expiresAt: number;
  /** When it was used or replaced. */
  endedAt: number | null;
}

export interface MailRow {
  employeeId: string;
  kind: Extract<CodeKind, 'invitation' | 'mailed'>;
  /** The administrator who sent an invitation, and the address that its link leads to. */
  requestedBy: string | null;
  origin: string | null;
  requestedAt: number;
  /** When to try next. Null once it is sent or given up. */
  dueAt: number | null;
  /** How many tries have failed. */
  tries: number;
  failure: MailFailure | null;
}

export interface AccountTables {
  employees: EmployeeRow;
  workLocations: WorkLocationRow;
  employeeLocations: { employeeId: string; locationId: string };
  sessions: { tokenHash: string; employeeId: string; expiresAt: number };
  signInCodes: SignInCodeRow;
  attempts: { keyHash: string; accountHash: string | null; count: number; resetsAt: number };
  /** The devices and addresses that each account has been signed in from. */
  trustedSources: { keyHash: string; employeeId: string; expiresAt: number };
  mails: MailRow;
}
