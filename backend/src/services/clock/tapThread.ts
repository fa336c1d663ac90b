// Taps are stored on a thread of their own. No other request then waits for the disk on their account, and none comes
// between two queries of their transaction.
import type { KeyObject } from 'node:crypto';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import type { ClockTap } from '@/domain/clock/attendance';
import { occurredAtOf } from '@/domain/clock/judging';
import type { Context } from '../../context';
import { batched } from '../../database/batching';
import { IN_MEMORY } from '../../database/store';
import { invalid, Refusal } from '../../errors';
import { endOfTick } from '../../giveWay';
import { log } from '../../log';
import type { Actor } from '../auth/sessions';
import { tapWriter, type TapAnswer, type TapCall, type TapWriter } from './tapWriter';

export interface TapThreadData {
  database: string;
  receiptKey: KeyObject;
}

export interface TapThread {
  /** One that is out of order is kept apart, and answered with 409. */
  record(actor: Actor, tap: ClockTap): Promise<Extract<TapAnswer, { json: string }>>;
  stop(): Promise<void>;
}

function onThread({ settings: { database }, store, receiptKey }: Context): {
  writeAll: TapWriter;
  stop(): Promise<void>;
} {
  const thread = new Piscina<TapCall[], TapAnswer[]>({
    filename: join(__dirname, 'tapsMain.js'),
    workerData: { database, receiptKey } satisfies TapThreadData,
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: Infinity,
    atomics: 'disabled',
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  }).on('error', (error) => log.error({ err: error }, 'The thread that stores taps failed, and is started again'));
  return {
    writeAll: (calls) => store.writeElsewhere(() => thread.run(calls, { name: 'write' })),
    async stop() {
      await thread.run([], { name: 'close' }).finally(() => thread.destroy());
    },
  };
}

export async function startTapThread(context: Context): Promise<TapThread> {
  const { settings, now } = context;
  // No other thread can open a database that is in this one's memory.
  const { writeAll, stop } =
    settings.database === IN_MEMORY ? { writeAll: tapWriter(context), stop: async () => undefined } : onThread(context);
  // So that the first tap does not wait for the thread to start.
  await writeAll([]);
  const write = batched(writeAll, { lanes: Infinity, gather: endOfTick });
  return {
    async record({ id, fullName, company, companyRevision }, tap) {
      const serverTime = now();
      if (occurredAtOf(tap, serverTime) < 0)
        throw invalid({ deviceTime: 'deviceTime and sentAt put this event before 1970.' });
      const answer = await write({ actor: { id, fullName, companyId: company.id, companyRevision }, tap, serverTime });
      if ('json' in answer) return answer;
      throw new Refusal(answer.code, answer.message, answer.fields);
    },
    stop,
  };
}
