const DAY_MS = 24 * 60 * 60 * 1000;

export function getStartOfDay(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** Counts local calendar days. Rounding absorbs the odd hour of a daylight saving change. */
export function countDaysBetween(earlier: number, later: number): number {
  return Math.round((getStartOfDay(later) - getStartOfDay(earlier)) / DAY_MS);
}
