import { clamp } from '../../../src/lib/math';
import { getSceneState, type Scene } from './scene';

export const SAMPLE_RATE = 16_000;

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const SYLLABLE_MS = 200;

/** The amplitude of each syllable of a six-second loop. Zeros are the gaps between phrases. */
const SYLLABLE_AMPLITUDES = [
  [0, 0, 0, 0, 0.9, 1, 0.6, 0.85, 0.7, 0.95, 0.55],
  [0, 0, 1, 0.65, 0.8, 0.95, 0.6, 1, 0.7],
  [0, 0, 0.8, 0.6, 1, 0.7, 0.9, 0.65, 0.85, 0],
].flat();

const LOOP_SAMPLE_COUNT = SYLLABLE_AMPLITUDES.length * SYLLABLE_MS * SAMPLES_PER_MS;

/** Returns the voice's amplitude, from 0 to 1. */
export function getVoiceEnvelope(timeMs: number): number {
  const position = timeMs / SYLLABLE_MS;
  const amplitude = SYLLABLE_AMPLITUDES[Math.floor(position) % SYLLABLE_AMPLITUDES.length] ?? 0;
  return amplitude * Math.sin(Math.PI * (position % 1));
}

/** Returns a hum with a gliding pitch and timbre, shaped into syllables, with a peak of 1. */
function createVoiceLoop(): Float32Array {
  let phase = 0;
  return new Float32Array(LOOP_SAMPLE_COUNT).map((_, index) => {
    const timeMs = index / SAMPLES_PER_MS;
    const pitchHz = 195 + 25 * Math.sin(timeMs / 310) + 12 * Math.sin(timeMs / 70);
    const modulationIndex = 1.4 + 0.8 * Math.sin(timeMs / 110);
    phase += (2 * Math.PI * pitchHz) / SAMPLE_RATE;
    return getVoiceEnvelope(timeMs) * Math.sin(phase + modulationIndex * Math.sin(2 * phase));
  });
}

/** Returns white noise with an RMS of 1, from a Lehmer generator so that every run is the same. */
function createNoiseLoop(): Float32Array {
  const modulus = 2 ** 31 - 1;
  let seed = 1;
  return new Float32Array(LOOP_SAMPLE_COUNT).map(() => {
    seed = (seed * 48_271) % modulus;
    return Math.sqrt(3) * ((2 * seed) / modulus - 1);
  });
}

let loops: { voice: Float32Array; noise: Float32Array } | undefined;

/** Returns the scene's sound from `startMs` on. Both times are non-negative integers. */
export function synthesizeAudio(
  scene: Scene,
  startMs: number,
  durationMs: number,
): Float32Array<ArrayBuffer> {
  const { voice, noise } = (loops ??= { voice: createVoiceLoop(), noise: createNoiseLoop() });
  const samples = new Float32Array(durationMs * SAMPLES_PER_MS);
  const blockLength = 20 * SAMPLES_PER_MS;
  let voiceGain = 0;
  let noiseGain = 0;

  for (let index = 0; index < samples.length; index++) {
    if (index % blockLength === 0) {
      const state = getSceneState(scene, startMs + index / SAMPLES_PER_MS);
      voiceGain = 10 ** (state.voicePeakDbfs / 20);
      noiseGain = 10 ** (state.noiseRmsDbfs / 20);
    }
    const loopIndex = (startMs * SAMPLES_PER_MS + index) % LOOP_SAMPLE_COUNT;
    const sample = (voice[loopIndex] ?? 0) * voiceGain + (noise[loopIndex] ?? 0) * noiseGain;
    samples[index] = clamp(sample, -1, 1);
  }
  return samples;
}
