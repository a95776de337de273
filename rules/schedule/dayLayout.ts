import { toMinutes } from '@/rules/calendar/times';
import type { Lesson } from '@/rules/records/types';

/** Shorter lessons are drawn at this length, so that they remain tappable. */
export const MIN_BLOCK_MINUTES = 30;

/** A lesson's position in a day column of the week grid. */
export interface LessonBlock {
  lesson: Lesson;
  startMinutes: number;
  endMinutes: number;
  laneIndex: number;
  laneCount: number;
}

/** Assigns overlapping lessons to side-by-side lanes. `lessons` are one day's, sorted by start. */
export function layOutDay(lessons: readonly Lesson[]): LessonBlock[] {
  const clusters: Omit<LessonBlock, 'laneCount'>[][] = [];

  for (const lesson of lessons) {
    const startMinutes = toMinutes(lesson.startTime);
    const endMinutes = startMinutes + Math.max(lesson.durationMin, MIN_BLOCK_MINUTES);
    const cluster = clusters.at(-1) ?? [];
    const busyLanes = cluster
      .filter((block) => block.endMinutes > startMinutes)
      .map((block) => block.laneIndex);

    let laneIndex = 0;
    while (busyLanes.includes(laneIndex)) laneIndex++;

    const block = { lesson, startMinutes, endMinutes, laneIndex };
    if (busyLanes.length === 0) clusters.push([block]);
    else cluster.push(block);
  }

  return clusters.flatMap((cluster) => {
    const laneCount = 1 + Math.max(...cluster.map((block) => block.laneIndex));
    return cluster.map((block) => ({ ...block, laneCount }));
  });
}
