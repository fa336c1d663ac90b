import { randomBytes, randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../../context';
import { isMysql, type Store } from '../../database/store';
import { Refusal } from '../../errors';
import { log } from '../../log';
import { unfinishedName } from '../common/files';

/** About what a tap adds to SQLite's log. A smaller write can still fit where a tap no longer does. */
const TAP_BYTES = 64 * 1024;
const MAX_TRIES_PER_SECOND = 10;

/** Names the store the first time that it is opened. A backup leaves the id out, so a restored store has a new one. */
export function identifyStore(store: Store): Promise<string> {
  return store.write(async (tx) => {
    const known = await tx.selectFrom('storeState').select('storeId').executeTakeFirst();
    if (known) return known.storeId;
    const storeId = randomUUID();
    await tx.insertInto('storeState').values({ slot: 1, storeId, probe: '' }).execute();
    return storeId;
  });
}

function unwritable(what: string): (error: unknown) => never {
  return (error) => {
    log.error({ err: error }, `The ${what} cannot be written`);
    throw new Refusal('unavailable', `The server cannot write to its ${what}.`);
  };
}

async function tryWriting({ store, settings }: Context): Promise<void> {
  const probe = randomBytes(isMysql(settings.database) ? 8 : TAP_BYTES / 2).toString('hex');
  await store.write((tx) => tx.updateTable('storeState').set({ probe }).execute()).catch(unwritable('database'));
  const path = join(settings.uploadsDir, unfinishedName());
  await writeFile(path, probe)
    .finally(() => rm(path, { force: true }))
    .catch(unwritable('uploads folder'));
}

/** Writes to the database and the uploads folder. Anyone may ask, so those who overlap or flood share the last try. */
export function storageCheck(context: Context): () => Promise<void> {
  const tries = new RateLimiterMemory({ points: MAX_TRIES_PER_SECOND, duration: 1 });
  let [latest, isUnderWay] = [Promise.resolve(), false];
  function tryAgain(): Promise<void> {
    if (!isUnderWay) latest = tryWriting(context).finally(() => (isUnderWay = false));
    isUnderWay = true;
    return latest;
  }
  return () => tries.consume('').then(tryAgain, () => latest);
}
