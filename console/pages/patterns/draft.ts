import { mondayOf, shiftDate, weekdayOf, type IsoDate } from '@/domain/common/time';
import type { Company } from '@/domain/company/company';
import { MAX_CYCLE_DAYS } from '@/domain/schedule/patternRules';
import type { PatternDay, PatternFields, WorkPattern } from '@/domain/schedule/patterns';

/** A day that is switched off keeps its times, for when it is switched on again. */
export interface DayDraft {
  works: boolean;
  start: string;
  end: string;
}

export interface PatternDraft {
  name: string;
  rotation: boolean;
  cycleDays: string;
  firstDate: string;
  /** Always the longest cycle, so that shortening one for a moment loses nothing. */
  days: DayDraft[];
  timezone: string;
  graceMinutes: string;
  daysVary: boolean;
}

/** A new pattern starts as the company's hours. */
function companyWeek({ workdays, workStart }: Company, today: IsoDate): PatternFields {
  const firstDate = mondayOf(today);
  const days = Array.from({ length: 7 }, (_, index) =>
    workdays.includes(weekdayOf(shiftDate(firstDate, index))) ? { start: workStart } : null,
  );
  return { name: '', firstDate, days, timezone: null, graceMinutes: null, daysVary: false };
}

export function toDraft(pattern: WorkPattern | undefined, company: Company, today: IsoDate): PatternDraft {
  const { name, days, firstDate, timezone, graceMinutes, daysVary } = pattern ?? companyWeek(company, today);
  return {
    name,
    rotation: days.length !== 7,
    cycleDays: String(days.length),
    firstDate,
    days: Array.from({ length: MAX_CYCLE_DAYS }, (_, index) => {
      const day = days[index];
      return { works: !!day, start: day?.start ?? '', end: day?.end ?? '' };
    }),
    timezone: timezone ?? '',
    graceMinutes: String(graceMinutes ?? ''),
    daysVary,
  };
}

export function fromDraft({ rotation, cycleDays, days, timezone, graceMinutes, ...rest }: PatternDraft): PatternFields {
  const toDay = ({ works, start, end }: DayDraft): PatternDay =>
    works ? { start: start || undefined, end: end || undefined } : null;
  return {
    ...rest,
    days: days.slice(0, rotation ? Math.max(1, Number(cycleDays)) : 7).map(toDay),
    timezone: timezone || null,
    graceMinutes: graceMinutes ? Number(graceMinutes) : null,
  };
}
