import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';

/** Debian keeps servers in /usr/sbin, which is not on an ordinary user's PATH. */
export function findProgram(...names: string[]): string | undefined {
  const dirs = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];
  return names.flatMap((name) => dirs.map((dir) => join(dir, name))).find((path) => existsSync(path));
}

export function findChromium(): string | undefined {
  return process.env.CHROMIUM ?? findProgram('chromium', 'chromium-browser', 'google-chrome');
}

export const hasWebKit = (): boolean => ['WebKitWebDriver', 'xvfb-run', 'xauth'].every((name) => findProgram(name));

/** The package holds builds for x86-64 only. */
export function findHermes(): string | undefined {
  const folders: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
  const path = join('node_modules/hermes-engine-cli', folders[process.platform] ?? 'linux64-bin', 'hermes');
  return spawnSync(path, ['--version']).status === 0 ? path : undefined;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
