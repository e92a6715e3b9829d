export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getStartOfDay(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** Counts local calendar days. Rounding absorbs the odd hour of a daylight saving change. */
export function countDaysBetween(earlier: number, later: number): number {
  return Math.round((getStartOfDay(later) - getStartOfDay(earlier)) / DAY_MS);
}
