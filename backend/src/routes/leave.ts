import { yearOf } from '@/domain/requests/leave';
import type { Context } from '../context';
import { todayOf } from '../services/auth/sessions';
import { findEmployee } from '../services/people/directory';
import { leaveIn, setEntitlement } from '../services/requests/leaveBalances';
import { addLeaveType, listLeaveTypes, updateLeaveType } from '../services/requests/leaveTypes';
import { wholeList } from './replies';
import type { Handlers } from './serve';

export const leaveRoutes = (context: Context): Handlers<'leave'> => ({
  types: async ({ actor }) => wholeList(await listLeaveTypes(context.store.read, actor.company.id)),
  addType: ({ actor, input }) => addLeaveType(context, actor.company.id, input),
  updateType: ({ actor, input: { id, ...changes } }) => updateLeaveType(context, actor, id, changes),
  async balances({ actor, input }) {
    const { id } = await findEmployee(context.store.read, actor.company.id, input.id);
    return leaveIn(context.store.read, actor.workplace, id, input.year ?? yearOf(todayOf(context, actor)));
  },
  setEntitlement: ({ actor, input: { id, ...balance } }) =>
    setEntitlement(context, actor.company.id, { employeeId: id, ...balance }),
});
