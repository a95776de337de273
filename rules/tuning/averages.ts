export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}
