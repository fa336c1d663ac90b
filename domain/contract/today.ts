import { MAX_LENGTH } from '../common/limits';
import { TODAY_FILTERS, type DayTally, type TeamToday } from '../today/today';
import { json, route, type Fields } from './route';

const whose = ({ z, id }: Fields) => ({
  scope: z.literal('company').optional(),
  locationId: id.optional(),
  department: z.string().trim().max(MAX_LENGTH.name).optional(),
});

export const today = {
  list: route({
    summary: 'Who is in, out, due, on leave or off, by each person’s own schedule',
    method: 'GET',
    path: '/team/today',
    access: 'reviewer',
    input: (fields) =>
      fields.paging.extend({ ...whose(fields), search: fields.search, state: fields.z.enum(TODAY_FILTERS).optional() }),
    output: json<TeamToday>(),
  }),
  trend: route({
    summary: 'How many were on time, late and on leave on each of the last 30 days',
    method: 'GET',
    path: '/team/today/trend',
    access: 'reviewer',
    input: (fields) => fields.z.object(whose(fields)),
    output: json<{ days: DayTally[] }>(),
  }),
};
