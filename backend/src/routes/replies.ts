import type { Response } from 'express';
import type { Page } from '@/domain/contract/api';
import type { Context } from '../context';
import { codeOf } from '../database/failures';
import { notFound } from '../errors';
import { sendJson, type JsonPieces } from '../middleware/json';
import type { Destination } from '../services/spreadsheets/sheet';

/** What a handler returns when the answer is not simply its value with the route's own status. */
export class Reply<Body = never> {
  /** Never set. It ties the reply to its route's output. */
  declare readonly body?: Body;

  constructor(readonly send: (response: Response) => void | Promise<void>) {}
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** JSON that is already text. */
export const jsonText = (text: string | JsonPieces): Reply => new Reply((response) => sendJson(response, text));

/** 201 for a new record, and 200 for one that its `clientId` had already stored. */
export function createdOnce<Body>(body: Body, isNew: boolean): Reply<Body> {
  return createdOnceAsText(JSON.stringify(body), isNew);
}

export function createdOnceAsText(json: string, isNew: boolean): Reply {
  return new Reply((response) => sendJson(response, json, isNew ? 201 : 200));
}

/** Runs a long job with a signal that fires when the caller goes away. Stopping for that reason is no failure. */
async function whileConnected(response: Response, job: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const gone = new AbortController();
  if (response.closed) return;
  response.once('close', () => gone.abort());
  try {
    await job(gone.signal);
  } catch (error) {
    if (!gone.signal.aborted) throw error;
  }
}

/** The result of a job that stops when the caller goes away. */
export function longJob<Body>(job: (signal: AbortSignal) => Promise<Body>): Reply<Body> {
  return new Reply((response) =>
    whileConnected(response, async (signal) => sendJson(response, JSON.stringify(await job(signal)))),
  );
}

/** A file that is written as it is sent. */
export function download(fileName: string, write: (destination: Destination) => Promise<void>): Reply {
  return new Reply((response) =>
    whileConnected(response, (signal) => write({ stream: response.attachment(fileName), signal })),
  );
}

/** The type that is sent follows the stored name, whose extension comes from the check of its content. */
export function storedFile({ settings }: Context, storagePath: string, saveAs?: string): Reply {
  return new Reply(
    (response) =>
      new Promise((resolve, reject) => {
        if (saveAs) response.attachment(saveAs);
        response.sendFile(storagePath, { root: settings.uploadsDir, cacheControl: false }, (error) => {
          if (!error || response.headersSent || codeOf(error) === 'ECONNABORTED') resolve();
          else reject(codeOf(error) === 'ENOENT' ? notFound('File') : error);
        });
      }),
  );
}
