import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import axios from 'axios';
import { freePort } from '../../scripts/programs';
import { eventually } from '../../tests/support/eventually';
import { scratchDir } from '../../tests/support/server';
import { screenshotPath } from '../support/screenshots';

/** WebKitGTK's own browser on a screen of its own, driven over WebDriver on loopback. */
export async function withWebKit(drive: (page: ReturnType<typeof pageOf>) => Promise<void>) {
  const [port, home] = [await freePort(), scratchDir()];
  const command = ['WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`];
  const driver = spawn('xvfb-run', ['--auto-servernum', '--server-args=-screen 0 600x1000x24', ...command], {
    detached: true,
    stdio: 'ignore',
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, NO_AT_BRIDGE: '1', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  const exited = once(driver, 'exit');
  const http = axios.create({ baseURL: `http://127.0.0.1:${port}`, proxy: false, validateStatus: null });
  async function call(path: string, data?: object) {
    const { value } = (await http.request({ url: path, method: data ? 'POST' : 'GET', data })).data;
    if (value?.error) throw new Error(`${path} ${JSON.stringify(data)}: ${value.error}. ${value.message}`);
    return value;
  }
  try {
    await eventually(() => call('/status'));
    const { sessionId } = await call('/session', { capabilities: {} });
    await drive(pageOf((path, data) => call(`/session/${sessionId}${path}`, data)));
  } finally {
    // The screen, the driver and the browser are all in this one process group.
    process.kill(-driver.pid!);
    await exited;
  }
}

function pageOf(call: (path: string, data?: object) => Promise<any>) {
  /** Screens further back stay in the page, hidden. */
  const find = async (condition: string) => {
    const value = `//*[${condition}][not(ancestor::*[@aria-hidden="true"])]`;
    return `/element/${Object.values(await call('/element', { using: 'xpath', value }))[0]}`;
  };
  const act = (condition: string, action: string, data = {}) =>
    eventually(async () => call(`${await find(condition)}/${action}`, data));
  return {
    open: (url: string) => call('/url', { url }),
    /** Runs a function's body in the page, and waits for what it returns. */
    run: (script: string, ...args: unknown[]) => call('/execute/sync', { script, args }),
    see: (text: string) => eventually(() => find(`contains(text(), "${text}")`)),
    type: (label: string, text: string) =>
      act(`self::input and starts-with(@aria-label, "${label}")`, 'value', { text }),
    press: (name: string) => act(`@role="button" and not(@aria-disabled="true") and .//text()="${name}"`, 'click'),
    async screenshot(name: string) {
      const path = screenshotPath(name);
      if (path) writeFileSync(path, await call('/screenshot'), 'base64');
    },
  };
}
