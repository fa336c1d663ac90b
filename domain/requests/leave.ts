import type { FieldErrors } from '../contract/api';
import { scheduleFor, type Calendar } from '../schedule/schedule';
import { formatDate, plural } from '../common/format';
import { balanceIn, isUnpaid, type LeaveBalance, type LeaveType } from './leaveTypes';
import { joinDateErrors, type Requester } from './requestRules';
import type { DateRange, LeaveDates, RequestStatus } from './requests';
import { formatDateRange } from './requestText';
import { datesFromTo, daysBetween, type IsoDate } from '../common/time';

/** Two years, which covers parental leave and sabbaticals. */
const MAX_LEAVE_SPAN_DAYS = 731;

/** Leave in these states keeps its dates from being asked for again. */
export const BOOKED: RequestStatus[] = ['pending', 'approved'];

interface LeaveDay {
  date: IsoDate;
  days: number;
}

export const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));

type Leave = DateRange & { returned?: DateRange[] };

const isWithin = (date: IsoDate, { startDate, endDate }: DateRange): boolean => startDate <= date && date <= endDate;

/** Whether the date is among the leave's, and has not been given back. */
export function holdsDate(leave: Leave, date: IsoDate): boolean {
  return isWithin(date, leave) && !leave.returned?.some((range) => isWithin(date, range));
}

export function sharedDates(one: DateRange, other: DateRange): IsoDate[] {
  const first = one.startDate > other.startDate ? one.startDate : other.startDate;
  return datesFromTo(first, one.endDate < other.endDate ? one.endDate : other.endDate);
}

export function takesAnyOf(leave: Leave, dates: DateRange): boolean {
  return sharedDates(leave, dates).some((date) => holdsDate(leave, date));
}

/** The workdays that leave takes. Both the balance and the person's history are written from this one list. */
export function leaveDays(leave: LeaveDates & Leave, calendar: Calendar): LeaveDay[] {
  const { startDate, endDate, startHalf, endHalf } = leave;
  const isHalf = (date: IsoDate): boolean => (startHalf && date === startDate) || (endHalf && date === endDate);
  return datesFromTo(startDate, endDate)
    .filter((date) => holdsDate(leave, date) && scheduleFor(calendar, date).isWorkday)
    .map((date) => ({ date, days: isHalf(date) ? 0.5 : 1 }));
}

export function totalDays(taken: LeaveDay[]): number {
  return taken.reduce((sum, { days }) => sum + days, 0);
}

export function leaveDateErrors(dates: LeaveDates, calendar: Calendar): FieldErrors {
  const { startDate, endDate, startHalf, endHalf } = dates;
  if (endDate < startDate) return { endDate: 'The end date is before the start date.' };
  if (daysBetween(startDate, endDate) >= MAX_LEAVE_SPAN_DAYS) {
    return { endDate: `One request covers at most ${MAX_LEAVE_SPAN_DAYS} days.` };
  }
  const noHalfDay = (date: IsoDate): string => `${formatDate(date, 'long')} is not a workday, so it has no half day.`;
  if (startHalf && !scheduleFor(calendar, startDate).isWorkday) return { startHalf: noHalfDay(startDate) };
  if (endHalf && !scheduleFor(calendar, endDate).isWorkday) return { endHalf: noHalfDay(endDate) };
  if (startHalf && endHalf && startDate === endDate) {
    return { endHalf: 'Two half days off one date leave 0 days. Choose one half day.' };
  }
  return leaveDays(dates, calendar).length === 0 ? { endDate: 'These dates hold no working day.' } : {};
}

export function leaveErrors(dates: LeaveDates, requester: Requester): FieldErrors {
  return { ...joinDateErrors('startDate', dates.startDate, requester), ...leaveDateErrors(dates, requester.calendar) };
}

export function returnErrors({ from, to }: { from: IsoDate; to: IsoDate }, leave: DateRange): FieldErrors {
  const outside = `Choose a date within the leave, ${formatDateRange(leave)}.`;
  if (!isWithin(from, leave)) return { from: outside };
  if (!isWithin(to, leave)) return { to: outside };
  return to < from ? { to: 'The last date is before the first.' } : {};
}

export interface YearCharge {
  year: number;
  days: number;
  /** What the year has left before this leave; null for unpaid leave, which has no limit. */
  available: number | null;
}

/** Leave over New Year is charged to each year by its own days. */
export function chargesByYear(taken: LeaveDay[], type: LeaveType, balances: LeaveBalance[]): YearCharge[] {
  return [...new Set(taken.map(({ date }) => yearOf(date)))].map((year) => {
    const { entitled, used } = balanceIn(year, type, balances);
    const days = totalDays(taken.filter(({ date }) => yearOf(date) === year));
    return { year, days, available: isUnpaid(type) ? null : Math.max(0, entitled - used) };
  });
}

export function balanceProblem(charges: YearCharge[]): string | null {
  for (const { year, days, available } of charges) {
    if (available !== null && days > available) {
      return `This takes ${plural(days, 'day')} in ${year}, and the balance has ${plural(available, 'day')} left.`;
    }
  }
  return null;
}

type OtherLeave = Leave & { status: RequestStatus };

/** What keeps well-formed leave from being submitted: the person's other leave, and their balance. */
export function bookingErrors(dates: LeaveDates, others: OtherLeave[], charges: YearCharge[]): FieldErrors {
  const errors: FieldErrors = {};
  const clash = others.find((other) => BOOKED.includes(other.status) && takesAnyOf(other, dates));
  if (clash) errors.startDate = `These dates overlap your ${clash.status} leave on ${formatDateRange(clash)}.`;
  const shortfall = balanceProblem(charges);
  if (shortfall) errors.leaveTypeId = shortfall;
  return errors;
}
