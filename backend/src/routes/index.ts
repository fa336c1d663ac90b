import { Router, type RequestHandler } from 'express';
import { contract, type Contract } from '@/domain/contract';
import { hasBody, type Route } from '@/domain/contract/route';
import type { ServerContext } from '../context';
import { notFound } from '../errors';
import { apiHeaders } from '../middleware/headers';
import { readJson } from '../middleware/json';
import { accessGuards } from '../middleware/session';
import { announcementRoutes } from './announcements';
import { authRoutes } from './auth';
import { clockRoutes } from './clock';
import { companyRoutes } from './company';
import { staffFileRoutes } from './import';
import { leaveRoutes } from './leave';
import { locationRoutes } from './locations';
import { notificationRoutes } from './notifications';
import { peopleRoutes } from './people';
import { profileRoutes } from './profile';
import { requestRoutes } from './requests';
import { scheduleRoutes } from './schedule';
import { serve, type Handler, type Handlers } from './serve';
import { setupRoutes } from './setup';
import { systemRoutes } from './system';
import { teamRoutes } from './team';
import { timesheetRoutes } from './timesheet';
import { todayRoutes } from './today';

const HANDLERS: { [Feature in keyof Contract]: (context: ServerContext) => Handlers<Feature> } = {
  announcements: announcementRoutes,
  auth: authRoutes,
  clock: clockRoutes,
  company: companyRoutes,
  leave: leaveRoutes,
  locations: locationRoutes,
  notifications: notificationRoutes,
  people: peopleRoutes,
  profile: profileRoutes,
  requests: requestRoutes,
  schedule: scheduleRoutes,
  setup: setupRoutes,
  staffFile: staffFileRoutes,
  system: systemRoutes,
  team: teamRoutes,
  timesheet: timesheetRoutes,
  today: todayRoutes,
};

function routesWithHandlers(context: ServerContext): [Route, Handler][] {
  return (Object.keys(contract) as (keyof Contract)[]).flatMap((feature) => {
    const handlers: Record<string, unknown> = HANDLERS[feature](context);
    return Object.entries<Route>(contract[feature]).map(([name, route]): [Route, Handler] => [
      route,
      handlers[name] as Handler,
    ]);
  });
}

/** Serves every route of the contract, behind the guard that its `access` names. */
export function apiRoutes(context: ServerContext): Router {
  const api = Router().use(apiHeaders);
  const guardOf = accessGuards(context);
  // `/requests/counts` must be tried before `/requests/:id`.
  const hasParameter = ([{ path }]: [Route, Handler]): number => Number(path.includes(':'));
  for (const [route, handler] of routesWithHandlers(context).sort((a, b) => hasParameter(a) - hasParameter(b))) {
    const steps: RequestHandler[] = [guardOf(route), ...(hasBody(route) ? [readJson] : [])];
    api[route.method.toLowerCase() as Lowercase<Route['method']>](route.path, ...steps, serve(route, handler));
  }
  return api.use(guardOf({ access: 'employee' }), () => {
    throw notFound('Route');
  });
}
