import { formatDate, plural } from '../common/format';
import type { IsoDate } from '../common/time';

/** A recent day of one's own that lacks hours, and for which no fix has been asked. */
export interface DayGap {
  date: IsoDate;
  kind: 'incomplete' | 'no_record';
}

/** How far back Home looks. */
export const RECENT_DAYS = 14;

const GAP_WORDS: Record<DayGap['kind'], { title: string; advice: string }> = {
  incomplete: { title: 'is incomplete', advice: 'A clock-in or clock-out is missing, so not all its hours count.' },
  no_record: { title: 'has no record', advice: 'If you worked that day, ask for its hours to be added.' },
};

export function describeGap({ date, kind }: DayGap, others: number): { title: string; message: string } {
  const { title, advice } = GAP_WORDS[kind];
  return {
    title: `${formatDate(date, 'long')} ${title}`,
    message: others > 0 ? `${advice} ${plural(others, 'earlier day')} to check after this one.` : advice,
  };
}
