import { Router } from 'express';
import type { Context } from '../context';
import { notFound } from '../errors';
import { apiHeaders } from '../middleware/headers';
import { readJson } from '../middleware/json';
import { limitByAddress } from '../middleware/rateLimit';
import { requireAdmin, requireSession } from '../middleware/session';
import { announcementRoutes } from './announcements';
import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { companyRoutes } from './company';
import { employeeFileRoutes } from './employeeFiles';
import { employeeRoutes } from './employees';
import { leaveTypeRoutes } from './leaveTypes';
import { meRoutes } from './me';
import { notificationRoutes } from './notifications';
import { profileRoutes } from './profile';
import { requestRoutes } from './requests';
import { setupRoutes } from './setup';
import { teamRoutes } from './team';
import { timesheetRoutes } from './timesheet';

/** Every route of the API. Whatever is added below `requireSession` needs a session, and under /admin an administrator. */
export function apiRoutes(context: Context): Router {
  const api = Router();
  api.use(apiHeaders);

  api.get('/health', async (_request, response) => {
    await context.store.read.selectFrom('companies').select('id').limit(1).execute();
    response.json({ status: 'ok' });
  });
  api.use(/^\/(auth|setup)/, limitByAddress(), readJson);
  authRoutes(api, context);
  setupRoutes(api, context);

  api.use(requireSession(context));
  api.use('/admin', requireAdmin);
  api.use(readJson);
  // Routes are tried in order, so the ones that everyone calls at 09:00 come first.
  attendanceRoutes(api, context);
  announcementRoutes(api, context);
  notificationRoutes(api, context);
  meRoutes(api, context);
  profileRoutes(api, context);
  requestRoutes(api, context);
  teamRoutes(api, context);
  companyRoutes(api, context);
  employeeFileRoutes(api, context);
  employeeRoutes(api, context);
  leaveTypeRoutes(api, context);
  timesheetRoutes(api, context);

  api.use(() => {
    throw notFound('Route');
  });
  return api;
}
