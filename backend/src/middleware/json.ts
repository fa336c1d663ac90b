import { gzipSync } from 'node:zlib';
import { json, type RequestHandler, type Response } from 'express';

export const MAX_JSON_KB = 256;

/** Phones are on mobile data. Below this, packing costs the server more than it saves them. */
const PACK_FROM_CHARACTERS = 5000;

export const readJson: RequestHandler = json({ limit: MAX_JSON_KB * 1024 });

/** Answers with JSON that is already text. */
export function sendJson(response: Response, text: string, status = 200): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (text.length < PACK_FROM_CHARACTERS || !response.req.acceptsEncodings('gzip')) return void response.end(text);
  response.setHeader('Content-Encoding', 'gzip').end(gzipSync(text, { level: 1 }));
}
