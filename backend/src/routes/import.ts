import * as fields from '@/domain/contract/fields';
import { employeeFields } from '@/domain/contract/people';
import type { Context } from '../context';
import { required } from '../middleware/upload';
import { writeEmployees } from '../services/import/exportEmployees';
import { importEmployees } from '../services/import/importEmployees';
import { loadStaff } from '../services/import/staff';
import { download, longJob } from './replies';
import type { Handlers } from './serve';

const rules = employeeFields(fields).shape;

export const staffFileRoutes = (context: Context): Handlers<'staffFile'> => ({
  import: async ({ actor, input, upload }) =>
    longJob((signal) => importEmployees(context, actor, { ...input, bytes: required(upload).bytes, rules, signal })),
  async export({ actor, input: { format } }) {
    const staff = await loadStaff(context.store.read, actor.company.id);
    return download(`employees.${format}`, (destination) => writeEmployees(destination, format, staff));
  },
  template: async ({ input: { format } }) =>
    download(`employee-template.${format}`, (destination) => writeEmployees(destination, format)),
});
