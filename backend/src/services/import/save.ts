import type { IsoDate } from '@/domain/common/time';
import { dateAt } from '@/domain/schedule/schedule';
import { preparedInsert } from '../../database/prepared';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { mapInTurns } from '../common/turns';
import { loadWorkplace } from '../company/companies';
import { savePeople } from '../people/saving';
import { saveAssignments } from '../schedule/assignments';
import { calendarOf } from '../schedule/calendars';
import { movesSites, type Step } from './plan';
import type { Person } from './staff';

/** About ten milliseconds of writing, which is what a clock-in may have to wait. */
const PEOPLE_PER_BATCH = 100;

type Write = Person & { isNew: boolean; movesSites: boolean; movesPattern: boolean };

/** What one transaction stores. */
export interface Batch {
  people: Write[];
  now: number;
  today: IsoDate;
}

/** A row needs its new manager, and the row that gives up its email, stored no later than itself. */
async function needsOf(steps: Step[]): Promise<(step: Step) => Step[]> {
  const providers = new Map<string, Step>();
  await mapInTurns(steps, (step) => {
    const { before, after } = step;
    if (!before) providers.set(after.id, step);
    else if (before.email && before.email !== after.email) providers.set(before.email, step);
  });
  return ({ after }) => [after.managerId, after.email].flatMap((need) => providers.get(need ?? '') ?? []);
}

/** Administrators come first, so that no edit between two batches can leave the company without one. */
async function inSavingOrder(steps: Step[], needs: (step: Step) => Step[]): Promise<Map<Step, number>> {
  const [seen, places] = [new Set<Step>(), new Map<Step, number>()];
  await mapInTurns([...steps.filter(({ after }) => after.isAdmin), ...steps], (first) => {
    const path = seen.has(first) ? [] : [first];
    for (let step = path.pop(); step; step = path.pop()) {
      seen.add(step);
      const need = needs(step).find((each) => !seen.has(each));
      if (need) path.push(step, need);
      else places.set(step, places.size);
    }
  });
  return places;
}

/** Each batch can be stored once those before it are. Rows that need each other share a batch. */
export async function batchesOf(steps: Step[], time: Omit<Batch, 'people'>): Promise<Batch[]> {
  const needs = await needsOf(steps);
  const places = await inSavingOrder(steps, needs);
  let [people, reach] = [[] as Write[], 0];
  const batches: Batch[] = [{ ...time, people }];
  await mapInTurns(places, ([step, place]) => {
    if (place > reach && people.length >= PEOPLE_PER_BATCH) batches.push({ ...time, people: (people = []) });
    const { before, after } = step;
    const movesPattern = after.patternId !== (before?.patternId ?? null);
    people.push({ isNew: !before, movesSites: movesSites(step), movesPattern, ...after });
    reach = Math.max(reach, ...needs(step).map((need) => places.get(need) ?? 0));
  });
  return batches;
}

const insertLinks = preparedInsert('employeeLocations');
const insertAssignments = preparedInsert('patternAssignments');

async function saveSites(tx: Db, companyId: string, batch: Batch): Promise<void> {
  const people = batch.people.filter((person) => person.movesSites);
  const inUse = tx
    .selectFrom('workLocations')
    .select('id')
    .where('companyId', '=', companyId)
    .where('archived', '=', 0);
  for (const ids of inBatches(people.flatMap(({ id, isNew }) => (isNew ? [] : id)))) {
    await tx.deleteFrom('employeeLocations').where('employeeId', 'in', ids).where('locationId', 'in', inUse).execute();
  }
  const links = people.flatMap(({ id, locationIds }) =>
    locationIds.map((locationId) => ({ employeeId: id, locationId })),
  );
  await insertLinks(tx, links);
}

/** A new hire has no days to place again, and follows their pattern from the start. Others change over today. */
async function savePatterns(tx: Db, companyId: string, { people, now, today }: Batch): Promise<void> {
  const moving = people.filter((person) => person.movesPattern);
  const first = moving
    .filter(({ isNew }) => isNew)
    .map(({ id, patternId, joinDate }) => ({
      companyId,
      employeeId: id,
      fromDate: joinDate < today ? joinDate : today,
      patternId,
    }));
  await insertAssignments(tx, first);

  const known = moving.filter(({ isNew }) => !isNew);
  if (known.length === 0) return;
  const workplace = await loadWorkplace(
    tx,
    companyId,
    known.map(({ id }) => id),
  );
  const archived = workplace.patterns.filter((pattern) => pattern.archived).map(({ id }) => id);
  const changes = known
    .filter(({ patternId }) => !archived.includes(patternId ?? ''))
    .map(({ id, patternId }) => ({ employeeId: id, patternId, from: dateAt(calendarOf(workplace, id), now) }));
  await saveAssignments(tx, companyId, changes, now);
}

/** Whether every process has to learn of the batch at once, since people may be clocking by the calendars that it changes. */
export const changesCalendars = ({ people }: Batch): boolean =>
  people.some(({ isNew, movesPattern }) => movesPattern && !isNew);

export async function saveBatch(tx: Db, companyId: string, batch: Batch): Promise<void> {
  await savePeople(tx, companyId, batch.people, batch);
  await saveSites(tx, companyId, batch);
  await savePatterns(tx, companyId, batch);
}
