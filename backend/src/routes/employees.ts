import type { Router } from 'express';
import { z } from 'zod';
import { MAX_LENGTH } from '@/domain/common/limits';
import type { Context } from '../context';
import { actorOf, companyIdOf } from '../middleware/session';
import { employeeRecord, listEmployees } from '../services/people/directory';
import { addEmployee, updateEmployee, type EmployeeFields } from '../services/people/employees';
import { issueCode, issueFirstCodes } from '../services/auth/signInCodes';
import { date, email, id, name, paging, parse, search, text, textOrNull } from './fields';

const status = z.enum(['active', 'inactive']);

export const employeeFields = z.object({
  employeeNo: text(MAX_LENGTH.employeeNo),
  fullName: name,
  email,
  phone: textOrNull(MAX_LENGTH.phone),
  department: name,
  position: name,
  managerId: id.nullable(),
  isApprover: z.boolean(),
  isAdmin: z.boolean(),
  joinDate: date,
  status,
  locationIds: z.array(id).max(1000),
});

const DEFAULTS: Partial<EmployeeFields> = {
  phone: null,
  managerId: null,
  isApprover: false,
  isAdmin: false,
  status: 'active',
  locationIds: [],
};

const employeeChanges = employeeFields.partial();
const listQuery = paging.extend({ search, status: status.optional() });

export function employeeRoutes(api: Router, context: Context): void {
  api.get('/admin/employees', async (request, response) => {
    response.json(await listEmployees(context.store.read, companyIdOf(response), parse(listQuery, request.query)));
  });

  api.post('/admin/employees', async (request, response) => {
    const fields = parse(employeeFields, { ...DEFAULTS, ...request.body });
    response.status(201).json(await addEmployee(context, companyIdOf(response), fields));
  });

  api.post('/admin/employees/reset-codes', async (_request, response) => {
    response.status(201).json({ items: await issueFirstCodes(context, actorOf(response)), nextCursor: null });
  });

  api.get('/admin/employees/:id', async (request, response) => {
    response.json(await employeeRecord(context.store.read, companyIdOf(response), request.params.id));
  });

  api.patch('/admin/employees/:id', async (request, response) => {
    const changes = parse(employeeChanges, request.body);
    response.json(await updateEmployee(context, companyIdOf(response), request.params.id, changes));
  });

  api.post('/admin/employees/:id/reset-code', async (request, response) => {
    response.status(201).json(await issueCode(context, actorOf(response), request.params.id));
  });
}
