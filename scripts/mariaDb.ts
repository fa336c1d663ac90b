import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { findProgram, freePort } from './programs';

/** Starts a throwaway MariaDB on loopback, and gives its URL and the way to stop it. */
export async function startMariaDb(...settings: string[]): Promise<{ url: string; stop(): Promise<void> } | undefined> {
  const [daemon, install] = [findProgram('mariadbd'), findProgram('mariadb-install-db')];
  if (!daemon || !install) return undefined;
  const [dir, port] = [mkdtempSync(join(tmpdir(), 'attendance-mariadb-')), await freePort()];
  const options = ['--no-defaults', `--datadir=${dir}`, `--user=${userInfo().username}`];
  execFileSync(install, [...options, '--auth-root-authentication-method=normal', '--skip-test-db']);
  const listening = ['--bind-address=127.0.0.1', `--port=${port}`, `--socket=${join(dir, 'socket')}`];
  const server = spawn(
    daemon,
    [...options, ...listening, ...settings, '--max-connections=500', `--log-error=${join(dir, 'log')}`],
    {
      stdio: 'ignore',
    },
  );
  const exited = once(server, 'exit');
  const stop = async (): Promise<void> => {
    server.kill('SIGKILL');
    await exited;
    rmSync(dir, { recursive: true, force: true });
  };
  const ping = ['--no-defaults', '--host=127.0.0.1', `--port=${port}`, '--user=root', '--wait=12', 'ping'];
  if (spawnSync(findProgram('mariadb-admin') ?? 'mariadb-admin', ping).status !== 0) {
    await stop();
    throw new Error('MariaDB did not start. For the tests, set TEST_MARIADB_URL to a server that is running.');
  }
  return { url: `mysql://root@127.0.0.1:${port}/`, stop };
}
