import { MAX_LENGTH } from '../common/limits';
import type { EmployeeRecord, SignInCode } from '../people/people';
import type { CountedPage, Page } from './api';
import { created, json, route, type Fields } from './route';

/** The rules of the employee form, which the import applies too. */
export const employeeFields = ({ z, line, name, emailOrNull, phone, id, date }: Fields) =>
  z.object({
    employeeNo: line(MAX_LENGTH.employeeNo),
    fullName: name,
    email: emailOrNull,
    phone,
    department: name,
    position: name,
    managerId: id.nullable(),
    isApprover: z.boolean(),
    isAdmin: z.boolean(),
    offSite: z.boolean(),
    joinDate: date,
    leavingDate: date.nullable(),
    status: z.enum(['active', 'inactive']),
    locationIds: z.array(id).max(1000),
  });

export const people = {
  list: route({
    summary: 'Employees, by name',
    method: 'GET',
    path: '/admin/employees',
    access: 'admin',
    input: (fields) =>
      fields.paging.extend({ search: fields.search, status: employeeFields(fields).shape.status.optional() }),
    output: json<CountedPage<EmployeeRecord>>(),
  }),
  departments: route({
    summary: 'The departments that people are in, by name',
    method: 'GET',
    path: '/admin/departments',
    access: 'admin',
    output: json<Page<string>>(),
  }),
  add: route({
    summary: 'Add an employee',
    method: 'POST',
    path: '/admin/employees',
    access: 'admin',
    input: (fields) =>
      employeeFields(fields).partial({
        email: true,
        phone: true,
        offSite: true,
        leavingDate: true,
        managerId: true,
        isApprover: true,
        isAdmin: true,
        status: true,
        locationIds: true,
      }),
    output: created<EmployeeRecord>(),
  }),
  get: route({
    summary: 'One employee',
    method: 'GET',
    path: '/admin/employees/:id',
    access: 'admin',
    input: ({ byId }) => byId,
    output: json<EmployeeRecord>(),
  }),
  update: route({
    summary: 'Change, deactivate or reactivate an employee',
    method: 'PATCH',
    path: '/admin/employees/:id',
    access: 'admin',
    input: (fields) => employeeFields(fields).partial().extend({ id: fields.ref, returnDate: fields.date.optional() }),
    output: json<EmployeeRecord>(),
  }),
  issueCode: route({
    summary: 'Make a sign-in code for an employee',
    method: 'POST',
    path: '/admin/employees/:id/reset-code',
    access: 'admin',
    input: ({ byId }) => byId,
    output: created<SignInCode>(),
  }),
  issueFirstCodes: route({
    summary: 'Make sign-in codes for the active employees who have no password',
    method: 'POST',
    path: '/admin/employees/reset-codes',
    access: 'admin',
    output: created<Page<SignInCode>>(),
  }),
};
