// The real server, in a process of its own, with a clock that the test can set.
import { startServer } from '../../backend/src/server';
import { createCompany } from '../../backend/src/services/company/setup';
import { readSettings } from '../../backend/src/settings';
import { addLag } from './lag';

type Clock = { at: number; setAt: number; running: boolean } | null;

let clock: Clock = JSON.parse(process.env.TEST_CLOCK!);
const now = () => (clock ? clock.at + (clock.running ? Date.now() - clock.setAt : 0) : Date.now());

if (process.env.TEST_LAG_MS) addLag(Number(process.env.TEST_LAG_MS));

startServer({ ...readSettings(process.env), pagesDir: process.env.TEST_PAGES_DIR ?? 'dist' }, now).then((server) => {
  process.on('message', async ({ id, clock: next, company, peakMemory }: any) => {
    if (peakMemory) return process.send!({ id, result: process.resourceUsage().maxRSS * 1024 });
    if (company) await createCompany(server.context, company);
    else clock = next;
    process.send!({ id });
  });
  process.on('disconnect', () => process.exit());
  process.on('SIGTERM', () => server.stop().then(() => process.exit()));
  process.send!({ id: 'ready', url: server.url, setupUrl: server.setupUrl });
});
