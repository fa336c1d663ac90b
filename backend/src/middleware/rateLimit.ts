import type { RequestHandler } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { TooOften } from '../errors';

/** High enough for a whole company behind one address to set passwords and sign in within the same minute. */
const ANONYMOUS_CALLS_PER_ADDRESS_PER_MINUTE = 20_000;

/** Counts calls per key in this process, and throws past the limit. */
export function rateLimit(perMinute: number): (key: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  const refuse = ({ msBeforeNext }: RateLimiterRes): never => {
    throw new TooOften(`More than ${perMinute} calls in a minute. Wait a moment and try again.`, msBeforeNext);
  };
  return (key) => limiter.consume(key).catch(refuse);
}

export function limitByAddress(): RequestHandler {
  const countCall = rateLimit(ANONYMOUS_CALLS_PER_ADDRESS_PER_MINUTE);
  return async (request, _response, next) => {
    await countCall(request.ip ?? '');
    next();
  };
}
