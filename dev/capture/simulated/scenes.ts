import type { PreviewParameters } from '../../parameters';
import type { Scene } from './scene';

/** The scene for each value of the `scene` URL parameter. */
export const SCENES: Record<PreviewParameters['scene'], Scene> = {
  default: {
    episodes: [
      { startMs: 3500, endMs: 9500, state: { faceCenterX: 0.81 } },
      { startMs: 10_500, endMs: 16_500, state: { brightness: 0.45 } },
      { startMs: 17_500, endMs: 24_500, state: { voicePeakDbfs: -32 } },
    ],
  },
  good: {},
  noFace: { baseState: { faceCenterX: 2 } },
  clipping: { baseState: { voicePeakDbfs: 3 } },
  meterLost: { isMeterLost: true },
  // dev/public/demo-take.mp4 is a recording of this scene.
  demo: {
    baseState: { voicePeakDbfs: -17 },
    episodes: [
      { startMs: 4000, endMs: 15_000, state: { voicePeakDbfs: -32 } },
      { startMs: 9000, endMs: 17_000, state: { faceCenterX: 0.82, eyeLineY: 0.43 } },
      { startMs: 17_000, endMs: 25_000, state: { voicePeakDbfs: -14 } },
      { startMs: 25_000, endMs: 35_000, state: { brightness: 0.36 } },
      { startMs: 41_000, endMs: 50_000, state: { voicePeakDbfs: -33 } },
      { startMs: 43_000, endMs: 52_000, state: { eyeLineY: 0.58 } },
      { startMs: 51_000, endMs: 60_000, state: { voicePeakDbfs: -19 } },
    ],
  },
};
