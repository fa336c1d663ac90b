import type { Page } from 'playwright-core';
import { amend, announce, announceMany, listOf, readerOf, titlesOf, uploadFile } from '../tests/support/announcements';
import { jakarta, ok } from '../tests/support/company';
import { eventually } from '../tests/support/eventually';
import { company, employee, server, withNewCompany } from '../tests/support/newCompany';
import { PNG } from '../tests/support/requests';
import { button, openListening, see } from './support/app';
import { screenshot } from './support/browser';
import { accessibilityFaults } from './support/console';

withNewCompany('2027-01-11 08:10');

const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name, exact: true });
const badge = (page: Page, count: number) =>
  tab(page, count ? `Announcements, ${count} unread` : 'Announcements').waitFor();
const fontOf = (page: Page, text: string) =>
  page
    .getByRole('button')
    .getByText(text, { exact: true })
    .evaluate((element) => getComputedStyle(element).fontFamily);
const cards = (page: Page) => page.getByRole('button', { name: /[,·] (Today|\w{3} \d|\d+ \w{3})/ });
const expectCards = async (page: Page, titles: string[]) => {
  await cards(page).nth(titles.length).waitFor({ state: 'detached' });
  for (const [i, title] of titles.entries()) await cards(page).nth(i).getByText(title, { exact: true }).waitFor();
};

const open = (path = '/', options = {}) => openListening(server, employee, { path, ...options });

test('a fresh account sees the empty message; an announcement then arrives unread, and opening it marks it read', async () => {
  const page = await open();
  await see(page, 'No announcements yet');
  await announce(company, 'Warehouse closed on Friday');
  await see(page, 'New announcement: Warehouse closed on Friday');
  await badge(page, 1);
  await button(page, /^Unread: Warehouse closed on Friday,/).waitFor();

  await tab(page, /^Announcements/).click();
  await see(page, 'Unread (1)');
  const unreadFont = await fontOf(page, 'Warehouse closed on Friday');
  await button(page, /^Unread: Warehouse closed on Friday,/).click();
  await see(page, 'Published 11 Jan 2027, 08:10');
  await page.goBack();
  await badge(page, 0);
  await button(page, /^Warehouse closed on Friday,/).waitFor();
  expect(unreadFont).toMatch(/bold/i);
  expect(await fontOf(page, 'Warehouse closed on Friday')).not.toMatch(/bold/i);
  await page.reload();
  await button(page, /^Warehouse closed on Friday,/).waitFor();
  await eventually(async () => expect((await listOf(employee)).unreadCount).toBe(0));
});

test('Home shows the latest two; the list filters, searches and marks all read', async () => {
  const earlier = [
    await announce(company, 'Thank you for a good year', {
      body: 'A short look back at what we built together.',
      publishedAt: jakarta('2026-12-23 15:00'),
    }),
    await announce(company, 'Holiday calendar for 2027', {
      body: 'The office is closed on the following days.',
      pinned: true,
      publishedAt: jakarta('2027-01-04 09:00'),
    }),
  ];
  for (const { id } of earlier) await ok(employee.api.post(`/announcements/${id}/read`));
  await announce(company, 'New parking permits', {
    body: 'Collect yours from reception before Friday.',
    publishedAt: jakarta('2027-01-08 11:00'),
  });
  await announce(company, 'Warehouse closed on Friday', {
    body: 'Stock-taking runs all day, so please use the side entrance.',
  });
  const page = await open();
  await expectCards(page, ['Warehouse closed on Friday', 'New parking permits']);

  await tab(page, 'Announcements, 2 unread').click();
  await see(page, 'Thank you for a good year');
  await screenshot(page, 'announcements');
  await tab(page, 'Pinned').click();
  await expectCards(page, ['Holiday calendar for 2027']);
  await tab(page, 'Unread (2)').click();
  await expectCards(page, ['Warehouse closed on Friday', 'New parking permits']);
  await page.getByLabel('Search announcements').fill('RECEPTION');
  await expectCards(page, ['New parking permits']);
  await button(page, 'Clear search').click();
  await button(page, 'Mark all read').click();
  await see(page, 'You are all caught up');
  await badge(page, 0);
  await tab(page, 'All').click();
  await see(page, 'Thank you for a good year');
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('scrolling loads older announcements and keeps its place while the app is left, and search reaches those that are not loaded', async () => {
  await amend(company, (await announceMany(company, 130))[0].id, { body: 'The oldest.' });
  const page = await open('/announcements');
  await page.getByLabel('Search announcements').fill('oldest');
  await expectCards(page, ['Notice 1']);
  await button(page, 'Clear search').click();
  await see(page, 'Notice 130');
  await page.mouse.move(200, 500);
  while (!(await button(page, /Notice 1,/).isVisible())) await page.mouse.wheel(0, 600);
  const refreshed = page.waitForResponse('**/api/home');
  for (const value of ['hidden', 'visible']) {
    await page.evaluate(`Object.defineProperty(document, 'visibilityState', { value: '${value}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'))`);
  }
  await refreshed;
  await button(page, /Notice 1,/).click();
  await see(page, 'The oldest.');
  await page.goBack();
  await badge(page, 129);
});

test('markup shows as text and only web addresses become links, on a small phone too', async () => {
  const title = '<img src=x onerror=alert(1)> A title that is long enough to need several lines';
  const body = `<b>Bold?</b> javascript:alert(1)\n\nSee https://sample.example/${'rules'.repeat(12)}?a=1.`;
  await announce(company, title, { body, pinned: true });
  const page = await open('/announcements', { viewport: { width: 320, height: 568 } });
  await see(page, title);
  await screenshot(page, 'announcements-small');
  await cards(page).click();
  await page.getByRole('heading', { name: title }).waitFor();
  expect(await page.getByRole('link').locator('..').innerText()).toBe(body);
  expect(await page.getByRole('link').getAttribute('href')).toBe(`https://sample.example/${'rules'.repeat(12)}?a=1`);
  await screenshot(page, 'announcement-small');
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('an edit and a withdrawal reach the open announcement', async () => {
  const { id } = await announce(company, 'Closed on Fryday');
  const page = await open(`/announcements/${id}`);
  await see(page, 'Closed on Fryday');
  await amend(company, id, { title: 'Closed on Friday' });
  await see(page, 'Closed on Friday');
  await amend(company, id, { archived: true });
  await see(page, 'This announcement is no longer available');
  await button(page, 'Go back').click();
  await see(page, 'No announcements yet');
});

test('offline, the list still filters, and marking all read spares what is published meanwhile', async () => {
  await announce(company, 'Parking');
  await announce(company, 'Canteen', { pinned: true });
  const page = await open('/announcements');
  await badge(page, 2);
  await page.context().setOffline(true);
  await see(page, /^Last updated 08:1\d$/);
  await tab(page, 'Pinned').click();
  await expectCards(page, ['Canteen']);
  await button(page, 'Mark all read').click();
  await button(page, 'Mark them all').click();
  await badge(page, 0);
  await announce(company, 'Published meanwhile');
  await page.context().setOffline(false);
  await badge(page, 1);
  await eventually(async () =>
    expect(titlesOf(await listOf(employee, { filter: 'unread' }))).toEqual(['Published meanwhile']),
  );
});

test('a policy waits on Home, shows its picture and is confirmed; its toast keeps clear of the header', async () => {
  const page = await open('/requests', { viewport: { width: 320, height: 800 } });
  const files = [await ok(uploadFile(company, PNG, 'Assembly point.png')), await ok(uploadFile(company))];
  const policy = await announce(company, 'Fire safety rules', {
    body: 'Keep the exits clear, and go to the assembly point when the alarm sounds.',
    mustConfirm: true,
    attachmentIds: files.map((file) => file.id),
  });
  const toast = (await button(page, 'New announcement: Fire safety rules').boundingBox())!;
  const plus = (await button(page, 'New leave request').boundingBox())!;
  expect(toast.y).toBeGreaterThan(plus.y + plus.height);
  await announce(company, 'New parking permits');
  await see(page, 'New announcement: New parking permits');
  await screenshot(page, 'toasts');
  await button(page, 'Dismiss message').last().click();

  await amend(company, policy.id, { title: 'Fire safety rules for 2027' });
  await tab(page, 'Home').click();
  await see(page, 'Fire safety rules for 2027');
  await screenshot(page, 'home-to-confirm');
  await button(page, /Please confirm$/).click();
  await page.waitForFunction(() =>
    [...document.images].some((image) => image.alt === 'Assembly point.png' && image.naturalWidth > 0),
  );
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'announcement-to-confirm');
  await button(page, 'Confirm I have read this').click();
  await see(page, /^You confirmed this on/);
  await eventually(async () => expect((await readerOf(company, policy.id, employee)).confirmedVersion).toBe(2));
});
