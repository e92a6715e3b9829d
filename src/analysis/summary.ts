import { computeMean } from '../lib/math';
import { analyzeDelivery } from './delivery';
import type { Sample, TakeScores } from './types';
import { computeTotal, getGrade } from './weights';

/** The share of samples that need a valid reading for audio and delivery to be scored. */
const MIN_AUDIO_COVERAGE = 0.5;

/** Scores a take from its stored samples alone. Throws when there are none. */
export function scoreTake(samples: readonly Sample[]): TakeScores {
  if (samples.length === 0) throw new RangeError('samples must hold at least one sample.');

  const audioScores = samples.map(({ audio }) => audio).filter((audio) => audio !== null);
  const readingCount = samples.filter(({ audio, dbfs }) => audio !== null && dbfs !== null).length;
  const hasAudio = readingCount >= samples.length * MIN_AUDIO_COVERAGE;
  const categories = {
    framing: Math.round(computeMean(samples.map(({ framing }) => framing))),
    lighting: Math.round(computeMean(samples.map(({ lighting }) => lighting))),
    audio: hasAudio ? Math.round(computeMean(audioScores)) : null,
    delivery: hasAudio ? analyzeDelivery(samples).score : null,
  };
  const totalScore = computeTotal(categories);
  return { ...categories, totalScore, grade: getGrade(totalScore) };
}
