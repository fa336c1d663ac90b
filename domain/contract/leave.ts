import { MAX_ANNUAL_DAYS, type LeaveBalance, type LeaveType } from '../requests/leaveTypes';
import type { Page } from './api';
import { created, json, route, type Fields } from './route';

const days = ({ z }: Fields) => z.number().min(0).max(MAX_ANNUAL_DAYS).multipleOf(0.5, 'Use whole or half days.');
const year = ({ z }: Fields) => z.coerce.number<number>().int().min(1900).max(8999);
const leaveType = (fields: Fields) =>
  fields.z.object({ name: fields.name, annualDays: days(fields), requiresAttachment: fields.z.boolean() });

export const leave = {
  types: route({
    summary: 'All leave types',
    method: 'GET',
    path: '/admin/leave-types',
    access: 'admin',
    output: json<Page<LeaveType>>(),
  }),
  addType: route({
    summary: 'Add a leave type',
    method: 'POST',
    path: '/admin/leave-types',
    access: 'admin',
    input: (fields) => leaveType(fields).extend({ requiresAttachment: fields.z.boolean().default(false) }),
    output: created<LeaveType>(),
  }),
  updateType: route({
    summary: 'Change, archive or restore a leave type',
    method: 'PATCH',
    path: '/admin/leave-types/:id',
    access: 'admin',
    input: (fields) => leaveType(fields).partial().extend(fields.archivable),
    output: json<LeaveType>(),
  }),
  balances: route({
    summary: 'An employee’s leave balances in a year, by default this one',
    method: 'GET',
    path: '/admin/employees/:id/balances',
    access: 'admin',
    input: (fields) => fields.byId.extend({ year: year(fields).optional() }),
    output: json<{ leaveTypes: LeaveType[]; balances: LeaveBalance[] }>(),
  }),
  setEntitlement: route({
    summary: 'Set an employee’s days of one leave type for a year',
    method: 'PUT',
    path: '/admin/employees/:id/balances',
    access: 'admin',
    input: (fields) => fields.byId.extend({ leaveTypeId: fields.id, year: year(fields), entitled: days(fields) }),
    output: json<LeaveBalance>(),
  }),
};
