import { computeSum } from '../lib/math';
import { createAudioSampler } from './audio-sampler';
import { scoreAudio } from './audio-score';
import { createCoach } from './coach';
import { createConditionTracker } from './coaching-conditions';
import { scoreFraming } from './framing';
import { scoreLighting } from './lighting';
import {
  SAMPLE_INTERVAL_MS,
  type AudioLevel,
  type CoachingEvent,
  type CoachingMessage,
  type CoachRole,
  type FaceMeasurement,
  type PrompterStatus,
  type Sample,
} from './types';
import { computeLiveHundredths } from './weights';

const SMOOTHING_SAMPLE_COUNT = 3000 / SAMPLE_INTERVAL_MS;
const LIGHTING_HOLD_SAMPLE_COUNT = 2000 / SAMPLE_INTERVAL_MS;
/** Frames and samples run on separate clocks, so jitter can leave a sample without a new frame. */
const MAX_FRAME_REUSE_COUNT = 2;

export type AnalyzerOptions = {
  hasMeter: boolean;
  /** A role that is not listed shows and stores nothing. */
  roles: readonly CoachRole[];
  /** Called at the start of each sample, with that sample's `tMs`. */
  getPrompterStatus: (timeMs: number) => PrompterStatus;
};

export type SampleResult = {
  sample: Sample;
  /** The messages that start at this sample. */
  events: CoachingEvent[];
  /** The messages to show now, at most one for each role. */
  messages: CoachingMessage[];
  /** True after 2 s without a valid reading from a meter that had started. */
  isMeterLost: boolean;
};

export type Analyzer = {
  addFrame: (face: FaceMeasurement | null) => void;
  /** Takes the next 100 ms window, or null for a missing one. Returns whether it is voiced. */
  addAudioWindow: (level: AudioLevel | null) => boolean;
  /** Ends the set-up check. Resets time, smoothing and coaching, and keeps the audio histories. */
  startTake: () => void;
  /** Closes every sample that has ended by `elapsedMs`. */
  collectSamples: (elapsedMs: number) => SampleResult[];
  /** Like `collectSamples`, and also closes a partial sample when it is the only one. */
  finishTake: (elapsedMs: number) => SampleResult[];
};

/** Turns frames and audio windows into samples and coaching. Holds a constant amount of memory. */
export function createAnalyzer({ hasMeter, roles, getPrompterStatus }: AnalyzerOptions): Analyzer {
  const audioSampler = createAudioSampler();
  let latestFace: FaceMeasurement | null = null;
  let frameReuseCount = 0;
  let lastLighting = 0;
  let noFaceCount = 0;
  // Sitting quietly during the set-up check is not graded down.
  let isAudioScored = false;

  let sampleStartMs = 0;
  let prompterStatus = getPrompterStatus(0);
  let recentHundredths: number[] = [];
  let trackConditions = createConditionTracker();
  let coaches = roles.map(createCoach);

  function scoreHeldLighting(face: FaceMeasurement | null): number {
    noFaceCount = face === null ? noFaceCount + 1 : 0;
    if (face !== null) lastLighting = scoreLighting(face);
    return noFaceCount <= LIGHTING_HOLD_SAMPLE_COUNT ? lastLighting : 0;
  }

  function closeSample(): SampleResult {
    const face = frameReuseCount++ <= MAX_FRAME_REUSE_COUNT ? latestFace : null;
    const audio = hasMeter ? audioSampler.closeSample() : null;
    isAudioScored ||= audio?.voiced === true;

    const scores = {
      framing: scoreFraming(face?.box ?? null),
      lighting: scoreHeldLighting(face),
      audio: audio !== null && isAudioScored ? scoreAudio(audio) : null,
    };
    recentHundredths = [...recentHundredths, computeLiveHundredths(scores)].slice(
      -SMOOTHING_SAMPLE_COUNT,
    );
    const sample: Sample = {
      tMs: sampleStartMs,
      ...scores,
      live: Math.round(computeSum(recentHundredths) / (100 * recentHundredths.length)),
      faceFound: face !== null,
      faceX: face?.box.x ?? 0,
      faceY: face?.box.y ?? 0,
      faceW: face?.box.width ?? 0,
      faceH: face?.box.height ?? 0,
      meanLuminance: face?.meanLuminance ?? null,
      dbfs: audio?.peakDbfs ?? null,
      voiced: audio?.voiced ?? false,
      noisy: audio?.noisy ?? false,
      ...prompterStatus,
    };

    sampleStartMs += SAMPLE_INTERVAL_MS;
    prompterStatus = getPrompterStatus(sampleStartMs);

    const heldConditions = trackConditions({
      face,
      audio,
      prompterRunning: sample.prompterRunning,
    });
    const outputs = coaches.map((runCoach) => runCoach(heldConditions, sampleStartMs));
    return {
      sample,
      events: outputs.flatMap(({ event }) => event ?? []),
      messages: outputs.flatMap(({ message }) => message ?? []),
      isMeterLost: hasMeter && audio === null,
    };
  }

  function collectSamples(elapsedMs: number): SampleResult[] {
    const results: SampleResult[] = [];
    while (sampleStartMs + SAMPLE_INTERVAL_MS <= elapsedMs) results.push(closeSample());
    return results;
  }

  return {
    addFrame(face) {
      latestFace = face;
      frameReuseCount = 0;
    },
    addAudioWindow: audioSampler.addWindow,
    startTake() {
      audioSampler.restartSample();
      isAudioScored = true;
      sampleStartMs = 0;
      prompterStatus = getPrompterStatus(0);
      recentHundredths = [];
      trackConditions = createConditionTracker();
      coaches = roles.map(createCoach);
    },
    collectSamples,
    finishTake(elapsedMs) {
      const results = collectSamples(elapsedMs);
      return sampleStartMs === 0 && elapsedMs > 0 ? [closeSample()] : results;
    },
  };
}
