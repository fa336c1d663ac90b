import type { AttendanceEvent, ClockTap } from '@/domain/clock/attendance';
import { judgeTap, occurredAtOf } from '@/domain/clock/judging';
import { DAYS_BEFORE, placeTap } from '@/domain/clock/order';
import { MAX_REFUSED_PER_DAY, MAX_TAPS_PER_DAY } from '@/domain/common/limits';
import { shiftDate, type IsoDate } from '@/domain/common/time';
import { prepared, preparedInsert } from '../../database/prepared';
import type { Db } from '../../database/store';
import { together } from '../../database/together';
import { newId } from '../../database/values';
import { found, invalid, Refusal } from '../../errors';
import type { Actor } from '../auth/sessions';
import { usersOfDevices, withSharing, type DeviceUser } from './devices';
import { openDays, openLedgers, saveLedgers, type Ledger } from './ledger';
import { loadTapDays, tapDaysOf } from './tapDays';

export interface Recorded {
  event: AttendanceEvent;
  /** False when this `clientId` had been stored before. */
  created: boolean;
}

export interface Arrival {
  actor: Pick<Actor, 'id' | 'fullName'>;
  tap: ClockTap;
  serverTime: number;
  /** The server had taken it before it was restored. */
  wasStored?: true;
}

/** What a batch of taps has read and added so far. */
interface Batch {
  ledgers: Map<string, Ledger>;
  /** By `clientId`. */
  stored: Map<string, { employeeId: string; date: IsoDate }>;
  assigned: { employeeId: string; locationId: string }[];
  deviceUsers: DeviceUser[];
}

const byClientIds = prepared<{ clientIds: string[] }>()((db, { clientIds }) =>
  db.selectFrom('clockEvents').select(['clientId', 'employeeId', 'date']).where('clientId', 'in', clientIds),
);
const sitesOfPeople = prepared<{ ids: string[] }>()((db, { ids }) =>
  db.selectFrom('employeeLocations').select(['employeeId', 'locationId']).where('employeeId', 'in', ids),
);
const insertDevices = preparedInsert('clockDevices');

async function storedBefore(ledger: Ledger, clientId: string, { stored }: Batch): Promise<Recorded | undefined> {
  const row = stored.get(clientId);
  if (!row) return undefined;
  if (row.employeeId !== ledger.employeeId)
    throw invalid({ clientId: "This clientId belongs to someone else's event." });
  // A new pattern may have moved it to a neighbouring day.
  const days = await ledger.days(shiftDate(row.date, -DAYS_BEFORE), shiftDate(row.date, DAYS_BEFORE));
  const event = days.flatMap((day) => day.events).find((candidate) => candidate.clientId === clientId);
  return { event: found(event, 'Event'), created: false };
}

async function noteDevice(
  event: AttendanceEvent,
  ledger: Ledger,
  { actor }: Arrival,
  batch: Batch,
): Promise<AttendanceEvent> {
  const { deviceId, date } = event;
  if (!deviceId || ledger.isClosed(date)) return event;
  const companyId = ledger.workplace.company.id;
  const users = batch.deviceUsers.filter((user) => user.deviceId === deviceId && user.companyId === companyId);
  if (!users.some(({ id }) => id === actor.id))
    batch.deviceUsers.push({ deviceId, id: actor.id, fullName: actor.fullName, companyId, trusted: 0 });
  let noted = event;
  for (const person of users.filter(({ id }) => id !== actor.id)) {
    const theirs = batch.ledgers.get(person.id) ?? (await openDays(ledger.tx, person.id, ledger.now));
    batch.ledgers.set(person.id, theirs);
    noted = await withSharing(noted, { person: actor, day: ledger.record(date) }, { person, ledger: theirs });
  }
  return noted;
}

async function enter(arrival: Arrival, ledger: Ledger, batch: Batch): Promise<Recorded> {
  const { tap, serverTime } = arrival;
  const { employeeId, workplace } = ledger;
  const repeated = await storedBefore(ledger, tap.clientId, batch);
  if (repeated) return repeated;
  // The store has been put back to an earlier time. Taken now, this tap would stand in the way of the earlier ones.
  if (tap.follows && batch.stored.get(tap.follows)?.employeeId !== employeeId) {
    throw new Refusal('earlier_tap_missing', 'An earlier clock event from this phone is missing. Send it first.');
  }

  const at = occurredAtOf(tap, serverTime);
  const days = tapDaysOf(ledger, at);
  const placement = placeTap(tap.kind, at, days);
  const { day } = placement;
  const trusted = batch.deviceUsers.filter((user) => user.id === employeeId && user.trusted);
  const siteIds = new Set(batch.assigned.filter((row) => row.employeeId === employeeId).map((row) => row.locationId));
  const { event, missingNote } = judgeTap(tap, {
    id: newId(),
    employeeId,
    company: workplace.company,
    sites: workplace.sites.filter(({ id }) => siteIds.has(id)),
    standing: { ...ledger.standing, trustedDevices: trusted.map(({ deviceId }) => deviceId) },
    serverTime,
    placement,
  });

  const refusedBefore = [...days.own.refused, ...day.refused].find(({ clientId }) => clientId === tap.clientId);
  if (refusedBefore?.usedBy) throw new Refusal('out_of_order', 'A reviewer has already put this tap on your day.');
  if (placement.refusal && event.syncState === 'failed') {
    if (!refusedBefore && day.refused.length < MAX_REFUSED_PER_DAY)
      ledger.add(day.date, { type: 'refused', tap: event });
    throw new Refusal('out_of_order', placement.refusal);
  }
  if (missingNote && !arrival.wasStored) throw invalid({ note: missingNote });
  if (day.events.length >= MAX_TAPS_PER_DAY)
    throw new Refusal('day_full', `A day holds at most ${MAX_TAPS_PER_DAY} clock events.`);

  const noted = await noteDevice(event, ledger, arrival, batch);
  ledger.add(day.date, { type: 'event', event: noted });
  batch.stored.set(tap.clientId, noted);
  // An Out past the day's end that was refused while its In had not arrived was kept under its own date.
  if (refusedBefore && refusedBefore.date !== day.date && !ledger.isClosed(refusedBefore.date)) {
    ledger.add(refusedBefore.date, { type: 'removed', ids: [refusedBefore.id] });
  }
  return { event: noted, created: true };
}

/** Stores taps in the order given, with the same few queries for any number of them. */
export async function storeTaps(tx: Db, arrivals: Arrival[], now: number): Promise<(Recorded | Refusal)[]> {
  const ids = [...new Set(arrivals.map(({ actor }) => actor.id))];
  const clientIds = arrivals.flatMap(({ tap }) => (tap.follows ? [tap.clientId, tap.follows] : tap.clientId));
  const [ledgers, stored, assigned, deviceUsers] = await together(
    tx,
    () => openLedgers(tx, ids, now),
    () => byClientIds(tx, { clientIds }),
    () => sitesOfPeople(tx, { ids }),
    () => usersOfDevices(tx, { deviceIds: arrivals.flatMap(({ tap }) => tap.deviceId ?? []) }),
  );
  const batch: Batch = {
    ledgers: new Map(ledgers.map((ledger) => [ledger.employeeId, ledger])),
    stored: new Map(stored.map((row) => [row.clientId, row])),
    assigned,
    deviceUsers,
  };
  const knownDevices = batch.deviceUsers.length;
  const ledgerOf = ({ actor }: Arrival): Ledger => found(batch.ledgers.get(actor.id), 'Employee');

  await loadTapDays(
    tx,
    arrivals.map((arrival) => ({ ledger: ledgerOf(arrival), at: occurredAtOf(arrival.tap, arrival.serverTime) })),
  );
  const outcomes: (Recorded | Refusal)[] = [];
  for (const arrival of arrivals) {
    try {
      outcomes.push(await enter(arrival, ledgerOf(arrival), batch));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push(error);
    }
  }
  await saveLedgers([...batch.ledgers.values()]);
  await insertDevices(
    tx,
    batch.deviceUsers.slice(knownDevices).map(({ deviceId, id }) => ({ deviceId, employeeId: id, trusted: 0 })),
  );
  return outcomes;
}
