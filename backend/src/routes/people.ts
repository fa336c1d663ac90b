import type { Context } from '../context';
import { issueCode, issueFirstCodes } from '../services/auth/signInCodes';
import { employeeRecord, listEmployees } from '../services/people/directory';
import { addEmployee, updateEmployee, type EmployeeFields } from '../services/people/employees';
import { wholeList } from './replies';
import type { Handlers } from './serve';

const DEFAULTS = {
  phone: null,
  managerId: null,
  isApprover: false,
  isAdmin: false,
  status: 'active',
  locationIds: [],
} satisfies Partial<EmployeeFields>;

export const peopleRoutes = (context: Context): Handlers<'people'> => ({
  list: ({ actor, input }) => listEmployees(context.store.read, actor.company.id, input),
  add: ({ actor, input }) => addEmployee(context, actor.company.id, { ...DEFAULTS, ...input }),
  get: ({ actor, input }) => employeeRecord(context.store.read, actor.company.id, input.id),
  update: ({ actor, input: { id, ...changes } }) => updateEmployee(context, actor.company.id, id, changes),
  issueCode: ({ actor, input }) => issueCode(context, actor, input.id),
  issueFirstCodes: async ({ actor }) => wholeList(await issueFirstCodes(context, actor)),
});
