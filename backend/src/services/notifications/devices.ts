import type { Context } from '../../context';
import type { AnnouncementTables } from '../../database/tables/announcements';
import { digest } from '../auth/secrets';

/** A phone that is wiped never unregisters, so the oldest make way. */
const MAX_DEVICES_PER_EMPLOYEE = 20;

type Device = Pick<AnnouncementTables['deviceTokens'], 'token' | 'platform'>;

/** A token belongs to whoever signed in on that phone last. */
export function registerDevice({ store, now }: Context, employeeId: string, device: Device): Promise<void> {
  const tokenHash = digest(device.token);
  return store.write(async (tx) => {
    await tx.deleteFrom('deviceTokens').where('tokenHash', '=', tokenHash).execute();
    const others = await tx
      .selectFrom('deviceTokens')
      .select('tokenHash')
      .where('employeeId', '=', employeeId)
      .orderBy('updatedAt', 'desc')
      .execute();
    const surplus = others.slice(MAX_DEVICES_PER_EMPLOYEE - 1).map((other) => other.tokenHash);
    if (surplus.length > 0) await tx.deleteFrom('deviceTokens').where('tokenHash', 'in', surplus).execute();
    await tx
      .insertInto('deviceTokens')
      .values({ ...device, tokenHash, employeeId, updatedAt: now() })
      .execute();
  });
}

export async function unregisterDevice({ store }: Context, employeeId: string, token: string): Promise<void> {
  await store.write((tx) =>
    tx.deleteFrom('deviceTokens').where('tokenHash', '=', digest(token)).where('employeeId', '=', employeeId).execute(),
  );
}
