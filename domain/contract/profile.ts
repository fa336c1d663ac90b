import type { Me } from '../people/people';
import { MAX_UPLOAD_MB } from '../requests/requestRules';
import { file, json, route } from './route';

export const profile = {
  get: route({
    summary: 'The signed-in person, with their company, sites and balances',
    method: 'GET',
    path: '/me',
    access: 'employee',
    output: json<Me>(),
  }),
  update: route({
    summary: 'Change one’s phone number or photo',
    method: 'PUT',
    path: '/me',
    access: 'employee',
    upload: { field: 'photo', maxMegabytes: MAX_UPLOAD_MB, optional: true },
    input: ({ z, phone }) =>
      z.object({
        phone: phone.optional(),
        photo: z.never('Send the photo as a file in a multipart form.').optional(),
      }),
    output: json<Me>(),
  }),
  photo: route({
    summary: 'The picture that a photoUrl names',
    method: 'GET',
    path: '/photos/:name',
    access: 'employee',
    input: ({ z, ref }) => z.object({ name: ref }),
    output: file,
  }),
};
