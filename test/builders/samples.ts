import { SAMPLE_INTERVAL_MS, type Sample } from '../../src/analysis/types';

const PERFECT_SAMPLE: Sample = {
  tMs: 0,
  framing: 100,
  lighting: 100,
  audio: 100,
  live: 100,
  faceFound: true,
  faceX: 0.3,
  faceY: 0.21,
  faceW: 0.4,
  faceH: 0.3,
  meanLuminance: 0.5,
  dbfs: -8,
  voiced: true,
  noisy: false,
  prompterRunning: true,
  lineIndex: 0,
};

/** Returns consecutive samples that are perfect apart from their overrides. */
export function buildSamples(...runs: Partial<Sample>[][]): Sample[] {
  return runs.flat().map((overrides, index) => ({
    ...PERFECT_SAMPLE,
    tMs: index * SAMPLE_INTERVAL_MS,
    ...overrides,
  }));
}
