import type { Request, RequestHandler, Response } from 'express';
import type { Contract } from '@/domain/contract';
import * as fields from '@/domain/contract/fields';
import { hasBody, type OutputOf, type ParsedOf, type Route } from '@/domain/contract/route';
import { sendJson } from '../middleware/json';
import { actorOf } from '../middleware/session';
import { withUpload, type Upload } from '../middleware/upload';
import type { Actor } from '../services/auth/sessions';
import { parse } from './parse';
import { Reply } from './replies';

/** One call of a route, as its handler gets it. */
interface Incoming<Input> {
  input: Input;
  /** Not set on a route that anyone may call. */
  actor: Actor;
  /** Set on a route with an `upload`, unless that is optional. */
  upload: Upload | undefined;
  request: Request;
  response: Response;
}

export type Handler<R = Route> = (incoming: Incoming<ParsedOf<R>>) => Promise<OutputOf<R> | Reply<OutputOf<R>>>;

/** A handler for each route that the contract declares for a feature. */
export type Handlers<Feature extends keyof Contract> = {
  [Name in keyof Contract[Feature]]: Handler<Contract[Feature][Name]>;
};

function inputOf(route: Route, request: Request): unknown {
  if (!hasBody(route)) return { ...request.query, ...request.params };
  if (Array.isArray(request.body)) return request.body;
  return { ...(route.upload && request.query), ...request.body, ...request.params };
}

/** Checks a call's input against its route, runs the handler and sends what that returns. */
export function serve(route: Route, handler: Handler): RequestHandler {
  const schema = route.input?.(fields);
  async function answer(request: Request, response: Response, upload?: Upload): Promise<void> {
    const input = schema && parse(schema, inputOf(route, request));
    const result = await handler({ input, actor: actorOf(response), upload, request, response });
    if (result instanceof Reply) await result.send(response);
    else if (route.output.type === 'none') response.status(route.output.status).end();
    else sendJson(response, JSON.stringify(result), route.output.status);
  }
  const rule = route.upload;
  return (request, response) =>
    rule
      ? withUpload(request, response, rule, (upload) => answer(request, response, upload))
      : answer(request, response);
}
