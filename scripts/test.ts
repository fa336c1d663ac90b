// Runs Jest on every suite that this machine can run, and says which it cannot. Arguments go to Jest.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { findChromium, findProgram, freePort } from './programs';

/** Starts a throwaway MariaDB on loopback, and gives its URL and the way to stop it. */
async function startMariaDb(): Promise<{ url: string; stop(): Promise<void> } | undefined> {
  const [daemon, install] = [findProgram('mariadbd'), findProgram('mariadb-install-db')];
  if (!daemon || !install) return undefined;
  const [dir, port] = [mkdtempSync(join(tmpdir(), 'attendance-mariadb-')), await freePort()];
  const options = ['--no-defaults', `--datadir=${dir}`, `--user=${userInfo().username}`];
  execFileSync(install, [...options, '--auth-root-authentication-method=normal', '--skip-test-db']);
  const listening = ['--bind-address=127.0.0.1', `--port=${port}`, `--socket=${join(dir, 'socket')}`];
  const server = spawn(daemon, [...options, ...listening, '--max-connections=500', `--log-error=${join(dir, 'log')}`], {
    stdio: 'ignore',
  });
  const exited = once(server, 'exit');
  const stop = async (): Promise<void> => {
    server.kill('SIGKILL');
    await exited;
    rmSync(dir, { recursive: true, force: true });
  };
  const ping = ['--no-defaults', '--host=127.0.0.1', `--port=${port}`, '--user=root', '--wait=12', 'ping'];
  if (spawnSync(findProgram('mariadb-admin') ?? 'mariadb-admin', ping).status !== 0) {
    await stop();
    throw new Error('MariaDB did not start. Set TEST_MARIADB_URL to a server that is running.');
  }
  return { url: `mysql://root@127.0.0.1:${port}/`, stop };
}

async function main(): Promise<void> {
  const ownMariaDb = process.env.TEST_MARIADB_URL ? undefined : await startMariaDb();
  const TEST_MARIADB_URL = process.env.TEST_MARIADB_URL || ownMariaDb?.url;
  const skipped = new Map<string, string>();
  if (!TEST_MARIADB_URL) skipped.set('mariadb', 'install MariaDB, or set TEST_MARIADB_URL');
  if (!findChromium()) skipped.set('browser', 'install Chromium, or set CHROMIUM');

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
