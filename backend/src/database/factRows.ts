// How a day's facts are stored: events in columns, since every day has them, and all other facts as JSON.
import type { AttendanceEvent } from '@/domain/clock/attendance';
import type { DayFact } from '@/domain/clock/facts';
import type { Flag } from '@/domain/clock/flags';
import { toInstant, type IsoDate } from '@/domain/common/time';
import { prepared, preparedInsert } from './prepared';
import { sharing } from './sharedRead';
import type { Db } from './store';
import type { EventRow, FactKey } from './tables/attendance';
import { together } from './together';
import { bit } from './values';

export const toFlags = (list: string): Flag[] => (list === '' ? [] : (list.split(',') as Flag[]));

function eventRow({ employeeId, date, position }: FactKey, event: AttendanceEvent): EventRow {
  const { id, clientId, kind, lat, lng, accuracyM, distanceM, locationId, site, note } = event;
  const { correctionId, sentAt, device, sharedWith } = event;
  return {
    employeeId,
    date,
    position,
    id,
    clientId,
    kind,
    deviceTime: Date.parse(event.deviceTime),
    serverTime: Date.parse(event.serverTime),
    occurredAt: Date.parse(event.occurredAt),
    lat,
    lng,
    accuracyM,
    distanceM,
    withinRadius: bit(event.withinRadius),
    locationId,
    siteName: site && site.name,
    siteLat: site && site.lat,
    siteLng: site && site.lng,
    siteRadiusM: site && site.radiusM,
    note,
    flags: event.flags.join(),
    waived: event.waived?.join() ?? '',
    deviceId: event.deviceId ?? null,
    extras:
      correctionId || sentAt || device || sharedWith
        ? JSON.stringify({ correctionId, sentAt, device, sharedWith })
        : null,
  };
}

function toEvent(row: EventRow): AttendanceEvent {
  const {
    id,
    employeeId,
    clientId,
    kind,
    date,
    lat,
    lng,
    accuracyM,
    locationId,
    siteName: name,
    distanceM,
    note,
  } = row;
  const serverTime = toInstant(row.serverTime);
  const event: AttendanceEvent = {
    id,
    employeeId,
    clientId,
    kind,
    date,
    deviceTime: toInstant(row.deviceTime),
    serverTime,
    occurredAt: toInstant(row.occurredAt),
    lat,
    lng,
    accuracyM,
    locationId,
    site:
      name === null
        ? null
        : { name, lat: Number(row.siteLat), lng: Number(row.siteLng), radiusM: Number(row.siteRadiusM) },
    distanceM,
    withinRadius: !!row.withinRadius,
    note,
    syncState: 'synced',
    flags: toFlags(row.flags),
  };
  if (row.deviceId) event.deviceId = row.deviceId;
  if (row.waived) event.waived = toFlags(row.waived);
  return row.extras ? Object.assign(event, JSON.parse(row.extras) as object) : event;
}

const insertEvents = preparedInsert('clockEvents');
const insertOthers = preparedInsert('dayFacts');

export async function insertFacts(tx: Db, facts: (FactKey & { fact: DayFact })[]): Promise<void> {
  await insertEvents(
    tx,
    facts.flatMap((row) => (row.fact.type === 'event' ? eventRow(row, row.fact.event) : [])),
  );
  await insertOthers(
    tx,
    facts.flatMap((row) => (row.fact.type === 'event' ? [] : { ...row, fact: JSON.stringify(row.fact) })),
  );
}

export interface PeopleSpan {
  employeeIds: string[];
  from: IsoDate;
  to: IsoDate;
}

type Keys = Omit<PeopleSpan, 'employeeIds'> & { keys: string[] };

const eventsIn = prepared<Keys>()((db, { keys, from, to }) =>
  db
    .selectFrom('clockEvents')
    .selectAll()
    .where('employeeId', 'in', keys)
    .where((eb) => eb.between('date', from, to)),
);
const othersIn = prepared<Keys>()((db, { keys, from, to }) =>
  db
    .selectFrom('dayFacts')
    .selectAll()
    .where('employeeId', 'in', keys)
    .where((eb) => eb.between('date', from, to)),
);

const rowsIn = sharing('employeeId', async (db, span: Keys) => {
  // Other facts speak of events. With the events read last, a write between the two readings leaves none dangling.
  const [others, events] = await together(
    db,
    () => othersIn(db, span),
    () => eventsIn(db, span),
  );
  return [...others, ...events];
});

export type FactsByDate = Map<IsoDate, DayFact[]>;

/** The facts of these people's days, by person and date, in the order in which they were recorded. */
export async function loadFacts(
  db: Db,
  { employeeIds: keys, from, to }: PeopleSpan,
): Promise<Map<string, FactsByDate>> {
  const people = new Map(keys.map((id): [string, FactsByDate] => [id, new Map()]));
  const put = ({ employeeId, date, position }: FactKey, fact: DayFact): void => {
    const days = people.get(employeeId);
    const facts = days?.get(date) ?? [];
    facts[position] = fact;
    days?.set(date, facts);
  };
  for (const row of await rowsIn(db, { keys, from, to }))
    put(row, 'fact' in row ? (JSON.parse(row.fact) as DayFact) : { type: 'event', event: toEvent(row) });
  // Such a write can leave a gap in the positions.
  for (const days of people.values()) for (const [date, facts] of days) days.set(date, facts.filter(Boolean));
  return people;
}
