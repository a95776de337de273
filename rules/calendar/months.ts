import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { weakMapMemoize } from 'reselect';

import { DAYS_PER_WEEK, getWeekday, listDaysOfWeek, shiftDay, toDate, toDay } from './days';
import { padTwoDigits } from './times';
import type { Day, Month } from './types';

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function getYear(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

export function getDayInMonth(month: Month, dayOfMonth: number): Day {
  return `${month}-${padTwoDigits(dayOfMonth)}`;
}

// Date arithmetic is slow without a JIT, and the same few months are queried for every student.

export const countDaysInMonth = weakMapMemoize((month: Month): number =>
  getDaysInMonth(toDate(getDayInMonth(month, 1))),
);

export const shiftMonth = weakMapMemoize((month: Month, monthCount: number): Month =>
  getMonth(toDay(addMonths(toDate(getDayInMonth(month, 1)), monthCount))),
);

const listOccurrencesInMonth = weakMapMemoize((month: Month, weekday: number): readonly Day[] => {
  const firstOffset = (weekday - getWeekday(getDayInMonth(month, 1)) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = countDaysInMonth(month);
  const days: Day[] = [];
  for (let dayOfMonth = 1 + firstOffset; dayOfMonth <= dayCount; dayOfMonth += DAYS_PER_WEEK) {
    days.push(getDayInMonth(month, dayOfMonth));
  }
  return days;
});

export function getLastDayInMonth(month: Month): Day {
  return getDayInMonth(month, countDaysInMonth(month));
}

/** Lists `first` through `last`, inclusive. Empty if `last` precedes `first`. */
export function listMonths(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

/** Lists the days from `first` through `last` that fall on `weekday`. */
export function listWeekdayOccurrences(weekday: number, first: Day, last: Day): Day[] {
  return listMonths(getMonth(first), getMonth(last))
    .flatMap((month) => listOccurrencesInMonth(month, weekday))
    .filter((day) => day >= first && day <= last);
}

/** Lists the whole weeks that cover `month`. */
export function listWeeksOfMonth(month: Month, weekStart: number): Day[][] {
  const [firstDay] = listDaysOfWeek(getDayInMonth(month, 1), weekStart);
  const weeks: Day[][] = [];
  for (let day = firstDay; day <= getLastDayInMonth(month); day = shiftDay(day, DAYS_PER_WEEK)) {
    weeks.push(listDaysOfWeek(day, weekStart));
  }
  return weeks;
}
