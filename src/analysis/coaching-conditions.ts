import { isClipping, type AudioSample } from './audio-score';
import { getCenterX, getEyeLine } from './framing';
import { hasClippedPixels } from './lighting';
import { SAMPLE_INTERVAL_MS, type CoachingCode, type FaceMeasurement } from './types';

const HOLD_SAMPLE_COUNT = 1500 / SAMPLE_INTERVAL_MS;
const NO_VOICE_SAMPLE_COUNT = 5000 / SAMPLE_INTERVAL_MS;
/** A pause this long suspends `tooQuiet` until the next voiced sample. */
const LONG_PAUSE_SAMPLE_COUNT = 2000 / SAMPLE_INTERVAL_MS;

const LUMINANCE_LIMITS = { dark: 0.3, bright: 0.8 };
const FACE_HEIGHT_LIMITS = { far: 0.17, close: 0.5 };
const EYE_LINE_LIMITS = { high: 0.22, low: 0.44 };
const CENTER_LIMITS = { left: 0.22, right: 0.78 };
const QUIET_LEVEL_DBFS = -24;

type Observation = {
  face: FaceMeasurement | null;
  /** Null without a working meter. */
  audio: AudioSample | null;
  prompterRunning: boolean;
};

/** `noVoice` is the second cause of the code `tooQuiet`. */
export type Condition = CoachingCode | 'noVoice';

function listFaceConditions(face: FaceMeasurement | null): Condition[] {
  if (face === null) return ['noFace'];
  const { box, meanLuminance } = face;
  const eyeLine = getEyeLine(box);
  const centerX = getCenterX(box);
  const checks: [Condition, boolean][] = [
    ['tooDark', meanLuminance < LUMINANCE_LIMITS.dark],
    ['tooBright', meanLuminance > LUMINANCE_LIMITS.bright || hasClippedPixels(face)],
    ['tooClose', box.height > FACE_HEIGHT_LIMITS.close],
    ['tooFar', box.height < FACE_HEIGHT_LIMITS.far],
    ['eyesHigh', eyeLine < EYE_LINE_LIMITS.high],
    ['eyesLow', eyeLine > EYE_LINE_LIMITS.low],
    ['offCenter', centerX < CENTER_LIMITS.left || centerX > CENTER_LIMITS.right],
  ];
  return checks.filter(([, isMet]) => isMet).map(([condition]) => condition);
}

/** Returns a function that takes each sample and lists the conditions that have held long enough. */
export function createConditionTracker(): (observation: Observation) => Set<Condition> {
  let runLengths = new Map<Condition, number>();
  let clippingLatchCount = 0;
  let quietCount = 0;
  let pauseCount = 0;
  let noVoiceCount = 0;

  return ({ face, audio, prompterRunning }) => {
    // A clap is shorter than the hold time, so one clipped window counts for all of it.
    clippingLatchCount = isClipping(audio?.peakDbfs ?? null)
      ? HOLD_SAMPLE_COUNT
      : Math.max(0, clippingLatchCount - 1);

    const current = listFaceConditions(face);
    if (clippingLatchCount > 0) current.push('clipping');
    if (audio?.noisy) current.push('noisyRoom');
    runLengths = new Map(current.map((code) => [code, (runLengths.get(code) ?? 0) + 1]));
    const held = new Set(
      current.filter((code) => (runLengths.get(code) ?? 0) >= HOLD_SAMPLE_COUNT),
    );

    // A pause neither counts toward a quiet voice nor resets the count.
    if (audio?.voiced) quietCount = audio.levelDbfs < QUIET_LEVEL_DBFS ? quietCount + 1 : 0;
    pauseCount = audio?.voiced ? 0 : pauseCount + 1;
    const isSpeaking = audio !== null && pauseCount < LONG_PAUSE_SAMPLE_COUNT;
    if (isSpeaking && quietCount >= HOLD_SAMPLE_COUNT) held.add('tooQuiet');

    noVoiceCount = audio !== null && !audio.voiced && prompterRunning ? noVoiceCount + 1 : 0;
    if (noVoiceCount >= NO_VOICE_SAMPLE_COUNT) held.add('noVoice');

    return held;
  };
}
