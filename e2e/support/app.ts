import type { BrowserContextOptions, Page } from 'playwright-core';
import { metresAway, ok, type Person } from '../../tests/support/company';
import type { TestServer } from '../../tests/support/server';
import { openPage, PHONE } from './browser';

/** Chromium's emulated position, this many metres from the sample site. */
export function standingAt(metres: number, accuracy = 12) {
  const { lat, lng } = metresAway(metres);
  return { latitude: lat, longitude: lng, accuracy };
}

/**
 * Opens the app at phone size, 30 m from the sample site, with the browser's clock running on from the server's.
 * With a person, it opens signed in; that happens once, so a sign-out lasts across a reload.
 */
export async function openApp(
  server: TestServer,
  person: Person | null,
  { path = '/', clockErrorMs = 0, ...options }: BrowserContextOptions & { path?: string; clockErrorMs?: number } = {},
): Promise<Page> {
  const localStorage = person && [
    { name: 'session-token', value: person.token },
    { name: 'me', value: JSON.stringify(await ok(person.api.get('/me'))) },
  ];
  const page = await openPage({
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: standingAt(30),
    storageState: { cookies: [], origins: localStorage ? [{ origin: server.url, localStorage }] : [] },
    ...options,
  });
  await page.clock.install({ time: server.now() + clockErrorMs });
  await page.goto(server.url + path);
  return page;
}

/** Opens the app, and waits until it knows where the feed ends. It hears of nothing that happened before. */
export async function openListening(server: TestServer, person: Person, options?: Parameters<typeof openApp>[2]) {
  const page = await openApp(server, person, options);
  await page.waitForFunction((key) => localStorage.getItem(key) !== null, `feed-cursor:${person.id}`);
  return page;
}

/** Waits until the server has stored the next tap. */
export const tapStored = (page: Page) =>
  page.waitForResponse((reply) => reply.url().endsWith('/attendance-events') && reply.ok());

/** Moves both clocks forward. The app may not ask the time in between, or it would take its own clock for wrong. */
export async function moveClocks(server: TestServer, page: Page, time: string) {
  let release = () => {};
  const moved = new Promise<void>((resolve) => (release = resolve));
  // The handler stays: once the clocks have moved, it passes every request straight on.
  await page.route(/\/api\/(home|attendance\/today)$/, (route) => moved.then(() => route.fallback()));
  await page.clock.setSystemTime(time);
  await server.setTime(time);
  release();
}

/** Screens further back stay in the page, so this finds only the button that can be seen. */
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Waits until the text can be seen. */
export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
