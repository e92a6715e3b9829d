import { AUDIO_WINDOW_MS } from './types';

/** A live microphone's own noise is above this level, so a reading at or below it is invalid. */
export const SILENCE_DBFS = -100;

const HISTORY_WINDOW_COUNT = 10_000 / AUDIO_WINDOW_MS;
/** A meter's fade-in would make room tone look like a quiet voice. */
const WARM_UP_WINDOW_COUNT = 500 / AUDIO_WINDOW_MS;
const BASELINE_PERCENTILE = 0.1;
const MIN_VOICE_DBFS = -55;
const VOICE_MARGIN_DB = 6;
const HANGOVER_WINDOW_COUNT = 3;

type VoiceDetector = {
  /** Takes the RMS of the next window, or null for a missing one. Returns whether it is voiced. */
  addWindow: (rmsDbfs: number | null) => boolean;
  /** Whether the latest window was loud enough itself, rather than voiced by the hangover. */
  isOnset: () => boolean;
  /** The lowest RMS among the unvoiced windows of the last 10 s, or null when there is none. */
  getNoiseFloor: () => number | null;
};

export function createVoiceDetector(): VoiceDetector {
  // Ring buffers over the last 10 s. Infinity marks a slot that holds no reading.
  const levels = new Float64Array(HISTORY_WINDOW_COUNT).fill(Infinity);
  const unvoicedLevels = new Float64Array(HISTORY_WINDOW_COUNT).fill(Infinity);
  let windowIndex = -1;
  let lastOnsetIndex = -Infinity;

  function computeBaseline(): number {
    const sorted = levels.slice().sort();
    const firstEmptyIndex = sorted.indexOf(Infinity);
    const count = firstEmptyIndex === -1 ? sorted.length : firstEmptyIndex;
    return sorted[Math.floor(count * BASELINE_PERCENTILE)] ?? Infinity;
  }

  return {
    addWindow(rmsDbfs) {
      windowIndex++;
      const slot = windowIndex % HISTORY_WINDOW_COUNT;
      const isValid = rmsDbfs !== null && rmsDbfs > SILENCE_DBFS;
      const level = isValid ? rmsDbfs : Infinity;
      levels[slot] = windowIndex < WARM_UP_WINDOW_COUNT ? Infinity : level;

      if (isValid && level > MIN_VOICE_DBFS && level > computeBaseline() + VOICE_MARGIN_DB) {
        lastOnsetIndex = windowIndex;
      }
      const voiced = windowIndex - lastOnsetIndex <= HANGOVER_WINDOW_COUNT;
      unvoicedLevels[slot] = voiced ? Infinity : level;
      return voiced;
    },

    isOnset: () => lastOnsetIndex === windowIndex,

    getNoiseFloor() {
      const floor = Math.min(...unvoicedLevels);
      return floor === Infinity ? null : floor;
    },
  };
}
