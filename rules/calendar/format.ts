import { format } from 'date-fns/format';
import { weakMapMemoize } from 'reselect';

import { shiftDay, toDate } from './days';
import { getDayInMonth, getMonth, getYear } from './months';
import { toMinutes, toTime } from './times';
import type { Day, Month, Time } from './types';

const DAY_PATTERNS = {
  dayMonth: 'd MMM',
  short: 'EEE d MMM',
  shortWithYear: 'EEE d MMM yyyy',
  long: 'EEEE d MMMM',
  date: 'd MMMM yyyy',
};
const MONTH_PATTERNS = { initial: 'MMMMM', short: 'MMM', name: 'MMMM', long: 'MMMM yyyy' };
const WEEKDAY_PATTERNS = { initial: 'EEEEE', short: 'EEE', long: 'EEEE' };
const REFERENCE_SUNDAY: Day = '2023-01-01';

/** Memoized, because a list or a grid formats the same few days for every row. */
const formatWithPattern = weakMapMemoize((day: Day, pattern: string): string => format(toDate(day), pattern));

export function formatDay(day: Day, style: keyof typeof DAY_PATTERNS): string {
  return formatWithPattern(day, DAY_PATTERNS[style]);
}

/** Formats `day` in the short style, with its year only if that differs from the year of `today`. */
export function formatShortDay(day: Day, today: Day): string {
  return formatDay(day, getYear(day) === getYear(today) ? 'short' : 'shortWithYear');
}

export function formatRelativeDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === shiftDay(today, 1)) return 'Tomorrow';
  return formatShortDay(day, today);
}

export function formatDayRange(first: Day, last: Day): string {
  const firstPattern = getMonth(first) === getMonth(last) ? 'd' : 'd MMM';
  return `${formatWithPattern(first, firstPattern)} – ${formatWithPattern(last, 'd MMM yyyy')}`;
}

export function formatMonth(month: Month, style: keyof typeof MONTH_PATTERNS = 'long'): string {
  return formatWithPattern(getDayInMonth(month, 1), MONTH_PATTERNS[style]);
}

export function formatWeekday(weekday: number, style: keyof typeof WEEKDAY_PATTERNS): string {
  return formatWithPattern(shiftDay(REFERENCE_SUNDAY, weekday), WEEKDAY_PATTERNS[style]);
}

export function formatTimeRange(startTime: Time, durationMin: number): string {
  return `${startTime}–${toTime(toMinutes(startTime) + durationMin)}`;
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
