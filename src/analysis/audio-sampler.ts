import type { AudioSample } from './audio-score';
import { SAMPLE_INTERVAL_MS, type AudioLevel } from './types';
import { createVoiceDetector, SILENCE_DBFS } from './voice-detector';

export const LEVEL_SAMPLE_COUNT = 2000 / SAMPLE_INTERVAL_MS;

const MIN_VOICED_WINDOW_COUNT = 2;
const MAX_NOISE_FLOOR_DBFS = -45;

type AudioSampler = {
  /** Takes the next window, or null for a missing one. Returns whether it is voiced. */
  addWindow: (level: AudioLevel | null) => boolean;
  /** Drops the windows of the current sample, and keeps the histories. */
  restartSample: () => void;
  /** Ends the current sample. Returns null after 2 s without a valid reading. */
  closeSample: () => AudioSample | null;
};

export function isValidLevel(level: AudioLevel | null): level is AudioLevel {
  return level !== null && Number.isFinite(level.peakDbfs) && level.peakDbfs > SILENCE_DBFS;
}

/** Groups 100 ms audio windows into 500 ms samples. */
export function createAudioSampler(): AudioSampler {
  const voiceDetector = createVoiceDetector();
  let recentPeaks: number[] = [];
  let peakDbfs = SILENCE_DBFS;
  let voicedWindowCount = 0;
  let hasOnset = false;

  function restartSample(): void {
    peakDbfs = SILENCE_DBFS;
    voicedWindowCount = 0;
    hasOnset = false;
  }

  return {
    restartSample,

    addWindow(level) {
      const isValid = isValidLevel(level);
      if (isValid) peakDbfs = Math.max(peakDbfs, level.peakDbfs);
      const voiced = voiceDetector.addWindow(isValid ? level.rmsDbfs : null);
      if (voiced) voicedWindowCount++;
      hasOnset ||= voiceDetector.isOnset();
      return voiced;
    },

    closeSample() {
      recentPeaks = [...recentPeaks, peakDbfs].slice(-LEVEL_SAMPLE_COUNT);
      const sample = {
        peakDbfs: peakDbfs > SILENCE_DBFS ? peakDbfs : null,
        levelDbfs: Math.max(...recentPeaks),
        // The hangover alone is room tone, whose peak would widen the loudness spread.
        voiced: hasOnset && voicedWindowCount >= MIN_VOICED_WINDOW_COUNT,
        noisy: (voiceDetector.getNoiseFloor() ?? SILENCE_DBFS) > MAX_NOISE_FLOOR_DBFS,
      };
      restartSample();
      const isMeterLost =
        recentPeaks.length === LEVEL_SAMPLE_COUNT && sample.levelDbfs === SILENCE_DBFS;
      return isMeterLost ? null : sample;
    },
  };
}
