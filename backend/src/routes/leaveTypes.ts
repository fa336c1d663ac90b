import type { Router } from 'express';
import { z } from 'zod';
import { yearOf } from '@/domain/requests/leave';
import { MAX_ANNUAL_DAYS } from '@/domain/requests/leaveTypes';
import type { Context } from '../context';
import { actorOf, companyIdOf } from '../middleware/session';
import { findEmployee } from '../services/people/directory';
import { leaveIn, setEntitlement } from '../services/requests/leaveBalances';
import { addLeaveType, listLeaveTypes, updateLeaveType } from '../services/requests/leaveTypes';
import { todayOf } from '../services/auth/sessions';
import { id, name, parse } from './fields';

const days = z.number().min(0).max(MAX_ANNUAL_DAYS).multipleOf(0.5, 'Use whole or half days.');
const year = z.coerce.number().int().min(1900).max(8999);
const newType = z.object({ name, annualDays: days, requiresAttachment: z.boolean().default(false) });
const typeChanges = newType.extend({ requiresAttachment: z.boolean(), archived: z.boolean() }).partial();
const balanceQuery = z.object({ year: year.optional() });
const entitlement = z.object({ leaveTypeId: id, year, entitled: days });

export function leaveTypeRoutes(api: Router, context: Context): void {
  const db = context.store.read;

  api.get('/admin/leave-types', async (_request, response) => {
    response.json({ items: await listLeaveTypes(db, companyIdOf(response)), nextCursor: null });
  });

  api.post('/admin/leave-types', async (request, response) => {
    response.status(201).json(await addLeaveType(context, companyIdOf(response), parse(newType, request.body)));
  });

  api.patch('/admin/leave-types/:id', async (request, response) => {
    response.json(
      await updateLeaveType(context, actorOf(response), request.params.id, parse(typeChanges, request.body)),
    );
  });

  api.get('/admin/employees/:id/balances', async (request, response) => {
    const employee = await findEmployee(db, companyIdOf(response), request.params.id);
    const asked = parse(balanceQuery, request.query).year ?? yearOf(todayOf(context, actorOf(response)));
    response.json(await leaveIn(db, employee.companyId, employee.id, asked));
  });

  api.put('/admin/employees/:id/balances', async (request, response) => {
    const balance = { employeeId: request.params.id, ...parse(entitlement, request.body) };
    response.json(await setEntitlement(context, companyIdOf(response), balance));
  });
}
