import type { IsoDate } from '../common/time';

/** A recent day of one's own that lacks hours, and for which no fix has been asked. */
export interface DayGap {
  date: IsoDate;
  kind: 'incomplete' | 'no_record';
}
