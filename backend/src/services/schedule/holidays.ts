import { formatDate } from '@/domain/common/format';
import { latestOf, localDate, type IsoDate } from '@/domain/common/time';
import type { Holiday } from '@/domain/company/company';
import type { ChangedDays } from '@/domain/contract/schedule';
import { coincide, type HolidayRecord } from '@/domain/schedule/holidays';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { bit, newId } from '../../database/values';
import { found, invalid } from '../../errors';
import type { Judging } from '../clock/judgingAgain';
import { changeSchedules } from '../clock/scheduleChanges';
import { listHolidays, requireOpen, type Workplace } from '../company/companies';

type HolidayChanges = Partial<Omit<Holiday, 'id'>> & { takeAway?: boolean; preview?: boolean };

/** A date is past once it is over in any of the company's zones. */
function isPast(date: IsoDate, { company, patterns }: Workplace, now: number): boolean {
  const zones = patterns.flatMap(({ archived, versions }) => (archived ? [] : (versions.at(-1)?.timezone ?? [])));
  return date < latestOf(localDate(now, company.timezone), ...zones.map((zone) => localDate(now, zone)));
}

/** What the days on a holiday's date can tell of it. */
const effectOf = ({ date, name, patternIds }: Holiday): string => JSON.stringify([date, name, patternIds]);

/** Stores records in place of `former`, and answers the dates that are judged differently for it. */
async function replaceHoliday(
  tx: Db,
  workplace: Workplace,
  former: HolidayRecord | null,
  records: HolidayRecord[],
): Promise<Judging[]> {
  const { company, holidays, patterns } = workplace;
  const reasons = new Map<IsoDate, string>();
  const counting = records.filter(({ counts }) => counts);
  const formerEffect = former?.counts && effectOf(former);
  if (former?.counts && !counting.some((record) => effectOf(record) === formerEffect))
    reasons.set(former.date, 'is no longer a holiday');

  for (const holiday of counting.filter((record) => effectOf(record) !== formerEffect)) {
    const other = holidays.find((candidate) => candidate.id !== former?.id && coincide(holiday, candidate));
    if (other) throw invalid({ date: `This date is already a holiday: ${other.name}.` });
    reasons.set(holiday.date, reasons.has(holiday.date) ? 'is now a holiday for other people' : 'became a holiday');
  }
  for (const date of reasons.keys()) requireOpen(company, date);

  for (const { counts, archived, patternIds, ...holiday } of records) {
    if (patternIds.some((id) => id && !patterns.some((pattern) => pattern.id === id))) {
      throw invalid({ patternIds: 'Choose among the company’s work patterns.' });
    }
    const columns = { patternIds: JSON.stringify(patternIds), archived: bit(archived), kept: bit(archived && counts) };
    await tx
      .replaceInto('holidays')
      .values({ ...holiday, ...columns, companyId: company.id })
      .execute();
  }
  return [...reasons].map(([date, what]) => ({
    from: date,
    to: date,
    mode: 'judge',
    reason: `${formatDate(date, 'full')} ${what}`,
  }));
}

export async function addHoliday(
  context: Context,
  companyId: string,
  { preview, ...fields }: HolidayChanges & Pick<Holiday, 'date' | 'name'>,
): Promise<HolidayRecord & ChangedDays> {
  const holiday = { id: newId(), patternIds: [], ...fields, archived: false, counts: true };
  const changed = await changeSchedules(context, companyId, { preview }, (tx, workplace) =>
    replaceHoliday(tx, workplace, null, [holiday]),
  );
  return { ...holiday, ...changed };
}

/** Only `takeAway` makes a past date an ordinary day. Archived, a holiday stays there; moved, it leaves a copy there. */
export async function updateHoliday(
  context: Context,
  companyId: string,
  id: string,
  { preview, takeAway, ...changes }: HolidayChanges,
): Promise<HolidayRecord & ChangedDays> {
  let holiday: HolidayRecord | undefined;
  const changed = await changeSchedules(context, companyId, { preview }, async (tx, workplace) => {
    const former = found(
      (await listHolidays(tx, companyId)).find((record) => record.id === id),
      'Holiday',
    );
    const { date = former.date, archived = former.archived } = takeAway ? { ...changes, archived: true } : changes;
    const stays = former.counts && !takeAway && isPast(former.date, workplace, context.now());
    holiday = { ...former, ...changes, archived, counts: !archived || (stays && date === former.date) };
    const leftBehind = stays && date !== former.date ? [{ ...former, id: newId(), archived: true }] : [];
    return replaceHoliday(tx, workplace, former, [holiday, ...leftBehind]);
  });
  return { ...found(holiday, 'Holiday'), ...changed };
}
