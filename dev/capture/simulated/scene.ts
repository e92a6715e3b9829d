import type { Rectangle } from '../../../src/lib/geometry';
import { clamp } from '../../../src/lib/math';

/** What the simulated camera sees and hears. Positions are normalized to the unmirrored frame. */
export type SceneState = {
  faceCenterX: number;
  eyeLineY: number;
  faceHeight: number;
  /** Multiplies every pixel: 1 is the drawing as it is, 0 is black. */
  brightness: number;
  voicePeakDbfs: number;
  noiseRmsDbfs: number;
};

/** Overrides part of the state from `startMs` to `endMs`, with a transition inside each end. */
type Episode = { startMs: number; endMs: number; state: Partial<SceneState> };

export type Scene = {
  /** Overrides the ideal state throughout, the set-up check included. */
  baseState?: Partial<SceneState>;
  /** Timed from the start of a take, and repeated every SCENE_DURATION_MS. */
  episodes?: Episode[];
  isMeterLost?: boolean;
};

export const SCENE_DURATION_MS = 60_000;

const TRANSITION_MS = 600;
/** The face box of presenter.svg, as normalized width per normalized height. */
const FACE_WIDTH_RATIO = 1.22;
/** The position of the drawing's eyes, as a fraction of its face box's height. */
const EYE_OFFSET_RATIO = 0.4;

export const IDEAL_STATE: SceneState = {
  faceCenterX: 0.5,
  eyeLineY: 0.342,
  faceHeight: 0.28,
  brightness: 1,
  voicePeakDbfs: -8,
  noiseRmsDbfs: -66,
};

/** Eases from 0 outside `episode` to 1 inside it. */
function getEpisodeWeight({ startMs, endMs }: Episode, timeMs: number): number {
  const progress = clamp(Math.min(timeMs - startMs, endMs - timeMs) / TRANSITION_MS, 0, 1);
  return progress * progress * (3 - 2 * progress);
}

export function getSceneState({ baseState, episodes = [] }: Scene, timeMs: number): SceneState {
  const state = { ...IDEAL_STATE, ...baseState };
  for (const episode of episodes) {
    const weight = getEpisodeWeight(episode, timeMs % SCENE_DURATION_MS);
    if (weight === 0) continue;
    for (const [key, value] of Object.entries(episode.state) as [keyof SceneState, number][]) {
      state[key] += (value - state[key]) * weight;
    }
  }
  // The presenter sways a little.
  state.faceCenterX += 0.01 * Math.sin(timeMs / 900);
  state.eyeLineY += 0.002 * Math.sin(timeMs / 530);
  return state;
}

/** Returns null when the face's center is outside the frame. */
export function getFaceBox({ faceCenterX, eyeLineY, faceHeight }: SceneState): Rectangle | null {
  if (faceCenterX < 0 || faceCenterX > 1) return null;
  const width = faceHeight * FACE_WIDTH_RATIO;
  return {
    x: faceCenterX - width / 2,
    y: eyeLineY - faceHeight * EYE_OFFSET_RATIO,
    width,
    height: faceHeight,
  };
}
