// Turns a correction or a fix into facts. Saving it and previewing it take the same path.
import type { AttendanceDay, AttendanceEvent, Correction, DayRecord } from '@/domain/clock/attendance';
import { withEvent } from '@/domain/clock/day';
import { withFact, type DayFact } from '@/domain/clock/facts';
import { scheduleFlags, type Standing } from '@/domain/clock/judging';
import { summariseDay } from '@/domain/clock/summary';
import type { IsoDate } from '@/domain/common/time';
import { additionProblem, happenedAt, momentFor } from '@/domain/team/corrections';
import type { DayChange, DayOutcome, DayPreview, NewEvent } from '@/domain/team/team';
import { newId } from '../../database/values';
import { conflict, invalid } from '../../errors';

/** A day that is to be changed, with all that bears on the change. */
export interface Surroundings {
  employeeId: string;
  day: DayRecord;
  /** The days that a shift of this one can reach, or be reached by. Oldest first. */
  around: DayRecord[];
  standing: Standing;
  now: number;
}

/** The fields of the caller's input, under which a fault is reported. */
export interface ChangeFields {
  voided: string;
  added(index: number): string;
}

export type Signature = Pick<Correction, 'reason' | 'author' | 'createdAt' | 'requestedBy'>;

export interface ChangePlan extends DayPreview {
  facts: { date: IsoDate; fact: DayFact }[];
}

function addedEvent(
  employeeId: string,
  date: IsoDate,
  { kind, at }: NewEvent,
): AttendanceEvent & { correctionId: string } {
  const id = newId();
  return {
    ...{ id, employeeId, clientId: id, kind, date, deviceTime: at, serverTime: at, occurredAt: at },
    ...{ lat: null, lng: null, accuracyM: null, locationId: null, site: null, distanceM: null, withinRadius: false },
    note: null,
    syncState: 'synced',
    flags: [],
    correctionId: newId(),
  };
}

const inTimeOrder = (events: NewEvent[]): NewEvent[] => [...events].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

/** Voids first, then adds. It throws the refusal of a change that cannot be made. */
export function planChange(
  at: Surroundings,
  change: DayChange,
  fields: ChangeFields,
  signature: Signature,
): ChangePlan {
  const { employeeId, around, now } = at;
  const facts: ChangePlan['facts'] = [];
  let { day } = at;
  const record = (fact: DayFact, date = day.date): void => {
    facts.push({ date, fact });
    if (date === day.date) day = withFact(day, fact);
  };

  for (const eventId of new Set(change.voidEventIds)) {
    const target = day.events.find(({ id }) => id === eventId);
    if (!target) throw invalid({ [fields.voided]: 'This day has no such event.' });
    if (target.voided) throw conflict('This event is already void.');
    record({ type: 'correction', correction: { id: newId(), action: 'void', eventId, ...signature } });
  }

  for (const typed of inTimeOrder(change.add)) {
    const [{ kind }, moment] = [typed, momentFor(typed, day)];
    if (!moment) throw conflict(`This day already has a clock-${kind} at that time.`);
    const problem = additionProblem({ kind, at: moment }, day, around, now);
    if (problem) throw invalid({ [fields.added(change.add.indexOf(typed))]: problem });

    const event = addedEvent(employeeId, day.date, { kind, at: moment });
    const isUsed = (tap: AttendanceEvent): boolean => tap.kind === kind && !tap.usedBy && happenedAt(tap, typed.at);
    const tapDay = [day, ...around].find(({ refused }) => refused.some(isUsed));
    const usesTapId = tapDay?.refused.find(isUsed)?.id;
    const correction: Correction = {
      id: event.correctionId,
      action: 'add',
      eventId: event.id,
      usesTapId,
      ...signature,
    };
    record({ type: 'event', event: { ...event, flags: scheduleFlags(event, day, false, at.standing) } });
    for (const date of new Set([day.date, tapDay?.date ?? day.date])) record({ type: 'correction', correction }, date);
  }
  return { before: summariseDay(at.day, now), after: summariseDay(day, now), facts };
}

/** Refused taps bear on no figure, and an old day can hold megabytes of them. */
export function previewOf({ before, after }: ChangePlan): DayPreview {
  return { before: { ...before, refused: [] }, after: { ...after, refused: [] } };
}

/** What is left of a change on a day that may have had part of it done since. */
export function stillToDo({ add, voidEventIds }: DayChange, day: DayRecord): DayChange {
  const kept = day.events.filter(({ id }) => !voidEventIds.includes(id));
  return {
    voidEventIds: voidEventIds.filter((id) => day.events.some((event) => event.id === id && !event.voided)),
    add: add.filter((event) => momentFor(event, { ...day, events: kept }) !== null),
  };
}

/** The figures after a change, from the day alone. */
export function outcomeOf(day: AttendanceDay, change: DayChange, now: number): DayOutcome {
  let changed: DayRecord = {
    ...day,
    fixes: [],
    events: day.events.filter(({ id }) => !change.voidEventIds.includes(id)),
  };
  for (const typed of inTimeOrder(change.add)) {
    const at = momentFor(typed, changed);
    if (at) changed = withEvent(changed, addedEvent('', day.date, { ...typed, at }));
  }
  const { clockIn, clockOut, workedMinutes, incomplete, flags } = summariseDay(changed, now);
  return { clockIn, clockOut, workedMinutes, incomplete, flags };
}
