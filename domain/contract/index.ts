import { announcements } from './announcements';
import { auth } from './auth';
import { clock } from './clock';
import { company } from './company';
import { staffFile } from './import';
import { leave } from './leave';
import { locations } from './locations';
import { notifications } from './notifications';
import { people } from './people';
import { profile } from './profile';
import { requests } from './requests';
import { schedule } from './schedule';
import { setup } from './setup';
import { system } from './system';
import { team } from './team';
import { timesheet } from './timesheet';
import { today } from './today';

/** Every route of the API. The server tries them in this order, so those that everyone calls at 09:00 come first. */
export const contract = {
  clock,
  announcements,
  notifications,
  profile,
  requests,
  today,
  team,
  auth,
  company,
  locations,
  schedule,
  people,
  staffFile,
  leave,
  timesheet,
  setup,
  system,
};

export type Contract = typeof contract;
