export function computeWeightedMean<Item extends { weight: number }>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  let sum = 0;
  let totalWeight = 0;
  for (const item of items) {
    sum += item.weight * getValue(item);
    totalWeight += item.weight;
  }
  return sum / totalWeight;
}

/** Returns the standard error of the weighted mean of independent `items`. */
export function computeStandardError(items: { weight: number; standardError: number }[]): number {
  let variance = 0;
  let totalWeight = 0;
  for (const { weight, standardError } of items) {
    variance += (weight * standardError) ** 2;
    totalWeight += weight;
  }
  return Math.sqrt(variance) / totalWeight;
}
