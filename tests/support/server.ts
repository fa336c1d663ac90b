import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { createConnection } from 'mysql2/promise';
import { BUNDLE_DIR } from './bundleDir';

export const onMariaDb = (globalThis as any).ON_MARIADB === true;

const cleanUps: (() => unknown)[] = [];

/** Stops every server of this test file and removes its data. */
export async function removeServers() {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}

export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'attendance-test-'));
  cleanUps.push(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** Waits for something that the server does in its own time. */
export async function until(holds: () => boolean | Promise<boolean>) {
  while (!(await holds())) await pause(20);
}

async function onMariaDbServer(statement: string) {
  const connection = await createConnection(process.env.TEST_MARIADB_URL!);
  await connection.query(statement);
  await connection.end();
}

/** The settings of an empty store: SQLite, or a database of its own in the `mariadb` project. */
export async function emptyStore(): Promise<Record<string, string>> {
  if (!onMariaDb) return { DATA_DIR: scratchDir(), DATABASE_URL: '' };
  const name = `attendance_test_${randomUUID().slice(0, 8)}`;
  await onMariaDbServer(`create database ${name}`);
  cleanUps.push(() => onMariaDbServer(`drop database ${name}`));
  return { DATA_DIR: scratchDir(), DATABASE_URL: new URL(name, process.env.TEST_MARIADB_URL).href };
}

export class TestServer {
  /** Where the app is; the API is under `/api`. It stays the same across restarts. */
  url = '';
  setupUrl: string | null = null;
  /** All that the server has printed. */
  output = '';
  private child!: ChildProcess;
  private clock: { at: number; setAt: number; running: boolean } | null = null;
  private replies = new Map<string, (reply: any) => void>();

  /** With `logFile`, standard error goes there and not to `output`. */
  constructor(
    public env: Record<string, string>,
    private logFile?: string,
  ) {}

  get pid() {
    return this.child.pid;
  }

  /** The server's clock, in epoch milliseconds. */
  now() {
    const { clock } = this;
    return clock ? clock.at + (clock.running ? Date.now() - clock.setAt : 0) : Date.now();
  }

  /** Sets the server's clock, also while the server is stopped. It stands still unless `running`. */
  async setTime(time: string | number, { running = false } = {}) {
    this.clock = { at: new Date(time).getTime(), setAt: Date.now(), running };
    if (this.child?.connected) await this.ask({ clock: this.clock });
  }

  async start() {
    const port = this.url ? new URL(this.url).port : '0';
    this.child = fork(join(BUNDLE_DIR, 'serverMain.js'), {
      execArgv: [],
      env: { ...process.env, TZ: 'Pacific/Auckland', PORT: port, ...this.env, TEST_CLOCK: JSON.stringify(this.clock) },
      stdio: ['pipe', 'pipe', this.logFile ? openSync(this.logFile, 'a') : 'pipe', 'ipc'],
    });
    for (const stream of [this.child.stdout, this.child.stderr]) stream?.on('data', (text) => (this.output += text));
    this.child.on('message', (reply: any) => this.replies.get(reply.id)?.(reply));
    ({ url: this.url, setupUrl: this.setupUrl } = await this.reply('ready'));
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (this.child.exitCode !== null || this.child.signalCode !== null) return;
    this.child.kill(signal);
    await once(this.child, 'exit');
  }

  async restart(signal?: NodeJS.Signals) {
    await this.stop(signal);
    await this.start();
  }

  ask(message: object) {
    const id = randomUUID();
    this.child.send({ id, ...message });
    return this.reply(id);
  }

  private reply(id: string) {
    return new Promise<any>((resolve, reject) => {
      const died = () => reject(new Error(`The server stopped:\n${this.output}`));
      this.child.once('close', died);
      this.replies.set(id, (reply) => {
        this.child.off('close', died);
        resolve(reply);
      });
    });
  }
}

/**
 * Starts the real backend on a free loopback port; it is removed when the test file ends. `env` adds settings: pass
 * another server's `env` to share its store. With `time`, the clock stands still there, or runs on from there.
 */
export async function startServer(
  options: { env?: Record<string, string>; time?: string; running?: boolean; logFile?: string } = {},
) {
  const { env = {}, time, running, logFile } = options;
  const server = new TestServer({ ...(env.DATA_DIR ? {} : await emptyStore()), ...env }, logFile);
  if (time) await server.setTime(time, { running });
  cleanUps.push(() => server.stop('SIGKILL'));
  await server.start();
  return server;
}
