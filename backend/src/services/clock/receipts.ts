// Lateness goes by arrival, so a tap that a restored server gets again has to prove when it first arrived.
import { createHmac, createSecretKey, randomBytes, timingSafeEqual, type KeyObject } from 'node:crypto';
import type { AttendanceEvent } from '@/domain/clock/attendance';
import { toInstant } from '@/domain/common/time';
import type { Store } from '../../database/store';
import type { Arrival } from './clocking';

type Signed = Pick<AttendanceEvent, 'employeeId' | 'clientId' | 'kind' | 'deviceTime'>;

/** Made at the first start. Backups hold it, so a restored server honours its earlier receipts. */
export async function loadReceiptKey(store: Store): Promise<KeyObject> {
  const { secret } = await store.write(async (tx) => {
    const stored = await tx.selectFrom('receiptKeys').select('secret').executeTakeFirst();
    const made = { slot: 1, secret: randomBytes(32).toString('hex') } as const;
    if (!stored) await tx.insertInto('receiptKeys').values(made).execute();
    return stored ?? made;
  });
  return createSecretKey(secret, 'hex');
}

function sign(key: KeyObject, { employeeId, clientId, kind, deviceTime }: Signed, times: string): string {
  return `${times}.${createHmac('sha256', key)
    .update(employeeId + clientId + kind + deviceTime + times)
    .digest('base64url')}`;
}

export function receiptFor(key: KeyObject, event: AttendanceEvent): string {
  const times = [Date.parse(event.serverTime), Date.parse(event.occurredAt), Number(event.flags.includes('delayed'))];
  return sign(key, event, times.join('.'));
}

/** The tap as it first arrived, if its receipt is this server's. Any other receipt is passed over. */
export function asFirstArrived(key: KeyObject, arrival: Arrival): Arrival {
  const { actor, tap } = arrival;
  if (!tap.receipt) return arrival;
  const times = tap.receipt.split('.', 3);
  const [given, due] = [
    Buffer.from(tap.receipt),
    Buffer.from(sign(key, { ...tap, employeeId: actor.id }, times.join('.'))),
  ];
  if (given.length !== due.length || !timingSafeEqual(given, due)) return arrival;
  const [serverTime = 0, occurredAt = 0, waited] = times.map(Number);
  const sentAt = toInstant(Date.parse(tap.deviceTime) + serverTime - occurredAt);
  return { actor, serverTime, tap: { ...tap, sentAt, waited: waited === 1 }, wasStored: true };
}
