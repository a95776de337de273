import type { Time } from './types';

export const MINUTES_PER_DAY = 24 * 60;

/** Returns the minutes since midnight. */
export function toMinutes(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes since midnight to a time, wrapping at 24:00. */
export function toTime(minutes: number): Time {
  const hours = Math.floor(minutes / 60) % 24;
  return `${padTwoDigits(hours)}:${padTwoDigits(minutes % 60)}`;
}

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}
