import type { EmployeeStatus } from '@/domain/people/people';
import type { Bit } from '../values';

export interface EmployeeRow {
  id: string;
  companyId: string;
  employeeNo: string;
  fullName: string;
  /** In lower case. */
  email: string;
  phone: string | null;
  /** The photo's name in the uploads folder. */
  photoFile: string | null;
  department: string;
  position: string;
  managerId: string | null;
  isApprover: Bit;
  isAdmin: Bit;
  joinDate: string;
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
  employees: EmployeeRow;
  workLocations: WorkLocationRow;
  employeeLocations: { employeeId: string; locationId: string };
  sessions: { tokenHash: string; employeeId: string; expiresAt: number };
  signInCodes: SignInCodeRow;
  attempts: { keyHash: string; count: number; resetsAt: number };
}
