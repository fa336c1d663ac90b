import type { Router } from 'express';
import { z } from 'zod';
import { DATE_ORDERS, ENCODINGS, MAX_IMPORT_MB, type Encoding } from '@/domain/import/employeeFile';
import type { Context } from '../context';
import { actorOf, companyIdOf } from '../middleware/session';
import { requiredUpload } from '../middleware/upload';
import { writeEmployees } from '../services/import/exportEmployees';
import { importEmployees } from '../services/import/importEmployees';
import { loadStaff } from '../services/import/staff';
import { fileFormat, sendFile, whileConnected } from './downloads';
import { employeeFields } from './employees';
import { parse } from './fields';

/** Strict, since a misspelt `preview` would otherwise store the file. */
const importOptions = z.strictObject({
  preview: z.stringbool().optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  encoding: z.enum(Object.keys(ENCODINGS) as Encoding[]).optional(),
});

const fileQuery = z.object({ format: fileFormat.default('csv') });

export function employeeFileRoutes(api: Router, context: Context): void {
  api.post('/admin/employees/import', async (request, response) => {
    const { bytes } = await requiredUpload(request, response, MAX_IMPORT_MB);
    const options = parse(importOptions, { ...request.query, ...request.body });
    await whileConnected(response, async (signal) => {
      const job = { ...options, bytes, rules: employeeFields.shape, signal };
      response.json(await importEmployees(context, actorOf(response), job));
    });
  });

  api.get('/admin/employees/export', async (request, response) => {
    const { format } = parse(fileQuery, request.query);
    const staff = await loadStaff(context.store.read, companyIdOf(response));
    await sendFile(response, `employees.${format}`, (destination) => writeEmployees(destination, format, staff));
  });

  api.get('/admin/employees/template', async (request, response) => {
    const { format } = parse(fileQuery, request.query);
    await sendFile(response, `employee-template.${format}`, (destination) => writeEmployees(destination, format));
  });
}
