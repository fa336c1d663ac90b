import fc from 'fast-check';
import { listedUnder, withAdded, withChanges, type Copy } from '@/domain/announcements/copy';
import {
  addShop,
  amend,
  announce,
  changesOf,
  confirm,
  everyPage,
  feedOf,
  listOf,
  movePerson,
  readAll,
  readersOf,
  uploadFile,
} from '../support/announcements';
import { jakarta, ok, type Person } from '../support/company';
import { company, employee, server, withNewCompany } from '../support/newCompany';

withNewCompany('2027-01-11 09:00');

const DAY_MS = 86_400_000;
const DEPARTMENTS = ['Operations', 'Sales', 'Kitchen'];

/** The rules again, as plainly as they can be put, to hold the server against. */
interface Notice {
  id: string;
  at: number;
  sites: number[];
  departments: string[];
  pinned: boolean;
  mustConfirm: boolean;
  out: boolean;
  withdrawn: boolean;
  readBy: Set<Member>;
}
interface Member {
  person: Person;
  sites: number[];
  department: string;
  joinedAt: number;
  phone?: { copy: Copy; after: string; revision: number };
}

const isFor = ({ sites, departments }: Notice, member: Member) =>
  sites.length + departments.length === 0 ||
  departments.includes(member.department) ||
  sites.some((site) => member.sites.includes(site));
const sees = (member: Member, notice: Notice) => notice.out && !notice.withdrawn && isFor(notice, member);
const isUnread = (member: Member, notice: Notice) =>
  sees(member, notice) &&
  !notice.readBy.has(member) &&
  (notice.at >= member.joinedAt || notice.pinned || notice.mustConfirm);
const idsOf = (items: { id: string }[]) => items.map((item) => item.id).sort();

const step = fc.record({
  kind: fc.constantFrom(
    'publish',
    'publish',
    'schedule',
    'edit',
    'regroup',
    'withdraw',
    'move',
    'hire',
    'read',
    'read',
    'confirm',
    'readAll',
    'nextDay',
  ),
  pick: fc.nat(),
  who: fc.nat(),
  sites: fc.subarray([0, 1], { maxLength: 1 }),
  departments: fc.subarray(DEPARTMENTS, { maxLength: 1 }),
  department: fc.constantFrom(...DEPARTMENTS),
  flag: fc.boolean(),
});

/** Brings a person's phone up to date as the app does, and returns all that it was sent. */
async function catchUp(member: Member) {
  const { person, phone } = member;
  const feed = await feedOf(person, { after: phone?.after ?? 0, revision: phone?.revision });
  const { state, added } = feed.announcements;
  let copy = phone && added?.since === phone.copy.state ? withAdded(phone.copy, state, added.items) : phone?.copy;
  const changes = copy?.state === state ? { state } : await changesOf(person, copy?.state);
  copy = withChanges(copy, changes);
  member.phone = { copy, after: feed.cursor, revision: feed.revision };
  return { copy, feed, changes };
}

async function expectAgreement(member: Member, notices: Notice[], probed: Notice, fileId: string) {
  const { person } = member;
  const visible = notices.filter((notice) => sees(member, notice));
  const unread = idsOf(notices.filter((notice) => isUnread(member, notice)));
  const [all, underUnread, found, { unreadCount }, { copy, feed, changes }, ...probes] = await Promise.all([
    everyPage(person),
    everyPage(person, { filter: 'unread' }),
    everyPage(person, { search: 'notice' }),
    listOf(person),
    catchUp(member),
    person.api.get(`/announcements/${probed.id}`),
    person.api.get(`/announcements/${probed.id}/attachments/${fileId}`),
  ]);
  expect([idsOf(all), idsOf(found)]).toEqual([idsOf(visible), idsOf(visible)]);
  expect([idsOf(all.filter((item) => !item.readAt)), idsOf(underUnread)]).toEqual([unread, unread]);
  expect([unreadCount, copy.unreadCount]).toEqual([unread.length, unread.length]);
  const onPhone = listedUnder(copy, 'all');
  expect(onPhone).toEqual(copy.ends.all ? all.slice(0, onPhone.length) : all);
  expect(probes.map((probe) => probe.status)).toEqual(sees(member, probed) ? [200, 200] : [404, 404]);
  const named = (answer: object) => notices.filter((notice) => JSON.stringify(answer).includes(notice.id));
  expect(named(feed).filter((notice) => !sees(member, notice))).toEqual([]);
  expect(named(changes).filter((notice) => !notice.out || !isFor(notice, member))).toEqual([]);
}

test.each([1, 2, 3])(
  'after any mix of changes, counts equal rows and nothing passes its audience (seed %i)',
  async (seed) => {
    const siteIds = [company.site.id, (await addShop(company)).id];
    const file = await ok(uploadFile(company));
    const members: Member[] = [{ person: employee, sites: [0], department: 'Operations', joinedAt: 0 }];
    const notices: Notice[] = [];

    for (const { kind, pick, who, sites, departments, department, flag } of fc.sample(step, {
      seed,
      numRuns: 60,
      unbiased: true,
    })) {
      const member = members[who % members.length]!;
      const notice = notices[pick % notices.length];
      const locationIds = sites.map((site) => siteIds[site]);
      const audience = { locationIds, departments };
      if (!notice || kind === 'publish' || kind === 'schedule') {
        const at = server.now() + (kind === 'schedule' ? DAY_MS / 2 : 0);
        const options = { pinned: pick % 5 === 0, mustConfirm: pick % 4 === 0 };
        const { id } = await announce(company, 'Notice', {
          ...options,
          audience,
          publishedAt: new Date(at),
          attachmentIds: [file.id],
        });
        notices.push({ id, at, sites, departments, ...options, out: false, withdrawn: false, readBy: new Set() });
      } else if (kind === 'edit') {
        await amend(company, notice.id, {
          body: `Text ${pick}`,
          pinned: (notice.pinned = who % 3 === 0),
          askAgain: flag,
        });
        if (flag) notice.readBy.clear();
      } else if (kind === 'regroup') {
        await amend(company, Object.assign(notice, { sites, departments }).id, { audience });
      } else if (kind === 'withdraw') {
        await amend(company, notice.id, { archived: (notice.withdrawn = !notice.withdrawn) });
        if (!notice.out) notice.at = Math.max(notice.at, server.now());
      } else if (kind === 'hire' && members.length < 4) {
        const joinDate = new Date(server.now()).toISOString().slice(0, 10);
        const person = await company.addPerson({ department, locationIds, joinDate });
        members.push({ person, sites, department, joinedAt: Date.parse(jakarta(`${joinDate} 00:00`)) });
      } else if (kind === 'move' || kind === 'hire') {
        await movePerson(company, Object.assign(member, { sites, department }).person, { department, locationIds });
      } else if (kind === 'readAll') {
        await readAll(member.person);
        for (const other of notices) if (isUnread(member, other)) other.readBy.add(member);
      } else if (kind === 'nextDay') {
        await server.setTime(server.now() + DAY_MS);
      } else {
        const shown = member.phone?.copy.items.find(({ id }) => id === notice.id);
        await (kind === 'confirm' && shown?.mustConfirm
          ? confirm(member.person, shown)
          : member.person.api.post(`/announcements/${notice.id}/read`));
        if (sees(member, notice)) notice.readBy.add(member);
      }
      for (const other of notices) other.out ||= !other.withdrawn && other.at <= server.now();

      const probed = notices[pick % notices.length]!;
      // Some phones are away for a while, and catch up with several changes at once.
      const present = members.filter((_, i) => i === 0 || (who >> i) % 2 === 0);
      await Promise.all(present.map((other) => expectAgreement(other, notices, probed, file.id)));
      const readers = idsOf((await readersOf(company, probed.id)).items).filter((id) => id !== company.admin.id);
      expect(readers).toEqual(idsOf(members.filter((other) => isFor(probed, other)).map((other) => other.person)));
    }
  },
);
