import type { ClockTap, StoredTap } from '@/domain/clock/attendance';
import type { ErrorBody } from '@/domain/contract/api';
import type { Context } from '../../context';
import { batched } from '../../database/batching';
import { Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { workplaceOf } from '../company/companies';
import { storeTaps, type Recorded } from './clocking';
import { asFirstArrived, receiptFor } from './receipts';

/** So that a batch that waits for one person's lock does not hold up everyone else. */
const BATCHES_AT_ONCE = 4;

/** This and its answer are plain data, since they pass between threads. */
export interface TapCall {
  actor: Pick<Actor, 'id' | 'fullName' | 'companyRevision'> & { companyId: string };
  tap: ClockTap;
  serverTime: number;
}

/** `json` is a `StoredTap`. */
export type TapAnswer = { json: string; created: boolean } | ErrorBody;

export type TapWriter = (calls: TapCall[]) => Promise<TapAnswer[]>;

/** Stores each tap exactly once. All that come in while others are being stored share the next transaction. */
export function tapWriter({ store, receiptKey }: Pick<Context, 'store' | 'receiptKey'>): TapWriter {
  function answerTo(outcome: Recorded | Refusal): TapAnswer {
    if (outcome instanceof Refusal) return outcome.body;
    const stored: StoredTap = { ...outcome.event, receipt: receiptFor(receiptKey, outcome.event) };
    return { json: JSON.stringify(stored), created: outcome.created };
  }

  const write = batched(
    async (calls: TapCall[]) => {
      for (const [companyId, revision] of new Map(calls.map(({ actor }) => [actor.companyId, actor.companyRevision])))
        await workplaceOf(store.read, companyId, revision);
      const now = Math.max(...calls.map(({ serverTime }) => serverTime));
      const arrivals = calls.map((call) => asFirstArrived(receiptKey, call));
      return (await store.write((tx) => storeTaps(tx, arrivals, now))).map(answerTo);
    },
    { lanes: BATCHES_AT_ONCE },
  );
  return (calls) => Promise.all(calls.map(write));
}
