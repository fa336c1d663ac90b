import { randomUUID } from 'node:crypto';
import { announce, uploadFile } from './announcements';
import { addCompany, jakarta, metresAway, ok } from './company';
import { addLeaveType, ask, attach, claim, decide, formWith, leave, PNG } from './requests';
import type { TestServer } from './server';

export const DAY = '2027-01-11';

/** A company with a record of every kind, most of them one person's, at 10:00 on `DAY`. */
export async function companyWithRecords(server: TestServer) {
  await server.setTime(jakarta(`${DAY} 09:00`));
  const company = await addCompany(server);
  const add = async (path: string, fields: object) => (await ok(company.admin.api.post(path, fields))).id;
  const { manager, employee: owner } = await company.addTeam();
  const event = await ok(owner.clock('in', { ...metresAway(500), note: 'At a customer' }));
  await server.setTime(jakarta(`${DAY} 10:00`));
  const type = await addLeaveType(company);
  const [draft, pending] = [await ask(owner, claim()), await ask(owner, claim())];
  const { employee } = await ok(owner.api.put('/me', formWith('photo', PNG, 'photo.png')));
  const file = (await ok(uploadFile(company))).id;
  const fix = { reason: 'Left for a moment', add: [{ kind: 'out', at: jakarta(`${DAY} 09:30`) }] };
  const records: Record<string, string> = {
    company: company.id,
    employee: owner.id,
    event: event.id,
    location: company.site.id,
    leaveType: type.id,
    draftRequest: draft.id,
    pendingRequest: pending.id,
    approvedRequest: (await ok(decide(manager, await ask(owner, leave(type, '2027-01-18'))))).id,
    draftAttachment: (await ok(attach(owner, draft))).id,
    attachment: (await ok(attach(owner, pending))).id,
    photo: employee.photoUrl.split('/').at(-1),
    holiday: await add('/admin/holidays', { date: '2027-05-03', name: 'Sample holiday' }),
    pattern: await add('/admin/patterns', {
      name: 'Sample nights',
      firstDate: DAY,
      days: [{ start: '22:00', end: '06:00' }],
    }),
    file,
    announcement: (await announce(company, 'Welcome', { mustConfirm: true, attachmentIds: [file] })).id,
    fix: (await ok(owner.api.post(`/attendance/${DAY}/fixes`, fix))).id,
    device: randomUUID(),
  };
  await ok(owner.api.post(`/requests/${pending.id}/submit`));
  return { company, owner, manager, records };
}
