import { screen, waitFor } from '@testing-library/react-native';
import { amend, announce, announceMany, listOf, read, readAll, readerOf } from '../support/announcements';
import { jakarta } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';
import { moveClocks, press, restartApp, savedInCache, see, type } from './support/app';
import { network } from './support/hardware/network';
import { setAppState } from './support/hardware/screen';
import { expectBadge, openListening, watchCalls } from './support/news';

withNewCompany('2027-01-11 09:00');

const openList = () => openListening(server, employee, '/announcements');
const shownTitles = () =>
  screen.queryAllByLabelText(/Today, \d/).map((card) => /^(?:Unread: )?(.*?),/.exec(card.props.accessibilityLabel)![1]);
const expectRows = (titles: string[]) => waitFor(() => expect(shownTitles()).toEqual(titles));

test('unread ones older than the first page show offline, and go once they are read on another device', async () => {
  const notices = await announceMany(company, 23);
  await Promise.all(notices.slice(3).map(({ id }) => read(employee, id)));
  await openList();
  await expectBadge(3);
  await network.setConnected(false);
  await press('Unread (3)', 'tab');
  await expectRows(['Notice 3', 'Notice 2', 'Notice 1']);
  await network.setConnected(true);
  await press('Pinned', 'tab');
  await waitFor(() => expect(screen.queryByText(/^Last updated/)).toBeNull());
  await readAll(employee);
  await press(/^Unread/, 'tab');
  await see('You are all caught up');
  await expectBadge(0);
});

test('unread ones that the phone lacks are said to need a connection', async () => {
  await announceMany(company, 23);
  await openList();
  await expectBadge(23);
  await network.setConnected(false);
  await press('Unread (23)', 'tab');
  await see('3 more need a connection');
});

test('Pinned, opened offline, has lost what HR withdrew and gained what HR pinned', async () => {
  const [oldest] = await announceMany(company, 21);
  const former = await announce(company, 'Old rota', { pinned: true });
  await openList();
  await press('Pinned', 'tab');
  await expectRows(['Old rota']);
  await press('All', 'tab');
  await amend(company, oldest.id, { pinned: true });
  await amend(company, former.id, { archived: true });
  await expectBadge(21);
  await network.setConnected(false);
  await press('Pinned', 'tab');
  await expectRows(['Notice 1']);
});

test('a search reaches words deep in an old text, and offline finds that one again, whichever apostrophe is typed', async () => {
  await announce(company, 'New Year’s party', { body: `${'Sample text. '.repeat(100)}Bring a lantern.` });
  await announceMany(company, 20);
  await openList();
  await type('Search announcements', 'lantern');
  await expectRows(['New Year’s party']);
  await press(/^Unread: New Year/);
  await see(/Bring a lantern\.$/);
  await press('Back');
  await network.setConnected(false);
  await type('Search announcements', 'nothing has this');
  await see('No announcement matches');
  await type('Search announcements', "Year's");
  await expectRows(['New Year’s party']);
});

test('catching up takes one call, a new announcement none, and opening one two, however many are loaded', async () => {
  await announceMany(company, 45);
  const calls = watchCalls();
  await openList();
  await expectBadge(45);
  expect(calls.splice(0)).toEqual(['/announcements/changes']);
  await press('Show more');
  await savedInCache(employee, '"Notice 6"');
  await press('Show more');
  await savedInCache(employee, '"Notice 1"');
  calls.length = 0;
  await setAppState('background');
  // On another device.
  await employee.api.post(`/announcements/${(await listOf(employee)).items[0].id}/read`, {});
  await setAppState('active');
  await expectBadge(44);
  await announce(company, 'Fire drill');
  await expectBadge(45);
  expect(calls.splice(0)).toEqual(['/announcements/changes']);
  expect(screen.queryByText('Show more')).toBeNull();
  await announce(company, 'Canteen');
  await press(/^Unread: Canteen/);
  await waitFor(() => expect(calls).toEqual(['/announcements/:id/read', '/announcements/changes']));
});

test('a refresh that gets 502 and a mark that gets 503 are tried again, with nobody doing anything', async () => {
  const { id } = await announce(company, 'Fryday');
  await openList();
  await expectRows(['Fryday']);
  const faults = new Map([
    ['/announcements/changes', [502]],
    ['/announcements/:id/read', [503, 503]],
  ]);
  watchCalls((call) => {
    const status = faults.get(call)?.shift();
    return status ? { status, headers: { 'x-attendance-api': '1' } } : 'delivered';
  });
  await amend(company, id, { title: 'Friday' });
  await press(/^Unread: Friday/);
  await see('Edited 11 Jan 2027, 09:00');
  await waitFor(async () => expect((await listOf(employee)).unreadCount).toBe(0));
  expect([...faults.values()]).toEqual([[], []]);
});

test('"Mark all read" under a search asks first', async () => {
  await announceMany(company, 3);
  await openList();
  await type('Search announcements', '2');
  await expectRows(['Notice 2']);
  await press('Mark all read');
  await see('Mark 3 announcements as read?');
  await press('Cancel');
  await expectBadge(3);
  await press('Mark all read');
  await press('Mark them all');
  await waitFor(async () => expect((await listOf(employee)).unreadCount).toBe(0));
});

test('what must be confirmed stays on Home until it is, also offline, and HR sees when that was', async () => {
  const { id } = await announce(company, 'Safety rules', { mustConfirm: true, body: 'Wear a helmet. '.repeat(100) });
  await server.setTime(jakarta('2027-01-11 09:30'));
  await announceMany(company, 21);
  await readAll(employee);
  await server.setTime(jakarta('2027-01-11 09:52'));
  await openListening(server, employee);
  await expectRows(['Safety rules', 'Notice 21', 'Notice 20']);
  await savedInCache(employee, 'Safety rules');
  await network.setConnected(false);
  await press(/^Safety rules.*Please confirm$/);
  await press('Confirm I have read this');
  await see('You confirmed this on 11 Jan 2027, 09:52. HR sees it once you reconnect.');
  await restartApp();
  await expectRows(['Notice 21', 'Notice 20']);

  await moveClocks(server, jakarta('2027-01-11 09:54'));
  await network.setConnected(true);
  const then = expect.stringContaining('T02:52');
  await waitFor(async () =>
    expect(await readerOf(company, id, employee)).toMatchObject({
      openedAt: then,
      confirmedAt: then,
      confirmedVersion: 1,
    }),
  );
  await amend(company, id, { body: 'And boots.', askAgain: true });
  await see('Updated: Safety rules');
  await expectRows(['Safety rules', 'Notice 21', 'Notice 20']);
  await expectBadge(1);
});
