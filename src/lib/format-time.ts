/** Formats a position as m:ss, or h:mm:ss from one hour on, rounding down. */
export function formatTimestamp(timeMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, timeMs) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes.padStart(2, '0')}:${seconds}`;
}

/** Formats a length like `formatTimestamp`, rounding to the nearest second. */
export function formatDuration(durationMs: number): string {
  return formatTimestamp(durationMs + 500);
}
