import { clamp, range, sumBy } from 'es-toolkit/math';

import { SIZE } from '@/constants/theme';
import { type LessonBlock, MIN_BLOCK_MINUTES } from '@/rules/schedule/dayLayout';

/** The gap between adjacent blocks. */
export const BLOCK_GAP = 2;
const BUSY_HOUR_HEIGHT = ((SIZE.touchTarget + BLOCK_GAP) * 60) / MIN_BLOCK_MINUTES;
const EMPTY_HOUR_HEIGHT = 20;

export interface HourRow {
  hour: number;
  height: number;
}

/** Lists the hours from the first block to the last. An hour without a lesson on any day is collapsed. */
export function listHourRows(blocks: LessonBlock[], fontScale: number): HourRow[] {
  const firstHour = Math.floor(Math.min(...blocks.map((block) => block.startMinutes)) / 60);
  const endHour = Math.ceil(Math.max(...blocks.map((block) => block.endMinutes)) / 60);
  return range(firstHour, endHour).map((hour) => {
    const isBusy = blocks.some(
      (block) => block.startMinutes < (hour + 1) * 60 && block.endMinutes > hour * 60,
    );
    return { hour, height: fontScale * (isBusy ? BUSY_HOUR_HEIGHT : EMPTY_HOUR_HEIGHT) };
  });
}

/** Returns the distance from the top of the grid to `minutes` after midnight. */
export function getVerticalOffset(hourRows: HourRow[], minutes: number): number {
  return sumBy(hourRows, ({ hour, height }) => height * clamp(minutes / 60 - hour, 0, 1));
}
