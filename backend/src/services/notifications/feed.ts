import { sql } from 'kysely';
import type { FeedPage } from '@/domain/notifications/notifications';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { currentFeed } from '../announcements/release';
import type { FeedWatcher, Hold } from './feedWatcher';
import { newsOf, NO_NEWS } from './news';
import type { Actor } from '../auth/sessions';

const MAX_ITEMS_PER_ANSWER = 100;
/** Under the 60 seconds after which a proxy usually gives up. */
const MAX_WAIT_SECONDS = 55;

interface FeedQuery extends Pick<Hold, 'onHangUp'> {
  after?: number;
  revision?: number;
  wait: number;
}

const findItems = prepared<{ employeeId: string; companyId: string; after: number; upTo: number }>()((db, values) =>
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
  actor: Actor,
  query: FeedQuery,
): Promise<FeedPage> {
  const { after, wait, onHangUp } = query;
  const feed = await currentFeed(context, actor.company.id);
  const { companyId, position, revision } = feed;
  const nothing: FeedPage = { ...NO_NEWS, cursor: String(position), more: false, revision };
  // A cursor past the end was issued before the database was restored from a backup.
  if (after === undefined || after > position) return nothing;

  const rows =
    after < position
      ? await findItems(context.store.read, { employeeId: actor.id, companyId, after, upTo: position })
      : [];
  const more = rows.splice(MAX_ITEMS_PER_ANSWER).length > 0;
  const page = { ...newsOf(rows), cursor: String(more ? rows.at(-1)?.position : position), more, revision };
  const wakesOnRevision = query.revision !== undefined;
  const changed = wakesOnRevision && (query.revision !== revision || page.retracted.length > 0);
  if (page.items.length > 0 || more || changed || wait === 0 || context.stopping.aborted) return page;
  return watcher.wait(actor, feed, { ms: Math.min(wait, MAX_WAIT_SECONDS) * 1000, wakesOnRevision, onHangUp });
}
