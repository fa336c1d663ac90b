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
export async function inTurns<Item>(
  items: Item[],
  job: (batch: Item[]) => Promise<unknown>,
  pause = giveWay,
): Promise<void> {
  for (const batch of inBatches(items, ITEMS_PER_TURN)) {
    await job(batch);
    await pause();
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

/** Reads each batch in a turn of its own, and one ahead of the caller, so that MariaDB works while the caller does. */
export async function* readAhead<Batch, Result>(
  batches: Iterable<Batch>,
  read: (batch: Batch) => Promise<Result>,
): AsyncGenerator<Result> {
  let earlier: Promise<Result> | undefined;
  for (const batch of batches) {
    await giveWay();
    const reading = read(batch);
    // Its failure is thrown in its turn, which never comes if the caller has stopped.
    reading.catch(() => undefined);
    if (earlier) yield earlier;
    earlier = reading;
  }
  if (earlier) yield earlier;
}
