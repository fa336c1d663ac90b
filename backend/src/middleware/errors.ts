import type { ErrorRequestHandler } from 'express';
import { isUnavailable } from '../database/failures';
import { Refusal, TooOften } from '../errors';
import { log } from '../log';
import { MAX_JSON_KB } from './json';

/** What Express and its body parser throw. */
interface HttpError extends Error {
  status?: number;
  type?: string;
}

function toRefusal(error: HttpError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large')
    return new Refusal('too_large', `The request is larger than ${MAX_JSON_KB} kB.`);
  if (error.type === 'entity.parse.failed') return new Refusal('malformed', 'The request body is not valid JSON.');
  if (error.status && error.status < 500) return new Refusal('malformed', `The request is faulty: ${error.message}.`);
  if (isUnavailable(error))
    return new Refusal('unavailable', 'The server cannot reach its storage. Try again shortly.');
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

export const answerError: ErrorRequestHandler = (error: HttpError, request, response, _next) => {
  const refusal = toRefusal(error);
  const { status } = refusal;
  if (status >= 500) {
    const route = (request.route as { path?: string } | undefined)?.path;
    log.error({ err: error, method: request.method, route, status }, 'A request failed');
  }
  // A download that breaks off must not look complete.
  if (response.headersSent) return void response.destroy();
  if (refusal instanceof TooOften) response.set('Retry-After', String(Math.ceil(refusal.retryAfterMs / 1000)));
  response.removeHeader('Content-Disposition');
  response.status(status).type('json').json(refusal.body);
};
