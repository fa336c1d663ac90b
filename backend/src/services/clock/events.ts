import type { AttendanceEvent } from '@/domain/clock/attendance';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import type { EventRow } from '../../database/tables/attendance';
import { bit } from '../../database/values';

export function eventRow(event: AttendanceEvent): EventRow {
  return {
    id: event.id,
    employeeId: event.employeeId,
    clientId: event.clientId,
    kind: event.kind,
    date: event.date,
    deviceTime: Date.parse(event.deviceTime),
    serverTime: Date.parse(event.serverTime),
    occurredAt: Date.parse(event.occurredAt),
    lat: event.lat,
    lng: event.lng,
    accuracyM: event.accuracyM,
    locationId: event.locationId,
    distanceM: event.distanceM,
    withinRadius: bit(event.withinRadius),
    note: event.note,
    flags: event.flags.join(),
  };
}

const insertRow = prepared<EventRow>()((db, row) => db.insertInto('attendanceEvents').values(row));

export async function insertEvent(tx: Db, event: AttendanceEvent): Promise<void> {
  await insertRow(tx, eventRow(event));
}
