import { readFileSync } from 'node:fs';
import type { BrowserContextOptions, Page } from 'playwright-core';
import type { TestServer } from '../../tests/support/server';
import { DESKTOP, openPage } from './browser';

/** The console at `path`, signed in as this person, with the browser's clock at the server's time. */
export async function openConsole(
  server: TestServer,
  person: { token: string },
  path = '/',
  options: BrowserContextOptions = {},
) {
  const localStorage = [{ name: 'console.token', value: person.token }];
  const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
  const page = await openPage({ ...DESKTOP, storageState, ...options });
  await page.clock.setSystemTime(server.now());
  await page.goto(`${server.url}/console${path}`);
  return page;
}

/** Follows a link of the side navigation. */
export async function goTo(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name }).click();
}

export const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();

/** Fills fields by their labels. */
export async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) await page.getByLabel(label, { exact: true }).fill(value);
}

export const tableRow = (page: Page, text: string) => page.getByRole('row').filter({ hasText: text });

export async function pickEmployee(page: Page, label: string, name: string) {
  await page.getByRole('combobox', { name: label }).fill(name);
  await page.getByRole('option', { name }).click();
}

/** Presses a button and returns the file that it downloads. */
export async function download(page: Page, button: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

/** The WCAG A and AA rules that the page breaks as it stands. */
export async function accessibilityFaults(page: Page) {
  await page.evaluate(readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'));
  const { violations }: any = await page.evaluate(`axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })`);
  return violations.map((rule: any) => `${rule.id}: ${rule.nodes.map((node: any) => node.html).join(' ')}`);
}

/** Gives a function that tells how many POSTs the page has sent from now on. */
export function countPosts(page: Page) {
  let posts = 0;
  page.on('request', (request) => (posts += Number(request.method() === 'POST')));
  return () => posts;
}
