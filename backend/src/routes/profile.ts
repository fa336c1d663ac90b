import type { Context } from '../context';
import { describeMe } from '../services/profile/me';
import { findPhoto, updateProfile } from '../services/profile/profile';
import { storedFile } from './replies';
import type { Handlers } from './serve';

export const profileRoutes = (context: Context): Handlers<'profile'> => ({
  get: ({ actor }) => describeMe(context, actor),
  async update({ actor, input: { phone }, upload }) {
    await updateProfile(context, actor, { phone, photo: upload });
    return describeMe(context, actor);
  },
  photo: async ({ actor, input }) =>
    storedFile(context, await findPhoto(context.store.read, actor.company.id, input.name)),
});
