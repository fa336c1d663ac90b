import { setTimeout as sleep } from 'node:timers/promises';
import { Semaphore } from 'async-mutex';
import type { Database, Statement } from 'better-sqlite3';
import { letArrivalsIn } from '../giveWay';
import { codeOf } from './failures';

const LOCK_RETRY_MS = 20;
const LOCK_RETRIES = 150;
/** The jobs that another thread may have in hand. A commit here waits until it has none. */
const PLACES = 64;

interface Job {
  work(): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

type Answer = () => void;

async function workOn(job: Job): Promise<Answer> {
  const result = await job.work();
  return () => job.resolve(result);
}

/**
 * Runs the jobs that arrive together in one SQLite transaction, so that they share one flush to disk. Each has a
 * savepoint of its own, and none hears its outcome before the commit.
 */
export class SharedCommits {
  private waiting: Job[] = [];
  private draining: Promise<void> | null = null;
  private readonly turns = new Semaphore(PLACES);
  private readonly sql: Record<'begin' | 'commit' | 'rollback' | 'mark' | 'keep' | 'undo', Statement>;

  constructor(private readonly database: Database) {
    // SQLite's own waiting for another process would stop this one from answering reads.
    database.pragma('busy_timeout = 0');
    this.sql = {
      begin: database.prepare('begin immediate'),
      commit: database.prepare('commit'),
      rollback: database.prepare('rollback'),
      mark: database.prepare('savepoint job'),
      keep: database.prepare('release job'),
      undo: database.prepare('rollback to job'),
    };
  }

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  /** SQLite has no queue for its lock, so a thread that writes without a pause would keep this one out. */
  runElsewhere<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.runExclusive(work);
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await letArrivalsIn();
      const [, endTurn] = await this.turns.acquire(PLACES);
      const jobs = this.waiting;
      this.waiting = [];
      try {
        for (const answer of await this.commit(jobs)) answer();
      } catch (error) {
        for (const job of jobs) job.reject(error);
      }
      endTurn();
    }
    this.draining = null;
  }

  private async commit(jobs: Job[]): Promise<Answer[]> {
    await this.begin();
    try {
      const answers: Answer[] = [];
      // A savepoint copies every page that its job changes, and a job that is alone can undo the whole transaction.
      for (const job of jobs) answers.push(await (jobs.length === 1 ? workOn(job) : this.inSavepoint(job)));
      this.sql.commit.run();
      return answers;
    } finally {
      if (this.database.inTransaction) this.sql.rollback.run();
    }
  }

  private async inSavepoint(job: Job): Promise<Answer> {
    this.sql.mark.run();
    const answer = await workOn(job).catch((error: unknown) => {
      // A full or failing disk ends the whole transaction, and with it the jobs before this one.
      if (!this.database.inTransaction) throw error;
      this.sql.undo.run();
      return () => job.reject(error);
    });
    this.sql.keep.run();
    return answer;
  }

  private async begin(): Promise<void> {
    for (let tries = 1; ; tries++) {
      try {
        this.sql.begin.run();
        return;
      } catch (error) {
        if (!codeOf(error).startsWith('SQLITE_BUSY') || tries === LOCK_RETRIES) throw error;
        await sleep(LOCK_RETRY_MS);
      }
    }
  }
}
