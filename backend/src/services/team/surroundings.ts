import { DAYS_BEFORE } from '@/domain/clock/order';
import { shiftDate, type IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import type { Actor } from '../auth/sessions';
import { Ledger, saveLedgers, standingOf } from '../clock/ledger';
import { findEmployee } from '../people/directory';
import type { ChangePlan, Surroundings } from './changes';

/** For a preview: it takes no lock, and is never saved. */
export async function draftLedger({ store, now }: Context, actor: Actor, employeeId: string): Promise<Ledger> {
  const standing = standingOf(await findEmployee(store.read, actor.company.id, employeeId));
  return new Ledger(store.read, actor.workplace, employeeId, standing, now());
}

export async function surroundingsOf(ledger: Ledger, date: IsoDate): Promise<Surroundings> {
  ledger.requireOpen(date);
  const around = await ledger.days(shiftDate(date, -DAYS_BEFORE), shiftDate(date, DAYS_BEFORE));
  const { employeeId, standing, now } = ledger;
  return { employeeId, day: ledger.record(date), around, standing, now };
}

export function savePlan(ledger: Ledger, { facts }: ChangePlan): Promise<void> {
  for (const { date, fact } of facts) ledger.add(date, fact);
  return saveLedgers([ledger]);
}
