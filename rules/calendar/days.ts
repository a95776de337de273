import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

import { toTime } from './times';
import type { Day, Moment } from './types';

export const DAYS_PER_WEEK = 7;

/** Returns local noon of `day`: unlike midnight, noon exists on daylight-saving transition days. */
export function toDate(day: Day): Date {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function toMoment(date: Date): Moment {
  return {
    day: toDay(date),
    time: toTime(date.getHours() * 60 + date.getMinutes()),
    timestamp: date.toISOString(),
  };
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toDay(addDays(toDate(day), dayCount));
}

export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toDate(to), toDate(from));
}

export function getWeekday(day: Day): number {
  return toDate(day).getDay();
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

/** Lists the seven weekday numbers, starting at `weekStart`. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}

/** Lists the days of the week that contains `day`. */
export function listDaysOfWeek(day: Day, weekStart: number): Day[] {
  const weekdays = listWeekdays(weekStart);
  const dayIndex = weekdays.indexOf(getWeekday(day));
  return weekdays.map((_, index) => shiftDay(day, index - dayIndex));
}

/** Returns the later of two days, or of two months. */
export function getMaxDate(first: string, second: string): string {
  return first > second ? first : second;
}

/** Returns the earlier of two days, or of two months. */
export function getMinDate(first: string, second: string): string {
  return first < second ? first : second;
}
