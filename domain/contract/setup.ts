import type { SampleAccount } from '../company/setup';
import { created, nothing, route, type Fields } from './route';

const link = ({ z }: Fields) => z.object({ token: z.string().max(100) });

export const setup = {
  check: route({
    summary: 'Check the token of a set-up link',
    method: 'POST',
    path: '/setup/check',
    access: 'anyone',
    input: link,
    output: nothing,
  }),
  ownCompany: route({
    summary: 'Create the first company, end the sample’s accounts, and start its administrator’s session',
    method: 'POST',
    path: '/setup',
    access: 'anyone',
    input: (fields) => link(fields).extend({ ...fields.newCompany.shape, location: fields.location }),
    output: created<{ token: string }>(),
  }),
  sampleCompany: route({
    summary: 'Create the sample company, with its site at the given position',
    method: 'POST',
    path: '/setup/sample',
    access: 'anyone',
    input: (fields) =>
      link(fields).extend({ timezone: fields.timezone, lat: fields.lat.optional(), lng: fields.lng.optional() }),
    output: created<{ accounts: SampleAccount[] }>(),
  }),
  leaveSample: route({
    summary: 'From the sample company, get the token of a link that sets up a company in its place',
    method: 'POST',
    path: '/admin/setup-link',
    access: 'admin',
    output: created<{ token: string }>(),
  }),
};
