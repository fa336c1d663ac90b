import { localDate, type Instant } from '@/domain/common/time';
import { CATEGORIES, KIND_LABELS, STATUSES, type EmployeeRequest } from '@/domain/requests/requests';
import type { Db } from '../../database/store';
import type { Actor } from '../auth/sessions';
import type { Cell, Destination, SheetColumn } from '../spreadsheets/sheet';
import { writeTable } from '../spreadsheets/writeTable';
import { allByState, type RequestFilter } from './byState';

const COLUMNS = [
  { header: 'Employee No', width: 14, kind: 'text' },
  { header: 'Full Name', width: 28 },
  { header: 'Department', width: 18 },
  { header: 'Request', width: 16 },
  { header: 'Type', width: 18 },
  { header: 'Status', width: 12 },
  { header: 'Date', width: 12, kind: 'date' },
  { header: 'End Date', width: 12, kind: 'date' },
  { header: 'From', width: 8 },
  { header: 'To', width: 8 },
  { header: 'Days', width: 8 },
  { header: 'Amount', width: 16, kind: 'hours' },
  { header: 'Currency', width: 10 },
  { header: 'Reason', width: 40 },
  { header: 'Submitted', width: 12, kind: 'date' },
  { header: 'Decided', width: 12, kind: 'date' },
  { header: 'Approver', width: 28 },
  { header: 'Decision Note', width: 40 },
  { header: 'Request ID', width: 38 },
] as const satisfies SheetColumn[];

type Row = Partial<Record<(typeof COLUMNS)[number]['header'], Cell>>;

function detailCells(request: EmployeeRequest): Row {
  switch (request.kind) {
    case 'leave': {
      const { leaveTypeName, startDate, endDate, days, reason } = request;
      return { Type: leaveTypeName, Date: startDate, 'End Date': endDate, Days: days, Reason: reason };
    }
    case 'permission':
      return { Date: request.date, From: request.fromTime, To: request.toTime, Reason: request.reason };
    case 'reimbursement': {
      const { category, expenseDate, amount, currency, description } = request;
      return {
        Type: CATEGORIES[category],
        Date: expenseDate,
        Amount: Number(amount),
        Currency: currency,
        Reason: description,
      };
    }
  }
}

function cellsOf(request: EmployeeRequest, timezone: string): Cell[] {
  const { employee } = request;
  const dateOf = (at: Instant | null): Cell => at && localDate(Date.parse(at), timezone);
  const row: Row = {
    'Employee No': employee.employeeNo,
    'Full Name': employee.fullName,
    Department: employee.department,
    Request: KIND_LABELS[request.kind],
    Status: STATUSES[request.status].label,
    ...detailCells(request),
    Submitted: dateOf(request.submittedAt),
    Decided: dateOf(request.decidedAt),
    Approver: request.approver?.fullName,
    'Decision Note': request.decisionNote,
    'Request ID': request.id,
  };
  return COLUMNS.map(({ header }) => row[header] ?? null);
}

export function writeRequests(
  destination: Destination,
  db: Db,
  actor: Actor,
  { format, ...filter }: RequestFilter & { format: 'csv' | 'xlsx' },
): Promise<void> {
  async function* batches(): AsyncGenerator<Cell[][]> {
    for await (const batch of allByState(db, actor, filter)) {
      yield batch.map((request) => cellsOf(request, actor.company.timezone));
    }
  }
  return writeTable(destination, format, 'Requests', { columns: COLUMNS, batches: batches() });
}
