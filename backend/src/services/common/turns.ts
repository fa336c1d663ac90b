import { inBatches } from '../../database/values';
import { giveWay } from '../../giveWay';

/** A few milliseconds of work. */
const ITEMS_PER_TURN = 500;

/** Maps a long list, and lets other requests run in between. */
export async function mapInTurns<Item, Result>(items: Iterable<Item>, map: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) if (results.push(map(item)) % ITEMS_PER_TURN === 0) await giveWay();
  return results;
}

/** Takes a long list some hundreds at a time, and lets other requests run in between. */
export async function inTurns<Item>(items: Item[], job: (batch: Item[]) => Promise<unknown>): Promise<void> {
  for (const batch of inBatches(items, ITEMS_PER_TURN)) {
    await job(batch);
    await giveWay();
  }
}

/** Reads a long list a page at a time, and lets other requests run in between. `read` goes on after the last row. */
export async function readInTurns<Row>(read: (last: Row | undefined, limit: number) => Promise<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await read(rows.at(-1), ITEMS_PER_TURN);
    rows.push(...page);
    if (page.length < ITEMS_PER_TURN) return rows;
    await giveWay();
  }
}
