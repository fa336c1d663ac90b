import type { AttendanceDay } from '@/domain/clock/attendance';
import { flagsNeedingALook } from '@/domain/team/accepting';
import { excuseKey, wasTappedOnTime } from '@/domain/team/excuses';
import { refOf, type AcceptedDays, type DayRef, type FlagFilter, type SkippedDay } from '@/domain/team/team';
import type { Context } from '../../context';
import { inBatches } from '../../database/values';
import type { Actor } from '../auth/sessions';
import { trustBrowsersOf } from '../clock/devices';
import { loadInto, openLedgers, saveLedgers, type Ledger } from '../clock/ledger';
import { flagged, readDays } from './flagged';
import { excusesFor, reviewFact, type Acceptance } from './reviews';
import { inTeam, reviewableMember, type TeamFilter } from './team';
import { wasSeen } from './views';

/** Few enough that a clock-in never waits long for the store. */
const DAYS_PER_WRITE = 25;

const everyone = (actor: Actor): TeamFilter => ({ scope: actor.isAdmin ? 'company' : undefined });

/** Runs a job on each day under its owner's lock. A day that is not the actor's to review gives undefined. */
async function onEachDay<Ref extends DayRef, Result>(
  { store, now }: Context,
  actor: Actor,
  refs: Ref[],
  job: (ledger: Ledger, day: AttendanceDay, ref: Ref) => Result | Promise<Result>,
): Promise<(Result | undefined)[]> {
  const results: (Result | undefined)[] = [];
  for (const batch of inBatches(refs, DAYS_PER_WRITE)) {
    const done = await store.write(async (tx) => {
      const members = await tx
        .selectFrom('employees')
        .select('id')
        .where(
          'id',
          'in',
          batch.map(({ employeeId }) => employeeId),
        )
        .where(inTeam(actor, everyone(actor)))
        .execute();
      const ledgers = await openLedgers(
        tx,
        members.map(({ id }) => id),
        now(),
      );
      const ledgerOf = (ref: DayRef): Ledger | undefined =>
        ledgers.find(({ employeeId }) => employeeId === ref.employeeId);
      for (const date of new Set(batch.map((ref) => ref.date))) {
        await loadInto(
          batch.flatMap((ref) => (ref.date === date && ledgerOf(ref)) || []),
          date,
          date,
        );
      }
      const outcomes: (Result | undefined)[] = [];
      for (const ref of batch) {
        const ledger = ledgerOf(ref);
        outcomes.push(ledger && (await job(ledger, await ledger.day(ref.date), ref)));
      }
      await saveLedgers(ledgers);
      return outcomes;
    });
    results.push(...done);
  }
  return results;
}

type SeenRef = DayRef & Pick<Acceptance, 'reviewKeys'>;

function reasonToSkip(ledger: Ledger, day: AttendanceDay, { reviewKeys }: SeenRef): SkippedDay['reason'] | undefined {
  const [flag] = flagsNeedingALook(day);
  if (flag) return flag;
  if (ledger.isClosed(day.date)) return 'period_closed';
  return wasSeen(day, reviewKeys) ? undefined : 'day_changed';
}

async function acceptMany(
  context: Context,
  actor: Actor,
  refs: SeenRef[],
  { note, excuses }: Pick<Acceptance, 'note'> & { excuses(day: AttendanceDay): boolean | undefined },
): Promise<AcceptedDays> {
  const outcomes = await onEachDay(context, actor, refs, (ledger, day, ref) => {
    const verdict = { covers: day.reviewKeys, excuses: excusesFor(day, { late: excuses(day) }), note };
    const decides = verdict.covers.length + verdict.excuses.length > 0;
    const reason = reasonToSkip(ledger, day, ref) ?? (decides ? undefined : ('nothing_to_accept' as const));
    if (!reason) ledger.add(day.date, reviewFact(actor, ledger.now, verdict));
    return { reason, trustsBrowser: !reason && day.awaitingReview.includes('browser') };
  });
  // Only now, since trusting a browser takes its other days off the list before their turn.
  await onEachDay(
    context,
    actor,
    refs.filter((_, index) => outcomes[index]?.trustsBrowser),
    trustBrowsersOf,
  );
  const skipped = refs.flatMap((ref, index) => {
    const { reason } = outcomes[index] ?? { reason: 'not_allowed' as const };
    return reason ? { ...refOf(ref), reason } : [];
  });
  return { accepted: refs.length - skipped.length, skipped };
}

/** Across people, only a tap that was on time is excused. */
export function acceptDays(
  context: Context,
  actor: Actor,
  input: Acceptance & { days: SeenRef[] },
): Promise<AcceptedDays> {
  return acceptMany(context, actor, input.days, {
    ...input,
    excuses: (day) => input.excuseLate && wasTappedOnTime(day),
  });
}

export async function acceptAllOf(
  context: Context,
  actor: Actor,
  employeeId: string,
  input: Acceptance,
): Promise<AcceptedDays> {
  await reviewableMember(context.store.read, actor, employeeId);
  const days = await flagged(context, actor, { ...everyone(actor), employeeId })
    .select('date')
    .orderBy('date')
    .execute();
  const refs = days.map(({ date }) => ({ employeeId, date, reviewKeys: input.reviewKeys }));
  return acceptMany(context, actor, refs, { ...input, excuses: () => input.excuseLate });
}

/** Answers how many days were excused. It accepts their lateness and the delay that caused it, and no other flag. */
export async function excuseOnTimeTaps(
  context: Context,
  actor: Actor,
  { note, preview, ...filter }: TeamFilter & FlagFilter & Pick<Acceptance, 'note'> & { preview?: boolean },
): Promise<number> {
  const late = await flagged(context, actor, { ...filter, flag: 'late' })
    .select(['employeeId', 'date'])
    .orderBy('date')
    .execute();
  const due = await readDays(context, actor, late, (day, ref) => (wasTappedOnTime(day) ? ref : undefined));
  if (preview) return due.length;
  const excused = await onEachDay(context, actor, due, (ledger, day) => {
    if (ledger.isClosed(day.date) || !wasTappedOnTime(day)) return false;
    const key = excuseKey(day, 'late');
    const covers = day.reviewKeys.filter((other) => other === key || other === key.replace('late', 'delayed'));
    ledger.add(day.date, reviewFact(actor, ledger.now, { covers, excuses: [key], note }));
    return true;
  });
  return excused.filter(Boolean).length;
}
