import { foldedWords } from '@/domain/common/search';
import { daysBetween, latestOf } from '@/domain/common/time';
import type { Page } from '@/domain/contract/api';
import { firstOpenDate } from '@/domain/timesheet/closings';
import { weeksOf } from '@/domain/timesheet/ranges';
import type { DateRange, PersonTimesheet, TimesheetDay, TimesheetSummary } from '@/domain/timesheet/timesheet';
import { totalsOf } from '@/domain/timesheet/totals';
import type { Context } from '../../context';
import { inBatches } from '../../database/values';
import { pageOf, type Paging } from '../common/paging';
import { mapInTurns, readAhead } from '../common/turns';
import type { Workplace } from '../company/companies';
import { byName } from '../people/everyone';
import { closedPart } from './closedPart';
import { copiedClosings } from './copying';
import { openPart } from './openPart';
import { DAYS_PER_TURN, type Part, type SheetPerson } from './part';

interface Filters {
  search?: string;
  employeeId?: string;
  department?: string;
  locationId?: string;
}

export interface Timesheet {
  range: DateRange;
  /** Oldest first. */
  parts: Part[];
  /** Those who pass the filters, by name. */
  people: SheetPerson[];
  departments: string[];
}

export async function openTimesheet(
  context: Context,
  workplace: Workplace,
  range: DateRange,
  { search = '', employeeId, department, locationId }: Filters,
): Promise<Timesheet> {
  const [db, wanted] = [context.store.read, { employeeId, withSites: !!locationId }];
  const closings = await copiedClosings(context, workplace.company.id);
  const parts: Part[] = [];
  for (const { id, from, to } of closings.filter((each) => each.from <= range.to && each.to >= range.from)) {
    parts.push(
      await closedPart(db, id, { from: latestOf(from, range.from), to: to < range.to ? to : range.to }, wanted),
    );
  }
  const open = { from: latestOf(range.from, firstOpenDate(closings.at(-1)?.to ?? null)), to: range.to };
  if (open.from <= open.to) parts.push(await openPart({ db, workplace, now: context.now() }, open, wanted));

  // A person is as the latest part has them, so that the departments' timesheets list nobody twice.
  const latest = new Map<string, SheetPerson>();
  for (const part of parts) await mapInTurns(part.people, (person) => latest.set(person.id, person));
  const [everyone, words] = [[...latest.values()], foldedWords(search)];
  const people = everyone
    .filter((person) => !department || person.department === department)
    .filter(({ locationIds }) => !locationId || locationIds.includes(locationId))
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .sort(byName);
  return { range, parts, people, departments: [...new Set(everyone.map((person) => person.department))].sort() };
}

function sheetOf(
  { searchText, locationIds, ...employee }: SheetPerson,
  days: TimesheetDay[],
  weeks: DateRange[],
): PersonTimesheet {
  const totalsIn = ({ from, to }: DateRange): PersonTimesheet['weeks'][number] =>
    Object.assign(totalsOf(days.filter(({ date }) => date >= from && date <= to)), { from, to });
  return { employee, days, totals: totalsOf(days), weeks: weeks.map(totalsIn) };
}

export function sheetsOf({ range, parts, people }: Timesheet): AsyncGenerator<PersonTimesheet[]> {
  const weeks = weeksOf(range);
  const peoplePerTurn = Math.ceil(DAYS_PER_TURN / (daysBetween(range.from, range.to) + 7));
  return readAhead(inBatches(people, peoplePerTurn), async (batch) => {
    const rows = await Promise.all(parts.map((part) => part.daysOf(batch.map(({ id }) => id))));
    const daysOf = (id: string): TimesheetDay[] =>
      ([] as TimesheetDay[]).concat(...rows.map((part) => part.get(id) ?? []));
    return batch.map((person) => sheetOf(person, daysOf(person.id), weeks));
  });
}

export async function timesheetPage(
  sheet: Timesheet,
  paging: Paging,
): Promise<Page<PersonTimesheet> & TimesheetSummary> {
  const { range, parts, people, departments } = sheet;
  const items: PersonTimesheet[] = [];
  const shown = people.slice(paging.cursor, paging.cursor + paging.limit);
  for await (const batch of sheetsOf({ ...sheet, people: shown })) items.push(...batch);
  let daysAwaitingReview = 0;
  for (const part of parts) daysAwaitingReview += await part.countAwaitingReview();
  return { ...pageOf(items, paging, people.length), ...range, daysAwaitingReview, departments };
}
