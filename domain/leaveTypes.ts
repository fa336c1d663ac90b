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
