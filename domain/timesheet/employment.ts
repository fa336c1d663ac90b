import { shiftDate, type IsoDate } from '../common/time';

/** Dates from one to the other, both included. Null is no end. */
export interface DateSpan {
  from: IsoDate;
  to: IsoDate | null;
}

export interface Employment {
  joinDate: IsoDate;
  /** The last day of employment. */
  leavingDate: IsoDate | null;
  /** The dates between leaving and returning. */
  gaps: { from: IsoDate; to: IsoDate }[];
}

export const isWithin = (spans: DateSpan[], date: IsoDate): boolean =>
  spans.some(({ from, to }) => from <= date && date <= (to ?? date));

/** The parts of the spans that lie inside the bounds. */
export function clipSpans(spans: DateSpan[], bounds: DateSpan): DateSpan[] {
  return spans
    .map(({ from, to }) => ({
      from: from > bounds.from ? from : bounds.from,
      to: to === null || (bounds.to !== null && bounds.to < to) ? bounds.to : to,
    }))
    .filter(({ from, to }) => from <= (to ?? from));
}

export function employedSpans({ joinDate, leavingDate, gaps }: Employment): DateSpan[] {
  return gaps.reduce<DateSpan[]>(
    (spans, gap) => [
      ...clipSpans(spans, { from: joinDate, to: shiftDate(gap.from, -1) }),
      ...clipSpans(spans, { from: shiftDate(gap.to, 1), to: null }),
    ],
    [{ from: joinDate, to: leavingDate }],
  );
}

/** The dates on which a workday that passed without a clock event is "No record". */
export function dueSpans(employment: Employment, firstClockDate: IsoDate | null): DateSpan[] {
  return firstClockDate ? clipSpans(employedSpans(employment), { from: firstClockDate, to: null }) : [];
}
