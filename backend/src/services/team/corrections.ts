import type { AttendanceEvent, ClockKind, DayRecord } from '@/domain/clock/attendance';
import type { CorrectionInput, FlaggedDay } from '@/domain/team/team';
import { additionProblem, type DayAndNeighbours } from '@/domain/team/corrections';
import { countedEvents, dayToExtend } from '@/domain/clock/day';
import { shiftDate, type Instant, type IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import { newId } from '../../database/values';
import { conflict, invalid } from '../../errors';
import type { DayFact } from '@/domain/clock/facts';
import { reviewing, type Reviewing } from './reviews';
import type { Actor } from '../auth/sessions';
import { asFlaggedDay } from './team';

interface Change {
  action: 'add' | 'void';
  eventId: string;
  facts: DayFact[];
}

function voidEvent(day: DayRecord, eventId: string): Change {
  const target = day.events.find((event) => event.id === eventId);
  if (!target) throw invalid({ voidEventId: 'This day has no such event.' });
  if (target.voided) throw conflict('This event is already void.');
  return { action: 'void', eventId, facts: [] };
}

async function addEvent(
  { member, now }: Reviewing,
  days: DayAndNeighbours,
  { kind, at, correctionId }: { kind: ClockKind; at: Instant; correctionId: string },
): Promise<Change> {
  const { day } = days;
  const problem = additionProblem(kind, Date.parse(at), days, now);
  if (problem) throw invalid({ at: problem });
  if (countedEvents(day).some((event) => event.kind === kind && event.occurredAt === at)) {
    throw conflict(`This day already has a clock-${kind} at that time.`);
  }
  const id = newId();
  const event: AttendanceEvent = {
    ...{
      id,
      employeeId: member.id,
      clientId: id,
      kind,
      date: day.date,
      deviceTime: at,
      serverTime: at,
      occurredAt: at,
    },
    ...{ lat: null, lng: null, accuracyM: null, locationId: null, site: null, distanceM: null, withinRadius: false },
    note: null,
    syncState: 'synced',
    flags: at < day.schedule.dayEnds ? [] : ['overnight'],
    correctionId,
  };
  return { action: 'add', eventId: id, facts: [{ type: 'event', event }] };
}

export function correctDay(
  context: Context,
  actor: Actor,
  { employeeId, date }: { employeeId: string; date: IsoDate },
  input: CorrectionInput,
): Promise<FlaggedDay> {
  return reviewing(context, actor, employeeId, async (review) => {
    const { ledger, member, stamp } = review;
    const [from, to] = [shiftDate(date, -1), shiftDate(date, 1)];
    const stored = await ledger.days(from, to);
    const [previous, own, next] = [from, date, to].map((wanted) => stored.find((day) => day.date === wanted));
    const days = { previous, day: dayToExtend(own, date, ledger.calendar), next };

    const id = newId();
    const { facts, ...change } =
      'voidEventId' in input
        ? voidEvent(days.day, input.voidEventId)
        : await addEvent(review, days, { ...input, correctionId: id });
    const correction = { id, ...change, reason: input.reason };
    return asFlaggedDay(
      await ledger.append(date, ...facts, { type: 'correction', correction: { ...correction, ...stamp } }),
      member,
    );
  });
}
