import {
  createAnalyzer,
  type Analyzer,
  type AnalyzerOptions,
  type SampleResult,
} from '../../src/analysis/analyzer';
import {
  COACH_ROLES,
  SAMPLE_INTERVAL_MS,
  type AudioLevel,
  type FaceMeasurement,
  type Luminance,
} from '../../src/analysis/types';
import type { Rectangle } from '../../src/lib/geometry';
import { repeat } from './repeat';

type Pose = { centerX?: number; eyeLine?: number; height?: number };

/** Without overrides, the box is perfectly framed. */
export function buildBox({ centerX = 0.5, eyeLine = 1 / 3, height = 0.3 }: Pose = {}): Rectangle {
  return { x: centerX - 0.125, y: eyeLine - 0.4 * height, width: 0.25, height };
}

export function buildFace(overrides: Pose & Partial<Luminance> = {}): FaceMeasurement {
  const { meanLuminance = 0.5, clippedRatio = 0 } = overrides;
  return { box: buildBox(overrides), meanLuminance, clippedRatio };
}

/** The five audio windows of one sample. */
export type Windows = (AudioLevel | null)[];

const ROOM_TONE: AudioLevel = { peakDbfs: -59, rmsDbfs: -70 };

/** Four loud windows and one gap between words. */
export function buildSpeech(peakDbfs = -8, gap = ROOM_TONE): Windows {
  return [...repeat(4, { peakDbfs, rmsDbfs: peakDbfs - 11 }), gap];
}

export const PAUSE: Windows = repeat(5, ROOM_TONE);
export const NO_READINGS: Windows = repeat(5, null);

/** The sensor input of one sample. It defaults to a perfect face and clear speech. */
export type Step = { face?: FaceMeasurement | null; windows?: Windows };

/** Feeds `steps` to `analyzer`, whose current sample starts at time zero. */
export function feedSteps(analyzer: Analyzer, steps: readonly Step[]): SampleResult[] {
  return steps.flatMap(({ face = buildFace(), windows = buildSpeech() }, index) => {
    analyzer.addFrame(face);
    for (const level of windows) analyzer.addAudioWindow(level);
    return analyzer.collectSamples((index + 1) * SAMPLE_INTERVAL_MS);
  });
}

/** Returns an analyzer in its set-up check, with both roles, a meter and a running prompter. */
export function buildAnalyzer(options: Partial<AnalyzerOptions> = {}): Analyzer {
  return createAnalyzer({
    hasMeter: true,
    roles: COACH_ROLES,
    getPrompterStatus: () => ({ prompterRunning: true, lineIndex: 0 }),
    ...options,
  });
}

/** Analyzes `steps` as a take that follows 1 s of soft speech in the same room as its first step. */
export function analyzeSteps(
  steps: readonly Step[],
  options: Partial<AnalyzerOptions> = {},
): SampleResult[] {
  const analyzer = buildAnalyzer(options);
  feedSteps(
    analyzer,
    repeat(2, { windows: buildSpeech(-30, steps[0]?.windows?.at(-1) ?? ROOM_TONE) }),
  );
  analyzer.startTake();
  return feedSteps(analyzer, steps);
}
