let skippedMs = 0;

export function getMonotonicMs(): number {
  return performance.now() + skippedMs;
}

/** Moves the app's clock forward. The sensors and the video keep real time. */
export function skipTime(durationMs: number): void {
  skippedMs += durationMs;
}
