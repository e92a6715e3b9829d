import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/calendar';
import type { Take } from '../../src/storage/models';
import type { Scene } from '../capture/simulated/scene';
import { SCENES } from '../capture/simulated/scenes';
import type { DemoScripts } from './create-demo-scripts';

export const ANALYZING_TAKE_ID = 'demo-analyzing';

type DemoTake = {
  id: string;
  scriptName: keyof DemoScripts | null;
  ageMs: number;
  durationMs: number;
  /** The input of the take's analysis. A take without a scene has no samples or scores. */
  scene?: Scene;
  hasMicrophone?: boolean;
  isFileMissing?: boolean;
  fields?: Partial<Pick<Take, 'state' | 'stopReason' | 'savedToGallery'>>;
};

const DIM_AND_QUIET_SCENE: Scene = {
  ...SCENES.demo,
  baseState: { voicePeakDbfs: -22, brightness: 0.55 },
};

const POOR_SCENE: Scene = {
  baseState: { faceHeight: 0.11, eyeLineY: 0.52, brightness: 0.28, voicePeakDbfs: -27 },
  episodes: [
    { startMs: 12_000, endMs: 17_000, state: { faceCenterX: 2 } },
    { startMs: 20_000, endMs: 38_000, state: { voicePeakDbfs: -90, noiseRmsDbfs: -41 } },
  ],
};

/** Newest first. */
export const DEMO_TAKES: DemoTake[] = [
  {
    id: 'demo-ready',
    scriptName: 'intro',
    ageMs: 3 * MINUTE_MS,
    durationMs: 60_000,
    scene: SCENES.demo,
  },
  {
    id: 'demo-previous',
    scriptName: 'intro',
    ageMs: 10 * MINUTE_MS,
    durationMs: 58_000,
    scene: DIM_AND_QUIET_SCENE,
    fields: { savedToGallery: true },
  },
  {
    id: 'demo-clean',
    scriptName: null,
    ageMs: DAY_MS,
    durationMs: 60_000,
    scene: { baseState: { voicePeakDbfs: -14 } },
  },
  {
    id: 'demo-silent',
    scriptName: 'recipe',
    ageMs: DAY_MS + 12 * MINUTE_MS,
    durationMs: 47_000,
    scene: DIM_AND_QUIET_SCENE,
    hasMicrophone: false,
  },
  {
    id: 'demo-poor',
    scriptName: 'recipe',
    ageMs: DAY_MS + 25 * MINUTE_MS,
    durationMs: 52_000,
    scene: POOR_SCENE,
  },
  {
    id: 'demo-interrupted',
    scriptName: 'recipe',
    ageMs: 6 * DAY_MS,
    durationMs: 22_000,
    scene: DIM_AND_QUIET_SCENE,
    fields: { stopReason: 'interruption' },
  },
  {
    id: 'demo-failed',
    scriptName: null,
    ageMs: 6 * DAY_MS + HOUR_MS,
    durationMs: 60_000,
    fields: { state: 'failed' },
  },
  {
    id: 'demo-missing',
    scriptName: 'intro',
    ageMs: 7 * DAY_MS,
    durationMs: 41_000,
    scene: { ...SCENES.demo, baseState: { voicePeakDbfs: -30, brightness: 0.3 } },
    isFileMissing: true,
  },
  {
    id: 'demo-long',
    scriptName: 'long',
    ageMs: 8 * DAY_MS,
    durationMs: 30 * MINUTE_MS,
    scene: SCENES.demo,
    fields: { stopReason: 'durationLimit' },
  },
  {
    id: ANALYZING_TAKE_ID,
    scriptName: null,
    ageMs: 8 * DAY_MS + 2 * HOUR_MS,
    durationMs: 60_000,
    fields: { state: 'analyzing' },
  },
];
