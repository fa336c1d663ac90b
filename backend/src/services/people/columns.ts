import { foldText } from '@/domain/common/search';
import type { EmployeeDetails } from '@/domain/people/people';
import { numberKey } from '@/domain/people/rules';
import type { Employment } from '@/domain/timesheet/employment';
import type { EmployeeRow } from '../../database/tables/accounts';
import { bit } from '../../database/values';

export const EMPLOYMENT_COLUMNS = ['joinDate', 'leavingDate', 'employmentGaps'] as const;

type EmploymentColumns = Pick<EmployeeRow, (typeof EMPLOYMENT_COLUMNS)[number]>;

export function employmentOf({ joinDate, leavingDate, employmentGaps }: EmploymentColumns): Employment {
  return { joinDate, leavingDate, gaps: employmentGaps ? (JSON.parse(employmentGaps) as Employment['gaps']) : [] };
}

export function employmentColumns({ joinDate, leavingDate, gaps }: Employment): EmploymentColumns {
  return { joinDate, leavingDate, employmentGaps: gaps.length > 0 ? JSON.stringify(gaps) : null };
}

export type DetailColumns = Pick<EmployeeRow, keyof EmployeeDetails | 'numberKey' | 'searchText'>;

export function detailColumns(details: EmployeeDetails): DetailColumns {
  const { employeeNo, fullName, email, phone, department, position, managerId, joinDate, leavingDate, status } =
    details;
  return {
    ...{ employeeNo, fullName, email, phone, department, position, managerId, joinDate, leavingDate, status },
    isApprover: bit(details.isApprover),
    isAdmin: bit(details.isAdmin),
    offSite: bit(details.offSite),
    numberKey: numberKey(employeeNo),
    searchText: foldText([fullName, employeeNo, email, department, position].join('\n')),
  };
}
