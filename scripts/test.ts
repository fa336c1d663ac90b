// Runs Jest on every suite that this machine can run, and says which it cannot. Arguments go to Jest.
import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { startMariaDb } from './mariaDb';
import { findChromium, findHermes, hasWebKit } from './programs';

async function main(): Promise<void> {
  const ownMariaDb = process.env.TEST_MARIADB_URL ? undefined : await startMariaDb();
  const TEST_MARIADB_URL = process.env.TEST_MARIADB_URL || ownMariaDb?.url;
  const skipped = new Map<string, string>();
  if (!TEST_MARIADB_URL) skipped.set('mariadb', 'install MariaDB, or set TEST_MARIADB_URL');
  if (!findChromium()) skipped.set('browser', 'install Chromium, or set CHROMIUM');
  if (!hasWebKit()) skipped.set('webkit', 'install webkit2gtk-driver, xvfb and xauth');
  if (!findHermes()) skipped.set('hermes', 'run it on an x86-64 machine');

  // Each worker also runs a server and perhaps a browser.
  const workers = `--maxWorkers=${Math.max(2, Math.min(4, availableParallelism() - 1))}`;
  const ignored = skipped.size > 0 ? ['--ignoreProjects', ...skipped.keys()] : [];
  const { status } = spawnSync(
    process.execPath,
    ['node_modules/jest/bin/jest.js', workers, ...process.argv.slice(2), ...ignored],
    {
      stdio: 'inherit',
      env: { ...process.env, TEST_MARIADB_URL },
    },
  );
  await ownMariaDb?.stop();

  for (const [suite, remedy] of skipped) console.log(`SKIPPED the ${suite} suite: ${remedy}.`);
  process.exitCode = skipped.size > 0 && process.env.REQUIRE_ALL_SUITES ? 1 : (status ?? 1);
}

void main();
