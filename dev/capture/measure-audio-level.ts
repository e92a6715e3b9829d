import type { AudioLevel } from '../../src/analysis/types';

/** The level that the phones' meters report for digital silence. */
const DIGITAL_SILENCE_DBFS = -160;

function convertToDbfs(amplitude: number): number {
  return Math.max(DIGITAL_SILENCE_DBFS, 20 * Math.log10(amplitude));
}

export function measureAudioLevel(samples: Float32Array): AudioLevel {
  let peak = 0;
  let squareSum = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    peak = Math.max(peak, Math.abs(sample));
    squareSum += sample * sample;
  }
  return {
    peakDbfs: convertToDbfs(peak),
    rmsDbfs: convertToDbfs(Math.sqrt(squareSum / samples.length)),
  };
}
