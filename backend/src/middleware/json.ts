import { gzipSync } from 'node:zlib';
import { json, type RequestHandler, type Response } from 'express';

export const MAX_JSON_KB = 256;

/** Phones are on mobile data. Below this, packing costs the server more than it saves them. */
const PACK_FROM_CHARACTERS = 5000;

export const readJson: RequestHandler = json({ limit: MAX_JSON_KB * 1024 });

/** JSON in pieces. One that is kept, and sent again and again, is packed only once. */
export interface JsonPieces {
  pieces: string[];
  packed?: Uint8Array;
}

/** Answers with JSON that is already text. */
export function sendJson(response: Response, body: string | JsonPieces, status = 200): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  const kept: JsonPieces = typeof body === 'string' ? { pieces: [body] } : body;
  const length = kept.pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (length < PACK_FROM_CHARACTERS || !response.req.acceptsEncodings('gzip'))
    return void response.end(kept.pieces.join(''));
  // The copy lets go of zlib's much larger buffer.
  kept.packed ??= new Uint8Array(gzipSync(kept.pieces.join(''), { level: 1 }));
  response.setHeader('Content-Encoding', 'gzip').end(kept.packed);
}
