import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ok, type Person, type TestCompany } from './company';
import type { TestServer } from './server';

export const PDF = Buffer.from('%PDF-1.4\n% A sample receipt\n%%EOF\n');
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
/** Starts as a Windows program does, and runs nothing. */
export const EXECUTABLE = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(62), PDF]);

export const addLeaveType = (company: TestCompany, fields: object = {}) =>
  ok(company.admin.api.post('/admin/leave-types', { name: 'Annual leave', annualDays: 10, ...fields }));

export const leave = (type: { id: string }, startDate: string, endDate = startDate, more: object = {}) => ({
  kind: 'leave',
  leaveTypeId: type.id,
  startDate,
  endDate,
  reason: 'Family visit',
  submit: true,
  ...more,
});

export const permission = (more: object = {}) => ({
  kind: 'permission',
  date: '2027-01-11',
  fromTime: '09:00',
  toTime: '11:00',
  reason: 'Dentist',
  submit: true,
  ...more,
});

/** A draft, since a claim needs a receipt before it is submitted. */
export const claim = (more: object = {}) => ({
  kind: 'reimbursement',
  category: 'meals',
  expenseDate: '2027-01-04',
  amount: '19.99',
  description: 'Lunch with a customer',
  ...more,
});

export const ask = (person: Person, request: object) => ok(person.api.post('/requests', request));

export const decide = (person: Person, request: { id: string }, decision = 'approved', reason?: string) =>
  person.api.post(`/requests/${request.id}/decide`, { decision, reason });

export function formWith(field: string, bytes: Buffer, name: string, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append(field, new Blob([new Uint8Array(bytes)], { type: 'application/pdf' }), name);
  return form;
}

export const attach = (person: Person, request: { id: string }, bytes: Buffer = PDF, name = 'receipt.pdf', more = {}) =>
  person.api.post('/attachments', formWith('file', bytes, name, { requestId: request.id, ...more }));

/** A pending claim with one receipt. */
export async function submitClaim(person: Person) {
  const draft = await ask(person, claim());
  await ok(attach(person, draft));
  return ok(person.api.post(`/requests/${draft.id}/submit`));
}

export const requestsOf = async (person: Person) => (await ok(person.api.get('/requests'))).items;

export const balanceOf = async (person: Person, type: { id: string }, year = 2027) =>
  (await ok(person.api.get('/me'))).balances.find((row: any) => row.leaveTypeId === type.id && row.year === year);

export const storedFiles = (server: TestServer) => readdirSync(join(server.env.DATA_DIR!, 'uploads')).sort();

export const reload = (reader: Person, request: { id: string }) => ok(reader.api.get(`/requests/${request.id}`));

export const idsIn = async (person: Person, path: string) =>
  (await ok(person.api.get(path))).items.map(({ id }: any) => id);

/** Each date of January 2027 with time off, and the days of leave on it. */
export async function daysOff(person: Person) {
  const { days } = await ok(person.api.get('/attendance?month=2027-01'));
  return days.flatMap((day: any) => day.absences.map((absence: any) => [day.date, absence.days]));
}
