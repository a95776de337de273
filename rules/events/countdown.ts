import { partition, sortBy } from 'es-toolkit/array';
import { weakMapMemoize } from 'reselect';

import { countDaysBetween } from '@/rules/calendar/days';
import type { Day } from '@/rules/calendar/types';
import type { Student, StudentEvent } from '@/rules/records/types';
import { getStudent } from '@/rules/studio/studio';

export function formatCountdown(date: Day, today: Day): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'D-Day';
  return dayCount > 0 ? `D-${dayCount}` : `D+${-dayCount}`;
}

/** Sorts upcoming events soonest first, followed by past events latest first. */
export function sortEvents(events: readonly StudentEvent[], today: Day): StudentEvent[] {
  const [upcoming, past] = partition(sortBy(events, ['date']), (event) => event.date >= today);
  return [...upcoming, ...past.reverse()];
}

/** Lists the events of active students from `today` on, soonest first. */
export const listUpcomingEvents = weakMapMemoize(
  (events: readonly StudentEvent[], students: readonly Student[], today: Day): readonly StudentEvent[] =>
    sortEvents(
      events.filter((event) => event.date >= today && !getStudent({ students }, event.studentId).archived),
      today,
    ),
);
