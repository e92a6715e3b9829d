import { computeSum } from '../lib/math';
import { LEVEL_SAMPLE_COUNT } from './audio-sampler';
import { CLIPPING_PENALTY, isClipping, NOISE_PENALTY } from './audio-score';
import { analyzeDelivery } from './delivery';
import {
  getEyeLine,
  isFaceSmall,
  scoreEyeLine,
  scoreFaceHeight,
  scorePlacement,
  TARGET_EYE_LINE,
} from './framing';
import { isUnderexposed, scoreExposure } from './lighting';
import { SAMPLE_INTERVAL_MS, type Category, type CoachingCode, type Sample } from './types';
import { getTotalWeights } from './weights';

/** A fix that would add fewer points than this to the total is not worth suggesting. */
const MIN_FIX_GAIN = 2;
const SAMPLE_SECONDS = SAMPLE_INTERVAL_MS / 1000;

type Cause = CoachingCode | 'silence' | 'longPauses' | 'unevenVolume' | 'littleSpeech';

export type Deduction = {
  category: Category;
  cause: Cause;
  /** Unrounded points lost from the category's score. */
  points: number;
  /**
   * The evidence: a count for `longPauses`, decibels for `unevenVolume`, a percentage for
   * `littleSpeech`, and seconds for every other cause.
   */
  amount: number;
};

/** Records that one sample lost `points` to `cause`. */
type AddLoss = (cause: Cause, points: number) => void;

function addFramingLosses(sample: Sample, addLoss: AddLoss): void {
  if (!sample.faceFound) return addLoss('noFace', 100);
  const box = { x: sample.faceX, y: sample.faceY, width: sample.faceW, height: sample.faceH };
  const eyeCause = getEyeLine(box) < TARGET_EYE_LINE ? 'eyesHigh' : 'eyesLow';
  addLoss(isFaceSmall(box) ? 'tooFar' : 'tooClose', (100 - scoreFaceHeight(box)) / 3);
  addLoss(eyeCause, (100 - scoreEyeLine(box)) / 3);
  addLoss('offCenter', (100 - scorePlacement(box)) / 3);
}

function addLightingLosses({ meanLuminance, lighting }: Sample, addLoss: AddLoss): void {
  if (meanLuminance === null) return addLoss('noFace', 100 - lighting);
  // Hard side light is dark on average and still clips, and more light would make that worse.
  const darkLoss = isUnderexposed(meanLuminance)
    ? 100 - Math.max(lighting, Math.round(scoreExposure(meanLuminance)))
    : 0;
  addLoss('tooDark', darkLoss);
  addLoss('tooBright', 100 - lighting - darkLoss);
}

function addAudioLosses(sample: Sample, hasRecentVoice: boolean, addLoss: AddLoss): void {
  const clipping = isClipping(sample.dbfs) ? CLIPPING_PENALTY : 0;
  const noise = sample.noisy ? NOISE_PENALTY : 0;
  addLoss('clipping', clipping);
  addLoss('noisyRoom', noise);
  addLoss(hasRecentVoice ? 'tooQuiet' : 'silence', 100 - (sample.audio ?? 0) - clipping - noise);
}

function listSampleDeductions(
  category: Exclude<Category, 'delivery'>,
  samples: readonly Sample[],
  addLosses: (sample: Sample, addLoss: AddLoss, index: number) => void,
): Deduction[] {
  const deductions = new Map<Cause, Deduction>();
  const addLoss: AddLoss = (cause, points) => {
    if (points <= 0) return;
    const deduction = deductions.get(cause) ?? { category, cause, points: 0, amount: 0 };
    deduction.points += points / samples.length;
    deduction.amount += SAMPLE_SECONDS;
    deductions.set(cause, deduction);
  };
  samples.forEach((sample, index) => {
    if (sample[category] !== 100) addLosses(sample, addLoss, index);
  });
  return [...deductions.values()];
}

function listAudioDeductions(samples: readonly Sample[]): Deduction[] {
  const scored = samples.filter(({ audio }) => audio !== null);
  return listSampleDeductions('audio', scored, (sample, addLoss, index) => {
    const recent = scored.slice(Math.max(0, index - LEVEL_SAMPLE_COUNT + 1), index + 1);
    const hasRecentVoice = recent.some(({ voiced }) => voiced);
    addAudioLosses(sample, hasRecentVoice, addLoss);
  });
}

function listDeliveryDeductions(samples: readonly Sample[]): Deduction[] {
  const delivery = analyzeDelivery(samples);
  const voicedPercent = Math.floor(100 * delivery.voicedRatio);
  const penalties = [
    { cause: 'longPauses', points: delivery.silencePenalty, amount: delivery.silenceCount },
    { cause: 'unevenVolume', points: delivery.spreadPenalty, amount: delivery.spreadDb },
    { cause: 'littleSpeech', points: delivery.voicedPenalty, amount: voicedPercent },
  ] as const;
  return penalties
    .filter(({ points }) => points > 0)
    .map((penalty) => ({ category: 'delivery', ...penalty }));
}

/** Attributes each category's lost points to their causes, largest first. */
export function listDeductions(samples: readonly Sample[], hasAudio: boolean): Deduction[] {
  return [
    ...listSampleDeductions('framing', samples, addFramingLosses),
    ...listSampleDeductions('lighting', samples, addLightingLosses),
    ...(hasAudio ? [...listAudioDeductions(samples), ...listDeliveryDeductions(samples)] : []),
  ].sort((a, b) => b.points - a.points);
}

/** The largest deduction of a cause, with the points that fixing the cause adds to the total. */
export type Fix = Deduction & { gain: number };

/** Returns the cause that costs the total most, or null when none is worth fixing. */
export function findBestFix(deductions: readonly Deduction[], hasAudio: boolean): Fix | null {
  const weights = getTotalWeights(hasAudio);
  const fixes = deductions.map((deduction) => {
    const sameCause = deductions.filter(({ cause }) => cause === deduction.cause);
    const gain = computeSum(sameCause.map(({ category, points }) => weights[category] * points));
    return { ...deduction, gain: gain / 100 };
  });
  const [best] = fixes.sort((a, b) => b.gain - a.gain);
  return best !== undefined && best.gain >= MIN_FIX_GAIN ? best : null;
}
