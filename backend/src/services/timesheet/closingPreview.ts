import type { IsoDate } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import { firstOpenDate, type ClosingPreview } from '@/domain/timesheet/closings';
import { employedSpans, isWithin } from '@/domain/timesheet/employment';
import type { DateRange } from '@/domain/timesheet/timesheet';
import { totalsOf } from '@/domain/timesheet/totals';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { Actor } from '../auth/sessions';
import { calendarOf } from '../schedule/calendars';
import { requirePast } from './closings';
import { everyonesRows } from './openPart';

const MAX_PEOPLE_LISTED = 20;

async function countPendingRequests(db: Db, companyId: string, { from, to }: DateRange): Promise<number> {
  const { count } = await db
    .selectFrom('requests')
    .leftJoin('leaveDetails', 'leaveDetails.requestId', 'requests.id')
    .leftJoin('permissionDetails', 'permissionDetails.requestId', 'requests.id')
    .select(db.fn.countAll<number>().as('count'))
    .where('status', '=', 'pending')
    .where('companyId', '=', companyId)
    .where(({ fn }) => fn.coalesce('startDate', 'date'), '<=', to)
    .where(({ fn }) => fn.coalesce('endDate', 'date'), '>=', from)
    .executeTakeFirstOrThrow();
  return count;
}

export async function previewClosing(
  context: Context,
  actor: Actor,
  through: IsoDate,
  signal: AbortSignal,
): Promise<ClosingPreview> {
  requirePast(context, actor, through);
  const [db, now, { workplace, company }] = [context.store.read, context.now(), actor];
  const range = { from: firstOpenDate(company.closedThrough), to: through };
  const preview: ClosingPreview = {
    totals: totalsOf([]),
    pendingFixes: 0,
    pendingRequests: 0,
    peopleMidDay: 0,
    peopleToCheck: 0,
    people: [],
  };
  if (range.from > range.to) return preview;

  for await (const batch of everyonesRows({ db, workplace, now }, range)) {
    signal.throwIfAborted();
    for (const { person, employment, days } of batch) {
      const { searchText, locationIds, ...employee } = person;
      const { isWorkday, dayEnds } = scheduleFor(calendarOf(workplace, person.id), through);
      if (isWorkday && Date.parse(dayEnds) > now && isWithin(employedSpans(employment), through))
        preview.peopleMidDay++;
      preview.totals = totalsOf(days, preview.totals);
      preview.pendingFixes += days.filter(({ flags }) => flags.includes('fix_requested')).length;
      const totals = totalsOf(days);
      if (totals.status !== 'complete' && ++preview.peopleToCheck <= MAX_PEOPLE_LISTED)
        preview.people.push({ employee, totals });
    }
  }
  return { ...preview, pendingRequests: await countPendingRequests(db, company.id, range) };
}
