export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN for an empty array. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the population standard deviation, or 0 for an empty array. */
export function computeStandardDeviation(values: readonly number[]): number {
  if (values.length === 0) return 0;
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

/** Splits the integer `total` into integers in proportion to the positive `weights`. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const weightSum = computeSum(weights);
  let cumulativeWeight = 0;
  let assigned = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const share = Math.round((total * cumulativeWeight) / weightSum) - assigned;
    assigned += share;
    return share;
  });
}
