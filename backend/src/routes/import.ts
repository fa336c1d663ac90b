import type { Context } from '../context';
import { required } from '../middleware/upload';
import { writeEmployees } from '../services/import/exportEmployees';
import { importEmployees, layoutOf } from '../services/import/importEmployees';
import { loadStaff } from '../services/import/staff';
import { download, longJob } from './replies';
import type { Handlers } from './serve';

export const staffFileRoutes = (context: Context): Handlers<'staffFile'> => ({
  import: async ({ actor, input, upload }) =>
    longJob((signal) => importEmployees(context, actor, { ...input, path: required(upload).path, signal })),
  layout: async ({ actor, input, upload }) =>
    longJob((signal) => layoutOf(context, actor.company.id, { ...input, path: required(upload).path, signal })),
  async export({ actor, input: { format } }) {
    const staff = await loadStaff(context.store.read, actor.company.id, context.now());
    return download(`employees.${format}`, (destination) => writeEmployees(destination, format, staff));
  },
  template: async ({ input: { format } }) =>
    download(`employee-template.${format}`, (destination) => writeEmployees(destination, format)),
});
