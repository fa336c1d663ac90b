import { pino } from 'pino';

/** Database and mail errors quote the values they were given, so an error is logged without its message. */
function describeError(error: NodeJS.ErrnoException): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, code: error.code, stack: frames?.map((line) => line.trim()) };
}

// On a full disk a line is lost, and the next is tried. An error that nobody hears would end the process.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

/** JSON lines on standard error. Never hand it a request's body, query or headers. */
export const log = pino({ serializers: { err: describeError } }, process.stderr);
