import { cursorAt, type Announcement } from '@/domain/announcements/announcements';
import { forStorage, listedUnder, withFetched, withMark, type Copy } from '@/domain/announcements/copy';
import { noticesFor, type FeedItem } from '@/domain/notifications/notifications';

const AT = '2027-01-11T02:00:00.000Z';

const notice = (position: number, more: Partial<Announcement> = {}): Announcement => ({
  ...{
    id: `id ${position}`,
    companyId: '',
    position,
    version: 1,
    title: 'Sample',
    body: 'Sample text.',
    attachments: [],
  },
  ...{
    publishedAt: AT,
    editedAt: null,
    pinned: false,
    mustConfirm: false,
    readAt: AT,
    openedAt: AT,
    confirmedAt: null,
  },
  ...more,
});
const UNREAD = { readAt: null, openedAt: null };

const copyOf = (items: Announcement[], unreadCount = 0): Copy => ({
  state: 'sample',
  items,
  ends: { all: null, unread: null, pinned: null },
  unreadCount,
  latestPosition: items[0]!.position,
});

test('of 500 long texts the phone stores a bounded part, which says where it ends and keeps what matters', () => {
  const body = 'x'.repeat(20_000);
  const special: Record<number, object> = { 3: UNREAD, 2: { pinned: true }, 1: { mustConfirm: true } };
  const stored = forStorage(
    copyOf(
      Array.from({ length: 500 }, (_, i) => notice(500 - i, { body, ...special[500 - i] })),
      1,
    ),
  );
  expect(JSON.stringify(stored).length).toBeLessThan(350_000);
  expect(listedUnder(stored, 'all')).toHaveLength(100);
  expect(stored.ends).toEqual({
    all: cursorAt({ publishedAt: Date.parse(AT), position: 401 }),
    unread: null,
    pinned: null,
  });
  expect(stored.items.slice(100)).toMatchObject([
    { position: 3, truncated: true },
    { position: 2 },
    { position: 1, body },
  ]);
});

test('a mark counts once, and not for a text that HR has since asked to be read again', () => {
  const copy = copyOf([notice(9, UNREAD)], 5);
  const mark = { id: 'id 9', position: 9, at: AT };
  expect(withMark(withMark(copy, mark), mark).unreadCount).toBe(4);
  expect(withMark(copy, { ...mark, position: 2, version: 1, confirmed: true })).toEqual(copy);
});

test('the rest of a text is taken only from its own version', () => {
  const copy = copyOf([notice(1, { body: 'The start', truncated: true })]);
  expect(withFetched(copy, [notice(1, { body: 'Another text', version: 2 })])).toBe(copy);
  expect(withFetched(copy, [notice(1, { body: 'The start and the end' })]).items).toEqual([
    notice(1, { body: 'The start and the end' }),
  ]);
});

test('each notice opens what it names, and a summary the list that holds them', () => {
  const item = (type: FeedItem['type'], targetId: string, more: object = {}) => ({
    id: targetId,
    type,
    targetId,
    title: '',
    body: '',
    ...more,
  });
  const items = [
    item('fix_proposed', 'ann', { date: '2027-01-11' }),
    item('fix_decided', 'me', { date: '2027-01-08' }),
    item('day_corrected', 'me', { date: '2027-01-06' }),
    item('day_corrected', 'me', { date: '2027-01-07' }),
    item('request_submitted', 'a', { requestKind: 'permission' }),
    item('request_submitted', 'b', { requestKind: 'leave' }),
    item('request_submitted', 'c', { requestKind: 'permission' }),
    item('announcement', 'd'),
    item('announcement', 'd', { reason: 'reminder' }),
  ];
  expect(noticesFor(items, 3).map((shown) => shown.route)).toEqual([
    '/team/ann/2027-01-11',
    '/history/2027-01-08',
    '/history',
    '/approvals?kind=permission',
    '/requests/b',
    '/announcements/d',
  ]);
});
