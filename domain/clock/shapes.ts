import { isIsoDate } from '../common/time';
import type { AttendanceEvent, ClockTap } from './attendance';

/** What the phone stored, or was sent, may be anything. These check the parts that clocking reads. */
type Unchecked<Shape> = { [Field in keyof Shape]?: unknown } | null | undefined;

export const isInstant = (value: unknown): value is string =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value) && !Number.isNaN(Date.parse(value));

export function isTap(value: unknown): value is ClockTap {
  const tap = value as Unchecked<ClockTap>;
  return (
    typeof tap?.clientId === 'string' &&
    (tap.kind === 'in' || tap.kind === 'out') &&
    isInstant(tap.deviceTime) &&
    [tap.lat, tap.lng, tap.accuracyM].every((part) => part === null || typeof part === 'number') &&
    typeof (tap.note ?? '') === 'string'
  );
}

export function isEvent(value: unknown): value is AttendanceEvent {
  const event = value as Unchecked<AttendanceEvent>;
  return (
    isTap(value) &&
    typeof event?.date === 'string' &&
    isIsoDate(event.date) &&
    isInstant(event.occurredAt) &&
    isInstant(event.serverTime) &&
    Array.isArray(event.flags)
  );
}
