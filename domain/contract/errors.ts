import { announcementErrors } from './announcements';
import { authErrors } from './auth';
import { clockErrors } from './clock';
import { importErrors } from './import';
import { scheduleErrors } from './schedule';
import { teamErrors } from './team';

/** Each error's `code`, and the status that it comes with. A released code keeps its meaning. */
export const ERROR_STATUS = {
  malformed: 400,
  not_allowed: 403,
  not_found: 404,
  conflict: 409,
  period_closed: 409,
  too_large: 413,
  invalid: 422,
  too_often: 429,
  internal: 500,
  unavailable: 503,
  busy: 503,
  ...announcementErrors,
  ...authErrors,
  ...clockErrors,
  ...importErrors,
  ...scheduleErrors,
  ...teamErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
