import type { Page } from 'playwright-core';
import { PASSWORD, SITE } from '../../tests/support/company';
import type { TestServer } from '../../tests/support/server';
import { standingAt } from './app';
import { DESKTOP, openPage } from './browser';
import { fill, press } from './console';

export const ADMIN_EMAIL = 'admin@sample.example';

/** Follows the server's set-up link and creates a company in Jakarta whose site is where the browser stands. */
export async function setUpCompany(server: TestServer) {
  const page = await openPage({ ...DESKTOP, permissions: ['geolocation'], geolocation: standingAt(0) });
  await page.clock.install({ time: server.now() });
  await page.goto(server.setupUrl!);
  await createOwnCompany(page);
  return page;
}

export async function createOwnCompany(page: Page) {
  await page.getByLabel('Time zone').selectOption('Asia/Jakarta');
  await press(page, 'Use my position');
  await page.getByRole('img', { name: 'A circle of 100 m' }).waitFor();
  await fill(page, {
    'Company name': 'Sample Company',
    'Your name': 'Sample Administrator',
    'Your email': ADMIN_EMAIL,
    Password: PASSWORD,
    'Password again': PASSWORD,
    'Location name': SITE.name,
  });
  await press(page, 'Create company');
  await page.getByRole('heading', { name: 'Your company is ready' }).waitFor();
}
