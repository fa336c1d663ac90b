import { plural } from '../common/format';

export interface LeaveType {
  id: string;
  companyId: string;
  name: string;
  /** 0 makes the type unpaid, with no limit. */
  annualDays: number;
  requiresAttachment: boolean;
  archived: boolean;
}

export interface LeaveBalance {
  employeeId: string;
  leaveTypeId: string;
  year: number;
  entitled: number;
  used: number;
}

export const MAX_ANNUAL_DAYS = 366;

export function isUnpaid(type: LeaveType): boolean {
  return type.annualDays === 0;
}

/** A year in which nothing was taken or set has no balance on record, and starts from the type's days. */
export function balanceIn(
  year: number,
  type: LeaveType,
  balances: LeaveBalance[],
): Pick<LeaveBalance, 'entitled' | 'used'> {
  const recorded = balances.find((balance) => balance.leaveTypeId === type.id && balance.year === year);
  return recorded ?? { entitled: type.annualDays, used: 0 };
}

export function describeBalance(year: number, type: LeaveType, balances: LeaveBalance[]): string {
  const { entitled, used } = balanceIn(year, type, balances);
  if (isUnpaid(type)) return `No limit, ${plural(used, 'day')} used`;
  return used > entitled
    ? `${used} of ${plural(entitled, 'day')} used`
    : `${entitled - used} of ${plural(entitled, 'day')} left`;
}
