import type { RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { notAllowed, Refusal } from '../errors';
import { authenticate, type Actor } from '../services/auth/sessions';
import { rateLimit } from './rateLimit';

const CALLS_PER_SESSION_PER_MINUTE = 3000;

export function actorOf(response: Response): Actor {
  return response.locals.actor as Actor;
}

export function requireSession(context: Context): RequestHandler {
  const countCall = rateLimit(CALLS_PER_SESSION_PER_MINUTE);
  return async (request, response, next) => {
    const header = request.headers.authorization;
    if (!header || !/^Bearer /i.test(header)) throw new Refusal(401, 'Sign in first.');
    const actor = await authenticate(context, header.slice('Bearer '.length));
    await countCall(actor.tokenHash);
    response.locals.actor = actor;
    next();
  };
}

export const requireAdmin: RequestHandler = (_request, response, next) => {
  if (!actorOf(response).isAdmin) throw notAllowed();
  next();
};

export function companyIdOf(response: Response): string {
  return actorOf(response).company.id;
}
