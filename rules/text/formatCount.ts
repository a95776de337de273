/** Formats a count with its regular English noun: "1 lesson", "5,000 lessons". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
