import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { findChromium } from '../../scripts/programs';
import { PATIENCE_MS } from '../../tests/support/eventually';
import { screenshotPath } from './screenshots';

let browser: Promise<Browser> | undefined;
const pageErrors: Error[] = [];

afterEach(async () => {
  for (const context of (await browser)?.contexts() ?? []) await context.close();
  expect(pageErrors.splice(0)).toEqual([]);
});
afterAll(async () => (await browser)?.close());

export const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, isMobile: true, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** A page in a profile of its own, closed after the test. An uncaught error in it fails the test. */
export async function openPage(options: BrowserContextOptions) {
  browser ??= chromium.launch({ executablePath: findChromium() });
  // A service worker takes over at a moment of its own, and `page.route` may miss requests from then on.
  const defaults = { timezoneId: 'America/Toronto', locale: 'en-GB', serviceWorkers: 'block' } as const;
  const context = await (await browser).newContext({ ...defaults, ...options });
  context.setDefaultTimeout(PATIENCE_MS);
  context.on('weberror', (error) => pageErrors.push(error.error()));
  return context.newPage();
}

/** Saves a picture of the page when SCREENSHOTS names a folder. */
export async function screenshot(page: Page, name: string) {
  const path = screenshotPath(name);
  if (path) await page.screenshot({ path, animations: 'disabled' });
}
