export const MIN_WPM = 80;
export const MAX_WPM = 220;
export const DEFAULT_WPM = 140;

const MIN_LINE_MS = 1000;

/** `wordCount` is in word equivalents. The result is not rounded. */
export function estimateDurationMs(wordCount: number, wpm: number): number {
  return (wordCount * 60_000) / wpm;
}

export function getLineDurationMs(wordCount: number, wpm: number): number {
  return Math.max(MIN_LINE_MS, estimateDurationMs(wordCount, wpm));
}
