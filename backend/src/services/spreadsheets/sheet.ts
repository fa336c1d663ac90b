import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { giveWay } from '../../giveWay';

export type Cell = string | number | null;

export interface SheetColumn {
  header: string;
  /** In characters. */
  width: number;
  /** How XLSX shows the cells. A `date` cell is given as `YYYY-MM-DD`. */
  kind?: 'text' | 'date' | 'hours';
}

export interface Sheet {
  columns: SheetColumn[];
  /** The rows, in batches small enough for other requests to be answered in between. */
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

export interface Destination {
  stream: Writable;
  /** Fires when nobody waits for the file any more. */
  signal: AbortSignal;
}

/** Lets other requests run, waits for a slow reader, and throws once the reader has gone. */
export async function keepPace({ stream, signal }: Destination): Promise<void> {
  if (stream.writableNeedDrain) await once(stream, 'drain', { signal });
  await giveWay();
  signal.throwIfAborted();
}
