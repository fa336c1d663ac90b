// What is known of the installations that people clock from: who uses each, and whether a reviewer has accepted it.
import type { AttendanceEvent, DayRecord } from '@/domain/clock/attendance';
import { inFlagOrder } from '@/domain/clock/flags';
import { newVerdicts } from '@/domain/clock/judgingAgain';
import type { PersonRef } from '@/domain/people/people';
import { prepared } from '../../database/prepared';
import type { Ledger } from './ledger';

export interface DeviceUser extends PersonRef {
  deviceId: string;
  companyId: string;
  trusted: number;
}

export const usersOfDevices = prepared<{ deviceIds: string[] }>()((db, { deviceIds }) =>
  db
    .selectFrom('clockDevices')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select(['deviceId', 'id', 'fullName', 'companyId', 'trusted'])
    .where('deviceId', 'in', deviceIds),
);

const names = (event: AttendanceEvent, { id }: PersonRef): boolean =>
  !!event.sharedWith?.some((other) => other.id === id);

function sharing(
  { flags, sharedWith = [] }: AttendanceEvent,
  { id, fullName }: PersonRef,
): Pick<AttendanceEvent, 'flags' | 'sharedWith'> {
  return { flags: inFlagOrder([...flags, 'shared_device']), sharedWith: [...sharedWith, { id, fullName }] };
}

/** Flags the day of another person who clocked from the event's device on its date. Each day names the other once. */
export async function withSharing(
  event: AttendanceEvent,
  own: { person: PersonRef; day: DayRecord },
  other: { person: PersonRef; ledger: Ledger },
): Promise<AttendanceEvent> {
  const theirs = (await other.ledger.day(event.date)).events.filter(({ deviceId }) => deviceId === event.deviceId);
  const last = theirs.at(-1);
  if (!last) return event;
  if (!theirs.some((earlier) => names(earlier, own.person))) {
    other.ledger.add(event.date, { type: 'verdict', eventId: last.id, verdict: sharing(last, own.person) });
  }
  return own.day.events.some((earlier) => names(earlier, other.person))
    ? event
    : { ...event, ...sharing(event, other.person) };
}

/** Once a day from a browser is accepted, that person's other days from it await no review for being from a browser. */
export async function trustBrowsersOf(ledger: Ledger, accepted: DayRecord): Promise<void> {
  const { tx, employeeId } = ledger;
  const untrusted = accepted.events.filter(
    ({ flags, waived }) => flags.includes('browser') && !waived?.includes('browser'),
  );
  const trustedDevices = untrusted.flatMap(({ deviceId }) => deviceId ?? []);
  if (trustedDevices.length === 0) return;
  await tx
    .updateTable('clockDevices')
    .set({ trusted: 1 })
    .where('deviceId', 'in', trustedDevices)
    .where('employeeId', '=', employeeId)
    .execute();
  const waiting = await tx
    .selectFrom('daySummaries')
    .select('date')
    .where('employeeId', '=', employeeId)
    .where('awaitingReview', 'like', '%browser%')
    .execute();
  for (const { date } of waiting.filter((day) => !ledger.isClosed(day.date))) {
    await ledger.append(date, ...newVerdicts(await ledger.day(date), { ...ledger.standing, trustedDevices }));
  }
}
