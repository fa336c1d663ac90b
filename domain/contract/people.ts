import { MAX_LENGTH } from '../common/limits';
import { ACCOUNT_FILTERS, NO_LOCATION, type EmployeeRecord, type Onboarding, type SignInCode } from '../people/people';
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

const gaps = ({ z, date }: Fields) =>
  z
    .array(
      z.object({ from: date, to: date }).refine(({ from, to }) => from <= to, 'A gap cannot end before it starts.'),
    )
    .max(500);

export const peopleFilter = ({ z, search, id }: Fields) =>
  z
    .object({
      search,
      status: z.enum(['active', 'inactive']),
      department: z.string().max(MAX_LENGTH.name),
      locationId: z.union([id, z.literal(NO_LOCATION)], `This must be a UUID or "${NO_LOCATION}".`),
      account: z.enum(ACCOUNT_FILTERS),
    })
    .partial();

const newcomers = (fields: Fields) =>
  peopleFilter(fields).pick({ department: true, locationId: true }).extend({ onlyNew: fields.trueOrFalse.optional() });

export const people = {
  list: route({
    summary: 'Employees, by name',
    method: 'GET',
    path: '/admin/employees',
    access: 'admin',
    input: (fields) => fields.paging.extend(peopleFilter(fields).shape),
    output: json<CountedPage<EmployeeRecord>>(),
  }),
  ids: route({
    summary: 'The ids of all employees whom a filter matches',
    method: 'GET',
    path: '/admin/employees/ids',
    access: 'admin',
    input: peopleFilter,
    output: json<Page<string>>(),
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
    input: (fields) =>
      employeeFields(fields)
        .partial()
        .extend({ id: fields.ref, returnDate: fields.date.optional(), gaps: gaps(fields).optional() }),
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
    input: newcomers,
    output: created<Page<SignInCode>>(),
  }),
  invite: route({
    summary: 'Mail an invitation to one employee, or to the active employees who have an email and no password',
    method: 'POST',
    path: '/admin/invitations',
    access: 'admin',
    input: (fields) =>
      newcomers(fields).extend({
        employeeId: fields.id.optional(),
        origin: fields
          .text(MAX_LENGTH.email)
          .regex(
            /^https?:\/\/[\w.:[\]-]+$/,
            'Enter the address that people open, like https://attendance.example.com.',
          ),
      }),
    output: json<{ queued: number }>(),
  }),
  onboarding: route({
    summary: 'How many people slips or invitations would be made for',
    method: 'GET',
    path: '/admin/onboarding',
    access: 'admin',
    input: newcomers,
    output: json<Onboarding>(),
  }),
};
