import { AUDIO_WINDOW_MS, type AudioLevel, type FaceMeasurement } from '../../src/analysis/types';
import type { Trace } from './trace';

type FrameInput = { tMs: number; face: FaceMeasurement | null };
type AudioInput = { tMs: number; level: AudioLevel | null };

function listFrameInputs({ frames }: Trace): FrameInput[] {
  return frames.map(({ tMs, face, meanLuminance, clippedRatio }) => ({
    tMs,
    face: face && { box: face, meanLuminance: meanLuminance ?? 0, clippedRatio: clippedRatio ?? 0 },
  }));
}

/** Fills each gap with missing readings, as the app's 100 ms timer does for a silenced meter. */
function listAudioInputs({ audioWindows, durationMs }: Trace): AudioInput[] {
  const windows = [...(audioWindows ?? [])].sort((a, b) => a.tMs - b.tMs);
  return windows.flatMap(({ tMs, ...level }, index) => {
    const endMs = Math.min(durationMs, windows[index + 1]?.tMs ?? durationMs);
    const slotCount = Math.max(1, Math.round((endMs - tMs) / AUDIO_WINDOW_MS));
    return Array.from({ length: slotCount }, (_, slot) => ({
      tMs: tMs + slot * AUDIO_WINDOW_MS,
      level: slot === 0 ? level : null,
    }));
  });
}

/** Returns the frames and audio windows that lie inside the take, in time order. */
export function listSensorInputs(trace: Trace): (FrameInput | AudioInput)[] {
  return [...listFrameInputs(trace), ...listAudioInputs(trace)]
    .filter(({ tMs }) => tMs < trace.durationMs)
    .sort((a, b) => a.tMs - b.tMs);
}
