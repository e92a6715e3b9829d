import { computeMean } from '../lib/math';
import { SAMPLE_INTERVAL_MS, type Moment, type Sample } from './types';

export const MAX_MOMENT_COUNT = 3;
const MIN_MOMENT_SCORE = 60;

const MOMENT_MS = 5000;
const WINDOW_SAMPLE_COUNT = MOMENT_MS / SAMPLE_INTERVAL_MS;

/**
 * Returns one sort key for each window start: the sum of `live`, with the count of voiced samples
 * as a tie-break that can never outweigh one point. A window below the minimum score gets -1.
 */
function computeWindowKeys(samples: readonly Sample[]): Int32Array {
  const scale = WINDOW_SAMPLE_COUNT + 1;
  const minimumKey = MIN_MOMENT_SCORE * WINDOW_SAMPLE_COUNT * scale;
  const sampleKeys = samples.map(({ live, voiced }) => live * scale + (voiced ? 1 : 0));
  const windowKeys = new Int32Array(samples.length - WINDOW_SAMPLE_COUNT + 1);
  let key = 0;
  for (let index = 0; index < sampleKeys.length; index++) {
    const startIndex = index - WINDOW_SAMPLE_COUNT + 1;
    key += sampleKeys[index] ?? 0;
    if (startIndex < 0) continue;
    windowKeys[startIndex] = key >= minimumKey ? key : -1;
    key -= sampleKeys[startIndex] ?? 0;
  }
  return windowKeys;
}

function findMostFrequentLine(samples: readonly Sample[]): number | null {
  const counts = new Map<number | null, number>();
  for (const { lineIndex } of samples) counts.set(lineIndex, (counts.get(lineIndex) ?? 0) + 1);
  return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

function createMoment(samples: readonly Sample[], lengthMs: number, rank: number): Moment {
  const startMs = samples[0]?.tMs ?? 0;
  return {
    startMs,
    endMs: startMs + lengthMs,
    score: Math.round(computeMean(samples.map(({ live }) => live))),
    rank,
    lineIndex: findMostFrequentLine(samples),
  };
}

/** Picks the best non-overlapping 5 s windows, greedily. A shorter take is its own one moment. */
export function findBestMoments(samples: readonly Sample[], durationMs: number): Moment[] {
  if (samples.length === 0) return [];
  if (samples.length < WINDOW_SAMPLE_COUNT) return [createMoment(samples, durationMs, 1)];

  const windowKeys = computeWindowKeys(samples);
  const moments: Moment[] = [];
  for (let rank = 1; rank <= MAX_MOMENT_COUNT; rank++) {
    const bestKey = windowKeys.reduce((best, key) => (key > best ? key : best));
    if (bestKey < 0) break;
    const startIndex = windowKeys.indexOf(bestKey);
    const endIndex = startIndex + WINDOW_SAMPLE_COUNT;
    moments.push(createMoment(samples.slice(startIndex, endIndex), MOMENT_MS, rank));
    windowKeys.fill(-1, Math.max(0, startIndex - WINDOW_SAMPLE_COUNT + 1), endIndex);
  }
  return moments;
}
