import { sql } from 'kysely';
import type { Contract } from '@/domain/contract';
import type { ParsedOf } from '@/domain/contract/route';
import type { FeedPage } from '@/domain/notifications/notifications';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { viewerOf } from '../announcements/viewer';
import type { Actor } from '../auth/sessions';
import type { FeedWatcher, Line } from './feedWatcher';
import { isNews, sorterOf } from './news';

const MAX_ITEMS_PER_ANSWER = 100;
/** Under the 60 seconds after which a proxy usually gives up. */
const MAX_WAIT_SECONDS = 55;

const findRows = prepared<{ employeeId: string; companyId: string; after: number; upTo: number }>()((db, values) =>
  db
    .selectFrom('notifications')
    .selectAll()
    .where('audienceId', 'in', [values.employeeId, values.companyId])
    .where('position', '>', values.after)
    .where('position', '<=', values.upTo)
    .orderBy('position')
    .limit(sql.lit(MAX_ITEMS_PER_ANSWER + 1)),
);

/** What has come for this person since `after`. With nothing to tell, it waits. */
export async function readFeed(
  context: Context,
  watcher: FeedWatcher,
  { actor, line }: { actor: Actor; line: Line },
  query: ParsedOf<Contract['notifications']['feed']>,
): Promise<FeedPage> {
  const db = context.store.read;
  const viewer = await viewerOf(context, actor);
  const { companyId, position: upTo } = viewer.feed;
  const { after = Infinity, revision, wait } = query;
  const rows = after < upTo ? await findRows(db, { employeeId: actor.id, companyId, after, upTo }) : [];
  const more = rows.splice(MAX_ITEMS_PER_ANSWER).length > 0;
  const heard = { position: after, revision };
  const pageFor = await sorterOf(db, rows, [viewer]);
  const page = await pageFor(viewer, heard);
  if (more) return { ...page, more, cursor: String(rows.at(-1)?.position) };
  // A cursor past the end was issued before the database was restored from a backup.
  if (after > upTo || wait === 0 || isNews(page, heard) || context.stopping.aborted) return page;
  const ms = Math.min(wait, MAX_WAIT_SECONDS) * 1000;
  return watcher.wait({ actor, line, viewer, revision, ms });
}
