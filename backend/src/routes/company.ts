import type { Router } from 'express';
import { z } from 'zod';
import { MAX_GRACE_MINUTES } from '@/domain/common/limits';
import type { Context } from '../context';
import { companyIdOf } from '../middleware/session';
import { listHolidays, listLocations, updateCompany } from '../services/company/companies';
import { addHoliday, updateHoliday } from '../services/schedule/holidays';
import { addLocation, updateLocation } from '../services/company/locations';
import { currency, date, location, name, parse, timeOfDay, timezone } from './fields';

const companyChanges = z
  .object({
    name,
    timezone,
    currency,
    workdays: z.array(z.int().min(0).max(6)).min(1).max(7),
    workStart: timeOfDay,
    graceMinutes: z.int().min(0).max(MAX_GRACE_MINUTES),
    flagBrowser: z.boolean(),
  })
  .partial();
const holiday = z.object({ date, name });
const holidayChanges = holiday.extend({ archived: z.boolean() }).partial();
const locationChanges = location.extend({ archived: z.boolean() }).partial();

export function companyRoutes(api: Router, context: Context): void {
  api.patch('/admin/company', async (request, response) => {
    response.json(await updateCompany(context, companyIdOf(response), parse(companyChanges, request.body)));
  });

  api.get('/admin/locations', async (_request, response) => {
    response.json({ items: await listLocations(context.store.read, companyIdOf(response)), nextCursor: null });
  });

  api.post('/admin/locations', async (request, response) => {
    response.status(201).json(await addLocation(context, companyIdOf(response), parse(location, request.body)));
  });

  api.patch('/admin/locations/:id', async (request, response) => {
    const changes = parse(locationChanges, request.body);
    response.json(await updateLocation(context, companyIdOf(response), request.params.id, changes));
  });

  api.get('/admin/holidays', async (_request, response) => {
    response.json({ items: await listHolidays(context.store.read, companyIdOf(response)), nextCursor: null });
  });

  api.post('/admin/holidays', async (request, response) => {
    response.status(201).json(await addHoliday(context, companyIdOf(response), parse(holiday, request.body)));
  });

  api.patch('/admin/holidays/:id', async (request, response) => {
    const changes = parse(holidayChanges, request.body);
    response.json(await updateHoliday(context, companyIdOf(response), request.params.id, changes));
  });
}
