import type { Day, Month } from '@/rules/calendar/types';
import type { Lesson, Payment, Student } from '@/rules/records/types';

import type { Studio } from './studio';

type MonthQuery<Value> = (studio: Studio, month: Month, today: Day) => Value;

interface CacheEntry<Value> {
  lessons: readonly Lesson[] | undefined;
  payments: readonly Payment[] | undefined;
  today: Day;
  value: Value;
}

/** Caches one result per month. `query` may read only the students and that month's lessons and payments. */
export function memoizeByMonth<Value>(query: MonthQuery<Value>): MonthQuery<Value> {
  const cachesByStudents = new WeakMap<readonly Student[], Map<Month, CacheEntry<Value>>>();

  return (studio, month, today) => {
    const lessons = studio.lessons.get(month);
    const payments = studio.payments.get(month);
    const cache = cachesByStudents.get(studio.students) ?? new Map<Month, CacheEntry<Value>>();
    const entry = cache.get(month);
    if (entry && entry.lessons === lessons && entry.payments === payments && entry.today === today)
      return entry.value;

    const value = query(studio, month, today);
    cache.set(month, { lessons, payments, today, value });
    cachesByStudents.set(studio.students, cache);
    return value;
  };
}
