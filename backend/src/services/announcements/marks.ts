import type { Instant } from '@/domain/common/time';
import type { Contract } from '@/domain/contract';
import type { ParsedOf } from '@/domain/contract/route';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { ReadRow } from '../../database/tables/announcements';
import { inBatches } from '../../database/values';
import { found, invalid, Refusal } from '../../errors';
import type { Entry } from './board';
import { listsOf } from './readings';
import { visibleEntry, type Viewer } from './viewer';

type Routes = Contract['announcements'];

export function findMark(db: Db, employeeId: string, position: number): Promise<ReadRow | undefined> {
  return db
    .selectFrom('announcementReads')
    .selectAll()
    .where((eb) => eb.and({ employeeId, position }))
    .executeTakeFirst();
}

/** Also makes a person's marks take turns, so the same read from a second phone is stored once. */
async function nextStamp(tx: Db, employeeId: string): Promise<number> {
  const last = await tx
    .selectFrom('readStamps')
    .select('stamp')
    .where('employeeId', '=', employeeId)
    .forUpdate()
    .executeTakeFirst();
  const stamp = (last?.stamp ?? 0) + 1;
  if (last) await tx.updateTable('readStamps').set({ stamp }).where('employeeId', '=', employeeId).execute();
  else await tx.insertInto('readStamps').values({ employeeId, stamp }).execute();
  return stamp;
}

/** A mark made offline bears the phone's time, as far as that can be true. */
function timeOf(claimed: Instant | undefined, shownAt: number, now: number): number {
  return claimed ? Math.min(Math.max(Date.parse(claimed), shownAt), now) : now;
}

/** A version from before HR asked again has an earlier position, so its mark is on record and answers nothing. */
async function versionSeen(db: Db, entry: Entry, version: number): Promise<Pick<Entry, 'position' | 'shownAt'>> {
  if (version === entry.brief.version) return entry;
  const replaced = await db
    .selectFrom('announcementVersions')
    .select(['position', 'shownAt'])
    .where((eb) => eb.and({ announcementId: entry.id, version }))
    .executeTakeFirst();
  if (!replaced) throw invalid({ version: `This announcement has no version ${version}.` });
  return replaced;
}

/** Confirming is opening too. A repeat of either keeps the first time and version. */
export async function recordMark(
  { store, now }: Context,
  viewer: Viewer,
  input: ParsedOf<Routes['markRead']>,
  step: 'openedAt' | 'confirmedAt',
): Promise<void> {
  const entry = found(visibleEntry(viewer, input.id), 'Announcement');
  if (step === 'confirmedAt' && !entry.brief.mustConfirm) {
    throw new Refusal('confirmation_not_asked', 'This announcement does not ask for a confirmation.');
  }
  const version = input.version ?? entry.brief.version;
  const { position, shownAt } = await versionSeen(store.read, entry, version);
  if ((await findMark(store.read, viewer.id, position))?.[step]) return;
  const time = timeOf(input.at, shownAt, now());
  const key = { employeeId: viewer.id, position };
  await store.write(async (tx) => {
    const stamp = await nextStamp(tx, viewer.id);
    const before = await findMark(tx, viewer.id, position);
    const changes = {
      stamp,
      ...(!before?.openedAt && { openedAt: time, openedVersion: version }),
      ...(step === 'confirmedAt' && !before?.confirmedAt && { confirmedAt: time, confirmedVersion: version }),
    };
    if (before)
      await tx
        .updateTable('announcementReads')
        .set(changes)
        .where((eb) => eb.and(key))
        .execute();
    else
      await tx
        .insertInto('announcementReads')
        .values({ ...key, announcementId: entry.id, readAt: time, ...changes })
        .execute();
  });
}

/** Marks all that had appeared by the position `upTo`, or by now. It neither opens nor confirms any. */
export function markAllRead(
  { store, now }: Context,
  viewer: Viewer,
  { upTo = Infinity, at }: ParsedOf<Routes['markAllRead']>,
): Promise<void> {
  return store.write(async (tx) => {
    const stamp = await nextStamp(tx, viewer.id);
    const rows = (await listsOf(tx, viewer)).unread
      .filter((entry) => entry.position <= upTo)
      .map(({ id, position, shownAt }) => ({
        employeeId: viewer.id,
        position,
        announcementId: id,
        readAt: timeOf(at, shownAt, now()),
        stamp,
      }));
    for (const batch of inBatches(rows)) await tx.insertInto('announcementReads').values(batch).execute();
  });
}
