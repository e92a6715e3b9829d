import { AUDIO_WINDOW_MS, SAMPLE_INTERVAL_MS } from '../../src/analysis/types';
import { DEFAULT_WPM } from '../../src/prompter/pace';
import type { Script } from '../../src/storage/models';
import { measureAudioLevel } from '../capture/measure-audio-level';
import {
  getFaceBox,
  getSceneState,
  SCENE_DURATION_MS,
  type Scene,
} from '../capture/simulated/scene';
import { synthesizeAudio } from '../capture/simulated/synthesize-audio';
import { replayTrace, type ReplayResult } from '../replay/replay-trace';
import type { Trace } from '../replay/trace';

/** The mean luminance of the drawing's face box at full brightness. */
const FACE_LUMINANCE = 0.42;

function listTimes(durationMs: number, intervalMs: number): number[] {
  return Array.from(
    { length: Math.ceil(durationMs / intervalMs) },
    (_, index) => index * intervalMs,
  );
}

function createFrames(scene: Scene, durationMs: number): Trace['frames'] {
  return listTimes(durationMs, SAMPLE_INTERVAL_MS).map((tMs) => {
    const state = getSceneState(scene, tMs);
    const face = getFaceBox(state);
    if (face === null) return { tMs, face };
    return { tMs, face, meanLuminance: FACE_LUMINANCE * state.brightness, clippedRatio: 0 };
  });
}

/** Synthesizes one loop of the scene, and repeats its levels for the rest of `durationMs`. */
function createAudioWindows(scene: Scene, durationMs: number): Trace['audioWindows'] {
  const loopWindows = listTimes(SCENE_DURATION_MS, AUDIO_WINDOW_MS).map((tMs) => ({
    tMs,
    ...measureAudioLevel(synthesizeAudio(scene, tMs, AUDIO_WINDOW_MS)),
  }));
  return listTimes(durationMs, SCENE_DURATION_MS)
    .flatMap((loopMs) => loopWindows.map((level) => ({ ...level, tMs: loopMs + level.tMs })))
    .filter(({ tMs }) => tMs < durationMs);
}

/** Runs the sensor trace of `scene` through the app's own analysis. */
export function replayScene(
  scene: Scene,
  script: Script | null,
  durationMs: number,
  hasMicrophone = true,
): ReplayResult {
  return replayTrace({
    script: script?.body ?? '',
    wpm: script?.wpm ?? DEFAULT_WPM,
    durationMs,
    frames: createFrames(scene, durationMs),
    audioWindows: hasMicrophone ? createAudioWindows(scene, durationMs) : null,
  });
}
