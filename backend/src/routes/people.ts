import type { Context } from '../context';
import type { Actor } from '../services/auth/sessions';
import { describeOnboarding, invite, issueCode, issueFirstCodes } from '../services/auth/slips';
import { employeeRecord, listDepartments, listEmployees } from '../services/people/directory';
import { addEmployee, updateEmployee, type NewEmployee } from '../services/people/employees';
import { idsOf, peopleMatching, type PeopleFilter, type PeopleQuery } from '../services/people/filters';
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

const matching = ({ store, now }: Context, actor: Actor, filter: PeopleFilter): PeopleQuery =>
  peopleMatching(store.read, actor.company.id, filter, now());

export const peopleRoutes = (context: Context): Handlers<'people'> => ({
  list: ({ actor, input }) => listEmployees(context.store.read, matching(context, actor, input), input),
  ids: async ({ actor, input }) => wholeList(await idsOf(matching(context, actor, input))),
  departments: async ({ actor }) => wholeList(await listDepartments(context.store.read, actor.company.id)),
  add: ({ actor, input }) => addEmployee(context, actor, { ...DEFAULTS, ...input }),
  get: ({ actor, input }) => employeeRecord(context.store.read, actor.company.id, input.id),
  update: ({ actor, input }) => updateEmployee(context, actor, input),
  issueCode: ({ actor, input }) => issueCode(context, actor, input.id),
  issueFirstCodes: async ({ actor, input }) => wholeList(await issueFirstCodes(context, actor, input)),
  invite: ({ actor, input }) => invite(context, actor, input),
  onboarding: ({ actor, input }) => describeOnboarding(context, actor, input),
});
