import { setTimeout as sleep } from 'node:timers/promises';
import type { FeedPage } from '@/domain/notifications/notifications';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import type { FeedRow, NotificationRow } from '../../database/tables/announcements';
import { inBatches } from '../../database/values';
import { letArrivalsIn } from '../../giveWay';
import { log } from '../../log';
import { currentFeed, isDue } from '../announcements/release';
import { viewersOf, type Viewer } from '../announcements/viewer';
import type { Actor } from '../auth/sessions';
import { isNews, sorterOf, type Heard } from './news';
import { batchSize, BETWEEN_BATCHES_MS } from './pacing';

/** The database is the only link between server processes, so each looks this often while a phone waits. */
const LOOK_EVERY_MS = 100;
const LOOK_AFTER_FAILURE_MS = 1000;

/** The connection on which a phone waits. */
export interface Line {
  readonly closed: boolean;
}

interface Waiter extends Heard {
  actor: Actor;
  line: Line;
  /** The person's own revision, and the company's, when they were last looked at. */
  ownRevision: number;
  feedRevision: number;
  /** By `performance.now()`. */
  until: number;
  resolve(page: FeedPage): void;
}

const findRows = prepared<{ companyId: string; after: number; upTo: number }>()((db, { companyId, after, upTo }) =>
  db
    .selectFrom('notifications')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('position', '>', after)
    .where('position', '<=', upTo)
    .orderBy('position'),
);

/** Holds the requests that wait for news. However many there are, they share one timer and each query. */
export class FeedWatcher {
  private readonly waiting = new Map<string, Set<Waiter>>();
  private watching = false;

  constructor(private readonly context: Context) {
    context.stopping.addEventListener('abort', () => this.dismiss(() => true));
  }

  /** Answers with what comes next for this person, or with no items when the time is up. */
  wait(hold: Pick<Waiter, 'actor' | 'line' | 'revision'> & { viewer: Viewer; ms: number }): Promise<FeedPage> {
    const { actor, line, revision, viewer } = hold;
    const { companyId, position, revision: feedRevision } = viewer.feed;
    const until = performance.now() + hold.ms;
    return new Promise((resolve) => {
      const waiter = { actor, line, position, revision, ownRevision: viewer.revision, feedRevision, until, resolve };
      this.waiting.set(companyId, (this.waiting.get(companyId) ?? new Set<Waiter>()).add(waiter));
      if (!this.watching) void this.watch();
    });
  }

  private answer(waiter: Waiter, page?: FeedPage): void {
    const companyId = waiter.actor.company.id;
    const waiters = this.waiting.get(companyId);
    if (waiters?.delete(waiter) && waiters.size === 0) this.waiting.delete(companyId);
    const { position, ownRevision: revision } = waiter;
    waiter.resolve(page ?? { items: [], retracted: [], cursor: String(position), more: false, revision });
  }

  private dismiss(chosen: (waiter: Waiter) => boolean): void {
    for (const waiters of this.waiting.values()) for (const waiter of waiters) if (chosen(waiter)) this.answer(waiter);
  }

  private async watch(): Promise<void> {
    this.watching = true;
    let unfinishedAt: number | null = null;
    while (this.waiting.size > 0) {
      await sleep(unfinishedAt ? BETWEEN_BATCHES_MS : LOOK_EVERY_MS, undefined, { ref: false });
      await letArrivalsIn();
      const start = performance.now();
      try {
        unfinishedAt = (await this.look(unfinishedAt && start - unfinishedAt)) ? start : null;
      } catch (error) {
        log.warn({ err: error }, 'The notification feed could not be read');
        unfinishedAt = null;
        this.dismiss((waiter) => waiter.until <= performance.now());
        await sleep(LOOK_AFTER_FAILURE_MS, undefined, { ref: false });
      }
    }
    this.watching = false;
  }

  /** True if some still have to be answered. */
  private async look(sinceLastBatchMs: number | null): Promise<boolean> {
    const { store, now } = this.context;
    let unfinished = false;
    for (const companyIds of inBatches([...this.waiting.keys()])) {
      const feeds = await store.read.selectFrom('feeds').selectAll().where('companyId', 'in', companyIds).execute();
      for (const stored of feeds) {
        const feed = isDue(stored, now()) ? await currentFeed(this.context, stored.companyId) : stored;
        if (await this.deliverSome(feed, sinceLastBatchMs)) unfinished = true;
      }
    }
    return unfinished;
  }

  private async deliverSome(feed: FeedRow, sinceLastBatchMs: number | null): Promise<boolean> {
    const { companyId, position, revision } = feed;
    const time = performance.now();
    const waiters = this.waiting.get(companyId) ?? new Set();
    const behind: Waiter[] = [];
    for (const waiter of waiters) {
      if (waiter.line.closed) this.answer(waiter);
      // One that arrived during this look may be ahead of it.
      else if (waiter.position > position || waiter.feedRevision > revision) continue;
      else if (waiter.position < position || waiter.feedRevision < revision || waiter.until <= time)
        behind.push(waiter);
    }
    const after = behind.reduce((least, waiter) => Math.min(least, waiter.position), position);
    const rows = after < position ? await findRows(this.context.store.read, { companyId, after, upTo: position }) : [];
    const latestFor = new Map(rows.map((row) => [row.audienceId, row.position]));
    const latestForAll = latestFor.get(companyId) ?? 0;
    const [addressed, crowd]: [Waiter[], Waiter[]] = [[], []];
    for (const waiter of behind) {
      if ((latestFor.get(waiter.actor.id) ?? 0) > waiter.position) addressed.push(waiter);
      else if (latestForAll > waiter.position || waiter.feedRevision < revision || waiter.until <= time)
        crowd.push(waiter);
      else waiter.position = position;
    }
    const isEdit = latestForAll === 0 && crowd.some((waiter) => waiter.feedRevision < revision);
    const size = batchSize(waiters.size, sinceLastBatchMs, isEdit ? 'edit' : 'news');
    const queue = addressed.concat(crowd);
    if (queue.length > 0) await this.deliver(queue.slice(0, size), feed, rows);
    return queue.length > size;
  }

  private async deliver(batch: Waiter[], feed: FeedRow, rows: NotificationRow[]): Promise<void> {
    const db = this.context.store.read;
    const viewers = await viewersOf(
      db,
      feed,
      batch.map((waiter) => waiter.actor),
    );
    const pageFor = await sorterOf(db, rows, [...viewers.values()]);
    for (const waiter of batch) {
      const viewer = viewers.get(waiter.actor);
      // Someone may have signed out or been deactivated since their request arrived. Their next call says which.
      const page = viewer && (await pageFor(viewer, waiter));
      if (!page || isNews(page, waiter) || waiter.until <= performance.now()) this.answer(waiter, page);
      else Object.assign(waiter, { position: feed.position, feedRevision: feed.revision, ownRevision: page.revision });
    }
  }
}
