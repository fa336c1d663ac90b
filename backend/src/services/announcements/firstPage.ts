import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import type { Actor } from '../auth/sessions';
import { readStateQuery, type ReadState, type ReadStateQuery } from './readState';
import { currentFeed, isDue } from './release';
import { newestOf, toShown, visible } from './visible';

/** The part of the first page that is the same for everyone in a company. */
interface SharedPage {
  revision: number;
  /** Each item's JSON, up to where its `readAt` goes. */
  items: { position: number; opening: string }[];
  nextCursor: string | null;
  readState: ReadStateQuery;
}

interface Source {
  context: Context;
  companyId: string;
  brief: boolean;
}

async function loadSharedPage({ context, companyId, brief }: Source): Promise<SharedPage> {
  const { revision } = await currentFeed(context, companyId);
  const { rows, nextCursor } = await newestOf(visible(context.store.read, companyId));
  const items = rows.map((row) => ({
    position: row.position,
    opening: `${JSON.stringify(toShown(row, brief)).slice(0, -1)},"readAt":`,
  }));
  return { revision, items, nextCursor, readState: readStateQuery(companyId, rows) };
}

const sharedPages = new LRUCache<string, SharedPage, Source>({
  maxSize: 20_000_000,
  sizeCalculation: ({ items }) => items.reduce((size, item) => size + item.opening.length, 5000),
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context }) => loadSharedPage(context),
});

function toJson({ items, nextCursor }: SharedPage, { readAt, unreadCount, latestPosition }: ReadState): string {
  const listed = items.map(({ position, opening }) => {
    const instant = readAt.get(position);
    return instant ? `${opening}"${instant}"}` : `${opening}null}`;
  });
  return `{"items":[${listed.join(',')}],${JSON.stringify({ nextCursor, unreadCount, latestPosition }).slice(1)}`;
}

/**
 * The unfiltered first page as JSON. Every phone asks for it on opening and after each announcement, so a process
 * keeps the shared part until the feed's revision moves, and phones that ask together share one reload.
 */
export async function firstPageJson(context: Context, actor: Actor, brief: boolean): Promise<string> {
  const companyId = actor.company.id;
  const key = brief ? `${companyId} brief` : companyId;
  for (let kept = sharedPages.get(key); ; kept = undefined) {
    const page =
      kept ?? (await sharedPages.forceFetch(key, { forceRefresh: true, context: { context, companyId, brief } }));
    const state = await page.readState(context.store.read, actor.id);
    if (state.revision === page.revision && !isDue(state, context.now())) return toJson(page, state);
  }
}
