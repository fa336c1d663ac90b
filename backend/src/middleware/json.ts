import { json, type RequestHandler, type Response } from 'express';

export const MAX_JSON_KB = 256;

export const readJson: RequestHandler = json({ limit: MAX_JSON_KB * 1024 });

/** Answers with JSON that is already text. */
export function sendJson(response: Response, text: string, status = 200): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(text);
}
