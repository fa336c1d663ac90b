import { destination, pino } from 'pino';

/** Database and mail errors quote the values they were given, so an error is logged without its message. */
function describeError(error: NodeJS.ErrnoException): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, code: error.code, stack: frames?.map((line) => line.trim()) };
}

/** JSON lines on standard error. Never hand it a request's body, query or headers. */
export const log = pino({ serializers: { err: describeError } }, destination({ dest: 2, sync: true }));
