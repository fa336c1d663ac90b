import type { Context } from '../context';
import { setUpSample } from '../services/company/sampleCompany';
import { checkSetupToken, leaveSample, setUp } from '../services/company/setup';
import type { Handlers } from './serve';

export function setupRoutes(context: Context): Handlers<'setup'> {
  const check = ({ input }: { input: { token: string } }): Promise<void> =>
    checkSetupToken(context.store.read, input.token);
  return {
    check,
    async ownCompany({ input }) {
      await check({ input });
      return { token: await setUp(context, input) };
    },
    async sampleCompany({ input }) {
      await check({ input });
      return { accounts: await setUpSample(context, input) };
    },
    leaveSample: async ({ actor }) => ({ token: await leaveSample(context, actor.company.id) }),
  };
}
