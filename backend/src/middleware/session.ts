import type { RequestHandler, Response } from 'express';
import type { Access, Route } from '@/domain/contract/route';
import type { Context } from '../context';
import { notAllowed, Refusal } from '../errors';
import { authenticate, type Actor } from '../services/auth/sessions';
import { limitByAddress, rateLimit } from './rateLimit';

const CALLS_PER_SESSION_PER_MINUTE = 3000;

export function actorOf(response: Response): Actor {
  return response.locals.actor as Actor;
}

const MAY_CALL: Record<Exclude<Access, 'anyone'>, (actor: Actor) => boolean> = {
  employee: () => true,
  reviewer: ({ isApprover, isAdmin }) => isApprover || isAdmin,
  admin: ({ isAdmin }) => isAdmin,
};

/** Gives, for any route, the step that lets only its callers through. */
export function accessGuards(context: Context): (route: Pick<Route, 'access' | 'urgent'>) => RequestHandler {
  const [countCall, byAddress] = [rateLimit(CALLS_PER_SESSION_PER_MINUTE), limitByAddress()];
  return ({ access, urgent }) => {
    if (access === 'anyone') return byAddress;
    return async (request, response, next) => {
      const header = request.headers.authorization;
      if (!header || !/^Bearer /i.test(header)) throw new Refusal('signed_out', 'Sign in first.');
      const actor = await authenticate(context, header.slice('Bearer '.length), urgent);
      await countCall(actor.tokenHash);
      if (!MAY_CALL[access](actor)) throw notAllowed();
      response.locals.actor = actor;
      next();
    };
  };
}
