import type { RequestHandler, Response } from 'express';
import type { Access } from '@/domain/contract/route';
import type { Context } from '../context';
import { notAllowed, Refusal } from '../errors';
import { authenticate, type Actor } from '../services/auth/sessions';
import { rateLimit } from './rateLimit';

const CALLS_PER_SESSION_PER_MINUTE = 3000;

export function actorOf(response: Response): Actor {
  return response.locals.actor as Actor;
}

/** For each kind of access that needs a session, the step that lets only such callers through. */
export function accessGuards(context: Context): Record<Exclude<Access, 'anyone'>, RequestHandler> {
  const countCall = rateLimit(CALLS_PER_SESSION_PER_MINUTE);
  const only =
    (mayCall: (actor: Actor) => boolean): RequestHandler =>
    async (request, response, next) => {
      const header = request.headers.authorization;
      if (!header || !/^Bearer /i.test(header)) throw new Refusal('signed_out', 'Sign in first.');
      const actor = await authenticate(context, header.slice('Bearer '.length));
      await countCall(actor.tokenHash);
      if (!mayCall(actor)) throw notAllowed();
      response.locals.actor = actor;
      next();
    };
  return {
    employee: only(() => true),
    reviewer: only(({ isApprover, isAdmin }) => isApprover || isAdmin),
    admin: only(({ isAdmin }) => isAdmin),
  };
}
