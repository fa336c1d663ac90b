import type { Context } from '../context';
import { issueCode, issueFirstCodes } from '../services/auth/signInCodes';
import { employeeRecord, listDepartments, listEmployees } from '../services/people/directory';
import { addEmployee, updateEmployee, type NewEmployee } from '../services/people/employees';
import { wholeList } from './replies';
import type { Handlers } from './serve';

const DEFAULTS = {
  email: null,
  phone: null,
  managerId: null,
  isApprover: false,
  isAdmin: false,
  status: 'active',
  locationIds: [],
} satisfies Partial<NewEmployee>;

export const peopleRoutes = (context: Context): Handlers<'people'> => ({
  list: ({ actor, input }) => listEmployees(context.store.read, actor.company.id, input),
  departments: async ({ actor }) => wholeList(await listDepartments(context.store.read, actor.company.id)),
  add: ({ actor, input }) => addEmployee(context, actor, { ...DEFAULTS, ...input }),
  get: ({ actor, input }) => employeeRecord(context.store.read, actor.company.id, input.id),
  update: ({ actor, input: { id, ...changes } }) => updateEmployee(context, actor, id, changes),
  issueCode: ({ actor, input }) => issueCode(context, actor, input.id),
  issueFirstCodes: async ({ actor }) => wholeList(await issueFirstCodes(context, actor)),
});
