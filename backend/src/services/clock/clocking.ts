import type { AttendanceDay, AttendanceEvent, ClockTap } from '@/domain/clock/attendance';
import { judgeTap, occurredAtOf } from '@/domain/clock/judging';
import { placeTap } from '@/domain/clock/order';
import { dayToExtend, withEvent } from '@/domain/clock/day';
import { localDate, shiftDate, type IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { found, invalid, Refusal } from '../../errors';
import { dropRefusedTap, loadDay, loadDays, lockEmployee, saveDay, type DayOwner } from './days';
import { eventRow, insertEvent } from './events';
import { assignedSites } from '../company/locations';
import type { Actor } from '../auth/sessions';

export interface Recorded {
  event: AttendanceEvent;
  /** False when this `clientId` had been stored before. */
  created: boolean;
}

const byClientId = prepared<{ clientId: string }>()((db, { clientId }) =>
  db.selectFrom('attendanceEvents').select(['employeeId', 'date']).where('clientId', '=', clientId),
);

async function storedBefore(tx: Db, { clientId }: ClockTap, owner: DayOwner): Promise<AttendanceEvent | undefined> {
  const [row] = await byClientId(tx, { clientId });
  if (!row) return undefined;
  if (row.employeeId !== owner.employeeId)
    throw invalid({ clientId: "This clientId belongs to someone else's event." });
  const day = await loadDay(tx, row.employeeId, row.date, owner.today);
  return found(
    day?.events.find((event) => event.clientId === clientId),
    'Event',
  );
}

async function refusedBefore(tx: Db, { employeeId, clientId }: AttendanceEvent): Promise<boolean> {
  const row = await tx
    .selectFrom('refusedTaps')
    .select('date')
    .where('employeeId', '=', employeeId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Stores a tap exactly once. One that is out of order is kept apart, for a reviewer, and answered with 409. */
export async function recordTap({ store, now }: Context, actor: Actor, tap: ClockTap): Promise<Recorded> {
  const { id: employeeId, company } = actor;
  const serverTime = now();
  const at = occurredAtOf(tap, serverTime);
  if (at < 0) throw invalid({ deviceTime: 'deviceTime and sentAt put this event before 1970.' });
  const date = localDate(at, company.timezone);
  const dayBefore = shiftDate(date, -1);
  const owner = { employeeId, today: localDate(serverTime, company.timezone) };

  const outcome = await store.write(async (tx): Promise<Recorded | { refusal: string }> => {
    await lockEmployee(tx, employeeId);
    const repeated = await storedBefore(tx, tap, owner);
    if (repeated) return { event: repeated, created: false };

    const stored = await loadDays(tx, { employeeId, from: dayBefore, to: date }, owner.today);
    const storedOn = (wanted: IsoDate): AttendanceDay | undefined => stored.find((day) => day.date === wanted);
    const own = dayToExtend(storedOn(date), date, actor);
    const placement = placeTap(tap.kind, at, { own, previous: storedOn(dayBefore) });
    const { day, refusal } = placement;
    const sites = await assignedSites(tx, actor);
    const { event, missingNote } = judgeTap(tap, { id: newId(), employeeId, company, sites, serverTime, placement });
    const isStored = storedOn(day.date) !== undefined;

    if (refusal) {
      if (!(await refusedBefore(tx, event))) {
        await tx.insertInto('refusedTaps').values(eventRow(event)).execute();
        await saveDay(tx, { ...day, refused: [...day.refused, event] }, owner, isStored);
      }
      return { refusal };
    }
    if (missingNote) throw invalid({ note: missingNote });
    await insertEvent(tx, event);
    await saveDay(tx, withEvent(day, event), owner, isStored);
    // An Out past midnight that was refused while its In had not arrived was kept under its own date.
    if (placement.overnight) await dropRefusedTap(tx, own, tap.clientId, owner);
    return { event, created: true };
  });
  if ('refusal' in outcome) throw new Refusal('out_of_order', outcome.refusal);
  return outcome;
}
