import type { Sample } from './types';

export type ScorePoint = Pick<Sample, 'tMs' | 'live'>;

/**
 * Reduces the live score to at most `2 * bucketCount + 2` points. Each bucket keeps its lowest and
 * highest sample, so no dip disappears, and the first and last samples are always kept.
 */
export function downsampleScores(
  samples: readonly ScorePoint[],
  bucketCount: number,
): ScorePoint[] {
  const bucketSize = Math.ceil(samples.length / bucketCount);
  const kept = new Set([...samples.slice(0, 1), ...samples.slice(-1)]);
  for (let start = 0; start < samples.length; start += bucketSize) {
    const bucket = samples.slice(start, start + bucketSize);
    kept.add(bucket.reduce((lowest, point) => (point.live < lowest.live ? point : lowest)));
    kept.add(bucket.reduce((highest, point) => (point.live >= highest.live ? point : highest)));
  }
  return [...kept].map(({ tMs, live }) => ({ tMs, live })).sort((a, b) => a.tMs - b.tMs);
}
