import type { Response } from 'express';
import { z } from 'zod';
import type { Destination } from '../services/spreadsheets/sheet';

export const fileFormat = z.enum(['csv', 'xlsx']);

/** Runs a long job with a signal that fires when the caller goes away. Stopping for that reason is no failure. */
export async function whileConnected(response: Response, job: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const gone = new AbortController();
  if (response.closed) return;
  response.once('close', () => gone.abort());
  try {
    await job(gone.signal);
  } catch (error) {
    if (!gone.signal.aborted) throw error;
  }
}

export function sendFile(
  response: Response,
  fileName: string,
  write: (destination: Destination) => Promise<void>,
): Promise<void> {
  return whileConnected(response, (signal) => write({ stream: response.attachment(fileName), signal }));
}
