import type { AttendanceEvent, ClockKind, DayRecord } from '@/domain/clock/attendance';
import type { CorrectionInput, FlaggedDay } from '@/domain/team/team';
import { additionProblem, type DayAndNeighbours } from '@/domain/team/corrections';
import { countedEvents, dayToExtend, withEvent } from '@/domain/clock/day';
import { localDate, shiftDate, type Instant, type IsoDate } from '@/domain/common/time';
import type { Context } from '../../context';
import { newId } from '../../database/values';
import { conflict, invalid } from '../../errors';
import { loadDays, saveDay } from '../clock/days';
import { insertEvent } from '../clock/events';
import { reviewing, type Reviewing } from './reviews';
import type { Actor } from '../auth/sessions';
import { asFlaggedDay } from './team';

interface Change {
  action: 'add' | 'void';
  eventId: string;
  day: DayRecord;
}

function voidEvent(day: DayRecord, eventId: string): Change {
  const target = day.events.find((event) => event.id === eventId);
  if (!target) throw invalid({ voidEventId: 'This day has no such event.' });
  if (target.voided) throw conflict('This event is already void.');
  const events = day.events.map((event): AttendanceEvent => (event === target ? { ...event, voided: true } : event));
  return { action: 'void', eventId, day: { ...day, events } };
}

async function addEvent(
  { tx, member, now }: Reviewing,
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
    flags: localDate(Date.parse(at), day.schedule.timezone) === day.date ? [] : ['overnight'],
    correctionId,
  };
  await insertEvent(tx, event);
  return { action: 'add', eventId: id, day: withEvent(day, event) };
}

export function correctDay(
  context: Context,
  actor: Actor,
  { employeeId, date }: { employeeId: string; date: IsoDate },
  input: CorrectionInput,
): Promise<FlaggedDay> {
  return reviewing(context, actor, employeeId, async (review) => {
    const { tx, member, owner, stamp, stampColumns } = review;
    const [from, to] = [shiftDate(date, -1), shiftDate(date, 1)];
    const stored = await loadDays(tx, { employeeId: member.id, from, to }, owner.today);
    const [previous, own, next] = [from, date, to].map((wanted) => stored.find((day) => day.date === wanted));
    const days = { previous, day: dayToExtend(own, date, actor), next };

    const id = newId();
    const { day, ...change } =
      'voidEventId' in input
        ? voidEvent(days.day, input.voidEventId)
        : await addEvent(review, days, { ...input, correctionId: id });
    const correction = { id, ...change, reason: input.reason };
    await tx
      .insertInto('corrections')
      .values({ ...correction, date, ...stampColumns })
      .execute();
    const corrected = { ...day, corrections: [...day.corrections, { ...correction, ...stamp }] };
    return asFlaggedDay(await saveDay(tx, corrected, owner, own !== undefined), member);
  });
}
