import { setTimeout as sleep } from 'node:timers/promises';
import type { FeedPage } from '@/domain/notifications/notifications';
import type { Context } from '../../context';
import type { FeedRow } from '../../database/tables/announcements';
import { inBatches } from '../../database/values';
import { log } from '../../log';
import { currentFeed, isDue } from '../announcements/release';
import { newsOf, NO_NEWS, type News } from './news';
import type { Actor } from '../auth/sessions';

/** The database is the only link between server processes, so each looks this often while a phone waits. */
const LOOK_EVERY_MS = 100;
const LOOK_AFTER_FAILURE_MS = 1000;

interface Waiter {
  actor: Actor;
  /** How far the feed is known to hold nothing for this person. */
  position: number;
  revision: number;
  wakesOnRevision: boolean;
  answer(news: News): void;
}

export interface Hold {
  ms: number;
  wakesOnRevision: boolean;
  /** Takes the function to call if the phone hangs up. */
  onHangUp(release: () => void): void;
}

/** Holds the requests that wait for news. However many there are, they share each query. */
export class FeedWatcher {
  private readonly waiting = new Map<string, Set<Waiter>>();
  private watching = false;

  constructor(private readonly context: Context) {
    context.stopping.addEventListener('abort', () => {
      for (const waiters of this.waiting.values()) for (const waiter of waiters) waiter.answer(NO_NEWS);
    });
  }

  /** Answers with what follows `feed` for this person, or with no items when the time is up. */
  wait(actor: Actor, { companyId, position, revision }: FeedRow, hold: Hold): Promise<FeedPage> {
    return new Promise((resolve) => {
      const waiters = this.waiting.get(companyId) ?? new Set();
      const timer = setTimeout(() => waiter.answer(NO_NEWS), hold.ms);
      const waiter: Waiter = {
        actor,
        position,
        revision,
        wakesOnRevision: hold.wakesOnRevision,
        answer: (news) => {
          clearTimeout(timer);
          if (waiters.delete(waiter) && waiters.size === 0) this.waiting.delete(companyId);
          resolve({ ...news, cursor: String(waiter.position), more: false, revision: waiter.revision });
        },
      };
      this.waiting.set(companyId, waiters.add(waiter));
      hold.onHangUp(() => waiter.answer(NO_NEWS));
      if (!this.watching) void this.watch();
    });
  }

  private async watch(): Promise<void> {
    this.watching = true;
    while (this.waiting.size > 0) {
      await sleep(LOOK_EVERY_MS, undefined, { ref: false });
      try {
        await this.look();
      } catch (error) {
        log.warn({ err: error }, 'The notification feed could not be read');
        await sleep(LOOK_AFTER_FAILURE_MS, undefined, { ref: false });
      }
    }
    this.watching = false;
  }

  private async look(): Promise<void> {
    const { store, now } = this.context;
    for (const companyIds of inBatches([...this.waiting.keys()])) {
      for (const feed of await store.read
        .selectFrom('feeds')
        .selectAll()
        .where('companyId', 'in', companyIds)
        .execute()) {
        await this.deliver(isDue(feed, now()) ? await currentFeed(this.context, feed.companyId) : feed);
      }
    }
  }

  private async deliver({ companyId, position, revision }: FeedRow): Promise<void> {
    const behind = [...(this.waiting.get(companyId) ?? [])].filter(
      (waiter) => waiter.position < position || (waiter.position === position && waiter.revision < revision),
    );
    if (behind.length === 0) return;
    const rows = await this.context.store.read
      .selectFrom('notifications')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(
        'position',
        '>',
        behind.reduce((least, waiter) => Math.min(least, waiter.position), position),
      )
      .where('position', '<=', position)
      .orderBy('position')
      .execute();

    const woken: [Waiter, News][] = [];
    for (const waiter of behind) {
      const news = newsOf(
        rows.filter(
          (row) =>
            row.position > waiter.position && (row.audienceId === companyId || row.audienceId === waiter.actor.id),
        ),
      );
      const changed = waiter.revision < revision || news.retracted.length > 0;
      if (news.items.length > 0 || (waiter.wakesOnRevision && changed)) woken.push([waiter, news]);
      else Object.assign(waiter, { position, revision });
    }
    for (const batch of inBatches(woken)) {
      const stillSignedIn = await this.activeSessions(batch.map(([waiter]) => waiter.actor.tokenHash));
      for (const [waiter, news] of batch) {
        // The position moves only with the answer: a wait that runs out meanwhile must not pass these items.
        if (stillSignedIn.has(waiter.actor.tokenHash)) Object.assign(waiter, { position, revision }).answer(news);
        else waiter.answer(NO_NEWS);
      }
    }
  }

  /** Someone may have signed out or been deactivated since their request arrived. Their next call says which. */
  private async activeSessions(tokenHashes: string[]): Promise<Set<string>> {
    const sessions = await this.context.store.read
      .selectFrom('sessions')
      .innerJoin('employees', 'employees.id', 'sessions.employeeId')
      .select('tokenHash')
      .where('tokenHash', 'in', tokenHashes)
      .where('status', '=', 'active')
      .execute();
    return new Set(sessions.map((session) => session.tokenHash));
  }
}
