import { MAX_GRACE_MINUTES } from '../common/limits';
import { HIGHEST_CLAIM_AMOUNT, type Company } from '../company/company';
import type { ZoneChoice } from '../common/zones';
import type { Page } from './api';
import { json, route } from './route';

export const company = {
  update: route({
    summary: 'Change the company’s settings',
    method: 'PATCH',
    path: '/admin/company',
    access: 'admin',
    input: ({ z, name, timezone, currency, timeOfDay }) =>
      z
        .object({
          name,
          timezone,
          currency,
          workdays: z.array(z.int().min(0).max(6)).min(1).max(7),
          workStart: timeOfDay,
          graceMinutes: z.int().min(0).max(MAX_GRACE_MINUTES),
          flagBrowser: z.boolean(),
          maxClaimAmount: z.int().min(1).max(HIGHEST_CLAIM_AMOUNT),
        })
        .partial(),
    output: json<Company>(),
  }),
  timeZones: route({
    summary: 'The time zones to choose from',
    method: 'GET',
    path: '/time-zones',
    access: 'anyone',
    output: json<Page<ZoneChoice>>(),
  }),
};
