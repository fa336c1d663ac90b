import type { ColumnType } from 'kysely';
import type { EmployeeStatus } from '@/domain/people/people';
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

interface SignInCodeRow {
  id: string;
  employeeId: string;
  codeHash: string;
  /** The administrator who handed it over; null when it was mailed. */
  issuedBy: string | null;
  createdAt: number;
  expiresAt: number;
  wrongTries: number;
  /** When it was used or replaced. */
  endedAt: number | null;
}

export interface AccountTables {
  employees: Omit<EmployeeRow, 'email'> & { email: ColumnType<string, string | null, string | null> };
  workLocations: WorkLocationRow;
  employeeLocations: { employeeId: string; locationId: string };
  sessions: { tokenHash: string; employeeId: string; expiresAt: number };
  signInCodes: SignInCodeRow;
  attempts: { keyHash: string; count: number; resetsAt: number };
}
