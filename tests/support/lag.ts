import { Server, type IncomingMessage, type ServerResponse } from 'node:http';

/** Marks the calls that a test makes itself, as against those of the app or console that it drives. */
export const OWN_CALL = { 'user-agent': 'attendance tests' };

/** Holds each API call of the app and the console, and then its reply, for a random time of up to `mostMs`. */
export function addLag(mostMs: number) {
  const later = (act: () => unknown) => setTimeout(act, Math.random() * mostMs);
  const { emit } = Server.prototype;
  Server.prototype.emit = function (this: Server, ...event: any) {
    const [name, request, response]: [string, IncomingMessage, ServerResponse] = event;
    const isHeld =
      name === 'request' &&
      request.url!.startsWith('/api/') &&
      request.headers['user-agent'] !== OWN_CALL['user-agent'];
    if (!isHeld) return emit.apply(this, event);
    const { end } = response;
    response.end = (...body: any) => (later(() => end.apply(response, body)), response);
    later(() => emit.apply(this, event));
    return true;
  };
}
