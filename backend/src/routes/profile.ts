import { cleanPhone, phoneProblem } from '@/domain/profile/phoneNumber';
import type { Context } from '../context';
import { invalid } from '../errors';
import { describeMe } from '../services/profile/me';
import { findPhoto, updateProfile } from '../services/profile/profile';
import { storedFile } from './replies';
import type { Handlers } from './serve';

export const profileRoutes = (context: Context): Handlers<'profile'> => ({
  get: ({ actor }) => describeMe(context, actor),
  async update({ actor, input: { phone }, upload }) {
    const problem = phoneProblem(phone ?? '');
    if (problem) throw invalid({ phone: problem });
    await updateProfile(context, actor, { phone: phone && (cleanPhone(phone) || null), photo: upload });
    return describeMe(context, actor);
  },
  photo: async ({ actor, input }) =>
    storedFile(context, await findPhoto(context.store.read, actor.company.id, input.name)),
});
