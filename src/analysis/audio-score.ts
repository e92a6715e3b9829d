import { scoreRamp } from './ramp';

export const TARGET_PEAK_DBFS = { minimum: -12, maximum: -3 };
export const CLIPPING_PENALTY = 30;
export const NOISE_PENALTY = 25;

const ZERO_LEVEL_DBFS = -40;
const CLIPPING_DBFS = -1;

export type AudioSample = {
  /** The highest window peak of the sample. Null without a valid reading. */
  peakDbfs: number | null;
  /** The highest window peak of the last 2 s, so that a pause between sentences costs nothing. */
  levelDbfs: number;
  voiced: boolean;
  noisy: boolean;
};

export function isClipping(peakDbfs: number | null): boolean {
  return peakDbfs !== null && peakDbfs > CLIPPING_DBFS;
}

export function scoreLevel(levelDbfs: number): number {
  return scoreRamp(levelDbfs, ZERO_LEVEL_DBFS, TARGET_PEAK_DBFS.minimum);
}

export function scoreAudio({ peakDbfs, levelDbfs, noisy }: AudioSample): number {
  const penalty = (isClipping(peakDbfs) ? CLIPPING_PENALTY : 0) + (noisy ? NOISE_PENALTY : 0);
  return Math.round(Math.max(0, scoreLevel(levelDbfs) - penalty));
}
