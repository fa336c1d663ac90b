import { once, setMaxListeners } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { HOUR_MS } from '@/domain/common/time';
import { createApp } from './app';
import { messageClassesFor } from './bareApp';
import { openContext, type Context } from './context';
import { noteActivity, noteConnection } from './giveWay';
import { log } from './log';
import { runMailer } from './services/auth/outbox';
import { sweepExpired } from './services/auth/sessions';
import { sweepUnfinished } from './services/common/files';
import { finishJudging } from './services/clock/judgingAgain';
import { ensureSummaries } from './services/clock/rebuilding';
import { startTapThread } from './services/clock/tapThread';
import { issueSetupToken } from './services/company/setup';
import { finishImports } from './services/import/journal';
import { sweepWaitingFiles } from './services/requests/waitingFiles';
import { finishClosings } from './services/timesheet/copying';
import type { Settings } from './settings';
import { createTlsServer } from './tls';

const DRAIN_LIMIT_MS = 20_000;
/** Longer than a proxy's usual 60 seconds, so that it never reuses a connection just as this side closes it. */
const KEEP_ALIVE_MS = 65_000;
/** Every waiting phone reconnects at once after a restart. */
const CONNECTION_BACKLOG = 4096;

export interface RunningServer {
  url: string;
  /** The one-time link that sets up the first company; null once there is one. */
  setupUrl: string | null;
  context: Context;
  /** Stops taking connections, answers the requests under way and closes the database. */
  stop(): Promise<void>;
}

async function drain(server: Server): Promise<void> {
  // A connection whose answer has gone out would otherwise stay open for its next request.
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
  await once(server.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/** Finishes what a killed process left half done, and clears what has expired. */
const UPKEEP = [finishImports, finishJudging, sweepExpired, sweepUnfinished, sweepWaitingFiles];

async function keepUp(context: Context, jobs = UPKEEP): Promise<void> {
  for (const job of jobs) {
    if (context.stopping.aborted) return;
    await job(context).catch((error: unknown) =>
      log.warn({ err: error, job: job.name }, 'Upkeep failed, and is tried again in an hour'),
    );
  }
}

export async function startServer(settings: Settings, now: () => number = Date.now): Promise<RunningServer> {
  const { tls, host, port } = settings;
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const context = await openContext(settings, now, stopping.signal);
  await ensureSummaries(context);
  await keepUp(context, [finishImports, finishClosings]);
  const setupToken = await issueSetupToken(context);
  const taps = await startTapThread(context);
  const app = createApp({ ...context, taps });
  app.locals.uploadsDir = settings.uploadsDir;
  const options = { ...messageClassesFor(app), keepAliveTimeout: KEEP_ALIVE_MS };
  const server = tls ? createTlsServer(tls, options, app) : createServer(options, app);
  server.on('connection', noteConnection).on('request', noteActivity);
  await once(server.listen(port, host, CONNECTION_BACKLOG), 'listening');
  void runMailer(context);
  void keepUp(context);
  const upkeep = setInterval(keepUp, HOUR_MS, context);

  const shownHost = ['0.0.0.0', '::'].includes(host) ? 'localhost' : isIPv6(host) ? `[${host}]` : host;
  const url = `${tls ? 'https' : 'http'}://${shownHost}:${(server.address() as AddressInfo).port}`;
  return {
    url,
    // In the fragment, the token reaches no proxy's log.
    setupUrl: setupToken && `${url}/console/setup#token=${setupToken}`,
    context,
    async stop() {
      clearInterval(upkeep);
      stopping.abort();
      await drain(server);
      await taps.stop();
      await context.store.close();
    },
  };
}
